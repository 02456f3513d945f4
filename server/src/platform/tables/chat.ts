import type { Generated } from "kysely";

import type { Instant } from "./columns";

export interface ChatTables {
	threads: {
		id: Generated<string>;
		type: "branch" | "support";
		branchId: string;
		complaintId: string | null;
		status: Generated<"open" | "resolved">;
		lastSeq: Generated<number>;
		adminReadSeq: Generated<number>;
		staffReadSeq: Generated<number>;
		lastMessageAt: Instant;
	};
	messages: {
		id: Generated<string>;
		threadId: string;
		seq: number;
		senderUserId: string | null;
		senderName: string;
		body: string;
		clientId: string;
		sentAt: Instant;
	};
	threadReads: { userId: string; threadId: string; lastReadSeq: number; lastReadAt: Instant };
	customerLinks: { tokenHash: Buffer; threadId: string; createdAt: Instant };
}
