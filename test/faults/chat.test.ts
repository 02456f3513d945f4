import { expect, test } from "vitest";

import { openWebSocket } from "../../app/src/services/web-socket.service";
import { catchUp, fetchEarlier, reportRead } from "../../app/src/store/chat/history";
import { queueMessage, retryMessage } from "../../app/src/store/chat/outbox";
import { watch } from "../../app/src/store/watch";
import { chanceFrom } from "../../dev/sample/chance";
import { LIVE_CHANNEL } from "../../server/src/platform/announce";
import { deployedCompany, headlessApp } from "./fixtures";

const EACH = 250;

/** Cuts the line before or after a frame gets through, and loses acks. */
const faultySocket = (chance, faults) => (url, events) => {
	const cut = () => {
		faults.cuts++;
		socket.terminate();
		events.closed();
	};
	const socket = openWebSocket(url, {
		...events,
		received: (text) => {
			if (!text.includes("message.ack")) events.received(text);
			else if (chance.percent(3)) cut();
			else if (chance.percent(20)) faults.lostAcks++;
			else events.received(text);
		},
	});
	return {
		close: () => socket.close(),
		send: (text) => (text.includes("message.send") && chance.percent(2) ? cut() : socket.send(text)),
	};
};

/** Does what the open thread does on each reconnection, and what its user does with a failed message. */
const attend = ({ store }, threadId) => {
	watch(
		store,
		(state) => state.connection.socketOpen,
		() => store.dispatch(catchUp(threadId)).catch(() => undefined),
	);
	watch(
		store,
		(state) => Object.values(state.outbox).find(({ state }) => state === "failed"),
		(failed) => failed && store.dispatch(retryMessage(failed.clientId)),
	);
};

test("1,000 messages through cut sockets, lost acks, a killed process and a lost listener arrive once, in one order", async () => {
	const company = await deployedCompany(2);
	const { admin, sam, kim, hal, north, servers } = company;
	const people = [admin, sam, kim, await company.addAdmin("Bo Admin")];
	const { id: threadId } = await company.threadOf(north);
	const faults = { cuts: 0, lostAcks: 0 };
	const apps = await Promise.all(
		people.map((person, index) =>
			headlessApp(servers[index % 2].url, person, faultySocket(chanceFrom(index + 1), faults)),
		),
	);
	const bodiesOf = (person) => Array.from({ length: EACH }, (_, index) => `${person.name} ${index}`);
	const stored = (count) =>
		expect
			.poll(async () => (await company.threadOf(north)).lastSeq, { interval: 20, timeout: 90_000 })
			.toBeGreaterThanOrEqual(count);
	const write = async (from, to) => {
		for (const [index, app] of apps.entries()) {
			for (const body of bodiesOf(people[index]).slice(from, to))
				await app.store.dispatch(queueMessage(threadId, body));
		}
		await stored(from * people.length + 50);
	};

	for (const app of apps) attend(app, threadId);
	await write(0, 90);
	await company.killAndRestart(1);
	await write(90, 170);
	await company.cutConnections(LIVE_CHANNEL);
	await write(170, EACH);
	await apps[1].restart();
	attend(apps[1], threadId);
	await stored(1000);
	await expect.poll(() => apps.every((app) => app.isIdle)).toBe(true);

	const messages = await admin.all(`/threads/${threadId}/messages?after=0&limit=100`);
	expect(messages.map(({ seq }) => seq)).toEqual(Array.from({ length: 1000 }, (_, index) => index + 1));
	for (const [index, person] of people.entries()) {
		const { store } = apps[index];
		const shown = () => store.getState().messages[threadId].items;
		expect(messages.filter(({ senderUserId }) => senderUserId === person.id).map(({ body }) => body)).toEqual(
			bodiesOf(person),
		);
		// The restarted app kept only the latest messages, and scrolls back for the rest.
		while (shown()[0].seq > 1) await store.dispatch(fetchEarlier(threadId));
		await expect.poll(shown).toEqual(messages);

		const readTo = 200 * (index + 1);
		store.dispatch(reportRead(threadId, readTo));
		const unreadCount = messages.filter(
			({ seq, senderUserId }) => seq > readTo && senderUserId !== person.id,
		).length;
		await expect
			.poll(() => person.get(`/threads/${threadId}`))
			.toMatchObject({ unreadCount, lastReadSeq: readTo });
	}
	expect(await hal.get("/threads/unread")).toEqual({ branch: 0, support: 0 });
	expect(Math.min(faults.cuts, faults.lostAcks)).toBeGreaterThan(20);
});

test("a refused message fails alone, and stays failed across a restart", async () => {
	const { servers, sam, north, threadOf } = await deployedCompany(1);
	const { id } = await threadOf(north);
	const app = await headlessApp(servers[0].url, sam);
	for (const body of ["Before", "x".repeat(2001), "After"]) await app.store.dispatch(queueMessage(id, body));

	await expect
		.poll(() => sam.all(`/threads/${id}/messages`))
		.toMatchObject([{ body: "Before" }, { body: "After" }]);
	await app.restart();
	await expect
		.poll(() => Object.values(app.store.getState().outbox))
		.toMatchObject([{ state: "failed", failure: "Use at most 2,000 characters" }]);
});
