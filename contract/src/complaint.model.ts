import * as z from "zod";

import { COMPLAINT_STATUSES } from "./complaint-rules";
import { decimalSchema } from "./money.model";
import { pageOf, pageQuerySchema } from "./page.model";
import { instantSchema, periodQuerySchema } from "./period.model";
import { phoneSchema } from "./phone.model";
import { commaList, idSchema, queryFlagSchema, searchSchema } from "./text.model";

const statusSchema = z.enum(COMPLAINT_STATUSES);

export const categorySchema = z.enum(
	["installation", "repair", "maintenance", "gas_refill", "other"],
	"Choose a category",
);
export type Category = z.infer<typeof categorySchema>;

export const paymentMethodSchema = z.enum(["cash", "card", "transfer"], "Choose how the customer paid");
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const complaintSchema = z.object({
	id: z.string(),
	number: z.string(),
	branchId: z.string(),
	branchName: z.string(),
	assigneeUserId: z.string().nullable(),
	assigneeName: z.string().nullable(),
	customerName: z.string(),
	customerPhone: z.string(),
	address: z.string(),
	category: categorySchema,
	description: z.string(),
	status: statusSchema,
	cancelReason: z.string().nullable(),
	chargedAmount: decimalSchema.nullable(),
	paymentMethod: paymentMethodSchema.nullable(),
	collectedByUserId: z.string().nullable(),
	cashSettled: z.boolean(),
	createdAt: instantSchema,
	assignedAt: instantSchema.nullable(),
	completedAt: instantSchema.nullable(),
	cancelledAt: instantSchema.nullable(),
	updatedAt: instantSchema,
	version: z.number(),
});
export type Complaint = z.infer<typeof complaintSchema>;

/** The fields whose old and new values an event keeps. Names are kept as they were at the time. */
export const TRACKED_FIELDS = [
	"branchId",
	"branchName",
	"assigneeUserId",
	"assigneeName",
	"customerName",
	"customerPhone",
	"address",
	"category",
	"description",
	"cancelReason",
	"chargedAmount",
	"paymentMethod",
	"collectedByUserId",
	"collectedByName",
] as const;

const complaintEventSchema = z.object({
	id: z.string(),
	complaintId: z.string(),
	kind: z.enum(["status", "reassigned", "edited", "corrected"]),
	fromStatus: statusSchema,
	toStatus: statusSchema,
	byUserId: z.string(),
	byUserName: z.string(),
	note: z.string().nullable(),
	changes: z.partialRecord(
		z.enum(TRACKED_FIELDS),
		z.object({ from: z.string().nullable(), to: z.string().nullable() }),
	),
	at: instantSchema,
});
export type ComplaintEvent = z.infer<typeof complaintEventSchema>;

const complaintNoteSchema = z.object({
	id: z.string(),
	body: z.string(),
	byUserId: z.string(),
	byUserName: z.string(),
	at: instantSchema,
});

export const complaintDetailSchema = complaintSchema.extend({
	assigneePhone: z.string().nullable(),
	collectedByName: z.string().nullable(),
	settlementId: z.string().nullable(),
	settledAt: instantSchema.nullable(),
	settledBy: z.string().nullable(),
	settledByName: z.string().nullable(),
	settlementNote: z.string().nullable(),
	/** How many complaints from the same phone number were logged before this one. */
	earlierComplaints: z.number(),
	events: z.array(complaintEventSchema),
	notes: z.array(complaintNoteSchema),
});
export type ComplaintDetail = z.infer<typeof complaintDetailSchema>;

export const complaintQuerySchema = periodQuerySchema.safeExtend({
	...pageQuerySchema.shape,
	status: commaList(statusSchema).optional(),
	branchId: idSchema.optional(),
	assigneeUserId: idSchema.optional(),
	overdue: queryFlagSchema,
	customerPhone: phoneSchema.optional(),
	q: searchSchema,
	order: z.enum(["newest", "oldest"]).default("newest"),
});
export type ComplaintQuery = z.infer<typeof complaintQuerySchema>;

export const complaintPageSchema = pageOf(complaintSchema).extend({
	/** Present when only open complaints were asked for. */
	total: z.number().optional(),
});
export type ComplaintPage = z.infer<typeof complaintPageSchema>;
