import { sql } from "kysely";

import { announce } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { lockThread } from "./thread-lock";

/** Moves the reader's marker forward to `seq`, or to the end of the thread. */
export const markRead = (outer: Context, threadId: string, seq = Infinity): Promise<void> =>
	inTransaction(outer, async (context) => {
		const { db, actor, clock } = context;
		const { branchId, ...state } = await lockThread(context, threadId);
		const lastReadSeq = Math.min(seq, state.lastSeq);
		await db
			.insertInto("threadReads")
			.values({ userId: actor.id, threadId, lastReadSeq, lastReadAt: clock.now() })
			.onConflict((existing) =>
				existing.columns(["userId", "threadId"]).doUpdateSet({
					lastReadSeq: sql`greatest(thread_reads.last_read_seq, excluded.last_read_seq)`,
					lastReadAt: sql`excluded.last_read_at`,
				}),
			)
			.execute();

		const side = `${actor.role}ReadSeq` as const;
		const firstOfTheirSide = lastReadSeq > state[side];
		if (firstOfTheirSide) {
			state[side] = lastReadSeq;
			await db.updateTable("threads").set(side, lastReadSeq).where("id", "=", threadId).execute();
		}
		// The others only care when "Seen" changes; the reader's own devices always do.
		await announce(db, {
			kind: "thread",
			branchId,
			update: state,
			onlyUserId: firstOfTheirSide ? undefined : actor.id,
		});
	});
