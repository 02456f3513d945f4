import { newUserSchema, pageOf, userQuerySchema, userSchema } from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { createUser } from "./create-user";
import { listUsers } from "./user-queries";

export const userRoutes: Routes = (server) => {
	server.get(
		"/users",
		{ schema: { summary: "List users", querystring: userQuerySchema, response: { 200: pageOf(userSchema) } } },
		({ context, query }) => listUsers(context, query),
	);

	server.post(
		"/users",
		{ schema: { summary: "Add a user and mail the invitation", body: newUserSchema, response: { 201: userSchema } } },
		async ({ context, body }, reply) => reply.status(201).send(await createUser(context, body)),
	);
};
