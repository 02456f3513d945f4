import getPort from "get-port";

import { dropDatabase, ensureDatabase, throwAwayName } from "../../dev/postgres";
import { productionSettings, startServerProcess } from "../../dev/server-process";
import { assertNoSecrets } from "./log";
import { startRelay } from "./smtp";

/** Built server processes that start together on one unmigrated database, with a local mail relay. */
export const startDeployment = async (processCount) => {
	const databaseName = throwAwayName();
	const [databaseUrl, relay] = await Promise.all([ensureDatabase(databaseName), startRelay()]);
	const ports = await Promise.all(Array.from({ length: processCount }, () => getPort()));
	const everStarted = [];
	const start = async (port) => {
		const server = await startServerProcess({
			...productionSettings(databaseUrl, port),
			SMTP_URL: relay.url,
		});
		everStarted.push(server);
		return server;
	};
	const servers = await Promise.all(ports.map(start));

	return {
		databaseName,
		databaseUrl,
		servers,
		mails: relay.mails,
		killAndRestart: async (index) => {
			await servers[index].stop("SIGKILL");
			servers[index] = await start(ports[index]);
		},
		stop: async () => {
			await Promise.all([relay.stop(), ...everStarted.map((server) => server.stop("SIGKILL"))]);
			await dropDatabase(databaseName);
			assertNoSecrets(everStarted.map((server) => server.log()).join(""), relay.mails);
		},
	};
};
