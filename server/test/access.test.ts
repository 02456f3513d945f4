import { expect, test } from "vitest";

import { openSocket, staffedCompany, temporaryPasswordIn } from "./fixtures";

const PUBLIC = [
	"GET /health",
	"POST /auth/login",
	"POST /auth/refresh",
	"GET /uploads/:id",
	"GET /c/live.js",
	"GET /c/:token",
	"GET /c/:token/conversation",
	"POST /c/:token",
];

const OWN_ACCOUNT = ["GET /auth/me", "POST /auth/change-password", "POST /auth/logout", "GET /ws"];

const ADMIN_ONLY = [
	"POST /branches",
	"GET /branches/cities",
	"PATCH /branches/:id",
	"POST /complaints",
	"PATCH /complaints/:id",
	"POST /complaints/:id/reassign",
	"POST /complaints/:id/payment",
	"POST /pending-cash/settle",
	"POST /pending-cash/settlements/:id/undo",
	"GET /revenue/export",
	"GET /users",
	"POST /users",
	"GET /users/:id",
	"PATCH /users/:id",
	"POST /users/:id/invite",
	"GET /onboarding-slides",
	"POST /onboarding-slides",
	"PUT /onboarding-slides/order",
	"PATCH /onboarding-slides/:id",
	"DELETE /onboarding-slides/:id",
	"POST /uploads",
];

const LISTS = [
	"GET /branches",
	"GET /complaints",
	"GET /dashboard",
	"GET /pending-cash",
	"GET /pending-cash/settlements",
	"GET /revenue",
	"GET /threads",
	"GET /threads/unread",
];

test("every route is known, and keeps out nobody, the invited, other branches and the wrong role", async () => {
	const company = await staffedCompany();
	const { admin, nobody, sam, hal, north } = company;
	const listsFor = (person, query) =>
		Promise.all(LISTS.map((route) => person.get(`${route.split(" ")[1]}?${query}`)));
	const queries = [
		"",
		`branchId=${north.id}`,
		"q=cora",
		"q=1",
		"q=north",
		"q=sam",
		`userId=${sam.id}&assigneeUserId=${sam.id}`,
	];
	const harbourSees = () => Promise.all(queries.map((query) => listsFor(hal, query)));
	const [harbourBefore, northBefore] = [await harbourSees(), await listsFor(sam, "")];

	const job = await company.assignedJob(sam);
	await company.completedJob(sam, "10.00");
	const [receipt] = await company.settle(await company.completedJob(sam, "20.00"));
	const thread = await company.threadOf(north);
	await (await openSocket(company.url, admin)).say(thread.id, "For North only");
	await admin.post("/users", { name: "Ivy Invited", email: "ivy@example.com", role: "admin" });
	const invited = await company.signIn("ivy@example.com", temporaryPasswordIn(company.mails.at(-1)));

	const northRecords = {
		"GET /branches/:id": { id: north.id },
		"GET /branches/:id/assignees": { id: north.id },
		"GET /branches/performance": { query: `?ids=${north.id}` },
		"GET /complaints/:id": { id: job.id },
		"POST /complaints/:id/transition": { id: job.id, body: { status: "in_progress" } },
		"POST /complaints/:id/notes": { id: job.id, body: { body: "A note" } },
		"POST /complaints/:id/thread": { id: job.id },
		"POST /complaints/:id/customer-link": { id: job.id },
		"DELETE /complaints/:id/customer-links": { id: job.id },
		"GET /pending-cash/settlements/:id": { id: receipt.id },
		"GET /threads/:id": { id: thread.id },
		"PATCH /threads/:id": { id: thread.id, body: { status: "open" } },
		"GET /threads/:id/messages": { id: thread.id },
	};
	const statusOf = async (person, route) => {
		const [method, pattern] = route.split(" ");
		const { id = job.id, query = "", body } = northRecords[route] ?? {};
		return (await person.call(method, pattern.replace(":id", id) + query, body)).status;
	};
	const guarded = [...ADMIN_ONLY, ...LISTS, ...Object.keys(northRecords)];

	const registered = company.routes.filter(({ method }) => method !== "HEAD" && method !== "OPTIONS");
	expect(registered.map(({ method, url }) => `${method} ${url}`).sort()).toEqual(
		[...PUBLIC, ...OWN_ACCOUNT, ...guarded].sort(),
	);

	for (const route of [...OWN_ACCOUNT, ...guarded]) expect(await statusOf(nobody, route), route).toBe(401);
	for (const route of guarded) expect(await statusOf(invited, route), route).toBe(403);
	for (const route of ADMIN_ONLY) expect(await statusOf(sam, route), route).toBe(403);
	for (const route of Object.keys(northRecords)) {
		expect(await statusOf(hal, route), route).toBe(404);
		expect(await statusOf(sam, route), route).toBeLessThan(300);
	}

	expect(await harbourSees()).toEqual(harbourBefore);
	expect(JSON.stringify(harbourBefore)).not.toContain(north.id);
	(await listsFor(sam, "")).forEach((list, index) =>
		expect(list, LISTS[index]).not.toEqual(northBefore[index]),
	);
});
