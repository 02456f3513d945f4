import { sumAmounts } from "@branchwell/contract";
import { parse } from "csv-parse/sync";
import { sql } from "kysely";
import { describe, expect, test } from "vitest";

import { HOUR, staffedCompany } from "./fixtures";

const exported = async (admin, query = "") =>
	parse(await admin.get(`/revenue/export?${query}`), { columns: true });

/** This month's revenue of a branch, as each screen and the export give it. */
const revenueEverywhere = async ({ admin, sam, north }) => [
	(await sam.get("/dashboard")).revenueThisMonth,
	(await admin.get("/branches?q=north")).items[0].revenueThisMonth,
	(await admin.get(`/branches/${north.id}`)).revenueThisMonth,
	(await admin.get(`/branches/performance?ids=${north.id}&period=this_month`)).items[0].revenue,
	(await admin.get(`/revenue?branchId=${north.id}`)).revenue,
	sumAmounts((await exported(admin, `branchId=${north.id}`)).map((row) => row.Amount)),
];

describe("periods", () => {
	test.each([
		["America/Bogota", "2027-04-01T00:00:00-05:00"],
		["Asia/Colombo", "2027-01-01T00:00:00+05:30"],
		// Clocks go back at 01:00, so this midnight happens twice.
		["America/Havana", "2026-11-01T00:00:00-04:00"],
		// Clocks go forward at midnight, so the month starts at 01:00.
		["America/Asuncion", "2023-10-01T01:00:00-03:00"],
	])("a month in %s ends just before %s, on every screen", async (timeZone, monthStart) => {
		const company = await staffedCompany({ timeZone });
		const { admin, clock, sam, hal, north, completedJob } = company;
		clock.set(monthStart);
		clock.advance(-HOUR / 2);
		await completedJob(sam, "100.00");
		await completedJob(hal, "5.00");
		expect(await revenueEverywhere(company)).toEqual(Array(6).fill("100.00"));

		clock.set(monthStart);
		await completedJob(sam, "10.00");
		await admin.patch(`/branches/${north.id}`, { revenueSharePercent: 50 });
		expect(await revenueEverywhere(company)).toEqual(Array(6).fill("10.00"));
		expect(await sam.get("/revenue?period=last_month")).toMatchObject({
			revenue: "100.00",
			branchShare: "30.00",
		});
		expect(await sam.get("/revenue")).toMatchObject({
			branchShare: "5.00",
			branches: [{ percents: ["50.00"] }],
		});
	});

	test("7 days include today, and wrong dates are refused", async () => {
		const { admin, clock } = await staffedCompany();
		clock.set("2027-03-03T23:00:00-05:00");

		expect(await admin.get("/revenue?period=7d")).toMatchObject({ from: "2027-02-25", to: "2027-03-03" });
		for (const query of [
			"from=2027-02-29&to=2027-03-01",
			"from=2027-03-02&to=2027-03-01",
			"from=2027-03-01",
			"period=8d",
		]) {
			expect((await admin.call("GET", `/revenue?${query}`)).status, query).toBe(400);
		}
	});
});

describe("shares", () => {
	test("are rounded half-up once for each branch, and totals are the sum of the rows", async () => {
		const { admin, addBranch, addStaff, completedJob } = await staffedCompany();
		for (const name of ["One", "Two", "Three"]) {
			const staff = await addStaff(`${name} Staff`, await addBranch(name, { revenueSharePercent: 50 }));
			for (const amount of ["0.67", "0.67", "0.67"]) await completedJob(staff, amount);
		}
		const revenue = await admin.get("/revenue");

		expect(revenue.branches[0]).toMatchObject({ revenue: "2.01", branchShare: "1.01", companyShare: "1.00" });
		expect(revenue).toMatchObject({ revenue: "6.03", branchShare: "3.03", companyShare: "3.00" });
	});

	test("a changed percent leaves earlier months alone, unless the admin picks one", async () => {
		const { admin, clock, sam, north, completedJob } = await staffedCompany();
		for (const month of ["01", "02"]) {
			clock.set(`2027-${month}-15T12:00:00Z`);
			await completedJob(sam, "1000.00");
		}
		const change = (fields) => admin.call("PATCH", `/branches/${north.id}`, fields);
		const bothMonths = async () => (await sam.get("/revenue?from=2027-01-01&to=2027-02-28")).branches;

		await change({ revenueSharePercent: 40 });
		expect((await sam.get("/revenue?period=last_month")).branchShare).toBe("300.00");
		expect(await bothMonths()).toMatchObject([{ branchShare: "700.00", percents: ["30.00", "40.00"] }]);
		await change({ revenueSharePercent: "12,5", shareFromMonth: "2027-01" });
		expect(await bothMonths()).toMatchObject([{ branchShare: "250.00", percents: ["12.50"] }]);
		expect((await change({ revenueSharePercent: 1, shareFromMonth: "2027-03" })).body.fields).toHaveProperty(
			"shareFromMonth",
		);
	});
});

test("performance counts each figure by its own date, and has none where the denominator is 0", async () => {
	const { admin, clock, sam, north, harbour, startedJob, completedJob } = await staffedCompany();
	clock.set("2027-03-01T12:00:00Z");
	const [slow, dropped] = [await startedJob(sam), await startedJob(sam)];
	clock.advance(241 * HOUR);
	await sam.post(`/complaints/${slow.id}/transition`, {
		status: "completed",
		chargedAmount: 30,
		paymentMethod: "card",
	});
	await sam.post(`/complaints/${dropped.id}/transition`, { status: "cancelled", reason: "Fixed itself" });
	await completedJob(sam, "20.00");

	expect(
		(await admin.get(`/branches/performance?period=7d&ids=${harbour.id},${north.id}`)).items,
	).toMatchObject([
		{
			received: 0,
			completed: 0,
			cancelled: 0,
			completionRate: null,
			averageResolutionHours: null,
			revenue: "0.00",
		},
		{
			received: 1,
			completed: 2,
			cancelled: 1,
			completionRate: 2 / 3,
			averageResolutionHours: 120.5,
			revenue: "50.00",
		},
	]);
});

test("the export keeps names as text for a spreadsheet, with company time", async () => {
	const { admin, clock, sam, completedJob } = await staffedCompany();
	expect(await admin.get("/revenue/export")).toMatch(/^Complaint,Completed,.*\r\n$/);
	clock.set("2027-03-31T23:30:00-05:00");
	for (const customerName of ["=SUM(A1)", 'Ωμέγα, "Ltd"', "Two\nlines"]) {
		await completedJob(sam, "1.50", "cash", { customerName });
		clock.advance(1);
	}
	const bytes = Buffer.from(await (await admin.send("GET", "/revenue/export")).arrayBuffer());

	expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
	expect(await exported(admin)).toMatchObject([
		{ Customer: "'=SUM(A1)", Completed: "2027-03-31 23:30", Amount: "1.50", "Cash taken by": "Sam Staff" },
		{ Customer: 'Ωμέγα, "Ltd"' },
		{ Customer: "Two\nlines" },
	]);
});

test("a long export has each complaint once, though all were completed in one instant", async () => {
	const { admin, db, sam, completedJob } = await staffedCompany();
	await completedJob(sam, "0.01", "card");
	const copied = sql`branch_id, assignee_user_id, customer_name, customer_phone, address, category, description,
		status, charged_amount, payment_method, created_at, completed_at, updated_at`;
	await sql`insert into complaints (${copied}) select ${copied} from complaints, generate_series(2, 2500)`.execute(
		db,
	);
	const rows = await exported(admin);

	expect(new Set(rows.map((row) => row.Complaint)).size).toBe(2500);
	expect(sumAmounts(rows.map((row) => row.Amount))).toBe("25.00");
});
