import * as z from "zod";

import { decimalSchema, typedPercentSchema } from "./money.model";
import { pageQuerySchema } from "./page.model";
import { instantSchema } from "./period.model";
import { phoneSchema } from "./phone.model";
import { chosenId, LIMITS, requiredText, searchSchema } from "./text.model";

const branchStatusSchema = z.enum(["active", "inactive"]);

export const branchSchema = z.object({
	id: z.string(),
	code: z.string(),
	name: z.string(),
	city: z.string(),
	address: z.string(),
	phone: z.string(),
	managerUserId: z.string().nullable(),
	managerName: z.string().nullable(),
	revenueSharePercent: decimalSchema,
	status: branchStatusSchema,
	openComplaints: z.number(),
	revenueThisMonth: decimalSchema,
	createdAt: instantSchema,
	updatedAt: instantSchema,
});
export type Branch = z.infer<typeof branchSchema>;

export const newBranchSchema = z.object({
	name: requiredText(LIMITS.name, "Enter a name"),
	code: z
		.string("Enter a code")
		.trim()
		.toUpperCase()
		.regex(/^[A-Z0-9]{2,10}$/, "Use 2 to 10 letters or digits, such as NOR"),
	city: requiredText(LIMITS.name, "Enter a city"),
	address: requiredText(LIMITS.address, "Enter an address"),
	phone: phoneSchema,
	managerUserId: chosenId("Choose a manager").nullish(),
	revenueSharePercent: typedPercentSchema,
	status: branchStatusSchema.optional(),
});
export type NewBranch = z.infer<typeof newBranchSchema>;

export const shareMonthSchema = z
	.string()
	.regex(/^(19[7-9]\d|2\d{3})-(0[1-9]|1[0-2])$/, "Use a month, as in 2027-01");

export const branchEditSchema = z
	.strictObject({
		...newBranchSchema.shape,
		/** The first month of the percent sent with it. This month, unless an earlier one is given. */
		shareFromMonth: shareMonthSchema,
	})
	.partial()
	.refine((edit) => !edit.shareFromMonth || edit.revenueSharePercent, {
		path: ["revenueSharePercent"],
		message: "Enter the share that applies from that month",
	});
export type BranchEdit = z.infer<typeof branchEditSchema>;

export const branchQuerySchema = pageQuerySchema.extend({
	q: searchSchema,
	city: searchSchema,
	status: branchStatusSchema.optional(),
});
export type BranchQuery = z.infer<typeof branchQuerySchema>;

export const assigneeSchema = z.object({ id: z.string(), name: z.string(), openJobs: z.number() });
export type Assignee = z.infer<typeof assigneeSchema>;
