import * as z from "zod";

import { decimalSchema, typedTotalSchema } from "./money.model";
import { pageOf, pageQuerySchema } from "./page.model";
import { instantSchema, periodQuerySchema } from "./period.model";
import {
	idSchema,
	LIMITS,
	optionalNoteSchema,
	queryFlagSchema,
	reasonSchema,
	searchSchema,
} from "./text.model";

/** Cash held for more calendar days than this is old, and shows a warning. */
export const CASH_GRACE_DAYS = 3;

const receiptEntrySchema = z.object({
	complaintId: z.string(),
	number: z.string(),
	customerName: z.string(),
	amount: decimalSchema,
});

const cashEntrySchema = receiptEntrySchema.extend({ ageDays: z.number(), version: z.number() });
export type CashEntry = z.infer<typeof cashEntrySchema>;

const cashHolderSchema = z.object({
	userId: z.string(),
	name: z.string(),
	active: z.boolean(),
	branchId: z.string(),
	branchName: z.string(),
	total: decimalSchema,
	entries: z.array(cashEntrySchema),
});
export type CashHolder = z.infer<typeof cashHolderSchema>;

export const pendingCashQuerySchema = pageQuerySchema.extend({
	branchId: idSchema.optional(),
	old: queryFlagSchema,
	q: searchSchema,
});
export type PendingCashQuery = z.infer<typeof pendingCashQuerySchema>;

export const pendingCashSchema = pageOf(cashHolderSchema).extend({
	total: decimalSchema,
	oldTotal: decimalSchema,
});
export type PendingCash = z.infer<typeof pendingCashSchema>;

export const handoverSchema = z.object({
	complaintIds: z
		.array(idSchema)
		.min(1, "Choose at least one entry")
		.max(LIMITS.settlementEntries, "Settle at most 1,000 entries at a time"),
	note: optionalNoteSchema,
	expectedTotal: typedTotalSchema.optional(),
	/** Each entry's version as the admin saw it, by complaint id. A total alone misses a change of holder. */
	versions: z.record(idSchema, z.int32()).optional(),
});
export type Handover = z.infer<typeof handoverSchema>;

const settlementSchema = z.object({
	id: z.string(),
	number: z.string(),
	branchId: z.string(),
	branchName: z.string(),
	userId: z.string(),
	userName: z.string(),
	receivedByUserId: z.string(),
	receivedByName: z.string(),
	note: z.string().nullable(),
	total: decimalSchema,
	settledAt: instantSchema,
	undoneAt: instantSchema.nullable(),
	undoneByName: z.string().nullable(),
	undoReason: z.string().nullable(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const receiptSchema = settlementSchema.extend({ entries: z.array(receiptEntrySchema) });
export type Receipt = z.infer<typeof receiptSchema>;

export const settlementQuerySchema = periodQuerySchema.safeExtend({
	...pageQuerySchema.shape,
	branchId: idSchema.optional(),
	userId: idSchema.optional(),
});
export type SettlementQuery = z.infer<typeof settlementQuerySchema>;

/** `total` covers every page, and leaves out settlements that were undone. */
export const settlementPageSchema = pageOf(settlementSchema).extend({ total: decimalSchema });
export type SettlementPage = z.infer<typeof settlementPageSchema>;

export const undoSchema = z.object({ reason: reasonSchema });
export type Undo = z.infer<typeof undoSchema>;
