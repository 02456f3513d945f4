import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import websocket from "@fastify/websocket";

import type { Services } from "./context";
import { notFound } from "./errors";
import type { Server } from "./routes";

// A phone that is out of range never answers a close, and must not hold up a restart.
const SOCKET_LIMITS = { maxPayload: 32_000, closeTimeout: 2000 };

/** What holds for every request and reply, whatever its route. */
export const applyHttpPolicy = (server: Server, { settings, clock }: Services): void => {
	void server.register(cors, {
		origin: settings.allowedOrigins,
		methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
		exposedHeaders: ["Date"],
		maxAge: 3600,
	});
	void server.register(helmet, {
		contentSecurityPolicy: {
			directives: {
				// The app reads a chosen slide image back from a blob before uploading it.
				connectSrc: ["'self'", "blob:"],
				imgSrc: ["'self'", "data:", "blob:"],
				upgradeInsecureRequests: null,
			},
		},
	});
	void server.register(websocket, { options: SOCKET_LIMITS });

	server.addHook("onRequest", ({ headers, ws, routeOptions }, reply, done) => {
		// The app sets its clock by the date, so that a wrong phone clock changes no age or "today".
		void reply.headers({ date: clock.now().toUTCString(), "cache-control": "no-store" });
		// Many clients name a content type even when they send no body.
		if (!Number(headers["content-length"]) && !headers["transfer-encoding"]) delete headers["content-type"];
		// The socket plugin would log the address of a stray upgrade, token and all.
		done(ws && routeOptions.url !== "/ws" ? notFound("Socket") : undefined);
	});
	server.addHook("onResponse", (_request, _reply, done) => {
		// During a shutdown, a finished call's keep-alive connection would otherwise hold the process.
		if (!server.server.listening) server.server.closeIdleConnections();
		done();
	});
};
