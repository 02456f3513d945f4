import type { Identity, Tokens } from "@branchwell/contract";

import { createApiClient } from "../../services/api.service";
import type { AppServices } from "../../services/app-services.model";
import { ChatSocket } from "../../services/chat-socket.service";
import type { Problem } from "../../services/problem.model";
import { UserStorage } from "../../services/user-storage.service";
import { startCourier } from "../chat/courier";
import type { Unsent } from "../chat/outbox.slice";
import type { Draft } from "../forms/drafts.slice";
import { socketChanged } from "../live/connection.slice";
import { noteReachability, receiveFrame, startLiveUpdates } from "../live/live-updates";
import { createStore, type Store, type Tools } from "../store";
import { stopAll } from "../watch";
import { keepSaving, restoreCache, rightsOf } from "./saved-cache";
import { clockCompared, identityConfirmed, type SessionState } from "./session.slice";

/** Everything that lives as long as one sign-in with one set of rights. */
export interface Workspace {
	id: string;
	store: Store;
	tools: Tools;
	stop: () => void;
}

interface WorkspaceEvents {
	renewed: (tokens: Tokens) => Promise<void>;
	rightsChanged: (identity: SessionState) => void;
	ended: (refusal: Problem) => void;
}

export const openWorkspace = async (
	services: AppServices,
	tokens: Tokens,
	session: SessionState,
	listener: WorkspaceEvents,
): Promise<Workspace> => {
	// Unset on stopping, so that a slow call of this sign-in cannot touch the next one.
	let events: WorkspaceEvents | undefined = listener;

	const api = createApiClient(services, tokens, {
		renewed: async (renewed) => events?.renewed(renewed),
		ended: (refusal) => events?.ended(refusal),
		unreachable: () => store.dispatch(noteReachability(false)),
		answered: (serverTime) => {
			if (serverTime) store.dispatch(clockCompared(serverTime - Date.now()));
			store.dispatch(noteReachability(true));
		},
	});
	const socket = new ChatSocket(services.openSocket, {
		// One call renews the token, learns of changed rights and tells whether the server answers.
		address: async (): Promise<string> => {
			const identity = await api.request<Identity>({ url: "/auth/me" });
			if (rightsOf(identity.user) === rightsOf(session.user)) store.dispatch(identityConfirmed(identity));
			else events?.rightsChanged({ ...store.getState().session, ...identity });
			return api.socketUrl();
		},
		opened: (): void => void store.dispatch(socketChanged(true)),
		closed: (): void => void store.dispatch(socketChanged(false)),
		received: (frame): void => store.dispatch(receiveFrame(frame)),
	});
	const storage = new UserStorage(services, session.user.id);
	const tools = { api, socket, storage, createId: services.createId };

	const [drafts, outbox] = await Promise.all([
		storage.readShelf<Draft>("draft"),
		storage.readShelf<Unsent>("outbox"),
	]);
	const store = createStore(tools, { session, drafts, outbox });
	await restoreCache(store, storage).catch(() => storage.clear("cache"));

	const stop = stopAll(
		() => (events = undefined),
		keepSaving(store, storage),
		startCourier(store, socket),
		startLiveUpdates(store, socket, services.connectivity),
		() => socket.stop(),
	);
	return { id: services.createId(), store, tools, stop };
};
