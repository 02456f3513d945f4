import type { DataChange } from "@branchwell/contract";
import { sql } from "kysely";

import type { Database } from "./database";

export const LIVE_CHANNEL = "branchwell_live";

/** What one server process tells all of them. It must stay under NOTIFY's 8,000 bytes. */
export type Announcement =
	/** For all admins, and for the staff of `branchId` if there is one. */
	| { kind: "data"; branchId: string | null; change: DataChange }
	/** Sign-ins of this user ended, or their rights changed: their sockets must be checked again. */
	| { kind: "access"; userId: string };

/** Inside a transaction, PostgreSQL delivers this at commit and drops it on rollback. */
export const announce = async (db: Database, announcement: Announcement): Promise<void> => {
	await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(announcement)})`.execute(db);
};
