import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { newsArrived } from "../live/connection.slice";
import type { Thunk } from "../store";

export interface Draft {
	/** Only the fields that the user changed. */
	values: Record<string, unknown>;
	/** The Idempotency-Key, so that saving again after a restart cannot write twice. */
	key?: string;
	/** The version of the record that the changes were made to. */
	version?: number;
	/** A save was tried, so the server may hold some of these values whatever it seemed to answer. */
	tried?: boolean;
}

export const draftsSlice = createSlice({
	name: "drafts",
	initialState: {} as Record<string, Draft>,
	reducers: {
		draftChanged: (state, { payload: { name, draft } }: PayloadAction<{ name: string; draft?: Draft }>) => {
			if (draft) state[name] = draft;
			else delete state[name];
		},
	},
});

export const newDraftKey =
	(): Thunk<string> =>
	(_dispatch, _getState, { createId }) =>
		createId();

export const readDraft =
	(name: string): Thunk<Draft | undefined> =>
	(_dispatch, getState) =>
		getState().drafts[name];

/** Keeps a draft in the store and on the device, or without one forgets it. */
export const keepDraft =
	(name: string, draft?: Draft): Thunk =>
	(dispatch, _getState, { storage }) => {
		dispatch(draftsSlice.actions.draftChanged({ name, draft }));
		(draft ? storage.write("draft", name, draft) : storage.remove("draft", name)).catch(() =>
			dispatch(newsArrived({ notice: "This device is full. Save before you close the app" })),
		);
	};
