import type { ErrorReply } from "@branchwell/contract";

/** A refusal whose message is written for the person using the app. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
		private readonly details: Record<string, unknown> = {},
	) {
		super(message);
	}

	toReply(): ErrorReply {
		return { code: this.code, message: this.message, ...this.details };
	}
}

export const invalidField = (field: string, message: string, code = "invalid_input"): Refusal =>
	new Refusal(400, code, message, { fields: { [field]: message } });

export const notSignedIn = (): Refusal =>
	new Refusal(401, "not_signed_in", "Your sign-in has ended. Sign in again");

export const notFound = (what: string): Refusal => new Refusal(404, "not_found", `${what} not found`);

export const conflict = (code: string, message: string, details?: Record<string, unknown>): Refusal =>
	new Refusal(409, code, message, details);

export const alreadyTaken = (field: string, message: string): Refusal =>
	conflict(`${field}_taken`, message, { fields: { [field]: message } });

export const accountDisabled = (status: 401 | 403): Refusal =>
	new Refusal(status, "disabled", "Account disabled, contact your administrator");
