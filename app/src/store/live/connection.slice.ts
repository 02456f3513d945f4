import type { DataChange, Message, Topic } from "@branchwell/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Something to tell the user wherever they are. */
export type News =
	{ notice: string } | { message: Message } | { assignment: NonNullable<DataChange["assignment"]> };

interface ConnectionState {
	/** Whether our server answered the last time that it was asked. Unset until that is known. */
	online?: boolean;
	socketOpen: boolean;
	inForeground: boolean;
	/** The device's clock, read once a minute so that ages move on. */
	deviceTime: number;
	/** Changes that wait for the rest of their burst. */
	heard: Topic[];
	/** Counts changes. It stands in for time, since a phone's clock can be set back. */
	revision: number;
	/** The revision at which each query was last asked for. It is stale if one of its topics changed later. */
	askedAt: Record<string, number>;
	changedAt: Partial<Record<Topic, number>>;
	/** While offline: when each piece of data on screen was fetched. */
	shown: Record<string, number>;
	news?: News;
}

export const FIRST_REVISION = 1;

export const connectionSlice = createSlice({
	name: "connection",
	initialState: (): ConnectionState => ({
		socketOpen: false,
		inForeground: true,
		deviceTime: Date.now(),
		heard: [],
		revision: FIRST_REVISION,
		askedAt: {},
		changedAt: {},
		shown: {},
	}),
	reducers: {
		reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
			state.online = payload;
		},
		socketChanged: (state, { payload }: PayloadAction<boolean>) => {
			state.socketOpen = payload;
		},
		foregroundChanged: (state, { payload }: PayloadAction<boolean>) => {
			state.inForeground = payload;
		},
		clockTicked: (state, { payload }: PayloadAction<number>) => {
			state.deviceTime = payload;
		},
		changeHeard: (state, { payload: topics }: PayloadAction<readonly Topic[]>) => {
			state.heard.push(...topics.filter((topic) => !state.heard.includes(topic)));
		},
		markedStale: (state, { payload: topics }: PayloadAction<readonly Topic[]>) => {
			state.revision += 1;
			for (const topic of topics) state.changedAt[topic] = state.revision;
			state.heard = state.heard.filter((topic) => !topics.includes(topic));
		},
		queryAsked: (state, { payload: cacheKey }: PayloadAction<string>) => {
			state.askedAt[cacheKey] = state.revision;
		},
		dataShown: (state, { payload: { id, at } }: PayloadAction<{ id: string; at?: number }>) => {
			if (at) state.shown[id] = at;
			else delete state.shown[id];
		},
		newsArrived: (state, { payload }: PayloadAction<News>) => {
			state.news = payload;
		},
	},
});

export const {
	reachabilityChanged,
	socketChanged,
	foregroundChanged,
	clockTicked,
	changeHeard,
	markedStale,
	queryAsked,
	dataShown,
	newsArrived,
} = connectionSlice.actions;
