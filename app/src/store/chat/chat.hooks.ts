import type { Message, Thread } from "@branchwell/contract";
import { useCallback, useEffect } from "react";
import { shallowEqual } from "react-redux";

import type { Problem } from "../../services/problem.model";
import { useTask } from "../forms/task.hooks";
import { useIsOnScreen } from "../live/live.hooks";
import { useAppDispatch, useAppSelector } from "../store";
import { catchUp, fetchEarlier, reportRead } from "./history";
import { latestRun } from "./messages.slice";
import { inWritingOrder, type Unsent } from "./outbox.slice";

const NO_MESSAGES: Message[] = [];

interface Conversation {
	messages: Message[];
	problem: Problem | undefined;
	reload: () => Promise<unknown>;
	loadEarlier: () => void;
}

/** A thread's unsent messages, in the order that they were written. */
export const useUnsent = (threadId: string): Unsent[] =>
	useAppSelector(
		({ outbox }) => inWritingOrder(outbox).filter((unsent) => unsent.threadId === threadId),
		shallowEqual,
	);

/** A thread's messages, kept whole and marked read for as long as they are on screen. */
export const useConversation = ({ id, lastReadSeq }: Thread): Conversation => {
	const dispatch = useAppDispatch();
	const onScreen = useIsOnScreen();
	const socketOpen = useAppSelector((state) => state.connection.socketOpen);
	const messages = useAppSelector((state) => state.messages[id]?.items ?? NO_MESSAGES);
	const { run, busy, problem } = useTask();
	const reload = useCallback(() => run(() => dispatch(catchUp(id))), [dispatch, run, id]);

	useEffect(() => {
		if (onScreen) void reload();
	}, [reload, onScreen, socketOpen]);

	const isWhole = latestRun(messages).length === messages.length;
	const shownSeq = isWhole ? (messages.at(-1)?.seq ?? 0) : 0;
	const hasUnread = shownSeq > lastReadSeq;
	useEffect(() => {
		if (onScreen && socketOpen && hasUnread) dispatch(reportRead(id, shownSeq));
	}, [dispatch, id, onScreen, socketOpen, hasUnread, shownSeq]);

	return {
		messages,
		problem,
		reload,
		loadEarlier: (): void => {
			if (!busy && (messages[0]?.seq ?? 1) > 1) void run(() => dispatch(fetchEarlier(id)));
		},
	};
};
