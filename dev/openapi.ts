import { complaintDetailSchema, errorReplySchema, threadSchema, userSchema } from "@branchwell/contract";
import swagger from "@fastify/swagger";
import { fastify, type RouteOptions } from "fastify";
import {
	createJsonSchemaTransform,
	createJsonSchemaTransformObject,
	serializerCompiler,
	validatorCompiler,
} from "fastify-type-provider-zod";
import * as z from "zod";

import { version } from "../package.json";
import type { Access } from "../server/src/platform/routes";

const CALLERS: Record<Access, string> = {
	public: "Anyone.",
	invited: "Anyone signed in, even with a temporary password.",
	member: "Admins, and staff within their own branch.",
	admin: "Admins only.",
};

const namedSchemas = z.registry<{ id?: string }>();
for (const [id, schema] of Object.entries({
	Complaint: complaintDetailSchema,
	Error: errorReplySchema,
	Thread: threadSchema,
	User: userSchema,
})) {
	namedSchemas.add(schema, { id });
}

/** The OpenAPI document of the given routes, from the schemas that they validate with. */
export const describeRoutes = async (
	routes: Pick<RouteOptions, "method" | "url" | "schema" | "config">[],
): Promise<object> => {
	const copy = fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
	await copy.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Branchwell", version },
			components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
		},
		transform: createJsonSchemaTransform({ schemaRegistry: namedSchemas }),
		transformObject: createJsonSchemaTransformObject({ schemaRegistry: namedSchemas }),
	});
	for (const { method, url, schema, config } of routes.filter((route) => route.method !== "HEAD")) {
		const access = config?.access ?? "admin";
		const response = {
			...(schema?.response ?? { "2xx": z.unknown().describe("Success") }),
			default: errorReplySchema,
		};
		const security = access === "public" ? [] : [{ accessToken: [] }];
		copy.route({
			method,
			url,
			schema: { ...schema, response, security, description: CALLERS[access] },
			handler: () => undefined,
		});
	}
	await copy.ready();
	return copy.swagger();
};
