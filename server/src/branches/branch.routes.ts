import {
	assigneeSchema,
	branchEditSchema,
	branchQuerySchema,
	branchSchema,
	idParamsSchema,
	newBranchSchema,
	pageOf,
	performanceQuerySchema,
	performanceSchema,
} from "@branchwell/contract";

import { writeOnce } from "../platform/idempotency";
import type { Routes } from "../platform/routes";
import { getBranch, listAssignees, listBranches, listCities } from "./branch-queries";
import { comparePerformance } from "./performance";
import { createBranch, editBranch } from "./save-branch";

const oneBranch = { params: idParamsSchema, response: { 200: branchSchema } };

export const branchRoutes: Routes = (server) => {
	server.get(
		"/branches",
		{
			config: { access: "member" },
			schema: {
				summary: "List branches",
				querystring: branchQuerySchema,
				response: { 200: pageOf(branchSchema) },
			},
		},
		({ context, query }) => listBranches(context, query),
	);

	server.post(
		"/branches",
		{ schema: { summary: "Add a branch", body: newBranchSchema, response: { 201: branchSchema } } },
		async (request, reply) =>
			reply.status(201).send(await writeOnce(request, (context) => createBranch(context, request.body))),
	);

	server.get(
		"/branches/cities",
		{
			schema: {
				summary: "The cities that have a branch",
				response: { 200: pageOf(branchSchema.shape.city) },
			},
		},
		({ context }) => listCities(context),
	);

	server.get(
		"/branches/performance",
		{
			config: { access: "member" },
			schema: {
				summary: "The figures of 1 to 4 branches, by default over 30 days",
				querystring: performanceQuerySchema,
				response: { 200: pageOf(performanceSchema) },
			},
		},
		({ context, query }) => comparePerformance(context, query),
	);

	server.get(
		"/branches/:id",
		{ config: { access: "member" }, schema: { ...oneBranch, summary: "A branch" } },
		({ context, params }) => getBranch(context, params.id),
	);

	server.patch(
		"/branches/:id",
		{ schema: { ...oneBranch, summary: "Edit, deactivate or reactivate a branch", body: branchEditSchema } },
		({ context, params, body }) => editBranch(context, params.id, body),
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
