import { plural, type User, type UserEdit, type UserProfile } from "@branchwell/contract";
import { sql } from "kysely";

import { endSessionsOf } from "../auth/sessions";
import { holdActiveBranch } from "../branches/branch-holds";
import { joinThreads } from "../chat/membership";
import { announce, announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import type { Database } from "../platform/database";
import { conflict, invalidField } from "../platform/errors";
import { refuseTakenEmail } from "./create-user";
import { getProfile } from "./user-profile";

const runsTheCompany = (user: Pick<User, "role" | "active" | "mustChangePassword">): boolean =>
	user.role === "admin" && user.active && !user.mustChangePassword;

const checkAnotherAdminRemains = async (db: Database, leaver: User): Promise<void> => {
	await db
		.selectFrom("users")
		.select("id")
		.where((row) => row.and({ role: "admin", active: true, passwordExpiresAt: null }))
		.where("passwordHash", "is not", null)
		.where("id", "<>", leaver.id)
		.executeTakeFirstOrThrow(() =>
			conflict("last_admin", `${leaver.name} is the last administrator who can sign in. Add another first`),
		);
};

const checkFreeToMove = ({ name, openComplaints: count, pendingCash: amount }: UserProfile): void => {
	if (count > 0) {
		throw conflict("open_complaints", `First reassign the ${plural(count, "open complaint")} of ${name}`, {
			count,
		});
	}
	if (amount !== "0.00") {
		throw conflict("pending_cash", `First settle the ${amount} in cash that ${name} holds`, { amount });
	}
};

export const editUser = (outer: Context, id: string, edit: UserEdit): Promise<UserProfile> =>
	inTransaction(outer, async (context) => {
		const { db } = context;
		// One edit at a time, so that two admins cannot each count on the other remaining.
		await sql`select pg_advisory_xact_lock(hashtext('edit user'))`.execute(db);
		// This waits for any job that is being given to the user, so their profile misses none.
		await db.selectFrom("users").select("id").where("id", "=", id).forNoKeyUpdate().execute();
		const before = await getProfile(context, id);
		const after = { ...before, ...edit };

		const branchId = after.role === "staff" ? after.branchId : null;
		if (after.role === "staff" && !branchId) throw invalidField("branchId", "Choose a branch");
		const moved = branchId !== before.branchId;
		if (moved) checkFreeToMove(before);
		if (moved && branchId) await holdActiveBranch(db, branchId);
		if (runsTheCompany(before) && !runsTheCompany(after)) await checkAnotherAdminRemains(db, before);

		// A temporary password that went to a mistyped address must not open the account.
		const misdirected = before.mustChangePassword && after.email !== before.email;
		await db
			.updateTable("users")
			.set({ ...edit, branchId, ...(misdirected && { passwordHash: null, passwordExpiresAt: null }) })
			.where("id", "=", id)
			.execute()
			.catch(refuseTakenEmail);

		if (misdirected || !after.active) await endSessionsOf(context, id);
		if (moved) {
			await joinThreads(context, { id, role: after.role, branchId });
			await announce(db, { kind: "access", userId: id });
		}
		for (const audience of new Set([before.branchId, branchId])) {
			await announceChange(db, audience, { topics: ["users", "branches", "complaints", "cash"] });
		}
		return getProfile(context, id);
	});
