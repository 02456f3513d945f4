import type { Category, ComplaintEvent, ComplaintStatus, PaymentMethod } from "@branchwell/contract";
import type { Generated, GeneratedAlways, JSONColumnType } from "kysely";

import type { Instant } from "./columns";

export interface ComplaintTables {
	complaints: {
		id: Generated<string>;
		serial: Generated<number>;
		number: GeneratedAlways<string>;
		branchId: string;
		assigneeUserId: string | null;
		customerName: string;
		customerPhone: string;
		phoneDigits: GeneratedAlways<string>;
		searchText: GeneratedAlways<string>;
		address: string;
		category: Category;
		description: string;
		status: Generated<ComplaintStatus>;
		cancelReason: string | null;
		chargedAmount: string | null;
		paymentMethod: PaymentMethod | null;
		collectedByUserId: string | null;
		cashSettled: Generated<boolean>;
		settlementId: string | null;
		version: Generated<number>;
		createdAt: Instant;
		assignedAt: Instant | null;
		completedAt: Instant | null;
		cancelledAt: Instant | null;
		updatedAt: Instant;
	};
	complaintEvents: {
		id: GeneratedAlways<number>;
		complaintId: string;
		kind: ComplaintEvent["kind"];
		fromStatus: ComplaintStatus;
		toStatus: ComplaintStatus;
		byUserId: string;
		note: string | null;
		changes: JSONColumnType<ComplaintEvent["changes"]>;
		at: Instant;
	};
	complaintNotes: {
		id: GeneratedAlways<number>;
		complaintId: string;
		byUserId: string;
		body: string;
		at: Instant;
	};
}
