import type { Message } from "@branchwell/contract";

import type { Format } from "../../../../services/format.service";
import type { Unsent } from "../../../../store/chat/outbox.slice";

export type Delivery = Unsent["state"] | "sent" | "seen";

/** All that a bubble shows, as plain values, so that an unchanged one is not drawn again. */
export interface ChatLine {
	clientId: string;
	body: string;
	time?: string;
	/** Only on one's own messages. */
	delivery?: Delivery;
	failure?: string;
	/** Only where a run of one person's messages begins. */
	senderName?: string;
	dayAbove?: string;
	unreadAbove?: number;
}

interface Reading {
	myId: string;
	/** Others' messages past this number stand under the unread divider. */
	unreadAfter: number;
	/** How far the other side has read. */
	seenSeq: number;
	format: Format;
}

/** Oldest first: the server's messages in its order, then those that it has not taken yet. */
export const toChatLines = (
	messages: Message[],
	unsent: Unsent[],
	{ myId, unreadAfter, seenSeq, format }: Reading,
): ChatLine[] => {
	const unread = messages.filter(({ seq, senderUserId }) => seq > unreadAfter && senderUserId !== myId);
	const myLast = messages.findLast(({ senderUserId }) => senderUserId === myId);
	const days = messages.map(({ sentAt }) => format.day(sentAt));

	const sent = messages.map((message, index): ChatLine => {
		const { clientId, body, senderUserId } = message;
		const senderName = senderUserId ? message.senderName : `Customer · ${message.senderName}`;
		const dayAbove = days[index] === days[index - 1] ? undefined : days[index];
		const line = { clientId, body, dayAbove, time: format.time(message.sentAt) };
		if (senderUserId === myId)
			return { ...line, delivery: message === myLast && message.seq <= seenSeq ? "seen" : "sent" };
		const unreadAbove = message === unread[0] ? unread.length : undefined;
		const startsRun = dayAbove ?? unreadAbove ?? messages[index - 1]?.senderUserId !== senderUserId;
		return { ...line, unreadAbove, senderName: startsRun ? senderName : undefined };
	});
	return [
		...sent,
		...unsent.map(({ clientId, body, state, failure }) => ({ clientId, body, failure, delivery: state })),
	];
};
