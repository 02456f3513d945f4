import type { Performance } from "@branchwell/contract";
import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

import { moneySum } from "../platform/expressions";
import { type Span, within } from "../platform/periods";

// What each figure means, once, for the dashboard, the branch screens, Compare, Revenue and its export.
// `which` picks the complaints to count; PostgreSQL skips the columns that a caller leaves unread.

type Which = Expression<SqlBool>;
type CompletedWork = Pick<Performance, "completed" | "revenue" | "averageResolutionHours">;

/** The complaints of the row in an enclosing query of branches. */
export const OF_BRANCH: Which = sql`complaints.branch_id = branches.id`;

export const completedWithin = (span: Span): RawBuilder<SqlBool> =>
	sql`complaints.status = 'completed' and ${within("complaints.completedAt", span)}`;

export const completedWorkOf = (which: Which, span: Span): RawBuilder<CompletedWork> =>
	sql`(
		select
			count(*) as completed,
			${moneySum("chargedAmount")} as revenue,
			date_part('epoch', avg(completed_at - complaints.created_at)) / 3600 as average_resolution_hours
		from complaints where ${which} and ${completedWithin(span)}
	)`;

export const revenueOf = (which: Which, span: Span): RawBuilder<string> =>
	sql`(select revenue from ${completedWorkOf(which, span)} work)`;

export const receivedOf = (which: Which, span: Span): RawBuilder<number> =>
	sql`(select count(*) from complaints where ${which} and ${within("complaints.createdAt", span)})`;

export const cancelledOf = (which: Which, span: Span): RawBuilder<number> =>
	sql`(select count(*) from complaints where ${which} and status = 'cancelled' and ${within("cancelledAt", span)})`;
