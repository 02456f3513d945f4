import { dropDatabase, ensureDatabase, throwAwayName } from "../../dev/postgres";
import { buildServer } from "../../server/src/app";
import { saveAdmin } from "../../server/src/auth/first-admin";
import { openDatabase } from "../../server/src/platform/database";
import { migrate } from "../../server/src/platform/migrations";
import { assertNoSecrets } from "./log";
import { FIRST_ADMIN, recordsOf } from "./records";

export { DAY, HOUR } from "../../dev/sample/stage";

/** Runs with real time until it is set, and stands still from then on. */
const testClock = () => {
	let fixed;
	let offset = 0;
	return {
		now: () => new Date((fixed ?? Date.now()) + offset),
		set: (instant) => ([fixed, offset] = [Date.parse(instant), 0]),
		advance: (milliseconds) => (offset += milliseconds),
	};
};

/** The real server on a throw-away database that holds one admin. */
export const startCompany = async ({
	timeZone = "America/Bogota",
	webAppRoot = undefined,
	mailer = undefined,
} = {}) => {
	const databaseName = throwAwayName();
	const databaseUrl = await ensureDatabase(databaseName);
	const db = openDatabase(databaseUrl);
	await migrate(db);

	const clock = testClock();
	const mails = [];
	const log = [];
	const routes = [];
	const company = { name: "Example Cooling", timeZone, currency: "USD" };
	const settings = { databaseUrl, company, allowedOrigins: [], trustedProxies: ["127.0.0.1"] };
	const services = { db, clock, settings, mailer: mailer ?? { send: async (mail) => void mails.push(mail) } };
	const server = buildServer(services, {
		logger: { level: "info", stream: { write: (line) => log.push(line) } },
		webAppRoot,
	});
	server.addHook("onRoute", (route) => void routes.push(route));
	const url = await server.listen({ host: "127.0.0.1", port: 0 });
	Object.assign(settings, { publicUrl: url, webAppUrl: `${url}/app/` });
	await saveAdmin(services, FIRST_ADMIN);

	return {
		...(await recordsOf({ getUrl: () => url, now: clock.now, mails })),
		url,
		db,
		databaseName,
		services,
		clock,
		mails,
		routes,
		stop: async () => {
			const closed = server.close();
			server.server.closeAllConnections();
			await closed;
			await db.destroy();
			await dropDatabase(databaseName);
			assertNoSecrets(log.join(""), mails);
		},
	};
};
