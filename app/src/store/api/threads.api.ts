import type {
	CustomerLink,
	Filters,
	Page,
	Thread,
	ThreadEdit,
	ThreadQuery,
	UnreadThreads,
} from "@branchwell/contract";
import { createSelector } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";

import { type State, useAppSelector } from "../store";
import { type Copy, type Remote, type RemoteList, useRemote, useRemoteList, writeHook } from "./remote.hooks";
import { paged, serverApi, write, type WriteTo } from "./server.api";
import { showReply } from "./show-reply";

const reads = serverApi.injectEndpoints({
	endpoints: (build) => ({
		threads: build.infiniteQuery<Page<Thread>, Filters<ThreadQuery>, string>(paged("/threads")),
		branchThreads: build.query<Thread[], void>({
			query: () => ({ url: "/threads", params: { type: "branch" }, whole: true }),
		}),
		thread: build.query<Thread, string>({ query: (id) => ({ url: `/threads/${id}` }) }),
		unreadThreads: build.query<UnreadThreads, void>({ query: () => ({ url: "/threads/unread" }) }),
	}),
});

const onQueryStarted = showReply((value: Thread) =>
	reads.util.upsertQueryEntries([{ endpointName: "thread", arg: value.id, value }]),
);

const latestListedCopy = (state: Pick<State, "server">, id: string): Copy<Thread> | undefined =>
	reads.util
		.selectCachedArgsForQuery(state, "threads")
		.map((filters) => reads.endpoints.threads.select(filters)(state))
		.map(({ data, fulfilledTimeStamp = 0 }) => ({
			currentData: data?.pages.flatMap((page) => page.items).find((thread) => thread.id === id),
			fulfilledTimeStamp,
		}))
		.filter((copy) => copy.currentData)
		.sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)[0];

const actions = serverApi.injectEndpoints({
	endpoints: (build) => ({
		findBranchThread: build.mutation<Thread, string>({
			query: (branchId) => ({ url: "/threads", params: { type: "branch", branchId } }),
			transformResponse: ({ items }: { items: [Thread] }) => items[0],
			onQueryStarted,
		}),
		openSupportThread: build.mutation<Thread, string>({
			query: (complaintId) => write("POST", `/complaints/${complaintId}/thread`, { body: {} }, ["threads"]),
			onQueryStarted,
		}),
		editThread: build.mutation<Thread, WriteTo<ThreadEdit>>({
			query: (input) => write("PATCH", `/threads/${input.id}`, input, ["threads"]),
			onQueryStarted,
		}),
		makeCustomerLink: build.mutation<CustomerLink, string>({
			query: (complaintId) => write("POST", `/complaints/${complaintId}/customer-link`, { body: {} }, []),
		}),
		revokeCustomerLinks: build.mutation<unknown, string>({
			query: (complaintId) => ({ method: "DELETE", url: `/complaints/${complaintId}/customer-links` }),
		}),
	}),
});

export const useThreads = (filters: Filters<ThreadQuery>): RemoteList<Page<Thread>> =>
	useRemoteList(reads.useThreadsInfiniteQuery(filters), ["threads"]);

export const useBranchThreads = (): Remote<Thread[]> =>
	useRemote(reads.useBranchThreadsQuery(), ["branches"]);

export const useThread = (id: string): Remote<Thread> => {
	// Searched only when the cache changes, not on each keystroke of the draft.
	const selectCopy = useMemo(
		() => createSelector([(state: State) => state.server], (server) => latestListedCopy({ server }, id)),
		[id],
	);
	return useRemote(reads.useThreadQuery(id), ["threads"], useAppSelector(selectCopy, shallowEqual));
};

export const useUnreadThreads = (): UnreadThreads | undefined =>
	useRemote(reads.useUnreadThreadsQuery(), ["threads"]).data;

export const useFindBranchThread = writeHook(actions.useFindBranchThreadMutation);
export const useOpenSupportThread = writeHook(actions.useOpenSupportThreadMutation);
export const useEditThread = writeHook(actions.useEditThreadMutation);
export const useMakeCustomerLink = writeHook(actions.useMakeCustomerLinkMutation);
export const useRevokeCustomerLinks = writeHook(actions.useRevokeCustomerLinksMutation);
