import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { isDatabaseUnreachable } from "./database";
import { notFound, Refusal } from "./errors";

const CODE_BY_STATUS: Record<number, string> = { 404: "not_found", 413: "too_large", 429: "too_fast" };

const fromValidation = ({ validation = [], validationContext = "body" }: FastifyError): Refusal => {
	if (validationContext === "params") return notFound("Record");
	const fields = new Map<string, string>();
	for (const { instancePath, message = "Not valid" } of validation) {
		const field = instancePath.split("/")[1] || validationContext;
		if (!fields.has(field)) fields.set(field, message);
	}
	const summary = [...fields].map(([field, message]) => `${field}: ${message}`).join("; ");
	return new Refusal(400, "invalid_input", summary, { fields: Object.fromEntries(fields) });
};

export const toRefusal = (error: FastifyError): Refusal => {
	if (error instanceof Refusal) return error;
	if (error.validation) return fromValidation(error);
	if (error.statusCode && error.statusCode < 500) {
		return new Refusal(error.statusCode, CODE_BY_STATUS[error.statusCode] ?? "bad_request", error.message);
	}
	return isDatabaseUnreachable(error)
		? new Refusal(503, "unavailable", "The server cannot reach its database. Try again in a moment")
		: new Refusal(500, "server_error", "Something went wrong on the server. Try again");
};

export const replyWithError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
	const refusal = toRefusal(error);
	// Only the stack: a database error's other fields quote the row, which may hold secrets.
	if (refusal.status >= 500) request.log.error({ route: request.routeOptions.url }, error.stack);
	// A download that fails before its first byte has already set these two.
	void reply.type("application/json").removeHeader("content-disposition");
	void reply.status(refusal.status).send(refusal.toReply());
};
