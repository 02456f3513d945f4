import { sql } from "kysely";
import { expect, test, vi } from "vitest";

import { queueMessage } from "../../app/src/store/chat/outbox";
import { onServer } from "../../dev/postgres";
import { expectBalancedBooks } from "../../server/test/books";
import { refusal } from "../support/api";
import { CUSTOMER } from "../support/records";
import { openSocket } from "../support/socket";
import { deployedCompany, headlessApp } from "./fixtures";

const JOBS_EACH = 15;

test("a server killed under a mixed load keeps each acknowledged write once, and the books balance", async () => {
	const company = await deployedCompany(1);
	const { admin, sam, kim, hal } = company;
	const app = await headlessApp(company.servers[0].url, sam);
	const { id: threadId } = await company.threadOf(company.north);
	let [acknowledged, attempts, restarting] = [0, 0, undefined];
	const insist = async (person, path, body) => {
		const key = { "idempotency-key": crypto.randomUUID() };
		const reply = await vi.waitFor(() => ++attempts && person.call("POST", path, body, key), {
			timeout: 60_000,
			interval: 100,
		});
		expect(reply.status, JSON.stringify(reply.body)).toBeLessThan(300);
		if (++acknowledged % 100 === 0) restarting = company.killAndRestart(0);
		return reply.body;
	};
	const work = async (staff) => {
		for (let count = 0; count < JOBS_EACH; count++) {
			const { id } = await insist(admin, "/complaints", {
				...CUSTOMER,
				branchId: staff.branchId,
				assigneeUserId: staff.id,
			});
			await app.store.dispatch(queueMessage(threadId, id));
			await insist(staff, `/complaints/${id}/transition`, { status: "in_progress" });
			await insist(staff, `/complaints/${id}/transition`, {
				status: "completed",
				chargedAmount: "10.01",
				paymentMethod: "cash",
			});
			await insist(admin, "/pending-cash/settle", { complaintIds: [id] });
		}
	};
	await Promise.all([sam, kim, hal, sam, kim, hal].map(work));
	await restarting;
	await expect.poll(() => app.isIdle).toBe(true);

	const complaints = await admin.all("/complaints?limit=100");
	const messages = await admin.all(`/threads/${threadId}/messages?limit=100`);
	expect(attempts).toBeGreaterThan(acknowledged);
	expect(complaints).toMatchObject(Array(90).fill({ version: 4, cashSettled: true }));
	expect(messages.map(({ body }) => body).sort()).toEqual(complaints.map(({ id }) => id).sort());
	expect((await admin.get("/pending-cash/settlements")).total).toBe("900.90");
	await expectBalancedBooks(admin);
});

test("without its database the server answers 503, signs nobody out, and recovers with live events", async () => {
	const company = await deployedCompany(1);
	const { admin, nobody, sam, north } = company;
	const { id: threadId } = await company.threadOf(north);
	const app = await headlessApp(company.servers[0].url, sam);
	const allowConnections = (allowed) =>
		onServer((db) =>
			sql`alter database ${sql.id(company.databaseName)} allow_connections ${sql.lit(allowed)}`.execute(db),
		);
	await expect.poll(() => app.isIdle).toBe(true);

	await allowConnections(false);
	await company.cutConnections();
	await expect.poll(() => nobody.call("GET", "/health")).toMatchObject(refusal(503, "unavailable"));
	await app.store.dispatch(queueMessage(threadId, "Through the outage"));
	expect(await sam.call("GET", "/dashboard")).toMatchObject(refusal(503, "unavailable"));
	expect(await nobody.call("POST", "/auth/refresh", { refreshToken: "any" })).toMatchObject(
		refusal(503, "unavailable"),
	);

	await allowConnections(true);
	await expect.poll(() => app.isIdle).toBe(true);
	const job = await company.assignedJob(sam);
	await expect
		.poll(() => app.store.getState().connection.news)
		.toMatchObject({ assignment: { complaintId: job.id } });
	expect(await admin.all(`/threads/${threadId}/messages`)).toMatchObject([{ body: "Through the outage" }]);
});

test("SIGTERM finishes the call under way, then ends the process cleanly", async () => {
	const {
		db,
		servers: [server],
		sam,
		nobody,
		assignedJob,
	} = await deployedCompany(1);
	const job = await assignedJob(sam);
	// A phone that has gone out of range, and so answers nothing.
	(await openSocket(server.url, sam)).raw.pause();
	const blocker = await db.startTransaction().execute();
	await blocker.selectFrom("complaints").select("id").forUpdate().execute();
	const underWay = sam.post(`/complaints/${job.id}/transition`, { status: "in_progress" });
	const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
	await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(1);

	const exitCode = server.stop("SIGTERM");
	await expect.poll(() => nobody.get("/health").catch(() => "refused")).toBe("refused");
	await blocker.commit().execute();
	expect((await underWay).status).toBe("in_progress");
	expect(await exitCode).toBe(0);
});
