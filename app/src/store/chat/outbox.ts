import type { Message } from "@branchwell/contract";

import type { Problem } from "../../services/problem.model";
import type { Thunk } from "../store";
import { messagesArrived } from "./messages.slice";
import { type Unsent, unsentChanged, unsentRemoved } from "./outbox.slice";

const NO_ROOM: Problem = {
	status: 0,
	code: "no_room",
	message: "This device has no room to keep the message. Free some and try again",
};

let lastOrder = 0;

/** Resolves once the message is on the device's disk. Only then may its text leave the composer. */
export const queueMessage =
	(threadId: string, body: string): Thunk<Promise<void>> =>
	async (dispatch, getState, { storage, createId }) => {
		lastOrder = Math.max(lastOrder, ...Object.values(getState().outbox).map(({ order }) => order)) + 1;
		const message: Unsent = { threadId, body, clientId: createId(), order: lastOrder, state: "queued" };
		await storage.write("outbox", message.clientId, message).catch(() => Promise.reject(NO_ROOM));
		dispatch(unsentChanged([message]));
	};

const changeState =
	(clientId: string, state: Unsent["state"], failure?: string): Thunk =>
	(dispatch, getState, { storage }) => {
		const message = getState().outbox[clientId];
		if (!message) return;
		const changed = { ...message, state, failure };
		void storage.write("outbox", clientId, changed);
		dispatch(unsentChanged([changed]));
	};

export const failMessage = (clientId: string, failure: string): Thunk =>
	changeState(clientId, "failed", failure);

export const retryMessage = (clientId: string): Thunk => changeState(clientId, "queued");

export const discardMessage =
	(clientId: string): Thunk =>
	(dispatch, getState, { storage }) => {
		if (!getState().outbox[clientId]) return;
		dispatch(unsentRemoved(clientId));
		void storage.remove("outbox", clientId);
	};

/** A message that the server shows has been sent, whether or not its ack came. */
export const takeMessages =
	(threadId: string, messages: Message[]): Thunk =>
	(dispatch) => {
		for (const { clientId } of messages) dispatch(discardMessage(clientId));
		dispatch(messagesArrived({ threadId, messages }));
	};

export const acknowledge =
	(ack: Pick<Message, "clientId" | "id" | "seq" | "sentAt">): Thunk =>
	(dispatch, getState) => {
		const { outbox, session } = getState();
		const message = outbox[ack.clientId];
		if (!message) return;
		const { threadId, body } = message;
		dispatch(
			takeMessages(threadId, [
				{ ...ack, threadId, body, senderUserId: session.user.id, senderName: session.user.name },
			]),
		);
	};
