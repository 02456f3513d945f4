import type { User } from "@branchwell/contract";
import { type InfiniteData, QueryStatus } from "@reduxjs/toolkit/query";
import debounce from "lodash.debounce";

import type { Problem } from "../../services/problem.model";
import type { UserStorage } from "../../services/user-storage.service";
import { cacheRestored, isGone, serverApi } from "../api/server.api";
import { conversationsRestored, latestRun } from "../chat/messages.slice";
import type { State, Store } from "../store";
import { stopAll, watch } from "../watch";

/** Raise this when a cached reply changes shape. The cache is then fetched afresh. */
const CACHE_VERSION = 1;

// Android reads at most 2 MB in one entry, and a character can take three bytes.
const MAX_QUERY_CHARACTERS = 450_000;
const MAX_MESSAGE_CHARACTERS = 150_000;
const KEPT_PAGES = 2;
const KEPT_MESSAGES = 50;
const SAVE_DELAY_MS = 300;

type Queries = State["server"]["queries"];
type Query = NonNullable<Queries[string]>;

interface SavedCache {
	version: number;
	rights: string;
	queries: Queries;
	messages: State["messages"];
}

export const rightsOf = ({ role, branchId }: User): string => `${role} ${branchId}`;

const fitting = <Value>(entries: [string, Value][], characters: number): Record<string, Value> => {
	let room = characters;
	return Object.fromEntries(
		entries.filter((entry) => {
			const size = JSON.stringify(entry).length;
			if (size > room) return false;
			room -= size;
			return true;
		}),
	);
};

// Whatever has data is saved as fulfilled, or RTK Query would drop it.
const asSaved = (query: Query): Query => {
	const { pages, pageParams } = query.data as Partial<InfiniteData<unknown, unknown>>;
	const data = pages
		? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams?.slice(0, KEPT_PAGES) }
		: query.data;
	return { ...query, data, status: QueryStatus.fulfilled, error: undefined } as Query;
};

// The dashboard holds a technician's jobs, so it is the last thing to give way.
const worth = (query: Query): number =>
	query.endpointName === "dashboard" ? Infinity : (query.fulfilledTimeStamp ?? 0);

const snapshot = ({ server, messages, session }: State): SavedCache => {
	const queries = Object.entries(server.queries)
		.flatMap(([key, query]): [string, Query][] =>
			query?.data && !isGone(query.error as Problem | undefined) ? [[key, asSaved(query)]] : [],
		)
		.sort(([, first], [, second]) => worth(second) - worth(first));
	const conversations = Object.entries(messages)
		.sort(([, first], [, second]) => second.openedAt - first.openedAt)
		.map(([id, held]): [string, typeof held] => [
			id,
			{ ...held, items: latestRun(held.items).slice(-KEPT_MESSAGES) },
		]);
	return {
		version: CACHE_VERSION,
		rights: rightsOf(session.user),
		queries: fitting(queries, MAX_QUERY_CHARACTERS),
		messages: fitting(conversations, MAX_MESSAGE_CHARACTERS),
	};
};

export const restoreCache = async (store: Store, storage: UserStorage): Promise<void> => {
	const { current: saved } = await storage.readShelf<SavedCache>("cache");
	const state = store.getState();
	if (saved?.version !== CACHE_VERSION || saved.rights !== rightsOf(state.session.user))
		return storage.clear("cache");
	store.dispatch(cacheRestored({ ...state[serverApi.reducerPath], queries: saved.queries }));
	store.dispatch(conversationsRestored(saved.messages));
};

/** Keeps the device's copy of the identity and the cache current. Gives the way to stop. */
export const keepSaving = (store: Store, storage: UserStorage): (() => void) => {
	// On a full device the app still works online; the server has all of this.
	const write = (shelf: "identity" | "cache", value: unknown): void =>
		void storage.write(shelf, "current", value).catch(() => undefined);
	const save = debounce(() => write("cache", snapshot(store.getState())), SAVE_DELAY_MS, {
		maxWait: 10 * SAVE_DELAY_MS,
	});
	return stopAll(
		watch(
			store,
			(state) => state.session,
			(session) => write("identity", session),
		),
		watch(store, (state) => state.server.queries, save),
		watch(store, (state) => state.messages, save),
		watch(
			store,
			(state) => state.connection.inForeground,
			(inForeground) => inForeground || save.flush(),
		),
		() => save.cancel(),
	);
};
