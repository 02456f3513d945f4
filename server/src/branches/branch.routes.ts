import { assigneeSchema, branchQuerySchema, branchSchema, idParamsSchema, newBranchSchema, pageOf } from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { listAssignees, listBranches } from "./branch-queries";
import { createBranch } from "./create-branch";

export const branchRoutes: Routes = (server) => {
	server.get(
		"/branches",
		{
			config: { access: "member" },
			schema: { summary: "List branches", querystring: branchQuerySchema, response: { 200: pageOf(branchSchema) } },
		},
		({ context, query }) => listBranches(context, query),
	);

	server.post(
		"/branches",
		{ schema: { summary: "Add a branch", body: newBranchSchema, response: { 201: branchSchema } } },
		async ({ context, body }, reply) => reply.status(201).send(await createBranch(context, body)),
	);

	server.get(
		"/branches/:id/assignees",
		{
			config: { access: "member" },
			schema: {
				summary: "A branch's active staff, least busy first",
				params: idParamsSchema,
				response: { 200: pageOf(assigneeSchema) },
			},
		},
		({ context, params }) => listAssignees(context, params.id),
	);
};
