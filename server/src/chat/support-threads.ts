import type { Thread, ThreadEdit } from "@branchwell/contract";

import { selectComplaints } from "../complaints/complaint-queries";
import { announce, announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import type { Database } from "../platform/database";
import { conflict, invalidField, notFound } from "../platform/errors";
import { lockThread } from "./thread-lock";
import { getThread } from "./thread-queries";

/** The complaint's conversation with its customer, made on first use. */
export const openSupportThread = (outer: Context, complaintId: string): Promise<Thread> =>
	inTransaction(outer, async (context) => {
		const { db, clock } = context;
		// The lock keeps the complaint from moving to another branch before its thread exists to follow it.
		const { branchId } = await selectComplaints(context)
			.where("id", "=", complaintId)
			.forShare()
			.executeTakeFirstOrThrow(() => notFound("Complaint"));
		const { id } = await db
			.insertInto("threads")
			.values({ type: "support", branchId, complaintId, lastMessageAt: clock.now() })
			.onConflict((existing) => existing.column("complaintId").doUpdateSet({ branchId }))
			.returning("id")
			.executeTakeFirstOrThrow();
		await announceChange(db, branchId, { topics: ["threads"] });
		return getThread(context, id);
	});

const customerIsWaiting = async (db: Database, thread: Thread): Promise<boolean> =>
	Boolean(
		await db
			.selectFrom("messages")
			.select("seq")
			.where((row) => row.and({ threadId: thread.id, senderUserId: null }))
			.where("seq", ">", thread.lastReadSeq)
			.limit(1)
			.executeTakeFirst(),
	);

export const setThreadStatus = (outer: Context, id: string, { status }: ThreadEdit): Promise<Thread> =>
	inTransaction(outer, async (context) => {
		const { db } = context;
		const { branchId, ...state } = await lockThread(context, id);
		const thread = await getThread(context, id);
		if (thread.status === status) return thread;
		if (thread.type === "branch") throw invalidField("status", "Only a support conversation can be resolved");
		if (status === "resolved" && (await customerIsWaiting(db, thread))) {
			throw conflict("unread_message", "The customer has written again. Read their message before resolving");
		}
		await db.updateTable("threads").set({ status }).where("id", "=", id).execute();
		await announce(db, { kind: "thread", branchId, update: { ...state, status } });
		return getThread(context, id);
	});
