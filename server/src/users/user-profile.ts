import { COMPLAINT_STATUSES, type UserProfile } from "@branchwell/contract";
import { sql } from "kysely";

import { hasStatus, IS_OPEN, IS_PENDING_CASH } from "../complaints/complaint-conditions";
import type { Context } from "../platform/context";
import { moneySum } from "../platform/expressions";
import { getUser } from "./user-queries";

const COUNTS_BY_STATUS = sql<UserProfile["counts"]>`json_build_object(${sql.join(
	COMPLAINT_STATUSES.map((status) => sql`${sql.lit(status)}, count(*) filter (where ${hasStatus([status])})`),
)})`;

export const getProfile = async (context: Context, id: string): Promise<UserProfile> => {
	const user = await getUser(context, id);
	// One statement, so that a job being completed in cash is seen either as open or as pending.
	const { counts, ...workload } = await context.db
		.selectFrom("complaints")
		.select([
			// As text, or the status `in_progress` would be renamed like a column.
			sql<string>`${COUNTS_BY_STATUS}::text`.as("counts"),
			sql<number>`count(*) filter (where ${IS_OPEN})`.as("openComplaints"),
			sql<string>`(
				select ${moneySum("chargedAmount")} from complaints where ${IS_PENDING_CASH} and collected_by_user_id = ${id}
			)`.as("pendingCash"),
		])
		.where("assigneeUserId", "=", id)
		.executeTakeFirstOrThrow();
	return { ...user, ...workload, counts: JSON.parse(counts) as UserProfile["counts"] };
};
