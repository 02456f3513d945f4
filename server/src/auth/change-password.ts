import type { PasswordChange, User } from "@branchwell/contract";

import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { invalidField, type Refusal } from "../platform/errors";
import { getUser } from "../users/user-queries";
import { guessIsRight } from "./guesses";
import { hashPassword, TEMPORARY_PASSWORD_EXPIRED } from "./passwords";
import { endSessionsOf } from "./sessions";

const wrongCurrent = (): Refusal =>
	invalidField("currentPassword", "This is not your current password", "wrong_current");

export const changePassword = async (
	context: Context,
	change: PasswordChange,
	source: string,
): Promise<User> => {
	const { actor } = context;
	if (actor.invitation === "expired")
		throw invalidField("currentPassword", TEMPORARY_PASSWORD_EXPIRED, "password_expired");
	const current = await context.db
		.selectFrom("users")
		.select("passwordHash")
		.where("id", "=", actor.id)
		.executeTakeFirstOrThrow();
	const guess = { email: actor.email, source, password: change.currentPassword };
	if (!(await guessIsRight(context, guess, current.passwordHash))) throw wrongCurrent();

	const passwordHash = await hashPassword(change.newPassword);
	return inTransaction(context, async (transaction) => {
		await transaction.db
			.updateTable("users")
			.set({ passwordHash, passwordExpiresAt: null })
			.where("id", "=", actor.id)
			.where("passwordHash", "=", current.passwordHash)
			.returning("id")
			.executeTakeFirstOrThrow(wrongCurrent);
		await endSessionsOf(transaction, actor.id, actor.sessionId);
		await announceChange(transaction.db, null, { topics: ["users"] });
		return getUser(transaction, actor.id);
	});
};
