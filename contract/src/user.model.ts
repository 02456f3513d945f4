import * as z from "zod";

import { COMPLAINT_STATUSES } from "./complaint-rules";
import { decimalSchema } from "./money.model";
import { pageQuerySchema } from "./page.model";
import { instantSchema } from "./period.model";
import { optionalPhoneSchema } from "./phone.model";
import { chosenId, idSchema, LIMITS, queryFlagSchema, requiredText, searchSchema } from "./text.model";

const roleSchema = z.enum(["admin", "staff"], "Choose a role");
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = { admin: "Administrator", staff: "Staff" };

export const typedEmailSchema = requiredText(254, "Enter an email address").toLowerCase();

export const userSchema = z.object({
	id: z.string(),
	authId: z.string(),
	name: z.string(),
	email: z.string(),
	phone: z.string().nullable(),
	role: roleSchema,
	branchId: z.string().nullable(),
	branchName: z.string().nullable(),
	active: z.boolean(),
	mustChangePassword: z.boolean(),
	/** The state of the mailed temporary password; null once the user has chosen their own. */
	invitation: z.enum(["not_sent", "sent", "expired"]).nullable(),
	createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const userFieldsSchema = z.object({
	name: requiredText(LIMITS.name, "Enter a name"),
	email: typedEmailSchema.pipe(z.email("Enter an email address, such as sam@example.com")),
	phone: optionalPhoneSchema,
	role: roleSchema,
	branchId: chosenId("Choose a branch").nullish(),
	active: z.boolean().optional(),
});

export const newUserSchema = userFieldsSchema.refine(({ role, branchId }) => role === "admin" || branchId, {
	path: ["branchId"],
	message: "Choose a branch",
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userEditSchema = z.strictObject(userFieldsSchema.shape).partial();
export type UserEdit = z.infer<typeof userEditSchema>;

export const userProfileSchema = userSchema.extend({
	/** The complaints assigned to this user, by status. */
	counts: z.record(z.enum(COMPLAINT_STATUSES), z.number()),
	openComplaints: z.number(),
	pendingCash: decimalSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const userQuerySchema = pageQuerySchema.extend({
	role: roleSchema.optional(),
	branchId: idSchema.optional(),
	active: queryFlagSchema,
	q: searchSchema,
});
export type UserQuery = z.infer<typeof userQuerySchema>;
