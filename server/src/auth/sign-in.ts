import type { Credentials, SignIn } from "@branchwell/contract";

import { inTransaction, type Services } from "../platform/context";
import { accountDisabled, Refusal } from "../platform/errors";
import { selectUsers } from "../users/user-queries";
import { guessIsRight } from "./guesses";
import { TEMPORARY_PASSWORD_EXPIRED } from "./passwords";
import { startSession } from "./sessions";

const incorrect = (): Refusal => new Refusal(401, "invalid_credentials", "Incorrect email or password");

export const signIn = async (
	services: Services,
	credentials: Credentials,
	source: string,
): Promise<SignIn> => {
	const account = await services.db
		.selectFrom("users")
		.select(["id", "passwordHash"])
		.where("email", "=", credentials.email)
		.executeTakeFirst();
	const right = await guessIsRight(services, { ...credentials, source }, account?.passwordHash);
	if (!account || !right) throw incorrect();

	return inTransaction(services, async (transaction) => {
		// Read again under a lock: the account may have been disabled or reset while the hash was checked.
		const user = await selectUsers(transaction.db, services.clock.now())
			.where("users.id", "=", account.id)
			.where("passwordHash", "=", account.passwordHash)
			.forShare()
			.executeTakeFirstOrThrow(incorrect);
		if (!user.active) throw accountDisabled(403);
		if (user.invitation === "expired") {
			throw new Refusal(401, "password_expired", TEMPORARY_PASSWORD_EXPIRED);
		}
		return { ...(await startSession(transaction, user.id)), user, company: services.settings.company };
	});
};
