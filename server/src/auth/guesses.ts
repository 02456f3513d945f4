import { plural } from "@branchwell/contract";
import { addMinutes, differenceInMinutes } from "date-fns";
import { sql } from "kysely";

import type { Services } from "../platform/context";
import type { Database } from "../platform/database";
import { Refusal } from "../platform/errors";
import { passwordMatches } from "./passwords";

const MAX_GUESSES = 10;
const WINDOW_MINUTES = 15;

interface Guess {
	email: string;
	/** The caller's network address. */
	source: string;
	password: string;
}

/**
 * Checks a password, throttled per account and source together. The guess is counted before it is
 * checked, so that guesses sent side by side cannot slip past the limit.
 */
export const guessIsRight = async (
	{ db, clock }: Services,
	{ email, source, password }: Guess,
	passwordHash: string | null | undefined,
): Promise<boolean> => {
	const now = clock.now();
	const lapsed = sql`password_guesses.expires_at <= ${now}`;
	const { count, expiresAt } = await db
		.insertInto("passwordGuesses")
		.values({ email, source, count: 1, expiresAt: addMinutes(now, WINDOW_MINUTES) })
		.onConflict((existing) =>
			existing.columns(["email", "source"]).doUpdateSet({
				count: sql`case when ${lapsed} then 1 else password_guesses.count + 1 end`,
				expiresAt: sql`case when ${lapsed} then excluded.expires_at else password_guesses.expires_at end`,
			}),
		)
		.returning(["count", "expiresAt"])
		.executeTakeFirstOrThrow();
	if (count > MAX_GUESSES) {
		const wait = plural(differenceInMinutes(expiresAt, now, { roundingMethod: "ceil" }), "minute");
		throw new Refusal(429, "too_fast", `Too many wrong passwords. Try again in ${wait}`);
	}

	if (!(await passwordMatches(passwordHash, password))) return false;
	await db.deleteFrom("passwordGuesses").where("email", "=", email).where("source", "=", source).execute();
	return true;
};

/** For when an account is given a new password: whoever was locked out can use it at once. */
export const forgetGuesses = async (db: Database, email: string): Promise<void> => {
	await db.deleteFrom("passwordGuesses").where("email", "=", email).execute();
};
