import type { OutgoingMessage } from "@branchwell/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { socketChanged } from "../live/connection.slice";

export interface Unsent extends OutgoingMessage {
	/** Rises with each message written on this device. */
	order: number;
	state: "queued" | "sending" | "failed";
	failure?: string;
}

/** Messages that the server has not acknowledged, by clientId. */
export const outboxSlice = createSlice({
	name: "outbox",
	initialState: {} as Record<string, Unsent>,
	reducers: {
		unsentChanged: (state, { payload }: PayloadAction<Unsent[]>) => {
			for (const message of payload) state[message.clientId] = message;
		},
		unsentRemoved: (state, { payload: clientId }: PayloadAction<string>) => {
			delete state[clientId];
		},
	},
	extraReducers: (builder) =>
		builder.addCase(socketChanged, (state) => {
			for (const message of Object.values(state)) if (message.state === "sending") message.state = "queued";
		}),
});

export const { unsentChanged, unsentRemoved } = outboxSlice.actions;

export const inWritingOrder = (outbox: Record<string, Unsent>): Unsent[] =>
	Object.values(outbox).sort((first, second) => first.order - second.order);
