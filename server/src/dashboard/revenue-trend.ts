import { type Dashboard, sumAmounts } from "@branchwell/contract";
import type { TZDate } from "@date-fns/tz";
import { eachDayOfInterval, startOfMonth, subMonths } from "date-fns";
import { sql } from "kysely";

import type { Context } from "../platform/context";
import { companyNow, periodOfDays } from "../platform/periods";
import { inScope } from "../platform/scope";
import { revenueOf } from "../revenue/figures";

const monthUpTo = async ({ db, actor }: Context, lastDay: TZDate): Promise<Dashboard["lastMonth"]> => {
	const firstDay = startOfMonth(lastDay);
	const { from, to, end } = periodOfDays(firstDay, lastDay);
	const midnights = eachDayOfInterval({ start: firstDay, end: lastDay }).map(
		(day) => new Date(day.getTime()),
	);
	const { rows } = await sql<{ revenue: string }>`
		select ${revenueOf(inScope(actor, "branchId"), { start: sql`since`, end: sql`until` })} as revenue
		from unnest(${midnights}::timestamptz[], ${[...midnights.slice(1), end]}::timestamptz[]) day (since, until)
		order by since
	`.execute(db);
	const byDay = rows.map((row) => row.revenue);
	return { from, to, byDay, revenue: sumAmounts(byDay) };
};

export const getRevenueTrend = async (
	context: Context,
): Promise<Pick<Dashboard, "revenueThisMonth" | "revenueByDay" | "lastMonth">> => {
	const today = companyNow(context);
	const [thisMonth, lastMonth] = await Promise.all([
		monthUpTo(context, today),
		monthUpTo(context, subMonths(today, 1)),
	]);
	return { revenueThisMonth: thisMonth.revenue, revenueByDay: thisMonth.byDay, lastMonth };
};
