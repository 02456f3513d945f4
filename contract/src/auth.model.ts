import * as z from "zod";

import { LIMITS, storable } from "./text.model";
import { typedEmailSchema, userSchema } from "./user.model";

const password = (missing: string): z.ZodString =>
	storable(z.string(missing).min(1, missing), LIMITS.password);

export const newPasswordSchema = password("Enter a new password").min(10, "Use at least 10 characters");

export const credentialsSchema = z.object({
	email: typedEmailSchema,
	password: password("Enter your password"),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const passwordChangeSchema = z
	.object({ currentPassword: password("Enter your current password"), newPassword: newPasswordSchema })
	.refine(({ currentPassword, newPassword }) => currentPassword !== newPassword, {
		path: ["newPassword"],
		message: "Choose a password that differs from the current one",
	});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const refreshSchema = tokensSchema.pick({ refreshToken: true });

const companySchema = z.object({ name: z.string(), timeZone: z.string(), currency: z.string() });
export type Company = z.infer<typeof companySchema>;

export const identitySchema = z.object({ user: userSchema, company: companySchema });
export type Identity = z.infer<typeof identitySchema>;

export const signInSchema = identitySchema.extend(tokensSchema.shape);
export type SignIn = z.infer<typeof signInSchema>;
