import type {
	Assignee,
	Branch,
	BranchEdit,
	BranchQuery,
	Filters,
	NewBranch,
	Page,
} from "@branchwell/contract";
import { skipToken } from "@reduxjs/toolkit/query";

import { type Remote, type RemoteList, useRemote, useRemoteList, writeHook } from "./remote.hooks";
import { paged, serverApi, type Write, write, type WriteTo } from "./server.api";
import { showReply } from "./show-reply";

const reads = serverApi.injectEndpoints({
	endpoints: (build) => ({
		branches: build.infiniteQuery<Page<Branch>, Filters<BranchQuery>, string>(paged("/branches")),
		allBranches: build.query<Branch[], void>({ query: () => ({ url: "/branches", whole: true }) }),
		cities: build.query<string[], void>({ query: () => ({ url: "/branches/cities", whole: true }) }),
		branch: build.query<Branch, string>({ query: (id) => ({ url: `/branches/${id}` }) }),
		assignees: build.query<Assignee[], string>({
			query: (id) => ({ url: `/branches/${id}/assignees`, whole: true }),
		}),
	}),
});

const onQueryStarted = showReply((value: Branch) =>
	reads.util.upsertQueryEntries([{ endpointName: "branch", arg: value.id, value }]),
);

const writes = serverApi.injectEndpoints({
	endpoints: (build) => ({
		addBranch: build.mutation<Branch, Write<NewBranch>>({
			query: (input) => write("POST", "/branches", input, ["branches", "threads"]),
			onQueryStarted,
		}),
		editBranch: build.mutation<Branch, WriteTo<BranchEdit>>({
			query: (input) => write("PATCH", `/branches/${input.id}`, input, ["branches"]),
			onQueryStarted,
		}),
	}),
});

export const useBranches = (filters: Filters<BranchQuery>): RemoteList<Page<Branch>> =>
	useRemoteList(reads.useBranchesInfiniteQuery(filters), ["branches", "complaints"]);

export const useAllBranches = (): Remote<Branch[]> => useRemote(reads.useAllBranchesQuery(), ["branches"]);

export const useCities = (): Remote<string[]> => useRemote(reads.useCitiesQuery(), ["branches"]);

export const useBranch = (id: string): Remote<Branch> =>
	useRemote(reads.useBranchQuery(id), ["branches", "complaints"]);

export const useAssignees = (branchId: string | null): Remote<Assignee[]> =>
	useRemote(reads.useAssigneesQuery(branchId ?? skipToken), ["users", "complaints"]);

export const useAddBranch = writeHook(writes.useAddBranchMutation);
export const useEditBranch = writeHook(writes.useEditBranchMutation);
