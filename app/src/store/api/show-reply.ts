import type { UnknownAction } from "@reduxjs/toolkit";

import type { AppDispatch, Thunk } from "../store";

interface Lifecycle<Reply> {
	dispatch: unknown;
	queryFulfilled: Promise<{ data: Reply }>;
}

/** For `onQueryStarted`: shows the record that a write answered with, without waiting for a refetch. */
export const showReply =
	<Reply>(cache: (reply: Reply) => UnknownAction | Thunk) =>
	(_input: unknown, { dispatch, queryFulfilled }: Lifecycle<Reply>): Promise<void> =>
		queryFulfilled.then(
			({ data }) => void (dispatch as AppDispatch)(cache(data)),
			// Whoever made the write shows its failure.
			() => undefined,
		);
