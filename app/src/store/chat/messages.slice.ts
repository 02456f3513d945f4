import type { Message } from "@branchwell/contract";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

interface HeldMessages {
	/** In the server's order. A lost connection can leave a gap, which the next catch-up fills. */
	items: Message[];
	openedAt: number;
}

type Conversations = Record<string, HeldMessages>;

/** The newest messages, back to the first gap. */
export const latestRun = (items: Message[]): Message[] => {
	const firstSeqIfWhole = (items.at(-1)?.seq ?? 0) - items.length + 1;
	return items.filter((message, index) => message.seq === firstSeqIfWhole + index);
};

/** The messages of the threads that the user has opened. */
export const messagesSlice = createSlice({
	name: "messages",
	initialState: {} as Conversations,
	reducers: {
		conversationsRestored: (_state, { payload }: PayloadAction<Conversations>) => payload,
		conversationOpened: (
			state,
			{ payload: { threadId, at } }: PayloadAction<{ threadId: string; at: number }>,
		) => {
			(state[threadId] ??= { items: [], openedAt: at }).openedAt = at;
		},
		messagesArrived: (state, { payload }: PayloadAction<{ threadId: string; messages: Message[] }>) => {
			const held = state[payload.threadId];
			if (!held) return;
			const items = original(held.items) ?? [];
			const known = new Set(items.map(({ seq }) => seq));
			const added = payload.messages.filter(({ seq }) => !known.has(seq));
			if (added.length > 0) held.items = [...items, ...added].sort((first, second) => first.seq - second.seq);
		},
		gapAbandoned: (state, { payload: threadId }: PayloadAction<string>) => {
			const held = state[threadId];
			if (held) held.items = latestRun(held.items);
		},
	},
});

export const { conversationsRestored, conversationOpened, messagesArrived, gapAbandoned } =
	messagesSlice.actions;
