import fastifyStatic from "@fastify/static";

import type { Routes } from "./routes";

const HASHED_FILE = /^(_expo|assets)\//;

export const webAppRoutes =
	(root: string): Routes =>
	async (server) => {
		await server.register(fastifyStatic, { root, serve: false, preCompressed: true });
		const options = { config: { access: "public" }, schema: { hide: true } } as const;

		for (const entrance of ["/", "/app"]) {
			server.get(entrance, options, (_request, reply) => reply.redirect("/app/"));
		}
		server.get<{ Params: { "*": string } }>("/app/*", options, ({ params: { "*": path } }, reply) => {
			if (HASHED_FILE.test(path)) return reply.sendFile(path, { immutable: true, maxAge: "1y" });
			// Any other path is a screen, which the app finds from the address.
			return reply.sendFile(path === "favicon.ico" ? path : "index.html");
		});
	};
