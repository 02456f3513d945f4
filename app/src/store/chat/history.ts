import { LIMITS, type Message, type Page } from "@branchwell/contract";

import type { Thunk } from "../store";
import { conversationOpened, gapAbandoned, latestRun } from "./messages.slice";
import { takeMessages } from "./outbox";

const PAGE_SIZE = 40;
const MAX_GAP_PAGES = 10;

const fetchBefore =
	(threadId: string, before: number | undefined, limit: number): Thunk<Promise<void>> =>
	async (dispatch, _getState, { api }) => {
		const { items } = await api.request<Page<Message>>({
			url: `/threads/${threadId}/messages`,
			params: { before, limit },
		});
		dispatch(takeMessages(threadId, items));
	};

/** Fetches the newest messages, then whatever lies between them and those that the device had. */
export const catchUp =
	(threadId: string): Thunk<Promise<void>> =>
	async (dispatch, getState) => {
		dispatch(conversationOpened({ threadId, at: Date.now() }));
		await dispatch(fetchBefore(threadId, undefined, PAGE_SIZE));
		for (let page = 0; page < MAX_GAP_PAGES; page++) {
			const items = getState().messages[threadId]?.items ?? [];
			const run = latestRun(items);
			if (run.length === items.length) return;
			await dispatch(fetchBefore(threadId, run[0]?.seq, LIMITS.page));
		}
		// After so long a gap, older messages are better fetched on scrolling.
		dispatch(gapAbandoned(threadId));
	};

export const fetchEarlier =
	(threadId: string): Thunk<Promise<void>> =>
	(dispatch, getState) =>
		dispatch(fetchBefore(threadId, getState().messages[threadId]?.items[0]?.seq, PAGE_SIZE));

export const reportRead =
	(threadId: string, seq: number): Thunk =>
	(_dispatch, _getState, { socket }) =>
		socket.send({ event: "thread.read", data: { threadId, seq } });
