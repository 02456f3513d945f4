import {
	type Message,
	type MessageQuery,
	messageRangeSchema,
	type OutgoingMessage,
	type Page,
} from "@branchwell/contract";
import { type Expression, sql, type SqlBool } from "kysely";

import { notification } from "../platform/announce";
import type { Context, Store } from "../platform/context";
import { violates } from "../platform/database";
import { conflict, notFound } from "../platform/errors";
import { decodeCursor, encodeCursor } from "../platform/paging";
import { inScope } from "../platform/scope";
import { getThread, MESSAGE_COLUMNS } from "./thread-queries";

type Stored = Pick<Message, "id" | "seq" | "sentAt">;

interface Sender {
	/** Null for the customer. */
	userId: string | null;
	name: string;
	mayWrite: Expression<SqlBool>;
}

// One statement numbers, stores and announces the message, so the thread is locked for no round trip.
const append = async (
	{ db, clock }: Store,
	sender: Sender,
	{ threadId, clientId, body }: OutgoingMessage,
): Promise<Stored | undefined> => {
	const { rows } = await sql<Stored>`
		with thread as (
			update threads set
				last_seq = last_seq + 1,
				last_message_at = greatest(last_message_at, ${clock.now()}),
				status = 'open'
			where id = ${threadId} and ${sender.mayWrite} and not exists (select from messages where client_id = ${clientId})
			returning id, last_seq, last_message_at, ${notification({ kind: "message", clientId })}::text
		)
		insert into messages (thread_id, seq, sender_user_id, sender_name, body, client_id, sent_at)
		select id, last_seq, ${sender.userId}, ${sender.name}, ${body}, ${clientId}, last_message_at from thread
		returning id, seq, sent_at
	`.execute(db);
	return rows[0];
};

/** Stores a message once. A repeat of its `clientId` gets the first one's id, however late it comes. */
export const storeMessage = async (
	services: Store,
	sender: Sender,
	message: OutgoingMessage,
): Promise<Stored> => {
	try {
		const stored = await append(services, sender, message);
		if (stored) return stored;
	} catch (error) {
		if (!violates(error, "messages_sent_once")) throw error;
	}
	const { senderUserId, ...first } = await services.db
		.selectFrom("messages")
		.select(["id", "seq", "sentAt", "senderUserId"])
		.where("clientId", "=", message.clientId)
		.executeTakeFirstOrThrow(() => notFound("Conversation"));
	if (senderUserId !== sender.userId) throw conflict("client_id_taken", "Another message has this clientId");
	return first;
};

export const sendMessage = (context: Context, message: OutgoingMessage): Promise<Stored> => {
	const { actor } = context;
	return storeMessage(
		context,
		{ userId: actor.id, name: actor.name, mayWrite: inScope(actor, "branchId") },
		message,
	);
};

/** Oldest first: the messages that follow `after`, or else the last ones ahead of `before` or of the end. */
export const listMessages = async (
	context: Context,
	threadId: string,
	query: MessageQuery,
): Promise<Page<Message>> => {
	const { after, before } = query.cursor ? decodeCursor(query.cursor, messageRangeSchema) : query;
	const forwards = after !== undefined;
	let messages = context.db
		.selectFrom("messages")
		.innerJoin("threads", "threads.id", "messages.threadId")
		.select(MESSAGE_COLUMNS)
		.where("threads.id", "=", threadId)
		.where(inScope(context.actor, "threads.branchId"))
		.orderBy("seq", forwards ? "asc" : "desc")
		.limit(query.limit + 1);
	if (forwards) messages = messages.where("seq", ">", after);
	if (before !== undefined) messages = messages.where("seq", "<", before);

	const rows = await messages.execute();
	// Tells an empty range from a thread that is missing or out of scope.
	if (rows.length === 0) await getThread(context, threadId);
	const items = rows.slice(0, query.limit);
	const edge = items.at(-1)?.seq;
	const next = forwards ? { after: edge, before } : { before: edge };
	return {
		items: forwards ? items : items.reverse(),
		nextCursor: rows.length > query.limit ? encodeCursor(next) : null,
	};
};
