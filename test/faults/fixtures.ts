import { sql } from "kysely";
import { onTestFinished } from "vitest";
import WebSocket from "ws";

import { openWebSocket } from "../../app/src/services/web-socket.service";
import { SessionKeeper } from "../../app/src/store/session/session-keeper";
import { onServer } from "../../dev/postgres";
import { memoryDevice } from "../../dev/stand-ins/device";
import { saveAdmin } from "../../server/src/auth/first-admin";
import { systemClock } from "../../server/src/platform/clock";
import { openDatabase } from "../../server/src/platform/database";
import { startDeployment } from "../support/deployment";
import { FIRST_ADMIN, PASSWORD, recordsOf, withStaff } from "../support/records";

// Node 20 has no WebSocket of its own for the app's code to use.
globalThis.WebSocket = WebSocket;

export const deployedCompany = async (processCount) => {
	const deployment = await startDeployment(processCount);
	const db = openDatabase(deployment.databaseUrl);
	onTestFinished(() => db.destroy().then(deployment.stop));
	await saveAdmin({ db, clock: systemClock }, FIRST_ADMIN);
	const records = await recordsOf({
		getUrl: () => deployment.servers[0].url,
		now: Date.now,
		mails: deployment.mails,
	});

	const cutConnections = (application = "%") =>
		onServer((server) =>
			sql`
				select pg_terminate_backend(pid) from pg_stat_activity
				where datname = ${deployment.databaseName} and application_name like ${application} and usename = current_user
			`.execute(server),
		);
	return withStaff({ ...deployment, ...records, db, cutConnections });
};

/** The app's own session, socket and outbox, without its screens. */
export const headlessApp = async (url, person, openSocket = openWebSocket) => {
	const services = { ...memoryDevice(), http: { baseURL: url, proxy: false }, openSocket };
	let keeper = new SessionKeeper(services);
	onTestFinished(() => keeper.stop());
	await keeper.signIn({ email: person.email, password: PASSWORD });
	return {
		get store() {
			return keeper.getState().workspace.store;
		},
		get isIdle() {
			const { outbox, connection } = this.store.getState();
			return connection.socketOpen && Object.keys(outbox).length === 0;
		},
		restart: async () => {
			keeper.stop();
			const next = new SessionKeeper(services);
			await next.restore();
			keeper = next;
		},
	};
};
