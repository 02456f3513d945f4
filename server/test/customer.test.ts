import { expect, test } from "vitest";

import { CUSTOMER, DAY, openSocket, refusal, staffedCompany, times } from "./fixtures";

const linkedJob = async () => {
	const company = await staffedCompany();
	const job = await company.startedJob(company.sam);
	const makeLink = () => company.sam.post(`/complaints/${job.id}/customer-link`);
	const { url: link, threadId } = await makeLink();
	const write = (body, formId = crypto.randomUUID()) =>
		fetch(link, { method: "POST", body: new URLSearchParams({ body, formId }) });
	const complete = () =>
		company.sam.post(`/complaints/${job.id}/transition`, {
			status: "completed",
			chargedAmount: "987.65",
			paymentMethod: "card",
		});
	return { ...company, job, link, threadId, makeLink, write, complete };
};

const statusAt = async (url) => (await fetch(url)).status;

test("the page shows status, conversation and active slides as text, and nothing private", async () => {
	const { admin, link, write, complete } = await linkedJob();
	await admin.post("/onboarding-slides", { title: "Hidden slide", body: "Off", active: false });
	await admin.post("/onboarding-slides", { title: "<b>We call</b>", body: "First" });
	await write("<script>alert(1)</script> {{company}}");
	await complete();
	const response = await fetch(link);
	const page = await response.text();

	for (const shown of [
		"Example Cooling",
		"C-000001",
		"Completed",
		"Step 1 of 1",
		"&lt;b&gt;We call",
		"&lt;script&gt;alert(1)",
		"{{company}}",
	]) {
		expect(page).toContain(shown);
	}
	for (const hidden of [CUSTOMER.address, "010 4477", "987.65", "Hidden slide", "<script>alert"])
		expect(page).not.toContain(hidden);
	expect(Object.fromEntries(response.headers)).toMatchObject({
		"referrer-policy": "no-referrer",
		"x-robots-tag": "noindex, nofollow",
		"cache-control": "no-store",
	});
});

test("links work side by side until 30 days after the later of closing and making, or until revoked", async () => {
	const { sam, job, link, clock, makeLink, complete } = await linkedJob();
	clock.advance(40 * DAY);
	expect(await statusAt(link)).toBe(200);
	await complete();
	clock.advance(29 * DAY);
	const { url: later } = await makeLink();
	expect(await statusAt(link)).toBe(200);
	clock.advance(2 * DAY);
	expect([await statusAt(link), await statusAt(later), await statusAt(`${later}x`)]).toEqual([404, 200, 404]);

	await sam.delete(`/complaints/${job.id}/customer-links`);
	expect(await (await fetch(later)).text()).toContain("This link is wrong or has expired");
});

test("resolving waits until the customer's message is read, and their next one reopens the thread", async () => {
	const { url, admin, sam, threadId, write, threadOf, north } = await linkedJob();
	const resolve = (id = threadId) => sam.call("PATCH", `/threads/${id}`, { status: "resolved" });
	await write("When will you come?");

	expect(await resolve()).toMatchObject(refusal(409, "unread_message"));
	await (await openSocket(url, sam)).read(threadId);
	expect((await resolve()).body.status).toBe("resolved");
	expect(await admin.get("/threads/unread")).toEqual({ branch: 0, support: 0 });
	await write("One more thing");
	expect(await sam.all("/threads?type=support&status=open")).toMatchObject([
		{ title: CUSTOMER.customerName, unreadCount: 1 },
	]);
	expect((await resolve((await threadOf(north)).id)).status).toBe(400);
});

test("a form sent twice is one message, and a refused one hands the text back", async () => {
	const { sam, threadId, write } = await linkedJob();
	await times(2, () => write("Line one\r\nLine two", "form"));
	await write("Changed my mind", "form");
	expect(await sam.all(`/threads/${threadId}/messages`)).toMatchObject([
		{ body: "Line one\nLine two", senderUserId: null },
		{ seq: 2 },
	]);

	const tooLong = await write("z".repeat(2001));
	expect([tooLong.status, await tooLong.text()]).toEqual([400, expect.stringContaining("z".repeat(2001))]);
	await times(16, () => write("Hello?"));
	const tooFast = await write("Keep this text");
	expect([tooFast.status, await tooFast.text()]).toEqual([429, expect.stringContaining("Keep this text")]);
});

test("the thread follows its complaint to another branch", async () => {
	const { admin, sam, hal, harbour, job, threadId } = await linkedJob();
	await admin.post(`/complaints/${job.id}/reassign`, { branchId: harbour.id, assigneeUserId: hal.id });

	expect((await sam.call("GET", `/threads/${threadId}/messages`)).status).toBe(404);
	expect(await hal.all("/threads?type=support")).toMatchObject([
		{ id: threadId, complaintNumber: job.number },
	]);
});
