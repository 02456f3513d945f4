import { sql } from "kysely";
import { expect, test } from "vitest";

import { HOUR, idsOf, staffedCompany, times } from "./fixtures";

test("search finds names, numbers and phones as people type them", async () => {
	const { admin, db, north, logComplaint } = await staffedCompany();
	await sql`alter table complaints alter serial restart with 123`.execute(db);
	const customers = {
		"José Álvarez": "+1 555 0100",
		"100% Cool": "555 010 1234",
		"Pat O'Brien": "555 010 2222",
		"snake_case Ltd": "555 010 3333",
		"Søren Major": "555 010 4444",
		王小明: "555 010 6666",
	};
	for (const [customerName, customerPhone] of Object.entries(customers))
		await logComplaint(north.id, { customerName, customerPhone });
	const found = async (q) =>
		(await admin.all(`/complaints?limit=1&q=${encodeURIComponent(q)}`)).map((row) => row.customerName);

	for (const q of [
		"jose",
		"JOSÉ",
		" alvarez  jo ",
		"j",
		"jo",
		"lvar",
		"c-123",
		"C-000123",
		"c 123",
		"+1 555 0100",
		"+15550100",
		"(555) 0100",
	]) {
		expect(await found(q), q).toEqual(["José Álvarez"]);
	}
	expect(await found("123")).toEqual(["José Álvarez", "100% Cool"]);
	for (const q of ["%", "100%"]) expect(await found(q), q).toEqual(["100% Cool"]);
	for (const q of ["'", "o'", "O’Brien"]) expect(await found(q), q).toEqual(["Pat O'Brien"]);
	expect(await found("C-00")).toHaveLength(6);
	expect(await found("_")).toEqual(["snake_case Ltd"]);
	expect(await found("soren")).toEqual(["Søren Major"]);
	expect(await found("小明")).toEqual(["王小明"]);
	for (const q of ["jos%", "jos％", "j_se", "\\", "!", "zq", "99999999999999999999"])
		expect(await found(q), q).toEqual([]);
});

test("numbers grow past six digits", async () => {
	const { db, north, logComplaint } = await staffedCompany();
	await sql`alter table complaints alter serial restart with 999999`.execute(db);

	expect((await logComplaint(north.id)).number).toBe("C-999999");
	expect((await logComplaint(north.id)).number).toBe("C-1000000");
});

test.each(["newest", "oldest"])(
	"%s first, pages show each row once when 60 share a timestamp and one is added",
	async (order) => {
		const { admin, clock, north, logComplaint } = await staffedCompany();
		clock.set("2027-03-01T12:00:00Z");
		const original = idsOf(await times(60, () => logComplaint(north.id)));

		const first = await admin.get(`/complaints?order=${order}`);
		const added = await logComplaint(north.id);
		const rest = await admin.get(`/complaints?order=${order}&limit=100&cursor=${first.nextCursor}`);
		const seen = idsOf([...first.items, ...rest.items]).filter((id) => id !== added.id);
		expect(seen.sort()).toEqual(original.sort());
		expect(rest.nextCursor).toBeNull();
	},
);

test("filters combine, overdue starts after 48 hours, and only open lists carry a total", async () => {
	const { admin, clock, sam, hal, north, harbour, ...company } = await staffedCompany();
	clock.set("2027-03-31T23:30:00-05:00");
	const [waiting, done] = [await company.logComplaint(north.id), await company.completedJob(sam, "5.00")];
	clock.advance(48 * HOUR);
	const recent = await company.assignedJob(hal);
	const listed = async (query) => idsOf(await admin.all(`/complaints?${query}`));

	expect(await listed("overdue=true")).toEqual([]);
	clock.advance(1);
	expect(await admin.get("/complaints?overdue=true")).toMatchObject({
		total: 1,
		items: [{ id: waiting.id }],
	});
	expect(await listed("status=new,assigned")).toEqual([recent.id, waiting.id]);
	expect(await listed("status=new,assigned&order=oldest")).toEqual([waiting.id, recent.id]);
	expect(await listed(`branchId=${harbour.id}`)).toEqual([recent.id]);
	expect(await listed(`assigneeUserId=${sam.id}`)).toEqual([done.id]);
	expect(await listed("status=new&from=2027-03-31&to=2027-03-31")).toEqual([waiting.id]);
	expect(await listed("period=this_month")).toEqual([recent.id]);
	expect((await admin.get("/complaints?status=new,assigned&limit=1")).total).toBe(2);
	expect(await admin.get("/complaints")).not.toHaveProperty("total");
});

test("a customer's earlier complaints go by the phone's digits, within the caller's scope", async () => {
	const { admin, sam, north, harbour, logComplaint } = await staffedCompany();
	await logComplaint(harbour.id, { customerPhone: "+1 555 0100" });
	await logComplaint(north.id, { customerPhone: "+1-555-0100" });
	await logComplaint(north.id, { customerPhone: "+1 555 01001" });
	const latest = await logComplaint(north.id, { customerPhone: "+15550100" });

	expect(latest.earlierComplaints).toBe(2);
	expect((await sam.get(`/complaints/${latest.id}`)).earlierComplaints).toBe(1);
	expect(await admin.all("/complaints?customerPhone=15550100")).toHaveLength(3);
});

test.each(["newest", "oldest"])(
	"a long search, %s first, misses nothing in a table too large to look through",
	async (order) => {
		const { admin, db, north } = await staffedCompany();
		await sql`
		insert into complaints (branch_id, customer_name, customer_phone, address, category, description, created_at, updated_at)
		select ${north.id}, case when n % 50 = 0 then 'Frequent Caller' else 'Someone Else' end, '5550100', 'Here', 'other', 'It', at, at
		from generate_series(1, 5000) n, to_timestamp(n / 120) at
	`.execute(db);
		const found = await admin.all(`/complaints?q=frequent&order=${order}`);

		expect(found).toHaveLength(100);
		expect(found).toEqual(await admin.all(`/complaints?q=freq&order=${order}`));
	},
);
