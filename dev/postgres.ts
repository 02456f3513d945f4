import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";

import { sql } from "kysely";

import { type Database, openDatabase } from "../server/src/platform/database";
import { loadEnvironment } from "../server/src/platform/settings";

const { DATABASE_URL, PGHOST, PGPORT = "5432" } = loadEnvironment();

// Where psql looks: Linux packages put the socket in the first folder, and other builds in the second.
const localHost = (): string =>
	PGHOST ??
	["/var/run/postgresql", "/tmp"].find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ??
	"localhost";

/** The address of another database on the server that DATABASE_URL names. */
const databaseUrl = (name: string): string =>
	(DATABASE_URL || `postgresql://?host=${localHost()}`).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export const onServer = async <Result>(work: (db: Database) => Promise<Result>): Promise<Result> => {
	const url = databaseUrl("postgres");
	const db = openDatabase(url);
	try {
		return await work(db);
	} catch (error) {
		const { message, code } = error as NodeJS.ErrnoException;
		throw new Error(
			`PostgreSQL at ${url.replace(/(:\/\/[^:/]*:)[^@]*(?=@)|(password=)[^&]*/g, "$1$2***")} failed: ${message || code}\n` +
				"Start it, or name another server and a login that may create databases:\n" +
				"  DATABASE_URL=postgresql://user:password@localhost:5432/postgres",
			{ cause: error },
		);
	} finally {
		await db.destroy();
	}
};

export const ensureDatabase = (name: string): Promise<string> =>
	onServer(async (db) => {
		const { rows } = await sql`select from pg_database where datname = ${name}`.execute(db);
		if (rows.length === 0) await sql`create database ${sql.id(name)}`.execute(db);
		return databaseUrl(name);
	});

export const dropDatabase = (name: string): Promise<unknown> =>
	onServer((db) => sql`drop database if exists ${sql.id(name)} with (force)`.execute(db));

export const throwAwayName = (): string => `branchwell_test_${randomBytes(6).toString("hex")}`;
