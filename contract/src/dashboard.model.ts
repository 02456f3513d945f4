import * as z from "zod";

import { unreadThreadsSchema } from "./chat.model";
import { complaintDetailSchema } from "./complaint.model";
import { OPEN_STATUSES } from "./complaint-rules";
import { decimalSchema } from "./money.model";
import { instantSchema } from "./period.model";

const branchAttentionSchema = z.object({
	branchId: z.string(),
	name: z.string(),
	overdue: z.number(),
	unassigned: z.number(),
	oldCash: decimalSchema,
});
export type BranchAttention = z.infer<typeof branchAttentionSchema>;

export const dashboardSchema = z.object({
	open: z.record(z.enum(OPEN_STATUSES), z.number()),
	overdue: z.number(),
	oldestOverdueAt: instantSchema.nullable(),
	revenueThisMonth: decimalSchema,
	/** From the first of the month to today. */
	revenueByDay: z.array(decimalSchema),
	/** The same days of last month. */
	lastMonth: z.object({
		from: z.string(),
		to: z.string(),
		revenue: decimalSchema,
		byDay: z.array(decimalSchema),
	}),
	pendingCash: decimalSchema,
	oldCash: decimalSchema,
	unreadChats: z.number(),
	unreadByType: unreadThreadsSchema,
	today: z.object({ logged: z.number(), completed: z.number(), handedIn: decimalSchema }),
	/** For admins: the worst branches. */
	attention: z.array(branchAttentionSchema),
	/** For admins of a new company: the first thing that does not exist yet. */
	firstStep: z.enum(["branch", "staff", "complaint"]).nullable(),
	/** For staff: their oldest open complaints, in full so that they can be read offline. */
	myJobs: z.array(complaintDetailSchema),
	myJobCount: z.number(),
	myCash: decimalSchema,
});
export type Dashboard = z.infer<typeof dashboardSchema>;
