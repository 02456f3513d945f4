import type { Complaint, ComplaintDetail, Reassignment } from "@branchwell/contract";

import { holdActiveBranch, holdStaff } from "../branches/branch-holds";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database";
import { invalidField } from "../platform/errors";
import { type Change, changeComplaint } from "./change-complaint";

/** Giving a new complaint an assignee is the transition to assigned; anything else keeps the status. */
export const decideAssignment = async (
	db: Database,
	complaint: Complaint,
	{ assigneeUserId, branchId = complaint.branchId, note }: Reassignment,
	now: Date,
): Promise<Change> => {
	const isNew = complaint.status === "new";
	if (branchId !== complaint.branchId) await holdActiveBranch(db, branchId);
	if (!assigneeUserId) {
		if (!isNew) throw invalidField("assigneeUserId", "Choose who takes over the job");
		return { kind: "reassigned", fields: { branchId }, note };
	}
	await holdStaff(db, branchId, assigneeUserId, "assigneeUserId");
	return isNew
		? { kind: "status", fields: { branchId, assigneeUserId, status: "assigned", assignedAt: now }, note }
		: { kind: "reassigned", fields: { branchId, assigneeUserId }, note };
};

export const reassignComplaint = (
	context: Context,
	id: string,
	reassignment: Reassignment,
): Promise<ComplaintDetail> =>
	changeComplaint(context, {
		id,
		action: "reassign",
		version: reassignment.version,
		decide: (complaint, { db }, now) => decideAssignment(db, complaint, reassignment, now),
	});
