import { Socket } from "node:net";
import { userInfo } from "node:os";

import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";

import type { Tables } from "./tables";

export type Database = Kysely<Tables>;

// pg reads $USER, which a service or CI shell may not set; psql asks the operating system.
pg.defaults.user ??= userInfo().username;

// Rows leave the database in their wire form: instants as ISO text, dates and money as text.
pg.types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

// A lost connection fails its query and leaves the pool; an unheard error event would end the process.
const ignoreLostConnection = (): void => undefined;

// Longer than the ten seconds after which the pool closes an idle connection by itself.
const SILENCE_MS = 12_000;

/** For serving calls: gives up on a connection that has gone silent, as after a failover. */
export const IMPATIENT: pg.PoolConfig = {
	idle_in_transaction_session_timeout: SILENCE_MS,
	stream: () => {
		const socket = new Socket();
		return socket.setTimeout(SILENCE_MS, () => socket.destroy());
	},
};

export const openDatabase = (connectionString: string, limits?: pg.PoolConfig): Database => {
	const pool = new pg.Pool({
		...limits,
		connectionString,
		connectionTimeoutMillis: 5000,
		// Compiling a plan takes longer than running any of our queries.
		options: "-c jit=off -c timezone=UTC -c datestyle=ISO",
	});
	pool.on("error", ignoreLostConnection);
	pool.on("connect", (client) => client.on("error", ignoreLostConnection));
	return new Kysely<Tables>({
		dialect: new PostgresDialect({ pool }),
		plugins: [new CamelCasePlugin()],
	});
};

export const violates = (error: unknown, constraint: string): boolean =>
	error instanceof pg.DatabaseError && error.constraint === constraint;

export const isDatabaseUnreachable = (error: Error & { code?: string }): boolean =>
	error instanceof pg.DatabaseError
		? /^(08|53|57P|55000)/.test(error.code ?? "")
		: /^(ECONN|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/.test(error.code ?? "") ||
			/Connection terminated|not queryable|timeout exceeded when trying to connect/.test(error.message);

/** For `catch`: turns the breach of one constraint into a refusal, and passes any other error on. */
export const refuseBreach =
	(constraint: string, refusal: () => Error) =>
	(error: unknown): never => {
		throw violates(error, constraint) ? refusal() : error;
	};
