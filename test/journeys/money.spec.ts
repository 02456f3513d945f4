import { readFile } from "node:fs/promises";

import { DAY } from "../support/company";
import { openSocket } from "../support/socket";
import { clipboardOf, expect, loseNextReply, NO_SIGNAL, test } from "./fixtures";

const EXPECTED = {
	admin: {
		counts: { Overdue: 3, New: 2, Assigned: 3, "In progress": 1 },
		revenue: "$175.50",
		cash: "$75.50",
		chats: 2,
	},
	sam: {
		counts: { Overdue: 2, New: 1, Assigned: 2, "In progress": 1 },
		revenue: "$125.50",
		cash: "$25.50",
		chats: 1,
	},
};

for (const [who, { counts, revenue, cash, chats }] of Object.entries(EXPECTED)) {
	test(`every card on the dashboard of ${who} equals the list that it opens`, async ({
		company,
		phoneFor,
	}) => {
		const { sam, kim, hal, north, harbour, clock } = company;
		clock.set("2027-03-10T15:00:00Z");
		await Promise.all([
			company.logComplaint(north.id),
			company.logComplaint(harbour.id),
			company.startedJob(kim),
		]);
		clock.advance(5 * DAY);
		await Promise.all([sam, kim, hal].map((staff) => company.assignedJob(staff)));
		await Promise.all([
			company.completedJob(sam, "25.50"),
			company.completedJob(kim, "100", "card"),
			company.completedJob(hal, "50"),
		]);
		for (const [staff, branch] of [
			[kim, north],
			[hal, harbour],
		]) {
			await (await openSocket(company.url, staff)).say((await company.threadOf(branch)).id, "Good morning");
		}
		const phone = await phoneFor(company[who]);

		for (const [card, count] of Object.entries(counts)) {
			await phone.card(card, count).click();
			await expect(phone.text(`${count} ${card.toLowerCase()}`)).toBeVisible();
			await expect(phone.complaints()).toHaveCount(count);
			await phone.tap("Back");
		}
		await phone.card("This month", revenue).click();
		await expect(phone.region("Total revenue")).toContainText(revenue);
		await phone.tap("Back");
		await phone.card("Pending cash", cash).click();
		await expect(phone.region("Not yet handed over")).toContainText(cash);
		await expect(phone.checkbox()).toHaveCount(who === "admin" ? 4 : 0);
		await phone.tap("Back");
		await phone.card("Unread chats", chats).click();
		await expect(phone.button(/Good morning .* 1 unread$/)).toHaveCount(chats);
	});
}

test("each fact under Needs attention opens the list behind it", async ({ company, phoneFor }) => {
	await Promise.all([
		company.assignedJob(company.sam),
		company.assignedJob(company.hal),
		company.completedJob(company.hal, "40.00"),
	]);
	company.clock.advance(5 * DAY);
	await company.completedJob(company.hal, "7.00");
	const phone = await phoneFor(company.admin);

	await phone.group("North").getByRole("button", { name: "1 overdue" }).click();
	await expect(phone.complaints()).toHaveText([/North · Sam Staff/]);
	await phone.tap("Back", "$40.00 old cash");
	await expect(phone.button(/^Cora Customer/)).toHaveText([/5 days\$40.00/]);
});

test("cash that arrives while the sheet is open is not swept in, and a lost reply settles once", async ({
	company,
	phoneFor,
}) => {
	await company.completedJob(company.sam, "10.00");
	const phone = await phoneFor(company.admin, { ...NO_SIGNAL, path: "/app/cash" });
	await phone.checkbox("Select all of Sam Staff").click();
	await phone.tap(/^Settle/);
	await company.completedJob(company.sam, "5.00");
	await expect(phone.text("C-000002")).toBeVisible();
	await loseNextReply(phone, "**/pending-cash/settle");
	await phone.tap("Received $10.00");
	await expect(phone.alert()).toContainText("The server cannot be reached");
	await phone.tap("Received $10.00");

	await expect(phone.heading("Receipt S-000001")).toBeVisible();
	expect((await company.admin.get("/pending-cash")).total).toBe("5.00");
});

test("a conflict settles nothing, names the entry and keeps the note", async ({ company, phoneFor }) => {
	const [first] = [
		await company.completedJob(company.sam, "10.00"),
		await company.completedJob(company.hal, "20.00"),
	];
	const phone = await phoneFor(company.admin, { path: "/app/cash", failing: /409/ });
	for (const number of ["C-000001", "C-000002"]) await phone.checkbox(`Select ${number}`).click();
	await phone.tap("Settle 2 entries · $30.00");
	await phone.fill({ "Note (optional)": "Friday round" });
	await company.admin.post(`/complaints/${first.id}/payment`, { chargedAmount: "100", reason: "Mistyped" });
	await phone.tap("Received $30.00");

	await expect(phone.alert()).toContainText("Nothing was settled: C-000001 was changed meanwhile.");
	await phone.tap("Review the entries", "Settle 2 entries · $120.00");
	await expect(phone.field("Note (optional)")).toHaveValue("Friday round");
	await phone.tap("Received $120.00");
	await expect(phone.region("Handed over")).toContainText("$120.00");
	await expect(phone.button(/^S-00000/)).toHaveCount(2);
});

test("a technician copies their receipt, and an admin undoes it to correct the payment", async ({
	company,
	phoneFor,
}) => {
	company.clock.set("2027-03-31T23:30:00-05:00");
	const job = await company.completedJob(company.sam, "2000.00");
	await company.settle(job);
	const [sam, office] = await Promise.all(
		[company.sam, company.admin].map((person) => phoneFor(person, { path: `/app/complaints/${job.id}` })),
	);
	await expect(sam.region("Payment")).toContainText("Handed to Ada Admin31 Mar, 23:30");
	await sam.tap("Receipt", "Copy receipt");
	expect(await clipboardOf(sam)).toMatch(
		/^Example Cooling: cash receipt S-000001\nFrom: Sam Staff\n[^]*\nTotal: \$2,000.00$/,
	);
	await expect(sam.button("More actions")).toHaveCount(0);

	await office.tap("Receipt", "More actions", "Undo settlement");
	await office.fill({ Reason: "One zero too many" });
	await office.tap("Undo · $2,000.00");
	await expect(sam.text(/Undone by Ada Admin .*: One zero too many/)).toBeVisible();
	await office.tap("Back", "More actions", "Correct payment");
	await office.fill({ "Charged amount": "200", Reason: "Mistyped" });
	await office.tap("Correct · $200.00 cash");
	await expect(office.region("Timeline")).toContainText("Amount: from $2,000.00 to $200.00");
	await expect(office.region("Payment")).toContainText("Not yet handed over");
});

test("Revenue takes a custom range and a branch, and exports just that", async ({ company, phoneFor }) => {
	company.clock.set("2027-03-31T23:30:00-05:00");
	await company.completedJob(company.sam, "10.00", "card", { customerName: "Ωμέγα" });
	await company.completedJob(company.hal, "20.00");
	company.clock.advance(DAY);
	await company.completedJob(company.sam, "40.00");
	const phone = await phoneFor(company.admin, { path: "/app/revenue" });
	await expect(phone.region("Total revenue")).toContainText("$40.00");

	await phone.tap("Filters");
	await phone.pick("Branch", "North");
	await phone.choose("Custom");
	await phone.fill({ "First day": "2027-03-30", "Last day": "2027-03-31" });
	await phone.tap("Done");
	await expect(phone.region("Total revenue")).toContainText("$10.0030–31 Mar");
	const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("Export CSV")]);
	expect(download.suggestedFilename()).toBe("revenue-2027-03-30-to-2027-03-31.csv");
	expect(await readFile(await download.path(), "utf8")).toMatch(
		/^\uFEFFComplaint,.*\r\nC-000001,.*Ωμέγα.*,10\.00,USD,,\r\n$/,
	);
});
