import type { Page, Topic } from "@branchwell/contract";
import { useEffect, useId, useMemo, useRef } from "react";

import { type Problem, toProblem } from "../../services/problem.model";
import { dataShown, FIRST_REVISION } from "../live/connection.slice";
import { useIsOnline, useIsOnScreen } from "../live/live.hooks";
import { useAppDispatch, useAppSelector } from "../store";
import { cacheKeyOf, isGone } from "./server.api";

interface Query<Data> {
	currentData?: Data;
	error?: unknown;
	isFetching: boolean;
	isUninitialized: boolean;
	endpointName?: string;
	originalArgs?: unknown;
	fulfilledTimeStamp?: number;
	refetch: () => Promise<unknown>;
}

interface PagedQuery<Reply> extends Query<{ pages: Reply[] }> {
	hasNextPage: boolean;
	fetchNextPage: () => Promise<unknown>;
}

export interface Remote<Data> {
	data: Data | undefined;
	problem: Problem | undefined;
	refresh: () => Promise<unknown>;
}

/** `data` is the first page, which carries the list's totals. */
export interface RemoteList<Reply extends Page<unknown>> extends Remote<Reply> {
	items: Reply["items"];
	hasMore: boolean;
	isFetching: boolean;
	loadMore: () => Promise<unknown>;
}

/** Once stale, a query refetches now if it is on screen, and otherwise when next shown. */
const useRefetchWhenStale = (query: Query<unknown>, topics: readonly Topic[]): void => {
	const { endpointName = "", originalArgs: queryArgs, error, isFetching, isUninitialized, refetch } = query;
	const cacheKey = cacheKeyOf({ endpointName, queryArgs });
	// What the device had saved was never asked for, and so is stale from the start.
	const askedAt = useAppSelector(({ connection }) => connection.askedAt[cacheKey] ?? 0);
	const changedAt = useAppSelector(({ connection }) =>
		Math.max(...topics.map((topic) => connection.changedAt[topic] ?? FIRST_REVISION)),
	);
	const isDue = useIsOnScreen() && !isUninitialized && !isFetching && (askedAt < changedAt || Boolean(error));

	// Once for each change, so that a call that keeps failing is not repeated without end.
	const occasion = `${cacheKey} ${changedAt}`;
	const answered = useRef("");
	useEffect(() => {
		if (!isDue || answered.current === occasion) return;
		answered.current = occasion;
		void refetch();
	}, [isDue, occasion, refetch]);
};

/** Tells the offline banner how old the data on screen is. */
const useAgeInBanner = (fetchedAt: number | undefined): void => {
	const dispatch = useAppDispatch();
	const id = useId();
	const online = useIsOnline();
	const counts = useIsOnScreen() && !online;
	useEffect(() => {
		if (!counts) return undefined;
		dispatch(dataShown({ id, at: fetchedAt }));
		return () => void dispatch(dataShown({ id }));
	}, [dispatch, id, counts, fetchedAt]);
};

/** A record as it came in another reply, such as a list. */
export type Copy<Data> = Pick<Query<Data>, "currentData" | "fulfilledTimeStamp">;

/** Keeps a query current. A copy that was fetched later is shown in its place, so it opens at once and offline. */
export const useRemote = <Data>(
	query: Query<Data>,
	topics: readonly Topic[],
	copy?: Copy<Data>,
): Remote<Data> => {
	const { error, isUninitialized, refetch } = query;
	const shown =
		copy?.currentData && (copy.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0) ? copy : query;
	useRefetchWhenStale(query, topics);
	useAgeInBanner(shown.fulfilledTimeStamp);

	const problem = error ? toProblem(error) : undefined;
	return {
		data: isGone(problem) ? undefined : shown.currentData,
		problem,
		refresh: async () => isUninitialized || refetch(),
	};
};

export const useRemoteList = <Reply extends Page<unknown>>(
	query: PagedQuery<Reply>,
	topics: readonly Topic[],
): RemoteList<Reply> => {
	const { data, ...remote } = useRemote(query, topics);
	const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
	return {
		...remote,
		data: data?.pages[0],
		items,
		hasMore: query.hasNextPage,
		isFetching: query.isFetching,
		loadMore: query.fetchNextPage,
	};
};

/** Turns a mutation's hook into one that gives a plain function, which rejects with the problem. */
export const writeHook =
	<Input, Reply>(useMutation: () => readonly [(input: Input) => { unwrap: () => Promise<Reply> }, unknown]) =>
	(): ((input: Input) => Promise<Reply>) => {
		const [trigger] = useMutation();
		return (input) => trigger(input).unwrap();
	};
