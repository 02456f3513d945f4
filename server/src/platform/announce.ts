import type { DataChange, ThreadUpdate } from "@branchwell/contract";
import { type RawBuilder, sql } from "kysely";

import type { Database } from "./database";

export const LIVE_CHANNEL = "branchwell_live";

/**
 * What one server process tells all of them. It goes to every admin, and to the staff of `branchId`.
 * It must stay under NOTIFY's 8,000 bytes, so a message is named and not carried.
 */
export type Announcement =
	| { kind: "data"; branchId: string | null; change: DataChange }
	| { kind: "message"; clientId: string }
	| { kind: "thread"; branchId: string; update: ThreadUpdate; onlyUserId?: string }
	/** Sign-ins of this user ended, or their rights changed: their sockets must be checked again. */
	| { kind: "access"; userId: string };

/** PostgreSQL delivers it when the transaction commits, and drops it on rollback. */
export const notification = (announcement: Announcement): RawBuilder<unknown> =>
	sql`pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(announcement)})`;

export const announce = async (db: Database, announcement: Announcement): Promise<void> => {
	await sql`select ${notification(announcement)}`.execute(db);
};

export const announceChange = (db: Database, branchId: string | null, change: DataChange): Promise<void> =>
	announce(db, { kind: "data", branchId, change });
