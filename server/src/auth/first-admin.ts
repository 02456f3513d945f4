import { joinThreads } from "../chat/membership";
import { inTransaction, type Store } from "../platform/context";
import { forgetGuesses } from "./guesses";
import { hashPassword } from "./passwords";
import { endSessionsOf } from "./sessions";

interface Admin {
	name: string;
	email: string;
	password: string;
}

/** Makes an administrator, or lets an existing one back in with a new password. */
export const saveAdmin = async (services: Store, admin: Admin): Promise<void> => {
	const { name, email, password } = admin;
	const access = { name, active: true, passwordHash: await hashPassword(password), passwordExpiresAt: null };

	await inTransaction(services, async (transaction) => {
		const { db, clock } = transaction;
		const existing = await db
			.selectFrom("users")
			.select(["id", "role"])
			.where("email", "=", email)
			.executeTakeFirst();
		if (existing?.role === "staff") {
			throw new Error(
				`${email} belongs to a staff member. Use another address, then change their role in the app.`,
			);
		}
		await forgetGuesses(db, email);
		if (existing) {
			await db.updateTable("users").set(access).where("id", "=", existing.id).execute();
			await endSessionsOf(transaction, existing.id);
			return;
		}
		const created = await db
			.insertInto("users")
			.values({ ...access, email, role: "admin", createdAt: clock.now() })
			.returning(["id", "role", "branchId"])
			.executeTakeFirstOrThrow();
		await joinThreads(transaction, created);
	});
};
