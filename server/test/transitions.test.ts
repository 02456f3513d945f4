import { COMPLAINT_STATUSES } from "@branchwell/contract";
import { describe, expect, test } from "vitest";

import { CUSTOMER, refusal, staffedCompany, statusesOf, times } from "./fixtures";

const ALLOWED = [
	"new>assigned",
	"assigned>in_progress",
	"in_progress>completed",
	"new>cancelled",
	"assigned>cancelled",
	"in_progress>cancelled",
];

const COMPLETE = { status: "completed", chargedAmount: "200", paymentMethod: "cash" };
const CANCEL = { status: "cancelled", reason: "Customer moved away" };

const move = (person, job, body, headers?) =>
	person.call("POST", `/complaints/${job.id}/transition`, body, headers);

test.each(["admin", "kim"])("%s can make exactly the allowed transitions", async (who) => {
	const company = await staffedCompany();
	const { sam, north, admin } = company;
	const complaintIn = {
		new: () => company.logComplaint(north.id),
		assigned: () => company.assignedJob(sam),
		in_progress: () => company.startedJob(sam),
		completed: () => company.completedJob(sam, "1.00"),
		cancelled: async () => (await move(admin, await complaintIn.new(), CANCEL)).body,
	};

	for (const from of COMPLAINT_STATUSES) {
		for (const to of COMPLAINT_STATUSES) {
			const before = await complaintIn[from]();
			const { status } = await move(company[who], before, {
				...COMPLETE,
				...CANCEL,
				assigneeUserId: sam.id,
				status: to,
			});
			const after = await admin.get(`/complaints/${before.id}`);
			const event = { fromStatus: from, toStatus: to, byUserId: company[who].id };
			expect(
				[status, after.status, after.events.slice(before.events.length)],
				`${from} to ${to}`,
			).toMatchObject(ALLOWED.includes(`${from}>${to}`) ? [200, to, [event]] : [409, from, []]);
		}
	}
});

test("assign, start and complete give three events, and a note gives none", async () => {
	const { sam, admin, startedJob } = await staffedCompany();
	const job = await startedJob(sam);
	await admin.post(`/complaints/${job.id}/notes`, { body: " Pump ordered " });
	const { body } = await move(sam, job, { ...COMPLETE, version: job.version });

	expect(body).toMatchObject({
		number: "C-000001",
		chargedAmount: "200.00",
		collectedByName: "Sam Staff",
		notes: [{ body: "Pump ordered", byUserName: "Ada Admin" }],
		events: [
			{
				toStatus: "assigned",
				byUserName: "Ada Admin",
				changes: { assigneeName: { from: null, to: "Sam Staff" } },
			},
			{ toStatus: "in_progress", byUserName: "Sam Staff" },
			{
				toStatus: "completed",
				at: body.completedAt,
				changes: { chargedAmount: { from: null, to: "200.00" } },
			},
		],
	});
});

test("a transition names the input that it lacks", async () => {
	const { admin, sam, kim, hal, north, startedJob, logComplaint } = await staffedCompany();
	const [started, fresh] = [await startedJob(sam), await logComplaint(north.id)];
	await admin.patch(`/users/${kim.id}`, { active: false });
	const wrongFields = async (job, body) => Object.keys((await move(admin, job, body)).body.fields);

	expect(await wrongFields(started, { status: "completed" })).toEqual(["chargedAmount", "paymentMethod"]);
	expect(await wrongFields(started, { ...COMPLETE, collectedByUserId: hal.id })).toEqual([
		"collectedByUserId",
	]);
	expect(await wrongFields(started, { ...CANCEL, reason: "  " })).toEqual(["reason"]);
	for (const assigneeUserId of [undefined, hal.id, kim.id, admin.id]) {
		expect(await wrongFields(fresh, { status: "assigned", assigneeUserId })).toEqual(["assigneeUserId"]);
	}
});

describe("races", () => {
	test("twenty assignments give one winner and one event", async () => {
		const { admin, sam, kim, north, logComplaint } = await staffedCompany();
		const job = await logComplaint(north.id);
		const replies = await times(20, (turn) =>
			move(admin, job, { status: "assigned", assigneeUserId: [sam, kim][turn % 2].id }),
		);

		expect(statusesOf(replies)).toEqual([200, ...Array(19).fill(409)]);
		expect(await admin.get(`/complaints/${job.id}`)).toEqual(
			replies.find(({ status }) => status === 200).body,
		);
		expect((await admin.get(`/complaints/${job.id}`)).events).toHaveLength(1);
	});

	test("Complete against Cancel: the loser is told who did what", async () => {
		const { admin, sam, startedJob } = await staffedCompany();
		const { id, version } = await startedJob(sam);
		const replies = await Promise.all([
			move(sam, { id }, { ...COMPLETE, version }),
			move(admin, { id }, { ...CANCEL, version }),
		]);
		const loser = replies.find(({ status }) => status === 409);

		expect(statusesOf(replies)).toEqual([200, 409]);
		expect(loser.body.message).toMatch(/Sam Staff: Completed|Ada Admin: Cancelled/);
		expect(loser.body.complaint.events).toHaveLength(3);
	});
});

describe("repeats", () => {
	test("a double tap or a retry writes once and succeeds each time", async () => {
		const { admin, sam, north } = await staffedCompany();
		const repeated = async (person, path, body) => {
			const replies = await times(3, () =>
				person.post(path, body, { "idempotency-key": JSON.stringify(body).slice(0, 99) }),
			);
			expect(replies).toEqual([replies[0], replies[0], replies[0]]);
			return replies[0];
		};
		const { id } = await repeated(admin, "/complaints", {
			...CUSTOMER,
			branchId: north.id,
			assigneeUserId: sam.id,
		});
		await repeated(sam, `/complaints/${id}/transition`, { status: "in_progress" });
		await repeated(sam, `/complaints/${id}/notes`, { body: "Once" });
		await repeated(sam, `/complaints/${id}/transition`, COMPLETE);
		await repeated(admin, "/pending-cash/settle", { complaintIds: [id] });

		expect(await admin.all("/complaints")).toHaveLength(1);
		expect(await admin.all("/pending-cash/settlements")).toHaveLength(1);
		expect(await admin.get(`/complaints/${id}`)).toMatchObject({
			events: { length: 3 },
			notes: { length: 1 },
		});
	});

	test("a key belongs to one user and one body, and a refusal does not use it up", async () => {
		const { sam, kim, assignedJob } = await staffedCompany();
		const job = await assignedJob(sam);
		const key = { "idempotency-key": "one" };

		expect(await move(sam, job, COMPLETE, key)).toMatchObject(refusal(409, "not_allowed_now"));
		expect((await move(sam, job, { status: "in_progress" }, key)).status).toBe(200);
		expect(await move(sam, job, COMPLETE, key)).toMatchObject(refusal(409, "key_reused"));
		expect((await move(kim, job, COMPLETE, key)).body.status).toBe("completed");
	});
});

describe("admins' changes", () => {
	test("reassigning keeps the status, names both people, and needs an assignee in another branch", async () => {
		const { admin, sam, hal, harbour, startedJob } = await staffedCompany();
		const { id } = await startedJob(sam);
		const reassign = (body) => admin.call("POST", `/complaints/${id}/reassign`, body);

		expect((await reassign({ branchId: harbour.id })).body.fields).toHaveProperty("assigneeUserId");
		await reassign({ branchId: harbour.id, assigneeUserId: hal.id });
		const moved = await hal.get(`/complaints/${id}`);
		expect(moved).toMatchObject({ status: "in_progress", events: { length: 3 } });
		expect(moved.events[2]).toMatchObject({
			kind: "reassigned",
			changes: {
				assigneeName: { from: "Sam Staff", to: "Hal Staff" },
				branchName: { from: "North", to: "Harbour" },
			},
		});
		expect((await sam.call("GET", `/complaints/${id}`)).status).toBe(404);
		await move(hal, { id }, CANCEL);
		expect(await reassign({ assigneeUserId: hal.id })).toMatchObject(refusal(409, "not_allowed_now"));
	});

	test("a new complaint moves without an assignee, and getting one assigns it", async () => {
		const { admin, hal, north, harbour, logComplaint } = await staffedCompany();
		const path = `/complaints/${(await logComplaint(north.id)).id}/reassign`;

		expect(await admin.post(path, { branchId: harbour.id })).toMatchObject({
			status: "new",
			branchName: "Harbour",
		});
		expect(await admin.post(path, { assigneeUserId: hal.id })).toMatchObject({
			status: "assigned",
			assignedAt: expect.any(String),
			events: [{ kind: "reassigned" }, { kind: "status" }],
		});
	});

	test("an edit keeps old and new values, and refuses a stale version or a field it does not own", async () => {
		const { admin, north, logComplaint } = await staffedCompany();
		const { id, version } = await logComplaint(north.id);
		const edit = (body) => admin.call("PATCH", `/complaints/${id}`, body);

		expect((await edit({ address: CUSTOMER.address })).body).toMatchObject({ version, events: [] });
		expect((await edit({ address: "9 New Road", version })).body.events).toMatchObject([
			{ kind: "edited", changes: { address: { from: CUSTOMER.address, to: "9 New Road" } } },
		]);
		expect(await edit({ customerName: "Late", version })).toMatchObject(refusal(409, "stale_version"));
		expect((await edit({ status: "completed" })).status).toBe(400);
	});
});

test("the database itself refuses a complaint that breaks the rules", async () => {
	const { db, sam, completedJob, startedJob } = await staffedCompany();
	const [done, started] = [await completedJob(sam, "5.00"), await startedJob(sam)];
	const write = (job, fields) => db.updateTable("complaints").set(fields).where("id", "=", job.id).execute();

	await expect(write(done, { status: "in_progress" })).rejects.toThrow("keeps its status");
	await expect(write(done, { chargedAmount: "-1" })).rejects.toThrow("charged_amount");
	await expect(write(done, { cashSettled: true })).rejects.toThrow("settled_has_receipt");
	await expect(write(started, { status: "completed" })).rejects.toThrow("completed_has_payment");
	await expect(write(started, { status: "cancelled" })).rejects.toThrow("cancelled_has_reason");
	await expect(write(started, { assigneeUserId: null })).rejects.toThrow("assignee_follows_status");
});
