import type {
	FastifyBaseLogger,
	FastifyInstance,
	RawReplyDefaultExpression,
	RawRequestDefaultExpression,
	RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";

import type { Context, Services } from "./context";

/** Who may call a route. "invited" also lets in someone who still has a temporary password. */
export type Access = "public" | "invited" | "member" | "admin";

declare module "fastify" {
	interface FastifyContextConfig {
		/** Admins only, unless the route says otherwise. */
		access?: Access;
	}
	interface FastifyRequest {
		/** Set on every route that is not public. */
		context: Context;
	}
}

export type Server = FastifyInstance<
	RawServerDefault,
	RawRequestDefaultExpression,
	RawReplyDefaultExpression,
	FastifyBaseLogger,
	ZodTypeProvider
>;

/** One area's routes. Each area gets a Fastify scope of its own. */
export type Routes = (server: Server, services: Services) => void | Promise<void>;
