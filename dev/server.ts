import { buildServer } from "../server/src/app";
import { saveAdmin } from "../server/src/auth/first-admin";
import { systemClock } from "../server/src/platform/clock";
import { openDatabase } from "../server/src/platform/database";
import { migrate } from "../server/src/platform/migrations";
import type { Server } from "../server/src/platform/routes";
import type { Settings } from "../server/src/platform/settings";
import { ensureDatabase } from "./postgres";
import { addSampleCompany } from "./sample";
import { SAMPLE_ADMIN, SAMPLE_COMPANY } from "./sample/cast";
import { terminalMailer } from "./stand-ins/mail";

interface DevServerOptions extends Pick<Settings, "publicUrl" | "webAppUrl" | "allowedOrigins"> {
	database: string;
	empty?: boolean;
	webAppRoot?: string;
}

/** The real server with the mail stand-in. A new database gets the sample company, or just its admin. */
export const buildDevServer = async ({
	database,
	empty,
	webAppRoot,
	...addresses
}: DevServerOptions): Promise<Server> => {
	const databaseUrl = await ensureDatabase(database);
	const db = openDatabase(databaseUrl);
	await migrate(db);

	const settings = { ...addresses, databaseUrl, trustedProxies: [], company: SAMPLE_COMPANY };
	const services = { db, settings, clock: systemClock, mailer: terminalMailer };
	const server = buildServer(services, { logger: { level: "warn" }, webAppRoot });
	server.addHook("onClose", () => db.destroy());

	if (!(await db.selectFrom("users").select("id").executeTakeFirst())) {
		await (empty ? saveAdmin(services, SAMPLE_ADMIN) : addSampleCompany(services, server.log));
	}
	return server;
};
