import { fileURLToPath } from "node:url";

import closeWithGrace from "close-with-grace";

import { buildServer } from "./app";
import { systemClock } from "./platform/clock";
import { openDatabase } from "./platform/database";
import { createSmtpMailer } from "./platform/mail";
import { migrate } from "./platform/migrations";
import { runCommand } from "./platform/run-command";
import { loadEnvironment, readSettings } from "./platform/settings";

runCommand(async () => {
	const settings = readSettings(loadEnvironment());
	const db = openDatabase(settings.databaseUrl);
	await migrate(db);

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
