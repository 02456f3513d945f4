import { resolve } from "node:path";

import getPort from "get-port";

import { dropDatabase, throwAwayName } from "./postgres";
import { buildDevServer } from "./server";

/** Serves the built web app with a fresh sample company for as long as `work` runs. */
export const withSampleServer = async (work: (url: string) => Promise<void>): Promise<void> => {
	const [database, port] = [throwAwayName(), await getPort()];
	const url = `http://127.0.0.1:${port}`;
	const server = await buildDevServer({
		database,
		publicUrl: url,
		webAppUrl: url,
		allowedOrigins: [],
		webAppRoot: resolve("app/dist/web"),
	});
	try {
		await work(await server.listen({ host: "127.0.0.1", port }));
	} finally {
		await server.close();
		await dropDatabase(database);
	}
};
