import { customerLinkSchema, idParamsSchema } from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { createCustomerLink, revokeCustomerLinks } from "./customer-links";

export const customerLinkRoutes: Routes = (server) => {
	server.post(
		"/complaints/:id/customer-link",
		{
			config: { access: "member" },
			schema: {
				summary: "Make a private link for the customer",
				params: idParamsSchema,
				response: { 201: customerLinkSchema },
			},
		},
		async ({ context, params }, reply) =>
			reply.status(201).send(await createCustomerLink(context, params.id)),
	);

	server.delete(
		"/complaints/:id/customer-links",
		{
			config: { access: "member" },
			schema: { summary: "Revoke all of the customer's links", params: idParamsSchema },
		},
		async ({ context, params }, reply) => {
			await revokeCustomerLinks(context, params.id);
			return reply.status(204).send();
		},
	);
};
