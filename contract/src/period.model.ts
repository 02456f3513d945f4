import * as z from "zod";

export const instantSchema = z.string().meta({ format: "date-time" });

export const companyDateSchema = z.iso
	.date("Use a real date, as in 2027-01-31")
	.refine((date) => date >= "1970" && date < "3000", "Use a year from 1970 to 2999");

export const PERIOD_NAMES = ["today", "7d", "30d", "90d", "this_month", "last_month"] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** A named period, or two company dates with both included. Add fields with `safeExtend`. */
export const periodQuerySchema = z
	.object({
		period: z.enum(PERIOD_NAMES).optional(),
		from: companyDateSchema.optional(),
		to: companyDateSchema.optional(),
	})
	.refine(({ period, from, to }) => !period || !(from ?? to), {
		path: ["period"],
		message: "Give either a period or two dates",
	})
	.refine(({ from, to }) => !from === !to, { path: ["to"], message: "Give both the first and the last day" })
	.refine(({ from, to }) => !from || !to || from <= to, {
		path: ["to"],
		message: "The last day is before the first",
	});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;
