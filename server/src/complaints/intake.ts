import type { ComplaintDetail, ComplaintEdit, NewComplaint } from "@branchwell/contract";

import { holdActiveBranch, holdStaff } from "../branches/branch-holds";
import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { changeComplaint } from "./change-complaint";
import { getComplaint } from "./complaint-queries";
import { transitionComplaint } from "./transitions";

export const logComplaint = (
	outer: Context,
	{ assigneeUserId, ...fields }: NewComplaint,
): Promise<ComplaintDetail> =>
	inTransaction(outer, async (context) => {
		const { db, clock } = context;
		// Checked before the insert, so that a refused complaint uses up no number.
		await holdActiveBranch(db, fields.branchId);
		if (assigneeUserId) await holdStaff(db, fields.branchId, assigneeUserId, "assigneeUserId");

		const now = clock.now();
		const { id } = await db
			.insertInto("complaints")
			.values({ ...fields, createdAt: now, updatedAt: now })
			.returning("id")
			.executeTakeFirstOrThrow();
		if (assigneeUserId) return transitionComplaint(context, id, { status: "assigned", assigneeUserId });
		await announceChange(db, fields.branchId, { topics: ["complaints"] });
		return getComplaint(context, id);
	});

export const editComplaint = (
	context: Context,
	id: string,
	{ version, ...fields }: ComplaintEdit,
): Promise<ComplaintDetail> =>
	changeComplaint(context, { id, action: "edit", version, decide: () => ({ kind: "edited", fields }) });
