import { type BranchRevenue, type Revenue, type RevenueQuery, sumAmounts } from "@branchwell/contract";
import { sql } from "kysely";

import type { Context } from "../platform/context";
import { namedPeriod, type Period, requestedPeriod } from "../platform/periods";
import { inScope } from "../platform/scope";
import { completedWorkOf, OF_BRANCH } from "./figures";

export const revenuePeriod = (context: Context, query: RevenueQuery): Period =>
	requestedPeriod(context, query) ?? namedPeriod(context, "this_month");

export const getRevenue = async (context: Context, query: RevenueQuery): Promise<Revenue> => {
	const { db, actor, settings } = context;
	const { from, to, start, end } = revenuePeriod(context, query);
	const { rows } = await sql<BranchRevenue>`
		with shares as (
			-- A month starts as the one before ends: a clock change can make its midnight happen twice.
			select branch_id, percent,
				(from_month - interval '1 second') at time zone ${settings.company.timeZone} + interval '1 second' as since
			from branch_shares where ${inScope(actor, "branchId", query.branchId)}
		), spans as (
			select branch_id, percent, greatest(since, ${start}) as since,
				least(lead(since) over (partition by branch_id order by since), ${end}) as until
			from shares
		), totals as (
			select branches.id as branch_id, name, array_agg(percent::text order by since) as percents,
				sum(revenue) as revenue, round(sum(revenue * percent) * 0.01, 2) as branch_share
			from spans
			join branches on branches.id = spans.branch_id
			cross join lateral ${completedWorkOf(OF_BRANCH, { start: sql`since`, end: sql`until` })} work
			where since < until
			group by branches.id
		)
		select *, revenue - branch_share as company_share from totals order by revenue desc, name
	`.execute(db);

	return {
		from,
		to,
		revenue: sumAmounts(rows.map((row) => row.revenue)),
		branchShare: sumAmounts(rows.map((row) => row.branchShare)),
		companyShare: sumAmounts(rows.map((row) => row.companyShare)),
		branches: rows.map((row) => ({ ...row, percents: [...new Set(row.percents)] })),
	};
};
