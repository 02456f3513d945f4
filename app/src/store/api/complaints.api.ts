import type {
	Complaint,
	ComplaintDetail,
	ComplaintEdit,
	ComplaintPage,
	ComplaintQuery,
	Filters,
	NewComplaint,
	NewNote,
	PaymentCorrection,
	Reassignment,
	Topic,
	Transition,
} from "@branchwell/contract";
import { skipToken } from "@reduxjs/toolkit/query";

import type { Thunk } from "../store";
import { updateSavedJob, useSavedJob } from "./figures.api";
import { type Remote, type RemoteList, useRemote, useRemoteList, writeHook } from "./remote.hooks";
import { paged, serverApi, type Write, write, type WriteTo } from "./server.api";
import { showReply } from "./show-reply";

const CHANGES: Topic[] = ["complaints", "cash"];

type ComplaintParams = Omit<Filters<ComplaintQuery>, "status"> & { status?: string };

type ComplaintChange =
	| ({ action: "transition" } & WriteTo<Transition>)
	| ({ action: "reassign" } & WriteTo<Reassignment>)
	| ({ action: "payment" } & WriteTo<PaymentCorrection>)
	| ({ action: "notes" } & WriteTo<NewNote>);

const reads = serverApi.injectEndpoints({
	endpoints: (build) => ({
		complaints: build.infiniteQuery<ComplaintPage, ComplaintParams, string>(paged("/complaints")),
		complaint: build.query<ComplaintDetail, string>({ query: (id) => ({ url: `/complaints/${id}` }) }),
	}),
});

const onQueryStarted = showReply((value: ComplaintDetail): Thunk => (dispatch) => {
	dispatch(reads.util.upsertQueryEntries([{ endpointName: "complaint", arg: value.id, value }]));
	dispatch(updateSavedJob(value));
});

const writes = serverApi.injectEndpoints({
	endpoints: (build) => ({
		logComplaint: build.mutation<ComplaintDetail, Write<NewComplaint>>({
			query: (input) => write("POST", "/complaints", input, CHANGES),
			onQueryStarted,
		}),
		editComplaint: build.mutation<ComplaintDetail, WriteTo<ComplaintEdit>>({
			query: (input) => write("PATCH", `/complaints/${input.id}`, input, CHANGES),
			onQueryStarted,
		}),
		changeComplaint: build.mutation<ComplaintDetail, ComplaintChange>({
			query: (input) => write("POST", `/complaints/${input.id}/${input.action}`, input, CHANGES),
			onQueryStarted,
		}),
	}),
});

/** Without filters, nothing is fetched. */
export const useComplaints = (filters: Filters<ComplaintQuery> | undefined): RemoteList<ComplaintPage> =>
	useRemoteList(
		reads.useComplaintsInfiniteQuery(filters ? { ...filters, status: filters.status?.join() } : skipToken),
		["complaints"],
	);

/** One of "My jobs" is readable even if it was never opened, from the dashboard's copy when that is newer. */
export const useComplaint = (id: string): Remote<ComplaintDetail> => {
	const query = reads.useComplaintQuery(id);
	const job = useSavedJob(id);
	const isBehind = (job.currentData?.version ?? 0) < (query.currentData?.version ?? 0);
	return useRemote(query, ["complaints"], isBehind ? undefined : job);
};

export const findComplaint =
	(number: string): Thunk<Promise<Complaint | undefined>> =>
	async (_dispatch, _getState, { api }) =>
		(await api.request<ComplaintPage>({ url: "/complaints", params: { q: number } })).items[0];

export const useLogComplaint = writeHook(writes.useLogComplaintMutation);
export const useEditComplaint = writeHook(writes.useEditComplaintMutation);
export const useChangeComplaint = writeHook(writes.useChangeComplaintMutation);
