import { sql } from "kysely";
import * as z from "zod";

import type { Routes } from "./routes";

export const healthRoutes: Routes = (server, { db }) => {
	server.get(
		"/health",
		{
			config: { access: "public" },
			schema: { summary: "Whether the database answers", response: { 200: z.object({ ok: z.boolean() }) } },
		},
		async () => {
			await sql`select 1`.execute(db);
			return { ok: true };
		},
	);
};
