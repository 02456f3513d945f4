import type { Generated, GeneratedAlways } from "kysely";

import type { Instant } from "./columns";

export interface SettlementTables {
	settlements: {
		id: Generated<string>;
		serial: Generated<number>;
		number: GeneratedAlways<string>;
		branchId: string;
		userId: string;
		receivedByUserId: string;
		note: string | null;
		total: string;
		settledAt: Instant;
		undoneAt: Instant | null;
		undoneByUserId: string | null;
		undoReason: string | null;
	};
	settlementEntries: { settlementId: string; complaintId: string; amount: string };
}
