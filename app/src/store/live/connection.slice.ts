import type { DataChange, Message, Topic } from "@branchwell/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Something that a colleague or customer just did, and that the user may want to open. */
export type News = { message: Message } | { assignment: NonNullable<DataChange["assignment"]> };

interface ConnectionState {
	/** Whether our server answered the last time that it was asked. */
	online: boolean;
	socketOpen: boolean;
	inForeground: boolean;
	/** The device's clock, read once a minute so that ages move on. */
	deviceTime: number;
	/** Changes that wait for the rest of their burst. */
	heard: Topic[];
	/** By the device's clock. Data that was asked for earlier is stale. */
	changedAt: Partial<Record<Topic, number>>;
	/** While offline: when each piece of data on screen was fetched. */
	shown: Record<string, number>;
	news?: News;
}

export const connectionSlice = createSlice({
	name: "connection",
	initialState: (): ConnectionState => ({
		online: true,
		socketOpen: false,
		inForeground: true,
		deviceTime: Date.now(),
		heard: [],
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
		markedStale: (state, { payload }: PayloadAction<{ topics: readonly Topic[]; at: number }>) => {
			for (const topic of payload.topics) state.changedAt[topic] = payload.at;
			state.heard = state.heard.filter((topic) => !payload.topics.includes(topic));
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
	dataShown,
	newsArrived,
} = connectionSlice.actions;
