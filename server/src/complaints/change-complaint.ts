import {
	type Complaint,
	type ComplaintAction,
	type ComplaintDetail,
	type ComplaintEvent,
	describeEvent,
	isAllowed,
	STATUS_LABELS,
	type Topic,
	TRACKED_FIELDS,
} from "@branchwell/contract";
import type { Updateable } from "kysely";

import { moveSupportThread } from "../chat/membership";
import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { conflict, notFound, type Refusal } from "../platform/errors";
import type { Tables } from "../platform/tables";
import { COLLECTOR_NAME, COMPLAINT_COLUMNS, getComplaint, selectComplaints } from "./complaint-queries";

type Snapshot = Complaint & Pick<ComplaintDetail, "collectedByName">;

export type ComplaintFields = Updateable<Tables["complaints"]>;

export interface Change {
	kind: ComplaintEvent["kind"];
	fields: ComplaintFields;
	note?: string | null;
}

interface ChangeRequest {
	id: string;
	action: ComplaintAction;
	/** The version that the caller last saw. */
	version: number | undefined;
	/** Works out the change from the complaint, which is locked meanwhile. */
	decide: (complaint: Complaint, context: Context, now: Date) => Change | Promise<Change>;
}

/** Tells whoever came second what the complaint is now, and who made it so. */
const refusalFor = async (context: Context, id: string, stale: boolean): Promise<Refusal> => {
	const complaint = await getComplaint(context, id);
	const last = complaint.events.at(-1);
	const reason = stale
		? `${complaint.number} was changed meanwhile.`
		: `This cannot be done while ${complaint.number} is ${STATUS_LABELS[complaint.status].toLowerCase()}.`;
	const message = last ? `${reason} ${last.byUserName}: ${describeEvent(last)}.` : reason;
	return conflict(stale ? "stale_version" : "not_allowed_now", message, { complaint });
};

const differences = (before: Snapshot, after: Snapshot): ComplaintEvent["changes"] =>
	Object.fromEntries(
		TRACKED_FIELDS.filter((field) => before[field] !== after[field]).map((field) => [
			field,
			{ from: before[field], to: after[field] },
		]),
	);

const tellColleagues = async ({ db, actor }: Context, before: Snapshot, after: Snapshot): Promise<void> => {
	const moved = before.branchId !== after.branchId;
	const topics: Topic[] = ["complaints"];
	if (before.paymentMethod === "cash" || after.paymentMethod === "cash") topics.push("cash");
	if (moved || before.customerName !== after.customerName) topics.push("threads");
	const userId = after.assigneeUserId;
	const assignment =
		userId && userId !== before.assigneeUserId && userId !== actor.id
			? { userId, complaintId: after.id, number: after.number }
			: undefined;
	await announceChange(db, after.branchId, { topics, assignment });
	if (moved) await announceChange(db, before.branchId, { topics });
};

/** The one way a complaint changes: lock, check scope, version and rules, write with the event, announce. */
export const changeComplaint = (
	outer: Context,
	{ id, action, version, decide }: ChangeRequest,
): Promise<ComplaintDetail> =>
	inTransaction(outer, async (context) => {
		const { db, actor, clock } = context;
		const before = await selectComplaints(context)
			.select(COLLECTOR_NAME)
			.where("id", "=", id)
			.forNoKeyUpdate()
			.executeTakeFirstOrThrow(() => notFound("Complaint"));
		const stale = version !== undefined && version !== before.version;
		if (stale || !isAllowed(action, before.status, actor.role)) throw await refusalFor(context, id, stale);

		const now = clock.now();
		const { kind, fields, note } = await decide(before, context, now);
		const unchanged = Object.entries(fields).every(
			([field, value]) => before[field as keyof Snapshot] === value,
		);
		if (unchanged) return getComplaint(context, id);

		const after = await db
			.updateTable("complaints")
			.set({ ...fields, version: before.version + 1, updatedAt: now })
			.where("id", "=", id)
			.returning([...COMPLAINT_COLUMNS, COLLECTOR_NAME])
			.executeTakeFirstOrThrow();
		await db
			.insertInto("complaintEvents")
			.values({
				complaintId: id,
				kind,
				fromStatus: before.status,
				toStatus: after.status,
				byUserId: actor.id,
				note,
				changes: JSON.stringify(differences(before, after)),
				at: now,
			})
			.execute();
		if (after.branchId !== before.branchId) await moveSupportThread(context, id, after.branchId);
		await tellColleagues(context, before, after);
		return getComplaint(context, id);
	});
