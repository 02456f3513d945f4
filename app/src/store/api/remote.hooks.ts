import type { Page, Topic } from "@branchwell/contract";
import { useEffect, useId, useMemo, useRef } from "react";

import { type Problem, toProblem } from "../../services/problem.model";
import { dataShown } from "../live/connection.slice";
import { useChangedAt, useIsOnScreen } from "../live/live.hooks";
import { useAppDispatch, useAppSelector } from "../store";
import { isGone } from "./server.api";

interface Query<Data> {
	currentData?: Data;
	error?: unknown;
	isFetching: boolean;
	isUninitialized: boolean;
	startedTimeStamp?: number;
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

/** Keeps a query current: once stale, it refetches now if on screen and otherwise when next shown. */
export const useRemote = <Data>(query: Query<Data>, topics: readonly Topic[]): Remote<Data> => {
	const { error, isFetching, isUninitialized, startedTimeStamp = 0, fulfilledTimeStamp, refetch } = query;
	const onScreen = useIsOnScreen();
	const changedAt = useChangedAt(topics);

	// Once for each change, so that a call that keeps failing is not repeated without end.
	const answeredChange = useRef(0);
	const isDue =
		onScreen && !isUninitialized && !isFetching && (startedTimeStamp < changedAt || Boolean(error));
	useEffect(() => {
		if (!isDue || answeredChange.current === changedAt) return;
		answeredChange.current = changedAt;
		void refetch();
	}, [isDue, changedAt, refetch]);

	const dispatch = useAppDispatch();
	const id = useId();
	const online = useAppSelector((state) => state.connection.online);
	useEffect(() => {
		if (online || !onScreen) return undefined;
		dispatch(dataShown({ id, at: fulfilledTimeStamp }));
		return () => void dispatch(dataShown({ id }));
	}, [dispatch, id, online, onScreen, fulfilledTimeStamp]);

	const problem = error ? toProblem(error) : undefined;
	return {
		data: isGone(problem) ? undefined : query.currentData,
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
