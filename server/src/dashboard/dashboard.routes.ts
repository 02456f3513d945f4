import { dashboardSchema } from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { getDashboard } from "./dashboard";

export const dashboardRoutes: Routes = (server) => {
	server.get(
		"/dashboard",
		{
			config: { access: "member" },
			schema: { summary: "Everything on the dashboard", response: { 200: dashboardSchema } },
		},
		({ context }) => getDashboard(context),
	);
};
