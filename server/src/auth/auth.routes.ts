import {
	credentialsSchema,
	identitySchema,
	passwordChangeSchema,
	refreshSchema,
	signInSchema,
	tokensSchema,
} from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { changePassword } from "./change-password";
import { bearerToken } from "./guard";
import { endSession, renewSession } from "./sessions";
import { signIn } from "./sign-in";

export const authRoutes: Routes = (server, services) => {
	const { company } = services.settings;

	server.post(
		"/auth/login",
		{
			config: { access: "public" },
			schema: { summary: "Sign in", body: credentialsSchema, response: { 200: signInSchema } },
		},
		({ body, ip }) => signIn(services, body, ip),
	);

	server.post(
		"/auth/refresh",
		{
			config: { access: "public" },
			schema: { summary: "Renew both tokens", body: refreshSchema, response: { 200: tokensSchema } },
		},
		({ body }) => renewSession(services, body.refreshToken),
	);

	server.post(
		"/auth/logout",
		{
			config: { access: "public" },
			schema: { summary: "End the sign-in of the bearer token, even an expired one" },
		},
		async (request, reply) => {
			await endSession(services.db, bearerToken(request));
			return reply.status(204).send();
		},
	);

	server.post(
		"/auth/change-password",
		{
			config: { access: "invited" },
			schema: {
				summary: "Change the password and end the other sign-ins",
				body: passwordChangeSchema,
				response: { 200: identitySchema },
			},
		},
		async ({ context, body, ip }) => ({ user: await changePassword(context, body, ip), company }),
	);

	server.get(
		"/auth/me",
		{
			config: { access: "invited" },
			schema: { summary: "The signed-in user and the company", response: { 200: identitySchema } },
		},
		({ context }) => ({ user: context.actor, company }),
	);
};
