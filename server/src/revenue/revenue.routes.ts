import { revenueQuerySchema, revenueSchema } from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { getRevenue, revenuePeriod } from "./revenue";
import { exportRevenue } from "./revenue-export";

export const revenueRoutes: Routes = (server) => {
	server.get(
		"/revenue",
		{
			config: { access: "member" },
			schema: {
				summary: "Revenue and its shares by branch, by default for this month",
				querystring: revenueQuerySchema,
				response: { 200: revenueSchema },
			},
		},
		({ context, query }) => getRevenue(context, query),
	);

	server.get(
		"/revenue/export",
		{ schema: { summary: "The period's completed complaints as CSV", querystring: revenueQuerySchema } },
		({ context, query }, reply) => {
			const period = revenuePeriod(context, query);
			return reply
				.type("text/csv; charset=utf-8")
				.header("content-disposition", `attachment; filename="revenue-${period.from}-to-${period.to}.csv"`)
				.send(exportRevenue(context, period, query.branchId));
		},
	);
};
