import type { User } from "@branchwell/contract";
import type { FastifyBaseLogger } from "fastify";

import type { Clock } from "./clock";
import type { Database } from "./database";
import type { Mailer } from "./mail";
import type { Settings } from "./settings";

/** What an entry point hands to the server. */
export interface Services {
	db: Database;
	clock: Clock;
	mailer: Mailer;
	settings: Settings;
}

export type Store = Pick<Services, "db" | "clock">;

/** The signed-in user behind a call, as the database has them now. */
export interface Actor extends User {
	sessionId: string;
	accessExpiresAt: string;
}

export interface Context extends Services {
	actor: Actor;
	log: FastifyBaseLogger;
}

/** Runs `work` in a transaction, joining the one that `context` is already in. */
export const inTransaction = <Scope extends Pick<Services, "db">, Result>(
	context: Scope,
	work: (context: Scope) => Promise<Result>,
): Promise<Result> =>
	context.db.isTransaction
		? work(context)
		: context.db.transaction().execute((db) => work({ ...context, db }));
