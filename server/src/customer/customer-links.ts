import type { ComplaintStatus, CustomerLink } from "@branchwell/contract";
import { subHours } from "date-fns";
import { sql } from "kysely";

import { openSupportThread } from "../chat/support-threads";
import { IS_OPEN } from "../complaints/complaint-conditions";
import { getComplaint } from "../complaints/complaint-queries";
import type { Context, Services } from "../platform/context";
import { notFound } from "../platform/errors";
import { randomToken, sha256 } from "../platform/secrets";

const VALID_HOURS_AFTER_CLOSING = 30 * 24;

/** All that a link's holder may learn of the complaint. */
export interface LinkedComplaint {
	threadId: string;
	lastSeq: number;
	number: string;
	status: ComplaintStatus;
	customerName: string;
}

export const linkPath = (token: string): string => `/c/${token}`;

export const createCustomerLink = async (context: Context, complaintId: string): Promise<CustomerLink> => {
	const { db, clock, settings } = context;
	const { id: threadId } = await openSupportThread(context, complaintId);
	const token = randomToken();
	await db
		.insertInto("customerLinks")
		.values({ tokenHash: sha256(token), threadId, createdAt: clock.now() })
		.execute();
	return { url: settings.publicUrl + linkPath(token), threadId };
};

export const revokeCustomerLinks = async (context: Context, complaintId: string): Promise<void> => {
	const { id } = await getComplaint(context, complaintId);
	await context.db
		.deleteFrom("customerLinks")
		.where("threadId", "in", context.db.selectFrom("threads").select("id").where("complaintId", "=", id))
		.execute();
};

export const followLink = ({ db, clock }: Services, token: string): Promise<LinkedComplaint> =>
	db
		.selectFrom("customerLinks")
		.innerJoin("threads", "threads.id", "threadId")
		.innerJoin("complaints", "complaints.id", "complaintId")
		.select(["threadId", "lastSeq", "number", "complaints.status", "customerName"])
		.where("tokenHash", "=", sha256(token))
		.where(
			sql<boolean>`(${IS_OPEN} or greatest(completed_at, cancelled_at, customer_links.created_at)
				> ${subHours(clock.now(), VALID_HOURS_AFTER_CLOSING)})`,
		)
		.executeTakeFirstOrThrow(() => notFound("Link"));
