import type { User } from "@branchwell/contract";
import { type Expression, sql, type SqlBool } from "kysely";

import type { Store } from "../platform/context";
import { inScope } from "../platform/scope";

/** A new member of a thread starts with nothing unread. `newcomers` pairs users with threads. */
const welcome = async ({ db, clock }: Store, newcomers: Expression<SqlBool>): Promise<void> => {
	await sql`
		insert into thread_reads (user_id, thread_id, last_read_seq, last_read_at)
		select users.id, threads.id, last_seq, ${clock.now()} from users, threads where last_seq > 0 and ${newcomers}
		on conflict (user_id, thread_id) do update set last_read_seq = excluded.last_read_seq
	`.execute(db);
};

export const openBranchThread = async ({ db, clock }: Store, branchId: string): Promise<void> => {
	await db.insertInto("threads").values({ type: "branch", branchId, lastMessageAt: clock.now() }).execute();
};

export const joinThreads = (store: Store, user: Pick<User, "id" | "role" | "branchId">): Promise<void> =>
	welcome(store, sql`users.id = ${user.id} and ${inScope(user, "threads.branchId")}`);

/** A support thread follows its complaint to another branch. */
export const moveSupportThread = async (
	store: Store,
	complaintId: string,
	branchId: string,
): Promise<void> => {
	await store.db.updateTable("threads").set({ branchId }).where("complaintId", "=", complaintId).execute();
	await welcome(store, sql`complaint_id = ${complaintId} and users.branch_id = ${branchId}`);
};
