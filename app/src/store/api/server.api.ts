import { LIMITS, type Page, type Topic } from "@branchwell/contract";
import { createAction } from "@reduxjs/toolkit";
import {
	type BaseQueryFn,
	type CombinedState,
	createApi,
	type EndpointDefinitions,
} from "@reduxjs/toolkit/query/react";

import type { ApiClient, ApiRequest } from "../../services/api.service";
import { type Problem, toProblem } from "../../services/problem.model";
import { markedStale, queryAsked } from "../live/connection.slice";

const PAGE_SIZE = 30;
const A_DAY_IN_SECONDS = 86_400;

interface Call extends ApiRequest {
	/** What a write may change. A refusal can mean that a colleague changed it, so that counts too. */
	changes?: Topic[];
	/** Fetch every page, and answer with all their items. */
	whole?: boolean;
}

const fetchWhole = async (api: ApiClient, request: ApiRequest, cursor?: string): Promise<unknown[]> => {
	const params = { ...(request.params as object), limit: LIMITS.page, cursor };
	const { items, nextCursor } = await api.request<Page<unknown>>({ ...request, params });
	return nextCursor ? [...items, ...(await fetchWhole(api, request, nextCursor))] : items;
};

const callServer: BaseQueryFn<Call, unknown, Problem> = async (
	{ changes, whole, ...request },
	{ extra, dispatch, queryCacheKey },
) => {
	const { api } = extra as { api: ApiClient };
	// A further page brings the earlier ones no nearer to the present.
	if (queryCacheKey && !request.params?.cursor) dispatch(queryAsked(queryCacheKey));
	try {
		return { data: await (whole ? fetchWhole(api, request) : api.request(request)) };
	} catch (error) {
		return { error: toProblem(error) };
	} finally {
		if (changes) dispatch(markedStale(changes));
	}
};

export const cacheRestored =
	createAction<CombinedState<EndpointDefinitions, never, "server">>("cacheRestored");

export const cacheKeyOf = ({
	endpointName,
	queryArgs,
}: {
	endpointName: string;
	queryArgs: unknown;
}): string => `${endpointName}(${JSON.stringify(queryArgs)})`;

// No tags: invalidating one would delete what is needed offline, and refetch screens that are out of sight.
export const serverApi = createApi({
	reducerPath: "server",
	baseQuery: callServer,
	serializeQueryArgs: cacheKeyOf,
	keepUnusedDataFor: A_DAY_IN_SECONDS,
	extractRehydrationInfo: (action) => (cacheRestored.match(action) ? action.payload : undefined),
	endpoints: () => ({}),
});

/** The record is no longer this user's to see, so no copy of it may be shown. */
export const isGone = (problem: Problem | undefined): boolean =>
	problem?.status === 404 || problem?.status === 403;

interface PagedEndpoint<Filters> {
	infiniteQueryOptions: {
		initialPageParam: string;
		getNextPageParam: (page: Page<unknown>) => string | null;
	};
	query: (input: { queryArg: Filters; pageParam: string }) => Call;
}

export const paged = <Filters>(url: string): PagedEndpoint<Filters> => ({
	infiniteQueryOptions: { initialPageParam: "", getNextPageParam: (page) => page.nextCursor },
	query: ({ queryArg, pageParam }) => ({
		url,
		params: { ...queryArg, limit: PAGE_SIZE, cursor: pageParam || undefined },
	}),
});

/** A write's body, with the key that makes repeating it safe. */
export interface Write<Body> {
	body: Body;
	key?: string;
}

export type WriteTo<Body> = Write<Body> & { id: string };

export const write = (
	method: string,
	url: string,
	{ body, key }: Write<unknown>,
	changes: Topic[],
): Call => ({
	method,
	url,
	data: body,
	headers: { "Idempotency-Key": key },
	changes,
});
