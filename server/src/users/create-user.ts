import type { NewUser, User } from "@branchwell/contract";

import { holdActiveBranch } from "../branches/branch-holds";
import { joinThreads } from "../chat/membership";
import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { refuseBreach } from "../platform/database";
import { alreadyTaken } from "../platform/errors";
import { sendTemporaryPassword } from "./invitations";
import { getUser } from "./user-queries";

export const refuseTakenEmail = refuseBreach("users_email_unique", () =>
	alreadyTaken("email", "Another user has this email address"),
);

export const createUser = async (context: Context, input: NewUser): Promise<User> => {
	const branchId = input.role === "staff" ? (input.branchId ?? null) : null;
	const user = await inTransaction(context, async (transaction) => {
		const { db, clock } = transaction;
		if (branchId) await holdActiveBranch(db, branchId);
		const created = await db
			.insertInto("users")
			.values({ ...input, branchId, createdAt: clock.now() })
			.returning(["id", "name", "email", "role", "branchId"])
			.executeTakeFirstOrThrow()
			.catch(refuseTakenEmail);
		await joinThreads(transaction, created);
		await announceChange(db, branchId, { topics: ["users"] });
		return created;
	});
	// Outside the transaction: a slow relay must hold no lock, and a failed one must leave the user.
	await sendTemporaryPassword(context, user);
	return getUser(context, user.id);
};
