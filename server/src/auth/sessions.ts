import type { Tokens, User } from "@branchwell/contract";
import { addHours, addMinutes } from "date-fns";
import type { SelectQueryBuilder } from "kysely";

import { announce } from "../platform/announce";
import { type Actor, inTransaction, type Store } from "../platform/context";
import type { Database } from "../platform/database";
import { accountDisabled, notSignedIn } from "../platform/errors";
import { randomToken, sha256 } from "../platform/secrets";
import type { Tables } from "../platform/tables";
import { selectUsers } from "../users/user-queries";

const ACCESS_MINUTES = 15;
const IDLE_HOURS = 30 * 24;

interface TokenPair {
	sessionId: string;
	accessHash: Buffer;
	used: boolean;
}

const issueTokens = async ({ db, clock }: Store, sessionId: string): Promise<Tokens> => {
	const tokens = { accessToken: randomToken(), refreshToken: randomToken() };
	await db
		.insertInto("tokenPairs")
		.values({
			sessionId,
			accessHash: sha256(tokens.accessToken),
			accessExpiresAt: addMinutes(clock.now(), ACCESS_MINUTES),
			refreshHash: sha256(tokens.refreshToken),
		})
		.execute();
	return tokens;
};

/**
 * The first use of a pair proves that the device has it, and ends the sign-in's other pairs.
 * Until then they all work, so a reply that is lost or overtaken signs nobody out.
 */
const noteUse = async (db: Database, { sessionId, accessHash, used }: TokenPair): Promise<void> => {
	if (used) return;
	await db
		.deleteFrom("tokenPairs")
		.where("sessionId", "=", sessionId)
		.where("accessHash", "<>", accessHash)
		.execute();
	await db.updateTable("tokenPairs").set({ used: true }).where("accessHash", "=", accessHash).execute();
};

export const startSession = async (store: Store, userId: string): Promise<Tokens> => {
	const { id } = await store.db
		.insertInto("sessions")
		.values({ userId, expiresAt: addHours(store.clock.now(), IDLE_HOURS) })
		.returning("id")
		.executeTakeFirstOrThrow();
	return issueTokens(store, id);
};

export const renewSession = (outer: Store, refreshToken: string): Promise<Tokens> =>
	inTransaction(outer, async (store) => {
		const { db, clock } = store;
		const pair = await db
			.selectFrom("tokenPairs")
			.innerJoin("sessions", "sessions.id", "sessionId")
			.innerJoin("users", "users.id", "userId")
			.select(["sessionId", "accessHash", "used", "active"])
			.where("refreshHash", "=", sha256(refreshToken))
			.executeTakeFirstOrThrow(notSignedIn);
		// A disabled person's phone is told why, so that it clears what it has cached.
		if (!pair.active) throw accountDisabled(401);
		await db
			.updateTable("sessions")
			.set({ expiresAt: addHours(clock.now(), IDLE_HOURS) })
			.where("id", "=", pair.sessionId)
			.where("expiresAt", ">", clock.now().toISOString())
			.returning("id")
			.executeTakeFirstOrThrow(notSignedIn);
		await noteUse(db, pair);
		return issueTokens(store, pair.sessionId);
	});

const selectSignedIn = (db: Database, now: Date): SelectQueryBuilder<Tables, "users" | "sessions", User> =>
	selectUsers(db, now)
		.innerJoin("sessions", "sessions.userId", "users.id")
		.where("sessions.expiresAt", ">", now.toISOString())
		.where("users.active", "=", true);

export const authenticate = async ({ db, clock }: Store, accessToken: string): Promise<Actor> => {
	const now = clock.now();
	const accessHash = sha256(accessToken);
	const { used, ...actor } = await selectSignedIn(db, now)
		.innerJoin("tokenPairs", "sessionId", "sessions.id")
		.select(["sessionId", "accessExpiresAt", "used"])
		.where("accessHash", "=", accessHash)
		.where("accessExpiresAt", ">", now.toISOString())
		.executeTakeFirstOrThrow(notSignedIn);
	await noteUse(db, { sessionId: actor.sessionId, accessHash, used });
	return actor;
};

/** The actor as they are now, or nothing if their token or sign-in has ended or their rights have changed. */
export const confirmActor = async ({ db, clock }: Store, actor: Actor): Promise<Actor | undefined> => {
	const now = clock.now();
	if (new Date(actor.accessExpiresAt) <= now) return undefined;
	const user = await selectSignedIn(db, now)
		.where("sessions.id", "=", actor.sessionId)
		.where("role", "=", actor.role)
		.where("branchId", "is not distinct from", actor.branchId)
		.executeTakeFirst();
	return user && { ...actor, ...user };
};

/** An expired access token may still end its own sign-in. */
export const endSession = async (db: Database, accessToken: string): Promise<void> => {
	const { userId } = await db
		.deleteFrom("sessions")
		.where(
			"id",
			"=",
			db.selectFrom("tokenPairs").select("sessionId").where("accessHash", "=", sha256(accessToken)),
		)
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
	await db
		.updateTable("sessions")
		// Well in the past, so that a server process whose clock lags agrees.
		.set({ expiresAt: addHours(clock.now(), -1) })
		.where("userId", "=", userId)
		.where("id", "is distinct from", keptSessionId ?? null)
		.execute();
	await announce(db, { kind: "access", userId });
};
