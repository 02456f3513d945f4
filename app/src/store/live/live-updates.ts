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
// On a stalled line, saved data must not pass for current until a call has timed out.
const FIRST_ANSWER_MS = 4000;
const TICK_MS = 60_000;
// Complaints turn overdue and cash turns old without anyone changing them.
const AGEING_MS = 5 * TICK_MS;

export const noteReachability =
	(online: boolean): Thunk =>
	(dispatch, getState, { socket }) => {
		const { connection } = getState();
		if (connection.online === online) return;
		// While the socket is open, one failed call only puts it to the test.
		if (online || !connection.socketOpen) dispatch(reachabilityChanged(online));
		if (connection.online === false) dispatch(changeHeard(TOPICS));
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
	const endBurst = debounce(() => dispatch(markedStale(getState().connection.heard)), BURST_MS);
	const doubtEverything = (): void => void dispatch(changeHeard(TOPICS));
	const tick = (): void => void dispatch(clockTicked(Date.now()));
	const firstAnswer = setTimeout(() => {
		const { connection, session } = getState();
		// Nothing is asked of the server until a temporary password has been replaced.
		if (connection.online === undefined && !session.user.mustChangePassword)
			dispatch(noteReachability(false));
	}, FIRST_ANSWER_MS);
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
		watch(store, (state) => state.session.clockOffset, tick),
		() => clearTimeout(firstAnswer),
		() => endBurst.cancel(),
		() => timers.forEach((timer) => clearInterval(timer)),
	);
};
