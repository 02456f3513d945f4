import type { Tokens } from "@branchwell/contract";
import { addHours, addMinutes } from "date-fns";
import type { SelectQueryBuilder } from "kysely";

import { announce } from "../platform/announce";
import type { Actor, Services, Store } from "../platform/context";
import type { Database } from "../platform/database";
import { accountDisabled, notSignedIn } from "../platform/errors";
import { randomToken, sha256 } from "../platform/secrets";
import type { Tables } from "../platform/tables";
import { selectUsers } from "../users/user-queries";

const ACCESS_MINUTES = 15;
const REFRESH_IDLE_HOURS = 30 * 24;

interface TokenPair {
	tokens: Tokens;
	stored: { accessHash: Buffer; accessExpiresAt: Date; refreshHash: Buffer; refreshExpiresAt: Date };
}

const newTokenPair = (now: Date): TokenPair => {
	const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
	return {
		tokens,
		stored: {
			accessHash: sha256(tokens.accessToken),
			accessExpiresAt: addMinutes(now, ACCESS_MINUTES),
			refreshHash: sha256(tokens.refreshToken),
			refreshExpiresAt: addHours(now, REFRESH_IDLE_HOURS),
		},
	};
};

export const startSession = async ({ db, clock }: Store, userId: string): Promise<Tokens> => {
	const { tokens, stored } = newTokenPair(clock.now());
	await db
		.insertInto("sessions")
		.values({ userId, ...stored })
		.execute();
	return tokens;
};

/** The token presented stays valid until the new pair is first used, in case this reply is lost. */
export const renewSession = async ({ db, clock }: Services, refreshToken: string): Promise<Tokens> => {
	const now = clock.now();
	const presented = sha256(refreshToken);
	const holdsToken = { refreshHash: presented, previousRefreshHash: presented };
	const { tokens, stored } = newTokenPair(now);
	const renewed = await db
		.updateTable("sessions")
		.set({ ...stored, previousRefreshHash: presented })
		.where((row) => row.or(holdsToken))
		.where("refreshExpiresAt", ">", now.toISOString())
		.returning("id")
		.executeTakeFirst();
	if (renewed) return tokens;

	// A disabled person's phone is told why, so that it clears what it has cached.
	const owner = await db
		.selectFrom("sessions")
		.innerJoin("users", "users.id", "sessions.userId")
		.select("active")
		.where((row) => row.or(holdsToken))
		.executeTakeFirst();
	throw owner?.active === false ? accountDisabled(401) : notSignedIn();
};

const selectActors = (db: Database, now: Date): SelectQueryBuilder<Tables, "users" | "sessions", Actor> =>
	selectUsers(db, now)
		.innerJoin("sessions", "sessions.userId", "users.id")
		.select(["sessions.id as sessionId", "accessExpiresAt"])
		.where("accessExpiresAt", ">", now.toISOString())
		.where("users.active", "=", true);

/** The actor as they are now, or nothing if their sign-in has ended or their rights have changed. */
export const confirmActor = ({ db, clock }: Services, actor: Actor): Promise<Actor | undefined> =>
	selectActors(db, clock.now())
		.where("sessions.id", "=", actor.sessionId)
		.where("role", "=", actor.role)
		.where("branchId", "is not distinct from", actor.branchId)
		.executeTakeFirst();

export const authenticate = async ({ db, clock }: Services, accessToken: string): Promise<Actor> => {
	const accessHash = sha256(accessToken);
	const { previousRefreshHash, ...actor } = await selectActors(db, clock.now())
		.select("previousRefreshHash")
		.where("accessHash", "=", accessHash)
		.executeTakeFirstOrThrow(notSignedIn);
	if (previousRefreshHash) {
		await db
			.updateTable("sessions")
			.set({ previousRefreshHash: null })
			.where("accessHash", "=", accessHash)
			.execute();
	}
	return actor;
};

/** An expired access token may still end its own sign-in. */
export const endSession = async (db: Database, accessToken: string): Promise<void> => {
	const { userId } = await db
		.deleteFrom("sessions")
		.where("accessHash", "=", sha256(accessToken))
		.returning("userId")
		.executeTakeFirstOrThrow(notSignedIn);
	await announce(db, { kind: "access", userId });
};

/** Ends a user's sign-ins for good. The rows stay, expired, so that a refused refresh can say why. */
export const endSessionsOf = async (
	{ db, clock }: Store,
	userId: string,
	keptSessionId?: string,
): Promise<void> => {
	// Well in the past, so that a server process whose clock lags agrees.
	const ended = addHours(clock.now(), -1);
	await db
		.updateTable("sessions")
		.set({ accessExpiresAt: ended, refreshExpiresAt: ended })
		.where("userId", "=", userId)
		.where("id", "is distinct from", keptSessionId ?? null)
		.execute();
	await announce(db, { kind: "access", userId });
};
