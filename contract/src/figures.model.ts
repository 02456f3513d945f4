import * as z from "zod";

import { decimalSchema } from "./money.model";
import { periodQuerySchema } from "./period.model";
import { commaList, idSchema } from "./text.model";

export const revenueQuerySchema = periodQuerySchema.safeExtend({ branchId: idSchema.optional() });
export type RevenueQuery = z.infer<typeof revenueQuerySchema>;

const sharesSchema = z.object({
	revenue: decimalSchema,
	branchShare: decimalSchema,
	companyShare: decimalSchema,
});

const branchRevenueSchema = sharesSchema.extend({
	branchId: z.string(),
	name: z.string(),
	/** The percents that the branch had during the period, earliest first. */
	percents: z.array(decimalSchema),
});
export type BranchRevenue = z.infer<typeof branchRevenueSchema>;

export const revenueSchema = sharesSchema.extend({
	from: z.string(),
	to: z.string(),
	branches: z.array(branchRevenueSchema),
});
export type Revenue = z.infer<typeof revenueSchema>;

export const MAX_COMPARED_BRANCHES = 4;

export const performanceQuerySchema = periodQuerySchema.safeExtend({
	ids: commaList(idSchema).refine((ids) => ids.length <= MAX_COMPARED_BRANCHES, "Choose 1 to 4 branches"),
});
export type PerformanceQuery = z.infer<typeof performanceQuerySchema>;

export const performanceSchema = z.object({
	branchId: z.string(),
	name: z.string(),
	received: z.number(),
	completed: z.number(),
	cancelled: z.number(),
	/** From 0 to 1. */
	completionRate: z.number().nullable(),
	averageResolutionHours: z.number().nullable(),
	revenue: decimalSchema,
});
export type Performance = z.infer<typeof performanceSchema>;
