import type { User } from "@branchwell/contract";
import { addHours } from "date-fns";

import { forgetGuesses } from "../auth/guesses";
import { hashPassword, temporaryPassword } from "../auth/passwords";
import { endSessionsOf } from "../auth/sessions";
import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { conflict, Refusal } from "../platform/errors";
import type { Mail } from "../platform/mail";
import type { Settings } from "../platform/settings";
import { getUser } from "./user-queries";

const VALID_HOURS = 72;

type Invitee = Pick<User, "id" | "name" | "email">;

const invitationMail = ({ company, webAppUrl }: Settings, user: Invitee, password: string): Mail => ({
	to: user.email,
	subject: `Your Branchwell account at ${company.name}`,
	text: [
		`Hello ${user.name.replace(/\s+/g, " ")},`,
		"",
		`Sign in to ${company.name} in the Branchwell app, or at ${webAppUrl}`,
		"",
		`Email: ${user.email}`,
		`Temporary password: ${password}`,
		"",
		`It works for ${VALID_HOURS} hours. You will be asked to choose a password of your own.`,
	].join("\n"),
});

/** Mails a temporary password, and says whether the relay took it. If it did not, nothing changes. */
const sendTemporaryPassword = async (context: Context, user: Invitee): Promise<boolean> => {
	const password = temporaryPassword();
	const passwordHash = await hashPassword(password);
	try {
		await context.mailer.send(invitationMail(context.settings, user, password));
	} catch (error) {
		context.log.warn({ userId: user.id }, `Invitation not sent: ${String(error)}`);
		return false;
	}
	await inTransaction(context, async (transaction) => {
		const { numUpdatedRows } = await transaction.db
			.updateTable("users")
			.set({ passwordHash, passwordExpiresAt: addHours(context.clock.now(), VALID_HOURS) })
			.where("id", "=", user.id)
			// The address may have been corrected while the relay was taking the mail.
			.where("email", "=", user.email)
			.executeTakeFirst();
		if (numUpdatedRows === 0n) return;
		await forgetGuesses(transaction.db, user.email);
		await endSessionsOf(transaction, user.id);
		await announceChange(transaction.db, null, { topics: ["users"] });
	});
	return true;
};

/** Follows the user's creation, outside its transaction: a slow relay holds no lock, and a failed one leaves the user. */
export const inviteNewUser = async (context: Context, id: string): Promise<User> => {
	const user = await getUser(context, id);
	if (user.active && user.invitation === "not_sent") await sendTemporaryPassword(context, user);
	return getUser(context, id);
};

export const sendNewPassword = async (context: Context, id: string): Promise<User> => {
	const user = await getUser(context, id);
	if (id === context.actor.id) throw conflict("own_account", "Use Change password for your own account");
	if (!user.active) throw conflict("user_disabled", `Enable ${user.name} before sending a password`);
	if (!(await sendTemporaryPassword(context, user))) {
		throw new Refusal(
			502,
			"mail_failed",
			"Invitation not sent: the mail server did not accept it. The password is unchanged",
		);
	}
	return getUser(context, id);
};
