import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Thunk } from "../store";

export interface Draft {
	/** Only the fields that the user changed. */
	values: Record<string, unknown>;
	/** The Idempotency-Key, so that saving again after a restart cannot write twice. */
	key: string;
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

/** The draft of that name, or an empty one with a new key. */
export const openDraft =
	(name?: string): Thunk<Draft> =>
	(_dispatch, getState, { createId }) =>
		(name && getState().drafts[name]) || { values: {}, key: createId() };

/** Keeps a draft in the store and on the device, or without one forgets it. */
export const keepDraft =
	(name: string, draft?: Draft): Thunk =>
	(dispatch, _getState, { storage }) => {
		dispatch(draftsSlice.actions.draftChanged({ name, draft }));
		void (draft ? storage.write("draft", name, draft) : storage.remove("draft", name));
	};
