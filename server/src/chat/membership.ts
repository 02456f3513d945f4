import type { User } from "@branchwell/contract";
import { sql } from "kysely";

import type { Services } from "../platform/context";
import { inScope } from "../platform/scope";

type Store = Pick<Services, "db" | "clock">;

export const openBranchThread = async ({ db, clock }: Store, branchId: string): Promise<void> => {
	await db.insertInto("threads").values({ type: "branch", branchId, lastMessageAt: clock.now() }).execute();
};

/** Gives someone who is new to a branch, or to head office, nothing unread there. */
export const joinThreads = async ({ db, clock }: Store, user: Pick<User, "id" | "role" | "branchId">): Promise<void> => {
	await sql`
		insert into thread_reads (user_id, thread_id, last_read_seq, last_read_at)
		select ${user.id}, id, last_seq, ${clock.now()} from threads
		where last_seq > 0 and ${inScope(user, "branchId")}
		on conflict (user_id, thread_id) do update set last_read_seq = excluded.last_read_seq
	`.execute(db);
};

/** A support thread follows its complaint to another branch. */
export const moveSupportThread = async ({ db }: Store, complaintId: string, branchId: string): Promise<void> => {
	await db.updateTable("threads").set({ branchId }).where("complaintId", "=", complaintId).execute();
};
