import type { UnknownAction } from "@reduxjs/toolkit";

interface Lifecycle<Reply> {
	dispatch: (action: UnknownAction) => unknown;
	queryFulfilled: Promise<{ data: Reply }>;
}

/** For `onQueryStarted`: shows the record that a write answered with, without waiting for a refetch. */
export const showReply =
	<Reply>(cache: (reply: Reply) => UnknownAction) =>
	(_input: unknown, { dispatch, queryFulfilled }: Lifecycle<Reply>): Promise<void> =>
		queryFulfilled.then(
			({ data }) => void dispatch(cache(data)),
			// Whoever made the write shows its failure.
			() => undefined,
		);
