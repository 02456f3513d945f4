import { type ServerFrame, TOPICS } from "@branchwell/contract";
import debounce from "lodash.debounce";

import type { Connectivity } from "../../services/app-services.model";
import type { ChatSocket } from "../../services/chat-socket.service";
import { acknowledge, failMessage, takeMessages } from "../chat/outbox";
import type { Store, Thunk } from "../store";
import { stopAll, watch } from "../watch";
import {
	changeHeard,
	clockTicked,
	foregroundChanged,
	markedStale,
	newsArrived,
	reachabilityChanged,
} from "./connection.slice";

const BURST_MS = 400;
const TICK_MS = 60_000;
// Complaints turn overdue and cash turns old without anyone changing them.
const AGEING_MS = 5 * TICK_MS;

export const noteReachability =
	(online: boolean): Thunk =>
	(dispatch, getState, { socket }) => {
		if (getState().connection.online === online) return;
		dispatch(reachabilityChanged(online));
		if (online) dispatch(changeHeard(TOPICS));
		socket.wake();
	};

export const receiveFrame =
	({ event, data }: ServerFrame): Thunk =>
	(dispatch, getState) => {
		const myId = getState().session.user.id;
		dispatch(noteReachability(true));
		switch (event) {
			case "message.new":
				dispatch(takeMessages(data.threadId, [data]));
				if (data.senderUserId !== myId) dispatch(newsArrived({ message: data }));
				break;
			case "message.ack":
				dispatch(acknowledge(data));
				break;
			case "message.refused":
				dispatch(failMessage(data.clientId, data.message));
				break;
			case "thread.updated":
				dispatch(changeHeard(["threads"]));
				break;
			case "data.changed":
				dispatch(changeHeard(data.topics));
				if (data.assignment?.userId === myId) dispatch(newsArrived({ assignment: data.assignment }));
		}
	};

/** Keeps the socket up, and marks data stale whenever it may have changed. Gives the way to stop. */
export const startLiveUpdates = (
	store: Store,
	socket: ChatSocket,
	connectivity: Connectivity,
): (() => void) => {
	const { dispatch, getState } = store;
	const endBurst = debounce(
		() => dispatch(markedStale({ topics: getState().connection.heard, at: Date.now() })),
		BURST_MS,
	);
	const doubtEverything = (): void => void dispatch(changeHeard(TOPICS));
	const tick = (): void => void dispatch(clockTicked(Date.now()));
	const timers = [setInterval(tick, TICK_MS), setInterval(doubtEverything, AGEING_MS)];

	return stopAll(
		watch(
			store,
			(state) => state.connection.heard.length > 0,
			(inBurst) => (inBurst ? endBurst() : endBurst.cancel()),
		),
		watch(
			store,
			(state) => state.connection.socketOpen,
			(open) => open && doubtEverything(),
		),
		watch(
			store,
			(state) => state.session.user.mustChangePassword,
			(mustChange) => mustChange || socket.wake(),
		),
		connectivity.onNetworkChange(() => socket.restart()),
		connectivity.onForegroundChange((inForeground) => {
			dispatch(foregroundChanged(inForeground));
			if (!inForeground) return;
			tick();
			doubtEverything();
			socket.wake();
		}),
		() => endBurst.cancel(),
		() => timers.forEach((timer) => clearInterval(timer)),
	);
};
