import * as z from "zod";

import { admit } from "../auth/guard";
import { Listener } from "../platform/listener";
import type { Routes } from "../platform/routes";
import { frameReader } from "./frames";
import { Hub } from "./hub";
import { Member } from "./member";

export const socketRoutes: Routes = (server, services) => {
	const hub = new Hub(services, server.log);
	const listener = new Listener(services.settings.databaseUrl, {
		heard: (announcement): void => hub.deliver(announcement),
		lost: (): void => hub.reconnectAll(),
	});
	server.addHook("onReady", () => listener.start());
	server.addHook("onClose", () => listener.stop());

	server.get(
		"/ws",
		{
			websocket: true,
			// A browser cannot set a header on a socket, so the token comes in the address.
			config: { access: "public" },
			schema: { hide: true, querystring: z.object({ token: z.string().default("") }) },
			preHandler: async (request) => {
				request.context = {
					...services,
					actor: await admit(services, request.query.token, "member"),
					log: server.log,
				};
			},
		},
		(socket, { context }) => {
			const member = new Member(socket, context.actor, services.clock.now());
			if (!listener.isListening) return member.askToReconnect();
			const read = frameReader(context, member);
			socket.on("message", (data: Buffer) => read(data.toString()));
			socket.on("close", () => hub.leave(member));
			hub.join(member);
		},
	);
};
