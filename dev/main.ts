import { fork } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import getPort from "get-port";

import { runCommand } from "../server/src/platform/run-command";
import { dropDatabase } from "./postgres";
import { BRANCHES, emailOf, SAMPLE_ADMIN, SAMPLE_PASSWORD } from "./sample/cast";
import { buildDevServer } from "./server";

const lanAddress = (): string => {
	const found = Object.values(networkInterfaces())
		.flat()
		.find((network) => network?.family === "IPv4" && !network.internal);
	if (!found) throw new Error("--lan needs this computer to be on a network.");
	return found.address;
};

const staffLogins = (): string[] =>
	BRANCHES.slice(0, 2).map(({ name, staff: [first = ""] }) => `  Staff     ${emailOf(first)} (${name})`);

runCommand(async () => {
	const flag = { type: "boolean" } as const;
	const { empty, lan, reset } = parseArgs({ options: { empty: flag, lan: flag, reset: flag } }).values;
	const database = empty ? "branchwell_dev_empty" : "branchwell_dev";
	if (empty || reset) await dropDatabase(database);

	const host = lan ? lanAddress() : "localhost";
	const [apiPort, appPort] = [await getPort({ port: 4000 }), await getPort({ port: 8081 })];
	const [publicUrl, webAppUrl] = [`http://${host}:${apiPort}`, `http://${host}:${appPort}`];
	const allowedOrigins = [host, "localhost", "127.0.0.1"].map((name) => `http://${name}:${appPort}`);

	console.log(`Preparing the database ${database}…`);
	const server = await buildDevServer({ database, empty, publicUrl, webAppUrl, allowedOrigins });
	await server.listen({ host: lan ? "0.0.0.0" : "localhost", port: apiPort });

	const expo = fork(
		createRequire(import.meta.url).resolve("expo/bin/cli"),
		["start", "--port", String(appPort), lan ? "--lan" : "--localhost"],
		{
			cwd: "app",
			execArgv: [],
			stdio: ["ignore", "inherit", "inherit", "ipc"],
			env: {
				...process.env,
				EXPO_PUBLIC_API_URL: publicUrl,
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_UNSTABLE_HEADLESS: "1",
				BROWSER: "none",
			},
		},
	);
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());

	console.log(
		[
			`\nBranchwell is at ${webAppUrl} (API: ${publicUrl})`,
			...(lan ? [`On a phone with Expo Go: exp://${host}:${appPort}`] : []),
			`\n  Admin     ${SAMPLE_ADMIN.email}`,
			...(empty ? [] : staffLogins()),
			`  Password  ${SAMPLE_PASSWORD}`,
			"\nMail is printed here. Ctrl-C stops everything.\n",
		].join("\n"),
	);

	const [code] = (await once(expo, "exit")) as [number | null];
	process.exit(code ?? 0);
});
