import type { FastifyRequest } from "fastify";

import type { Actor, Services } from "../platform/context";
import { notSignedIn, Refusal } from "../platform/errors";
import type { Access, Server } from "../platform/routes";
import { authenticate } from "./sessions";

export const bearerToken = ({ headers }: Pick<FastifyRequest, "headers">): string => {
	const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];
	if (!token) throw notSignedIn();
	return token;
};

/** The user behind a token, provided that they have the access asked for. */
export const admit = async (services: Services, accessToken: string, access: Access): Promise<Actor> => {
	const actor = await authenticate(services, accessToken);
	if (actor.mustChangePassword && access !== "invited") {
		throw new Refusal(403, "password_change_required", "Choose a new password first");
	}
	if (access === "admin" && actor.role !== "admin") {
		throw new Refusal(403, "forbidden", "Only an administrator can do this");
	}
	return actor;
};

export const guardRoutes = (server: Server, services: Services): void => {
	server.decorateRequest("context");
	server.addHook("onRequest", async (request) => {
		const { access = "admin" } = request.routeOptions.config;
		if (access === "public" || request.is404) return;
		request.context = {
			...services,
			actor: await admit(services, bearerToken(request), access),
			log: request.log,
		};
	});
};
