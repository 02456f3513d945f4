import { type Migration, Migrator, sql } from "kysely";

import type { Database } from "../database";
import { accounts } from "./001-accounts";
import { complaints } from "./002-complaints";
import { settlements } from "./003-settlements";
import { chat } from "./004-chat";
import { onboarding } from "./005-onboarding";

const script = (statements: string): Migration => ({
	up: async (db) => {
		await sql.raw(statements).execute(db);
	},
});

// A released migration never changes: add another.
const MIGRATIONS: Record<string, Migration> = {
	"001-accounts": script(accounts),
	"002-complaints": script(complaints),
	"003-settlements": script(settlements),
	"004-chat": script(chat),
	"005-onboarding": script(onboarding),
};

/** Brings the schema up to date. The migrator holds a lock, so processes may start together. */
export const migrate = async (db: Database): Promise<void> => {
	const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
	const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
	if (error) {
		const { message, code } = error as NodeJS.ErrnoException;
		throw new Error(`The database in DATABASE_URL could not be prepared: ${message || code}`, {
			cause: error,
		});
	}
};
