import { describe, expect, test } from "vitest";

import { DAY, refusal, staffedCompany, statusesOf, times } from "./fixtures";

const handOver = (admin, jobs, fields = {}) =>
	admin.call("POST", "/pending-cash/settle", { complaintIds: jobs.map(({ id }) => id), ...fields });

const correct = (admin, job, fields) =>
	admin.call("POST", `/complaints/${job.id}/payment`, { reason: "Mistyped", ...fields });

const holdings = async (person, query = "") =>
	(await person.all(`/pending-cash?limit=1&${query}`)).map(({ name, total }) => `${name} ${total}`);

describe("pending cash", () => {
	test("is listed under whoever took it, and stays there when they are disabled", async () => {
		const { admin, sam, kim, startedJob, completedJob } = await staffedCompany();
		const complete = async (person, fields) =>
			person.post(`/complaints/${(await startedJob(sam)).id}/transition`, {
				status: "completed",
				paymentMethod: "cash",
				...fields,
			});
		await complete(admin, { chargedAmount: 200 });
		await complete(kim, { chargedAmount: "12,50", collectedByUserId: kim.id });
		await completedJob(sam, "99.00", "card");
		await admin.patch(`/users/${sam.id}`, { active: false });

		expect(await admin.get("/pending-cash")).toMatchObject({
			total: "212.50",
			items: [
				{
					userId: sam.id,
					active: false,
					total: "200.00",
					entries: [{ number: "C-000001", amount: "200.00", ageDays: 0 }],
				},
				{ userId: kim.id, active: true, total: "12.50" },
			],
		});
	});

	test("is never given to someone who has left the branch", async () => {
		const { admin, sam, kim, harbour, completedJob } = await staffedCompany();
		const job = await completedJob(kim, "80.00", "card");
		await admin.patch(`/users/${kim.id}`, { branchId: harbour.id });

		expect((await correct(admin, job, { paymentMethod: "cash" })).body.fields).toHaveProperty(
			"collectedByUserId",
		);
		await correct(admin, job, { paymentMethod: "cash", collectedByUserId: sam.id });
		expect(await holdings(admin)).toEqual(["Sam Staff 80.00"]);
	});

	test("puts the oldest debt first, but a staff member's own before that", async () => {
		const { admin, sam, kim, hal, harbour, clock, completedJob } = await staffedCompany();
		for (const person of [hal, sam, kim]) {
			await completedJob(person, "1.00");
			clock.advance(DAY);
		}

		expect(await holdings(admin)).toEqual(["Hal Staff 1.00", "Sam Staff 1.00", "Kim Staff 1.00"]);
		expect(await holdings(kim)).toEqual(["Kim Staff 1.00", "Sam Staff 1.00"]);
		expect(await holdings(admin, `branchId=${harbour.id}`)).toEqual(["Hal Staff 1.00"]);
		expect(await admin.get("/pending-cash?q=KIM")).toMatchObject({
			total: "1.00",
			items: [{ userId: kim.id }],
		});
	});

	test("ages by calendar days across a clock change, and is old from the fourth", async () => {
		const { admin, sam, clock, completedJob } = await staffedCompany({ timeZone: "America/New_York" });
		clock.set("2027-03-12T23:59:00-05:00");
		await completedJob(sam, "40.00");
		const seenAt = async (instant) => {
			clock.set(instant);
			const { items, oldTotal } = await admin.get("/pending-cash");
			return [items[0].entries[0].ageDays, oldTotal, (await admin.get("/pending-cash?old=true")).total];
		};

		expect(await seenAt("2027-03-13T00:00:00-05:00")).toEqual([1, "0.00", "0.00"]);
		expect(await seenAt("2027-03-15T23:59:59-04:00")).toEqual([3, "0.00", "0.00"]);
		expect(await seenAt("2027-03-16T00:00:00-04:00")).toEqual([4, "40.00", "40.00"]);
	});
});

describe("settling", () => {
	test("gives each person a numbered receipt, and sweeps in nothing else", async () => {
		const { admin, sam, hal, completedJob } = await staffedCompany();
		const jobs = [
			await completedJob(sam, "0.10"),
			await completedJob(sam, "0.20"),
			await completedJob(hal, "9999999999.99"),
		];
		await completedJob(sam, "7.00");
		const { items } = (
			await handOver(admin, jobs, { note: "Counted twice", expectedTotal: "10000000000.29" })
		).body;
		const receipt = items.find(({ userId }) => userId === sam.id);

		expect(items.map(({ number }) => number)).toEqual(["S-000001", "S-000002"]);
		expect(receipt).toMatchObject({
			total: "0.30",
			receivedByName: "Ada Admin",
			entries: [{ amount: "0.10" }, { amount: "0.20" }],
		});
		expect(await sam.get(`/pending-cash/settlements/${receipt.id}`)).toEqual(receipt);
		expect(await holdings(admin)).toEqual(["Sam Staff 7.00"]);
		expect(await sam.get(`/complaints/${jobs[0].id}`)).toMatchObject({
			cashSettled: true,
			settledAt: receipt.settledAt,
			settledBy: admin.id,
			settlementNote: "Counted twice",
			events: { length: 3 },
		});
		expect((await admin.get(`/pending-cash/settlements?period=today&userId=${sam.id}`)).total).toBe("0.30");
		expect((await admin.get("/pending-cash/settlements?period=last_month")).total).toBe("0.00");
	});

	test("a conflict changes nothing and names the entries concerned", async () => {
		const { admin, sam, kim, completedJob, settle } = await staffedCompany();
		const [fine, settled, passedOn] = [
			await completedJob(sam, "1.00"),
			await completedJob(sam, "2.00"),
			await completedJob(sam, "4.00"),
		];
		await settle(settled);
		await correct(admin, passedOn, { collectedByUserId: kim.id });

		expect(
			await handOver(admin, [fine, settled, passedOn], { versions: { [passedOn.id]: passedOn.version } }),
		).toMatchObject(
			refusal(409, "entries_changed", {
				message: "Nothing was settled: C-000002 is already settled, C-000003 was changed meanwhile.",
			}),
		);
		expect(await handOver(admin, [fine], { expectedTotal: "10.00" })).toMatchObject(
			refusal(409, "total_changed"),
		);
		expect((await handOver(admin, [fine, await completedJob(sam, "8.00", "card")])).status).toBe(409);
		expect((await handOver(admin, [fine, { id: crypto.randomUUID() }])).status).toBe(404);
		expect((await admin.get("/pending-cash")).total).toBe("5.00");
	});

	test("settled cash is corrected only after an undo, which keeps the receipt as it was", async () => {
		const { admin, sam, completedJob, settle } = await staffedCompany();
		const job = await completedJob(sam, "2000.00");
		const [{ id }] = await settle(job);
		const undo = () =>
			admin.call("POST", `/pending-cash/settlements/${id}/undo`, { reason: "One zero too many" });

		expect(await correct(admin, job, { chargedAmount: "200" })).toMatchObject(refusal(409, "cash_settled"));
		expect(statusesOf(await times(2, undo))).toEqual([200, 409]);
		expect((await correct(admin, job, { chargedAmount: "200" })).body.events[3]).toMatchObject({
			kind: "corrected",
			note: "Mistyped",
			changes: { chargedAmount: { from: "2000.00", to: "200.00" } },
		});
		expect(await holdings(admin)).toEqual(["Sam Staff 200.00"]);
		expect(await admin.get("/pending-cash/settlements")).toMatchObject({
			total: "0.00",
			items: [{ undoReason: "One zero too many" }],
		});
		expect((await admin.get(`/pending-cash/settlements/${id}`)).entries).toMatchObject([
			{ amount: "2000.00" },
		]);
		await correct(admin, job, { paymentMethod: "card" });
		expect(await holdings(admin)).toEqual([]);
	});
});

describe("races", () => {
	test("two admins settle overlapping entries: one wins whole", async () => {
		const { admin, sam, completedJob, addAdmin } = await staffedCompany();
		const other = await addAdmin("Bo Admin");
		await times(8, async () => {
			const [first, shared, last] = await times(3, () => completedJob(sam, "1.00"));
			expect(
				statusesOf(await Promise.all([handOver(admin, [first, shared]), handOver(other, [last, shared])])),
			).toEqual([200, 409]);
		});

		expect((await admin.get("/pending-cash")).total).toBe("8.00");
		expect((await admin.get("/pending-cash/settlements")).total).toBe("16.00");
	});

	test("a settlement against a correction never records an amount that nobody counted", async () => {
		const { admin, sam, completedJob } = await staffedCompany();
		await times(8, async () => {
			const job = await completedJob(sam, "10.00");
			const replies = await Promise.all([
				handOver(admin, [job], { expectedTotal: "10.00" }),
				correct(admin, job, { chargedAmount: "15.00" }),
			]);
			const { cashSettled, chargedAmount } = await admin.get(`/complaints/${job.id}`);

			expect(statusesOf(replies)).toEqual([200, 409]);
			expect(chargedAmount).toBe(cashSettled ? "10.00" : "15.00");
		});
	});
});
