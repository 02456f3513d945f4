import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import formbody from "@fastify/formbody";
import rateLimit from "@fastify/rate-limit";
import type { FastifyError, FastifyRequest } from "fastify";
import * as z from "zod";

import { toRefusal } from "../platform/error-handler";
import type { Routes } from "../platform/routes";
import { followLink, linkPath } from "./customer-links";
import { customerMessageSchema, storeCustomerMessage } from "./customer-messages";
import { renderConversation, renderPage, renderProblem, revisionOf } from "./customer-page";
import { SCRIPT_PATH } from "./page-templates";

const HTML = "text/html; charset=utf-8";
const params = z.object({ token: z.string() });

export const customerPageRoutes: Routes = async (server, services) => {
	await server.register(formbody);
	// An open page asks for news every few seconds, and many phones can share a carrier's address.
	await server.register(rateLimit, { max: 600, timeWindow: "1 minute" });
	const script = await readFile(createRequire(import.meta.url).resolve("htmx.org/dist/htmx.min.js"));

	server.addHook("onSend", async (_request, reply) => void reply.header("x-robots-tag", "noindex, nofollow"));
	server.setErrorHandler((error: FastifyError, request, reply) => {
		const refusal = toRefusal(error);
		if (refusal.status === 500) request.log.error(error.stack);
		// A page that is still open when its link ends reloads, and so says why.
		if (refusal.status === 404) void reply.header("hx-refresh", "true");
		const unsent = customerMessageSchema.safeParse(request.body).data?.body;
		return reply
			.status(refusal.status)
			.type(HTML)
			.send(renderProblem(services.settings, refusal, unsent));
	});

	server.get(SCRIPT_PATH, { config: { access: "public" }, schema: { hide: true } }, (_request, reply) =>
		reply.type("text/javascript").header("cache-control", "public, max-age=86400").send(script),
	);

	server.get(
		"/c/:token",
		{ config: { access: "public" }, schema: { hide: true, params } },
		async ({ params: { token } }, reply) =>
			reply.type(HTML).send(await renderPage(services, token, await followLink(services, token))),
	);

	server.get(
		"/c/:token/conversation",
		{
			config: { access: "public" },
			schema: { hide: true, params, querystring: z.object({ shown: z.string().optional() }) },
		},
		async ({ params: { token }, query }, reply) => {
			const complaint = await followLink(services, token);
			if (query.shown === revisionOf(complaint)) return reply.status(204).send();
			return reply.type(HTML).send(await renderConversation(services, token, complaint));
		},
	);

	server.post(
		"/c/:token",
		{
			config: {
				access: "public",
				// Counted once the body is read, so that the refusal can hand the text back.
				rateLimit: {
					max: 20,
					hook: "preHandler",
					keyGenerator: (request: FastifyRequest) => params.parse(request.params).token,
				},
			},
			schema: { hide: true, params, body: customerMessageSchema },
		},
		async ({ params: { token }, body }, reply) => {
			await storeCustomerMessage(services, await followLink(services, token), body);
			return reply.redirect(`${linkPath(token)}#reply`, 303);
		},
	);
};
