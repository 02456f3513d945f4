import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";

export interface ServerProcess {
	url: string;
	child: ChildProcess;
	log: () => string;
	/** Resolves with the exit code. */
	stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export const productionSettings = (databaseUrl: string, port: number): Record<string, string> => ({
	DATABASE_URL: databaseUrl,
	HOST: "127.0.0.1",
	PORT: String(port),
	PUBLIC_URL: `http://127.0.0.1:${port}`,
	// The server's own port: whoever needs mail to arrive names a relay of theirs.
	SMTP_URL: `smtp://127.0.0.1:${port}`,
	MAIL_FROM: "Example Cooling <office@example.com>",
	COMPANY_NAME: "Example Cooling",
	COMPANY_TIME_ZONE: "America/Bogota",
	COMPANY_CURRENCY: "USD",
});

/** Runs the built server as `npm start` does, for the tests and the benchmark. */
export const startServerProcess = async (settings: Record<string, string>): Promise<ServerProcess> => {
	const child = spawn(process.execPath, ["server/dist/main.js"], { env: { ...process.env, ...settings } });
	const exited = once(child, "exit") as Promise<[number | null]>;
	let log = "";
	await new Promise<void>((resolve, reject) => {
		const take = (text: Buffer): void => {
			log += text.toString();
			if (log.includes("Server listening")) resolve();
		};
		child.stdout.on("data", take);
		child.stderr.on("data", take);
		child.on("close", () => reject(new Error(`The server did not start:\n${log}`)));
	});
	const stop: ServerProcess["stop"] = async (signal = "SIGTERM") => {
		child.kill(signal);
		return (await exited)[0];
	};
	return { url: `http://127.0.0.1:${settings.PORT}`, child, log: () => log, stop };
};
