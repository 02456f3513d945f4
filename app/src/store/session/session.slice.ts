import type { Identity } from "@branchwell/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SessionState extends Identity {
	/** How far the server's clock is ahead of the device's, in milliseconds. */
	clockOffset: number;
}

// The server's date comes in whole seconds, and takes a while to arrive.
const CLOCK_TOLERANCE_MS = 10_000;

export const sessionSlice = createSlice({
	name: "session",
	// A store exists only for a signed-in user, and is always made with their identity.
	initialState: {} as SessionState,
	reducers: {
		identityConfirmed: (state, { payload }: PayloadAction<Identity>) => {
			Object.assign(state.user, payload.user);
			Object.assign(state.company, payload.company);
		},
		clockCompared: (state, { payload: offset }: PayloadAction<number>) => {
			if (Math.abs(offset - state.clockOffset) > CLOCK_TOLERANCE_MS) state.clockOffset = offset;
		},
	},
});

export const { identityConfirmed, clockCompared } = sessionSlice.actions;
