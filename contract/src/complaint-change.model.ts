import * as z from "zod";

import { categorySchema, paymentMethodSchema } from "./complaint.model";
import { typedAmountSchema } from "./money.model";
import { phoneSchema } from "./phone.model";
import { chosenId, LIMITS, optionalNoteSchema, reasonSchema, requiredText } from "./text.model";

const version = z.int32().min(0).optional();
const assigneeUserId = chosenId("Choose who does the job");
const branchId = chosenId("Choose a branch");

const paymentSchema = z.object({
	chargedAmount: typedAmountSchema,
	paymentMethod: paymentMethodSchema,
	collectedByUserId: chosenId("Choose who took the cash").nullish(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const customerDetailsSchema = z.object({
	customerPhone: phoneSchema,
	customerName: requiredText(LIMITS.name, "Enter the customer's name"),
	address: requiredText(LIMITS.address, "Enter the address"),
	category: categorySchema,
	description: requiredText(LIMITS.text, "Describe the problem"),
});

export const newComplaintSchema = customerDetailsSchema.extend({
	branchId,
	assigneeUserId: assigneeUserId.nullish(),
});
export type NewComplaint = z.infer<typeof newComplaintSchema>;

// Strict, so that a status or amount sent here is refused and not silently dropped.
export const complaintEditSchema = z.strictObject({ ...customerDetailsSchema.partial().shape, version });
export type ComplaintEdit = z.infer<typeof complaintEditSchema>;

export const completionSchema = paymentSchema.extend({ note: optionalNoteSchema });
const cancellationSchema = z.object({ reason: reasonSchema, note: optionalNoteSchema });

export const transitionSchema = z.discriminatedUnion(
	"status",
	[
		z.object({ status: z.literal(["new", "in_progress"]), note: optionalNoteSchema, version }),
		z.object({ status: z.literal("assigned"), assigneeUserId, note: optionalNoteSchema, version }),
		completionSchema.extend({ status: z.literal("completed"), version }),
		cancellationSchema.extend({ status: z.literal("cancelled"), version }),
	],
	"Use assigned, in_progress, completed or cancelled",
);
export type Transition = z.infer<typeof transitionSchema>;

export const reassignmentSchema = z
	.object({
		assigneeUserId: assigneeUserId.nullish(),
		branchId: branchId.optional(),
		note: optionalNoteSchema,
		version,
	})
	.refine((input) => input.assigneeUserId ?? input.branchId, {
		path: ["assigneeUserId"],
		message: "Choose a person or a branch",
	});
export type Reassignment = z.infer<typeof reassignmentSchema>;

export const paymentCorrectionSchema = paymentSchema.partial().extend({ reason: reasonSchema, version });
export type PaymentCorrection = z.infer<typeof paymentCorrectionSchema>;

export const newNoteSchema = z.object({ body: requiredText(LIMITS.text, "Write the note") });
export type NewNote = z.infer<typeof newNoteSchema>;
