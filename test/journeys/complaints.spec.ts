import { DAY } from "../support/company";
import { CUSTOMER } from "../support/records";
import { clipboardOf, expect, loseNextReply, NO_SIGNAL, test } from "./fixtures";

const NEW_FORM = {
	Phone: "555 010 9999",
	"Customer name": "Nia Newcomer",
	Address: "2 Paper Street",
	Description: "No cold air",
};

test("a known number offers the earlier details and warns of its open complaint", async ({
	company,
	phoneFor,
}) => {
	await company.assignedJob(company.kim, { customerPhone: "5550104477" });
	const phone = await phoneFor(company.admin, { path: "/app/complaints/new" });
	await phone.fill({ Phone: "(555) 010-4477" });

	await expect(phone.field("Phone")).toHaveValue("555 010 4477");
	await expect(phone.text("C-000001 is still open for this number")).toBeVisible();
	await phone.tap("Use");
	await phone.choose("Gas refill");
	await phone.fill({ Description: "Blows warm" });
	await phone.pick("Branch", "North");
	await phone.tap(/^Assignee/);
	await expect(phone.radio()).toHaveText([/Assign later/, /Sam StaffNo open jobs/, /Kim Staff1 open job/]);
	await phone.choose(/^Sam/);
	await phone.tap("Log complaint");

	await expect(phone.region("Assignee")).toContainText("Sam Staff");
	await phone.tap("Copy address");
	expect(await clipboardOf(phone)).toBe(CUSTOMER.address);
	await phone.tap("1 earlier complaint");
	await expect(phone.complaints()).toHaveText([/C-000002.*Cora Customer/, /C-000001/]);
});

test("a complaint can be logged with the keyboard alone", async ({ company, phoneFor }) => {
	const phone = await phoneFor(company.admin);
	const { keyboard } = phone.page;
	const tabTo = async (control, key?) => {
		await control.waitFor();
		for (
			let presses = 0;
			presses < 40 && !(await control.evaluate((element) => element === document.activeElement));
			presses++
		) {
			await keyboard.press("Tab");
		}
		await expect(control).toBeFocused();
		if (key) await keyboard.press(key);
	};

	await tabTo(phone.tab("Complaints"), "Enter");
	await tabTo(phone.button("New"), "Enter");
	for (const [label, text] of Object.entries(NEW_FORM)) {
		if (label === "Description") await tabTo(phone.radio("Repair"), "Space");
		await tabTo(phone.field(label));
		await keyboard.type(text);
	}
	await tabTo(phone.button(/^Branch/), "Enter");
	await tabTo(phone.radio(/^North/), "Enter");
	await tabTo(phone.button("Log complaint"), "Enter");
	await expect(phone.region("Customer")).toContainText("Nia Newcomer");
});

test("saving again after a lost reply and a restart logs one complaint", async ({ company, phoneFor }) => {
	const phone = await phoneFor(company.admin, { ...NO_SIGNAL, path: "/app/complaints/new" });
	await phone.fill(NEW_FORM);
	await phone.choose("Repair");
	await phone.pick("Branch", "North");
	await loseNextReply(phone, `${company.url}/complaints`);
	await phone.tap("Log complaint");
	await expect(phone.alert()).toContainText("The server cannot be reached");

	await phone.page.reload();
	await phone.tap("Log complaint");
	await expect(phone.heading("C-000001")).toBeVisible();
	expect(await company.admin.all("/complaints")).toHaveLength(1);
	await phone.page.goto(`${company.url}/app/complaints/new`);
	await expect(phone.field("Phone")).toBeEmpty();
});

test("the list searches, filters and scrolls without end, and keeps its place for a visit", async ({
	company,
	phoneFor,
}) => {
	await company.completedJob(company.hal, "5.00", "card", { customerName: "José Álvarez" });
	for (let count = 0; count < 70; count++) await company.logComplaint(company.north.id);
	const phone = await phoneFor(company.admin, { path: "/app/complaints" });
	const { page } = phone;

	await phone.search("jose");
	await expect(phone.complaints()).toHaveText([/José Álvarez/]);
	await phone.search("nobody");
	await expect(phone.text("Nothing matches")).toBeVisible();
	await phone.tap("Clear search", "Filters");
	await phone.pick("Branch", "North");
	await phone.choose("7 days");
	await phone.tap("Done");
	await expect(phone.text("70 open")).toBeVisible();

	const oldest = phone.button(/^C-000002/);
	await page.mouse.move(200, 500);
	await expect.poll(() => page.mouse.wheel(0, 4000).then(() => oldest.count()), { intervals: [100] }).toBe(1);
	await oldest.click();
	await expect(phone.heading("C-000002")).toBeVisible();
	await page.goBack();
	await expect(oldest).toBeInViewport();

	await page.reload();
	await phone.tap("Clear filter North", "Clear filter 7 days", "Filters");
	await phone.pick("Assignee", "Hal");
	await phone.tap("Done");
	await phone.choose("Completed");
	await expect(phone.complaints()).toHaveText([/José Álvarez/]);
});

test("a technician takes, starts and completes a job from the dashboard", async ({ company, phoneFor }) => {
	await company.logComplaint(company.north.id);
	company.clock.advance(3 * DAY);
	const phone = await phoneFor(company.sam);
	await expect(phone.card("Overdue", 1)).toContainText("Oldest has waited");
	await phone.tap("1 New", /^C-000001 Overdue/, "Assign to me");
	await expect(phone.region("Assignee")).toContainText("Sam Staff");
	await phone.tap("Back", "Back", "Start work", "Complete");

	await phone.fill({ "Charged amount": "1,234" });
	await phone.tap("Complete");
	await expect(phone.alert()).toHaveText([/could be read two ways/, "Choose how the customer paid"]);
	await phone.fill({ "Charged amount": "12,50" });
	await phone.choose("Cash");
	await phone.tap("Complete · $12.50 cash");
	await expect(phone.button("You hold $12.50 cash")).toBeVisible();
	await expect(phone.heading("My jobs (0)")).toBeVisible();
});

test("a colleague who completes another's job in cash is asked who took it", async ({
	company,
	phoneFor,
}) => {
	const job = await company.startedJob(company.sam);
	const phone = await phoneFor(company.kim, { path: `/app/complaints/${job.id}` });
	await phone.tap("Complete");
	await phone.fill({ "Charged amount": "80" });
	await phone.choose("Cash");
	await phone.tap(/^Complete/);
	await expect(phone.alert()).toHaveText("Choose who took the cash");

	await phone.pick("Who took the cash", "Kim");
	await phone.tap(/^Complete/);
	await expect(phone.region("Payment")).toContainText("Cash, taken by Kim Staff");
});

test("a colleague's change erases no text, and whoever comes second is told who did what", async ({
	company,
	phoneFor,
}) => {
	const job = await company.assignedJob(company.sam);
	const phone = await phoneFor(company.sam, { path: `/app/complaints/${job.id}`, failing: /409/ });
	await phone.tap("Add note");
	await phone.fill({ Note: "Gate code 1234" });
	await company.kim.post(`/complaints/${job.id}/transition`, { status: "in_progress" });
	await expect(phone.text("Work started")).toBeVisible();
	await phone.tap("Save note");
	await expect(phone.region("Notes")).toContainText("Gate code 1234");

	await phone.tap("Cancel job");
	await phone.fill({ Reason: "Nobody home" });
	await company.admin.post(`/complaints/${job.id}/reassign`, { assigneeUserId: company.kim.id });
	await phone.tap("Cancel this job");
	await expect(phone.alert()).toContainText("Ada Admin: Reassigned from Sam Staff to Kim Staff");
	await expect(phone.field("Reason")).toHaveValue("Nobody home");
	await phone.tap("Cancel this job");
	await expect(phone.region("Timeline")).toContainText("CancelledNobody home");
});

test("an admin edits only what they changed, and moves the complaint to another branch", async ({
	company,
	phoneFor,
}) => {
	const job = await company.assignedJob(company.sam);
	const phone = await phoneFor(company.admin, { path: `/app/complaints/${job.id}`, failing: /409/ });
	await phone.tap("More actions", "Edit details");
	await phone.fill({ Address: "9 New Road" });
	await company.admin.patch(`/complaints/${job.id}`, { customerName: "Cora Corrected" });
	await phone.tap("Save changes");
	await expect(phone.alert()).toContainText("Details edited");
	await phone.tap("Save changes");
	await expect(phone.region("Customer")).toContainText(/Cora Corrected.*9 New Road/);

	await phone.tap("More actions", "Move to another branch");
	await phone.pick("Branch", "Harbour");
	await phone.choose(/^Hal Staff/);
	await expect(phone.region("Timeline")).toContainText(
		"Moved from North to Harbour · Reassigned from Sam Staff to Hal Staff",
	);
});

test("a new complaint moves no row under a finger, or in a list that is scrolled", async ({
	company,
	phoneFor,
}) => {
	const logOne = () => company.logComplaint(company.north.id);
	for (let count = 0; count < 20; count++) await logOne();
	const phone = await phoneFor(company.admin, { path: "/app/complaints" });
	const topOf = async (row) => Math.round((await row.boundingBox()).y);

	const newest = phone.button(/^C-000020/);
	const touched = await topOf(newest);
	const finger = await phone.page.context().newCDPSession(phone.page);
	await finger.send("Input.dispatchTouchEvent", {
		type: "touchStart",
		touchPoints: [{ x: 200, y: touched + 40 }],
	});
	await logOne();
	let x = 200;
	const stir = () =>
		finger.send("Input.dispatchTouchEvent", {
			type: "touchMove",
			touchPoints: [{ x: (x = 430 - x), y: touched + 40 }],
		});
	await expect.poll(() => stir().then(() => phone.text("21 open").count()), { intervals: [50] }).toBe(1);
	expect(await topOf(newest)).toBe(touched);
	await finger.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
	await expect(phone.button(/^C-000021/)).toBeInViewport({ ratio: 1 });

	await phone.page.mouse.move(200, 500);
	await phone.page.mouse.wheel(0, 1000);
	const middle = phone.button(/^C-000011/);
	await middle.hover();
	const scrolled = await topOf(middle);
	await logOne();
	await phone.text("22 open").waitFor();
	await expect.poll(() => topOf(middle)).toBe(scrolled);
});
