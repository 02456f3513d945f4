import { fileURLToPath } from "node:url";

import closeWithGrace from "close-with-grace";

import { buildServer } from "./app";
import { systemClock } from "./platform/clock";
import { IMPATIENT, openDatabase } from "./platform/database";
import { createSmtpMailer } from "./platform/mail";
import { migrate } from "./platform/migrations";
import { runCommand } from "./platform/run-command";
import { loadEnvironment, readSettings } from "./platform/settings";

runCommand(async () => {
	const settings = readSettings(loadEnvironment());
	// A migration may take long, so it gets a connection of its own without the time limit.
	const migrating = openDatabase(settings.databaseUrl);
	await migrate(migrating);
	await migrating.destroy();

	const db = openDatabase(settings.databaseUrl, IMPATIENT);
	const server = buildServer(
		{ db, settings, clock: systemClock, mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom) },
		{ logger: true, webAppRoot: fileURLToPath(new URL("../../app/dist/web", import.meta.url)) },
	);
	await server.listen({ host: settings.host, port: settings.port });

	closeWithGrace({ delay: 30_000 }, async ({ err }) => {
		if (err) server.log.error(err.stack);
		await server.close();
		await db.destroy();
	});
});
