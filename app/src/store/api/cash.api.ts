import type {
	Filters,
	Handover,
	Page,
	PendingCash,
	PendingCashQuery,
	Receipt,
	SettlementPage,
	SettlementQuery,
	Topic,
	Undo,
} from "@branchwell/contract";

import { type Remote, type RemoteList, useRemote, useRemoteList, writeHook } from "./remote.hooks";
import { paged, serverApi, type Write, write, type WriteTo } from "./server.api";
import { showReply } from "./show-reply";

const CHANGES: Topic[] = ["cash", "complaints"];

const reads = serverApi.injectEndpoints({
	endpoints: (build) => ({
		pendingCash: build.infiniteQuery<PendingCash, Filters<PendingCashQuery>, string>(paged("/pending-cash")),
		settlements: build.infiniteQuery<SettlementPage, Filters<SettlementQuery>, string>(
			paged("/pending-cash/settlements"),
		),
		receipt: build.query<Receipt, string>({ query: (id) => ({ url: `/pending-cash/settlements/${id}` }) }),
	}),
});

const writes = serverApi.injectEndpoints({
	endpoints: (build) => ({
		settle: build.mutation<Page<Receipt>, Write<Handover>>({
			query: (input) => write("POST", "/pending-cash/settle", input, CHANGES),
			onQueryStarted: showReply(({ items }: Page<Receipt>) =>
				reads.util.upsertQueryEntries(
					items.map((value) => ({ endpointName: "receipt" as const, arg: value.id, value })),
				),
			),
		}),
		undoSettlement: build.mutation<Receipt, WriteTo<Undo>>({
			query: (input) => write("POST", `/pending-cash/settlements/${input.id}/undo`, input, CHANGES),
		}),
	}),
});

export const usePendingCash = (filters: Filters<PendingCashQuery>): RemoteList<PendingCash> =>
	useRemoteList(reads.usePendingCashInfiniteQuery(filters), ["cash"]);

export const useSettlements = (filters: Filters<SettlementQuery>): RemoteList<SettlementPage> =>
	useRemoteList(reads.useSettlementsInfiniteQuery(filters), ["cash"]);

export const useReceipt = (id: string): Remote<Receipt> => useRemote(reads.useReceiptQuery(id), ["cash"]);

export const useSettle = writeHook(writes.useSettleMutation);
export const useUndoSettlement = writeHook(writes.useUndoSettlementMutation);
