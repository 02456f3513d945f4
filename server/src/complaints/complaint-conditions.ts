import { type ComplaintStatus, OPEN_STATUSES, overdueCutoff } from "@branchwell/contract";
import { type RawBuilder, sql, type SqlBool } from "kysely";

// Statuses are written as literals, so that the planner can match the partial indexes.

export const hasStatus = (statuses: readonly ComplaintStatus[]): RawBuilder<SqlBool> =>
	sql<SqlBool>`complaints.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;

export const IS_OPEN = hasStatus(OPEN_STATUSES);

export const IS_PENDING_CASH = sql<SqlBool>`(
	complaints.status = 'completed' and complaints.payment_method = 'cash' and not complaints.cash_settled
)`;

export const isOverdueAt = (now: Date): RawBuilder<SqlBool> =>
	sql<SqlBool>`(${IS_OPEN} and complaints.created_at < ${overdueCutoff(now)})`;
