import type { ChatSocket } from "../../services/chat-socket.service";
import type { Store } from "../store";
import { stopAll, watch } from "../watch";
import { failMessage } from "./outbox";
import { inWritingOrder, type Unsent, unsentChanged } from "./outbox.slice";

// Longer than a dead socket takes to be noticed, so that a lost signal queues a message and does not fail it.
const ACK_TIMEOUT_MS = 10_000;

/** One message of a thread travels at a time, which keeps their order. A failed one holds up none. */
const nextToSend = (outbox: Unsent[]): Unsent[] => {
	const busy = new Set(outbox.filter(({ state }) => state === "sending").map(({ threadId }) => threadId));
	return outbox.filter(
		({ state, threadId }) => state === "queued" && !busy.has(threadId) && busy.add(threadId),
	);
};

/** Carries the outbox to the server whenever the socket is open. Gives the way to stop. */
export const startCourier = (store: Store, socket: ChatSocket): (() => void) => {
	const deadlines = new Map<string, ReturnType<typeof setTimeout>>();

	const deliver = (): void => {
		const { outbox, connection } = store.getState();
		for (const [clientId, deadline] of deadlines) {
			if (outbox[clientId]?.state === "sending") continue;
			clearTimeout(deadline);
			deadlines.delete(clientId);
		}
		const due = connection.socketOpen ? nextToSend(inWritingOrder(outbox)) : [];
		if (due.length === 0) return;

		store.dispatch(unsentChanged(due.map((message) => ({ ...message, state: "sending" }))));
		for (const { threadId, clientId, body } of due) {
			const fail = (): void => store.dispatch(failMessage(clientId, "The server did not answer"));
			deadlines.set(clientId, setTimeout(fail, ACK_TIMEOUT_MS));
			socket.send({ event: "message.send", data: { threadId, clientId, body } });
		}
		socket.wake();
	};

	return stopAll(
		watch(store, (state) => state.outbox, deliver),
		watch(store, (state) => state.connection.socketOpen, deliver),
		() => deadlines.forEach((deadline) => clearTimeout(deadline)),
	);
};
