import { sql } from "kysely";
import { expect, test } from "vitest";

import { chanceFrom } from "../../dev/sample/chance";
import { BRANCH, CUSTOMER, openSocket, PASSWORD, staffedCompany } from "../../server/test/fixtures";

const { between, oneOf } = chanceFrom(20270107);

const spliced = (poison) => () => "ordinary text".slice(0, between(1, 12)) + poison + "x";
const forged = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

/** No field of any body takes one of these. */
const BAD_VALUES = [
	spliced("\0"),
	spliced("\uD800"),
	spliced("\uDFFF"),
	() => oneOf(["x", "9", "é"]).repeat(between(2001, 4000)),
	() => oneOf([1e21, 1e308, -1, 2 ** 53, 0.001]),
	() => oneOf([[[]], [null], [1, 2], ["not an id"]]),
	() => oneOf([{ nested: {} }, { toString: 1 }]),
];

const BAD_QUERIES = {
	limit: ["0", "101", "-1", "1.5", "1e99", "many"],
	cursor: [
		"%%%",
		"e30x",
		forged(7),
		forged(["\0", crypto.randomUUID()]),
		forged([1e30, crypto.randomUUID()]),
		forged({ after: 2 ** 31 }),
	],
	from: [
		"2027-02-30&to=2027-03-01",
		"0000-01-01&to=2027-01-01",
		"2027-01-01&to=99999-01-01",
		"yesterday&to=today",
	],
	after: ["-1", "2147483648", "1.5"],
	ids: ["", "1,2", Array.from({ length: 5 }, () => crypto.randomUUID()).join()],
};

const companyWithRecords = async () => {
	const company = await staffedCompany();
	const { admin, sam, kim, north, db } = company;
	const [open, paid] = [await company.startedJob(sam), await company.completedJob(sam, "5.00")];
	const [receipt] = await company.settle(await company.completedJob(sam, "6.00"));
	const slide = await admin.post("/onboarding-slides", { title: "Title", body: "Body" });
	const thread = await admin.post(`/complaints/${open.id}/thread`);

	const branch = { ...BRANCH, name: "New", code: "NEW", managerUserId: sam.id };
	const user = {
		name: "New",
		email: "new@example.com",
		phone: BRANCH.phone,
		role: "staff",
		branchId: north.id,
	};
	const payment = { chargedAmount: "1", paymentMethod: "cash", collectedByUserId: kim.id };
	const slideFields = { title: "New", body: "New", imageUrl: null, active: false };
	const goodBodies = {
		"POST /auth/login": { email: sam.email, password: PASSWORD },
		"POST /auth/refresh": {
			refreshToken: (await company.nobody.post("/auth/login", { email: sam.email, password: PASSWORD }))
				.refreshToken,
		},
		"POST /auth/change-password": { currentPassword: PASSWORD, newPassword: "a brand new one" },
		"POST /branches": branch,
		"PATCH /branches/:id": { ...branch, code: "OLD", status: "active", shareFromMonth: "2020-01" },
		"POST /pending-cash/settle": {
			complaintIds: [paid.id],
			note: "Note",
			expectedTotal: "5.00",
			versions: {},
		},
		"POST /pending-cash/settlements/:id/undo": { reason: "Reason" },
		"POST /complaints": { ...CUSTOMER, branchId: north.id, assigneeUserId: sam.id },
		"PATCH /complaints/:id": { ...CUSTOMER, version: open.version },
		"POST /complaints/:id/reassign": {
			assigneeUserId: kim.id,
			branchId: north.id,
			note: "Note",
			version: open.version,
		},
		"POST /complaints/:id/transition": {
			...payment,
			status: "completed",
			note: "Note",
			version: open.version + 1,
		},
		"POST /complaints/:id/payment": { ...payment, reason: "Reason", version: open.version + 2 },
		"POST /complaints/:id/notes": { body: "Note" },
		"PUT /onboarding-slides/order": { ids: [slide.id] },
		"POST /onboarding-slides": slideFields,
		"PATCH /onboarding-slides/:id": slideFields,
		"PATCH /threads/:id": { status: "resolved" },
		"POST /users": user,
		"PATCH /users/:id": { ...user, email: "other@example.com", active: true },
	};
	const records = {
		branches: north,
		complaints: open,
		users: sam,
		threads: thread,
		"pending-cash": receipt,
		"onboarding-slides": slide,
	};
	const pathOf = (pattern) => pattern.replace(":id", records[pattern.split("/")[1]]?.id);

	const tables = (await db.introspection.getTables()).filter(({ name }) => name !== "password_guesses");
	const contents = () =>
		Promise.all(
			tables.map(
				async ({ name }) => (await sql`select t::text from ${sql.id(name)} t order by 1`.execute(db)).rows,
			),
		);
	return { ...company, thread, goodBodies, pathOf, contents };
};

test("bad input to any route gets a clear 4xx and changes nothing", async () => {
	const { admin, url, routes, goodBodies, pathOf, contents } = await companyWithRecords();
	const before = await contents();
	const accepted = [];
	const expectRefused = ({ status, body }, request) => {
		const isClear = typeof body === "string" ? body.includes("<h1>") : body.code && body.message;
		if (status < 400 || status > 499 || !isClear) accepted.push(`${status} ${request}`.slice(0, 200));
	};
	const attempt = async (method, path, body?, what = "") =>
		expectRefused(await admin.call(method, path, body), `${method} ${path} ${what}`);

	for (const { method, url: pattern, schema = {} } of routes.filter((route) => route.method !== "HEAD")) {
		const good = goodBodies[`${method} ${pattern}`];
		if (schema.params) {
			for (const id of ["1", "null", "%00", "%ED%A0%80", "x".repeat(300), crypto.randomUUID()])
				await attempt(method, pattern.replace(/:\w+/, id), good);
		}
		if (schema.hide) continue;
		for (const name of Object.keys(schema.querystring?.shape ?? {})) {
			for (const value of ["a%00b", "x".repeat(1001), `a&${name}=b`, ...(BAD_QUERIES[name] ?? [])])
				await attempt(method, `${pathOf(pattern)}?${name}=${value}`);
		}
		if (!schema.body) continue;
		for (const field of Object.keys(good)) {
			for (const value of BAD_VALUES.map((make) => make()))
				await attempt(
					method,
					pathOf(pattern),
					{ ...good, [field]: value },
					`${field}=${JSON.stringify(value)}`,
				);
		}
		for (const body of [undefined, null, [], "text", { ...good, padding: "x".repeat(100_000) }])
			await attempt(method, pathOf(pattern), body);
		const headers = { authorization: `Bearer ${await admin.token()}`, "content-type": "application/json" };
		const broken = await fetch(url + pathOf(pattern), { method, headers, body: '{"cut' });
		expectRefused(
			{ status: broken.status, body: await broken.json() },
			`${method} ${pattern} with broken JSON`,
		);
	}
	expect(accepted).toEqual([]);
	expect(await contents()).toEqual(before);

	// Each body was refused for the one bad value in it, and for nothing else.
	for (const [route, body] of Object.entries(goodBodies)) {
		const [method, pattern] = route.split(" ");
		expect((await admin.call(method, pathOf(pattern), body)).status, route).toBeLessThan(300);
	}
});

test("bad input to any socket event is refused and changes nothing", async () => {
	const { admin, url, thread, contents } = await companyWithRecords();
	const socket = await openSocket(url, admin);
	const before = await contents();
	const goodFrames = {
		"message.send": { threadId: thread.id, clientId: crypto.randomUUID(), body: "Hi" },
		"thread.read": { threadId: thread.id, seq: 1 },
	};
	const frames = Object.entries(goodFrames).flatMap(([event, good]) => [
		...Object.keys(good).flatMap((field) =>
			BAD_VALUES.map((make) => ({ event, data: { ...good, [field]: make() } })),
		),
		{ event, data: { ...good, threadId: crypto.randomUUID() } },
		{ event },
	]);
	frames.push(null, [], 7, { event: "unknown", data: {} });
	for (const frame of frames) socket.raw.send(JSON.stringify(frame));

	const refusals = () => [...socket.received("error"), ...socket.received("message.refused")];
	await expect.poll(refusals).toHaveLength(frames.length);
	expect(new Set(refusals().map(({ code }) => code))).toEqual(new Set(["invalid_input", "not_found"]));
	expect(await contents()).toEqual(before);
});
