import { describe, expect, test } from "vitest";

import { HOUR, openSocket, staffedCompany } from "./fixtures";

const chattingCompany = async () => {
	const company = await staffedCompany();
	const connect = (person) => openSocket(company.url, person);
	const [office, samPhone, halPhone] = await Promise.all(
		[company.admin, company.sam, company.hal].map(connect),
	);
	const { id: threadId } = await company.threadOf(company.north);
	const unread = async (person) => (await person.get(`/threads/${threadId}`)).unreadCount;
	return { ...company, connect, office, samPhone, halPhone, threadId, unread };
};

describe("a message", () => {
	test("reaches its branch and the admins, as do other changes, and nobody else", async () => {
		const { office, samPhone, halPhone, threadId, threadOf, harbour, sam, assignedJob } =
			await chattingCompany();
		const { data: ack } = await office.say(threadId, " Hi ");
		const job = await assignedJob(sam);
		await office.say((await threadOf(harbour)).id, "Last of all");
		await halPhone.next("message.new");

		expect(await samPhone.next("message.new")).toMatchObject({
			id: ack.id,
			seq: 1,
			body: "Hi",
			senderName: "Ada Admin",
			sentAt: ack.sentAt,
		});
		expect(await samPhone.next("data.changed", (change) => change.assignment)).toEqual({
			topics: ["complaints"],
			assignment: { userId: sam.id, complaintId: job.id, number: job.number },
		});
		expect(halPhone.received("message.new")).toMatchObject([{ body: "Last of all" }]);
		expect(halPhone.received("data.changed")).toEqual([]);
		expect(await halPhone.say(threadId, "Let me in")).toMatchObject({
			event: "message.refused",
			data: { code: "not_found" },
		});
	});

	test("is stored once however often its clientId comes, even after its sender has moved", async () => {
		const { admin, sam, harbour, connect, office, samPhone, threadId } = await chattingCompany();
		const clientId = crypto.randomUUID();
		const acks = await Promise.all(
			[samPhone, await connect(sam)].map((phone) => phone.say(threadId, "Once", clientId)),
		);
		await admin.patch(`/users/${sam.id}`, { branchId: harbour.id });

		expect([acks[1], await (await connect(sam)).say(threadId, "Once", clientId)]).toEqual([acks[0], acks[0]]);
		expect((await office.say(threadId, "Not mine", clientId)).event).toBe("message.refused");
		await office.say(threadId, "Next");
		expect(await admin.all(`/threads/${threadId}/messages`)).toMatchObject([
			{ seq: 1, body: "Once" },
			{ seq: 2 },
		]);
	});

	test("of 2,000 characters goes through, and a longer one is refused without stopping the next", async () => {
		const { office, samPhone, threadId } = await chattingCompany();
		const longest = "\u0001".repeat(2000);
		const replies = await Promise.all([`${longest}!`, longest].map((body) => office.say(threadId, body)));

		expect(replies).toMatchObject([
			{ event: "message.refused", data: { message: "Use at most 2,000 characters" } },
			{ event: "message.ack" },
		]);
		expect((await samPhone.next("message.new")).body).toBe(longest);
	});
});

test("300 messages flushed at once keep their order, and page both ways", async () => {
	const { sam, office, threadId } = await chattingCompany();
	const bodies = Array.from({ length: 300 }, (_, index) => `Message ${index + 1}`);
	for (const body of bodies) office.emit("message.send", { threadId, clientId: crypto.randomUUID(), body });
	await office.next("message.ack", ({ seq }) => seq === 300);
	const read = async (query) =>
		(await sam.all(`/threads/${threadId}/messages?${query}`)).map(({ body }) => body);

	expect(await read("after=0&limit=100")).toEqual(bodies);
	expect(await read("before=5&limit=2")).toEqual(["Message 3", "Message 4", "Message 1", "Message 2"]);
	expect(await read("after=300")).toEqual([]);
});

describe("unread", () => {
	test("counts others' messages past the marker, which sending does not move and reading never moves back", async () => {
		const { admin, sam, kim, office, samPhone, threadId, unread } = await chattingCompany();
		for (const body of ["One", "Two"]) await office.say(threadId, body);
		await samPhone.say(threadId, "Three");

		expect([await unread(admin), await unread(sam), await unread(kim)]).toEqual([1, 2, 3]);
		expect((await sam.get("/dashboard")).unreadChats).toBe(1);
		expect(await admin.all("/threads?unread=true")).toMatchObject([
			{ title: "North", lastMessage: { body: "Three" } },
		]);
		await samPhone.read(threadId, 1);
		await samPhone.read(threadId, 0);
		expect(await sam.all("/threads")).toMatchObject([{ title: "Head office", unreadCount: 1 }]);
		await samPhone.read(threadId, 999);
		expect(await office.next("thread.updated", ({ staffReadSeq }) => staffReadSeq > 1)).toMatchObject({
			staffReadSeq: 3,
			adminReadSeq: 0,
		});
		await office.say(threadId, "Four");
		expect([await unread(sam), await unread(kim)]).toEqual([1, 4]);
	});

	test("starts at nothing for a new or moved member", async () => {
		const { admin, hal, north, office, threadId, unread, addStaff, addAdmin } = await chattingCompany();
		await office.say(threadId, "Before your time");
		await admin.patch(`/users/${hal.id}`, { branchId: north.id });
		const newcomers = [hal, await addStaff("New Staff", north), await addAdmin("New Admin")];
		await office.say(threadId, "Welcome");

		expect(await Promise.all(newcomers.map(unread))).toEqual([1, 1, 1]);
	});
});

describe("a socket", () => {
	test.each([
		["is disabled", ({ admin, sam }) => admin.patch(`/users/${sam.id}`, { active: false })],
		["is moved", ({ admin, sam, harbour }) => admin.patch(`/users/${sam.id}`, { branchId: harbour.id })],
		["is sent a new password", ({ admin, sam }) => admin.post(`/users/${sam.id}/invite`)],
		["signs out", ({ sam }) => sam.post("/auth/logout")],
	])("closes when its user %s, and hears nothing more", async (_change, change) => {
		const company = await chattingCompany();
		await change(company);
		await company.office.say(company.threadId, "Not for Sam");

		expect(await company.samPhone.closed).toBe(4401);
		expect(company.samPhone.received("message.new")).toEqual([]);
	});

	test("needs the right address and a live token", async () => {
		const { connect, clock, samPhone, threadId, admin, url } = await chattingCompany();
		await expect(openSocket(`${url}/c`, admin)).rejects.toThrow("404");
		await expect(connect({ token: async () => "forged" })).rejects.toThrow("401");
		clock.advance(HOUR);
		samPhone.emit("message.send", { threadId, clientId: crypto.randomUUID(), body: "Too late" });

		expect(await samPhone.closed).toBe(4401);
		expect(await admin.all(`/threads/${threadId}/messages`)).toEqual([]);
	});

	test("that sends a malformed or oversized frame harms nobody else", async () => {
		const { office, samPhone, halPhone, threadId } = await chattingCompany();
		samPhone.raw.send("{not json");
		halPhone.raw.send("x".repeat(33_000));

		expect(await samPhone.next("error")).toEqual({ code: "invalid_input", message: "A frame must be JSON" });
		expect(await halPhone.closed).toBe(1009);
		await samPhone.say(threadId, "Still here");
		expect((await office.next("message.new")).body).toBe("Still here");
	});
});
