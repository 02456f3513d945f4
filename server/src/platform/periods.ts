import type { PeriodName, PeriodQuery } from "@branchwell/contract";
import { tz, TZDate } from "@date-fns/tz";
import {
	addDays,
	endOfMonth,
	formatISO,
	parseISO,
	startOfDay,
	startOfMonth,
	subDays,
	subMonths,
} from "date-fns";
import { type Expression, sql, type SqlBool } from "kysely";

import type { Services } from "./context";

// TZDate calculates through the host's zone, and can be an hour out near that zone's own clock changes.
process.env.TZ = "UTC";

type Calendar = Pick<Services, "clock" | "settings">;

/** Whole company days: `from` and `to` are both included, `end` is the midnight after `to`. */
export interface Period {
	from: string;
	to: string;
	start: Date;
	end: Date;
}

const NAMED_DAYS: Record<PeriodName, (today: TZDate) => [TZDate, TZDate]> = {
	today: (today) => [today, today],
	"7d": (today) => [subDays(today, 6), today],
	"30d": (today) => [subDays(today, 29), today],
	"90d": (today) => [subDays(today, 89), today],
	this_month: (today) => [startOfMonth(today), endOfMonth(today)],
	last_month: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
};

export const companyNow = ({ clock, settings }: Calendar): TZDate =>
	new TZDate(clock.now(), settings.company.timeZone);

export const periodOfDays = (first: TZDate, last: TZDate): Period => ({
	from: formatISO(first, { representation: "date" }),
	to: formatISO(last, { representation: "date" }),
	start: new Date(startOfDay(first).getTime()),
	end: new Date(startOfDay(addDays(startOfDay(last), 1)).getTime()),
});

export const namedPeriod = (calendar: Calendar, name: PeriodName): Period =>
	periodOfDays(...NAMED_DAYS[name](companyNow(calendar)));

/** The period that a query asks for, if it asks for one. */
export const requestedPeriod = (
	calendar: Calendar,
	{ period, from, to }: PeriodQuery,
): Period | undefined => {
	if (period) return namedPeriod(calendar, period);
	const zone = { in: tz(calendar.settings.company.timeZone) };
	return from && to ? periodOfDays(parseISO(from, zone), parseISO(to, zone)) : undefined;
};

/** A period's ends, as values or as SQL. */
export interface Span {
	start: Date | Expression<unknown>;
	end: Date | Expression<unknown>;
}

export const within = (column: string, { start, end }: Span): Expression<SqlBool> =>
	sql<SqlBool>`(${sql.ref(column)} >= ${start} and ${sql.ref(column)} < ${end})`;
