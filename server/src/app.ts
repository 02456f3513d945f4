import { fastify, type FastifyServerOptions, LogController } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";

import { authRoutes } from "./auth/auth.routes";
import { guardRoutes } from "./auth/guard";
import { branchRoutes } from "./branches/branch.routes";
import { cashRoutes } from "./cash/cash.routes";
import { socketRoutes } from "./chat/socket.routes";
import { threadRoutes } from "./chat/thread.routes";
import { complaintRoutes } from "./complaints/complaint.routes";
import { customerLinkRoutes } from "./customer/customer-link.routes";
import { customerPageRoutes } from "./customer/customer-page.routes";
import { dashboardRoutes } from "./dashboard/dashboard.routes";
import { slideRoutes } from "./onboarding/slide.routes";
import { uploadRoutes } from "./onboarding/upload.routes";
import type { Services } from "./platform/context";
import { replyWithError } from "./platform/error-handler";
import { notFound } from "./platform/errors";
import { healthRoutes } from "./platform/health.routes";
import { keepHouse } from "./platform/housekeeping";
import { applyHttpPolicy } from "./platform/http-policy";
import type { Routes, Server } from "./platform/routes";
import { webAppRoutes } from "./platform/web-app.routes";
import { revenueRoutes } from "./revenue/revenue.routes";
import { userRoutes } from "./users/user.routes";

const AREAS: Routes[] = [
	authRoutes,
	branchRoutes,
	cashRoutes,
	complaintRoutes,
	customerLinkRoutes,
	customerPageRoutes,
	dashboardRoutes,
	healthRoutes,
	revenueRoutes,
	slideRoutes,
	socketRoutes,
	threadRoutes,
	uploadRoutes,
	userRoutes,
];

interface ServerOptions {
	logger: FastifyServerOptions["logger"];
	/** The folder of the built web app, where this server is the one to serve it. */
	webAppRoot?: string;
}

export const buildServer = (services: Services, { logger, webAppRoot }: ServerOptions): Server => {
	const server: Server = fastify({
		logger,
		// Addresses carry socket tokens, customer links and searched names.
		logController: new LogController({ disableRequestLogging: true }),
		bodyLimit: 100_000,
		trustProxy: services.settings.trustedProxies,
		frameworkErrors: replyWithError,
	});
	server.setValidatorCompiler(validatorCompiler);
	server.setSerializerCompiler(serializerCompiler);
	server.setErrorHandler(replyWithError);
	server.setNotFoundHandler(() => {
		throw notFound("Address");
	});

	applyHttpPolicy(server, services);
	guardRoutes(server, services);
	keepHouse(server, services);

	for (const routes of webAppRoot ? [...AREAS, webAppRoutes(webAppRoot)] : AREAS) {
		void server.register(async (scope: Server) => routes(scope, services));
	}
	return server;
};
