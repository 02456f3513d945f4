import type { Page, Thread, ThreadQuery, UnreadThreads } from "@branchwell/contract";
import { type Nullable, type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";

import type { Actor, Context } from "../platform/context";
import { notFound } from "../platform/errors";
import { branchName, containsText, isoInstant } from "../platform/expressions";
import { fetchPage, instantKey, type Ordering } from "../platform/paging";
import { inScope } from "../platform/scope";
import type { Tables } from "../platform/tables";

type WithMarker = Omit<Tables, "threadReads"> & { threadReads: Nullable<Tables["threadReads"]> };
type Threads<Row> = SelectQueryBuilder<WithMarker, "threads" | "threadReads", Row>;

export const THREAD_STATE = ["threads.status", "lastSeq", "adminReadSeq", "staffReadSeq"] as const;

export const MESSAGE_COLUMNS = [
	"messages.id",
	"messages.threadId",
	"seq",
	"senderUserId",
	"senderName",
	"body",
	"clientId",
	isoInstant("sentAt").as("sentAt"),
] as const;

const LATEST_FIRST: Ordering<Thread> = {
	column: "lastMessageAt",
	idColumn: "threads.id",
	direction: "desc",
	key: instantKey,
	keyOf: (row) => row.lastMessageAt,
};

const MARKER = sql<number>`coalesce(last_read_seq, 0)`;

// Numbers have no gaps, so only the reader's own few messages need counting, however many are unread.
const unreadFor = (reader: Actor): RawBuilder<number> => sql`case
	when threads.status = 'open' and last_seq > ${MARKER} then last_seq - ${MARKER} - (
		select count(*) from messages
		where sender_user_id = ${reader.id} and messages.thread_id = threads.id and seq > ${MARKER}
	) else 0 end`;

const ofComplaint = (column: "number" | "customerName"): RawBuilder<string | null> =>
	sql`(select ${sql.ref(column)} from complaints where complaints.id = threads.complaint_id)`;

const visibleThreads = ({ db, actor }: Context, branchId?: string): Threads<object> =>
	db
		.selectFrom("threads")
		.leftJoin("threadReads", (join) => join.onRef("threadId", "=", "threads.id").on("userId", "=", actor.id))
		.where(inScope(actor, "threads.branchId", branchId));

const selectThreads = (context: Context, branchId?: string): Threads<Thread> => {
	const branch = branchName("threads.branchId");
	const otherSide = context.actor.role === "admin" ? branch : sql.lit("Head office");
	return visibleThreads(context, branchId).select((row) => [
		...THREAD_STATE,
		"threads.id",
		"type",
		"branchId",
		branch.as("branchName"),
		"complaintId",
		ofComplaint("number").as("complaintNumber"),
		sql<string>`coalesce(${ofComplaint("customerName")}, ${otherSide})`.as("title"),
		"lastMessageAt",
		jsonObjectFrom(
			row
				.selectFrom("messages")
				.select(MESSAGE_COLUMNS)
				.whereRef("messages.threadId", "=", "threads.id")
				.whereRef("seq", "=", "lastSeq"),
		).as("lastMessage"),
		MARKER.as("lastReadSeq"),
		unreadFor(context.actor).as("unreadCount"),
	]);
};

const onlyUnread = <Row>(threads: Threads<Row>, reader: Actor): Threads<Row> =>
	threads.where("threads.status", "=", sql.lit("open")).where(unreadFor(reader), ">", sql.lit(0));

export const getThread = (context: Context, id: string): Promise<Thread> =>
	selectThreads(context)
		.where("threads.id", "=", id)
		.executeTakeFirstOrThrow(() => notFound("Conversation"));

export const listThreads = (context: Context, query: ThreadQuery): Promise<Page<Thread>> => {
	const { type, status, unread, q } = query;
	let threads = selectThreads(context, query.branchId);
	if (type) threads = threads.where("type", "=", sql.lit(type));
	if (status) threads = threads.where("threads.status", "=", sql.lit(status));
	if (unread) threads = onlyUnread(threads, context.actor);
	if (q) {
		threads = threads.where(sql<boolean>`(
			branch_id in (select id from branches where ${containsText("name", q)})
			or (
				select ${containsText("customerName", q)} or ${containsText("number", q)}
				from complaints where complaints.id = threads.complaint_id
			)
		)`);
	}
	return fetchPage(threads, LATEST_FIRST, query);
};

export const countUnreadThreads = (context: Context): Promise<UnreadThreads> =>
	onlyUnread(visibleThreads(context), context.actor)
		.select([
			sql<number>`count(*) filter (where type = 'branch')`.as("branch"),
			sql<number>`count(*) filter (where type = 'support')`.as("support"),
		])
		.executeTakeFirstOrThrow();
