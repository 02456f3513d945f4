import {
	idParamsSchema,
	newUserSchema,
	pageOf,
	userEditSchema,
	userProfileSchema,
	userQuerySchema,
	userSchema,
} from "@branchwell/contract";

import { writeOnce } from "../platform/idempotency";
import type { Routes } from "../platform/routes";
import { createUser } from "./create-user";
import { editUser } from "./edit-user";
import { inviteNewUser, sendNewPassword } from "./invitations";
import { getProfile } from "./user-profile";
import { listUsers } from "./user-queries";

const oneProfile = { params: idParamsSchema, response: { 200: userProfileSchema } };

export const userRoutes: Routes = (server) => {
	server.get(
		"/users",
		{
			schema: { summary: "List users", querystring: userQuerySchema, response: { 200: pageOf(userSchema) } },
		},
		({ context, query }) => listUsers(context, query),
	);

	server.post(
		"/users",
		{
			schema: {
				summary: "Add a user and mail the invitation",
				body: newUserSchema,
				response: { 201: userSchema },
			},
		},
		async (request, reply) => {
			const { id } = await writeOnce(request, (context) => createUser(context, request.body));
			return reply.status(201).send(await inviteNewUser(request.context, id));
		},
	);

	server.get(
		"/users/:id",
		{ schema: { ...oneProfile, summary: "A user with their workload" } },
		({ context, params }) => getProfile(context, params.id),
	);

	server.patch(
		"/users/:id",
		{ schema: { ...oneProfile, summary: "Edit, move, disable or enable a user", body: userEditSchema } },
		({ context, params, body }) => editUser(context, params.id, body),
	);

	server.post(
		"/users/:id/invite",
		{
			schema: {
				summary: "Mail a new temporary password",
				params: idParamsSchema,
				response: { 200: userSchema },
			},
		},
		({ context, params }) => sendNewPassword(context, params.id),
	);
};
