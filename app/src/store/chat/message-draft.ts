import { keepDraft } from "../forms/drafts.slice";
import { type State, type Thunk, useAppSelector } from "../store";

const nameOf = (threadId: string): string => `message/${threadId}`;

const textOf = (state: State, threadId: string): string =>
	String(state.drafts[nameOf(threadId)]?.values.body ?? "");

/** A thread's unsent text, kept like any form's. */
export const useMessageDraft = (threadId: string): string =>
	useAppSelector((state) => textOf(state, threadId));

export const editMessageDraft =
	(threadId: string, edit: (text: string) => string): Thunk =>
	(dispatch, getState) => {
		const body = edit(textOf(getState(), threadId));
		dispatch(keepDraft(nameOf(threadId), body ? { values: { body } } : undefined));
	};

export const mentionInDraft = (threadId: string, mention: string): Thunk =>
	editMessageDraft(threadId, (text) => (text.includes(mention) ? text : `${text} ${mention} `.trimStart()));
