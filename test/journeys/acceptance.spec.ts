import { expect, NO_SIGNAL, savedOn, test } from "./fixtures";

const BRANCH_FORM = {
	Name: "North",
	Code: "nor",
	City: "Exampleton",
	Address: "1 Sample Street",
	Phone: "555 010 0100",
};

test("1: an unknown email is refused, and there is no sign-up", async ({ phoneFor }) => {
	const phone = await phoneFor({ email: "nobody@example.com" }, { failing: /401/ });

	await expect(phone.alert()).toContainText("Incorrect email or password");
	await expect(phone.button("Sign in")).toBeEnabled();
	await expect(phone.text(/sign up|register|create an account/i)).toHaveCount(0);
});

test("2: an empty database shows zeros and the prompt for a first branch", async ({
	emptyCompany,
	phoneFor,
}) => {
	const phone = await phoneFor(emptyCompany.admin);

	for (const card of ["Overdue", "New", "Assigned", "In progress", "Unread chats"])
		await expect(phone.card(card, 0)).toBeVisible();
	for (const card of ["Revenue this month", "Pending cash"])
		await expect(phone.card(card, "$0.00")).toBeVisible();
	await phone.open("Branches");
	await expect(phone.text("No branches yet – add the first one")).toBeVisible();
});

test("3: a new branch is listed, and its detail shows 30.00%", async ({ emptyCompany, phoneFor }) => {
	const phone = await phoneFor(emptyCompany.admin);
	await phone.open("Branches", "New");
	await phone.fill({ ...BRANCH_FORM, "Revenue share (%)": "30" });
	await expect(phone.field("Code")).toHaveValue("NOR");
	await phone.tap("Save branch");

	await expect(phone.text("30.00%")).toBeVisible();
	await expect(phone.group("Average resolution: —")).toBeVisible();
	await phone.tap("Back");
	await expect(phone.button(/^North 0 open Exampleton \$0.00/)).toBeVisible();
});

test("4: a share of 120 is blocked with a range error", async ({ company: { admin, north }, phoneFor }) => {
	const phone = await phoneFor(admin);
	await phone.open("Branches", /^North/, "Edit");
	await phone.fill({ "Revenue share (%)": "120" });
	await phone.tap("Save branch");

	await expect(phone.alert()).toHaveText("The share must be between 0 and 100");
	expect((await admin.get(`/branches/${north.id}`)).revenueSharePercent).toBe("30.00");
});

test("5: assign, start and complete give 3 events and 200.00 pending under the assignee", async ({
	company,
	phoneFor,
}) => {
	await company.logComplaint(company.north.id);
	const phone = await phoneFor(company.admin);
	await phone.open("Complaints", /^C-000001/, "Assign");
	await phone.choose(/^Sam Staff/);
	await phone.tap("Start work", "Complete");
	await phone.fill({ "Charged amount": "200" });
	await phone.choose("Cash");
	await phone.tap("Complete · $200.00 cash");

	await expect(phone.region("Timeline").getByRole("listitem")).toHaveText([
		/Assigned to Sam Staff/,
		/Work started/,
		/Completed\$200.00 cash/,
	]);
	await phone.tap("Back");
	await phone.open("More", /^Pending cash/);
	await expect(phone.heading("Sam Staff North · 1 entry $200.00")).toBeVisible();
});

test("6: settled cash leaves Pending cash, with its time, admin and note", async ({
	company: { admin, sam, completedJob },
	phoneFor,
}) => {
	const job = await completedJob(sam, "200.00");
	const phone = await phoneFor(admin);
	await phone.card("Pending cash", "$200.00").click();
	await phone.checkbox("Select all of Sam Staff").click();
	await phone.tap("Settle 1 entry · $200.00");
	await phone.fill({ "Note (optional)": "At the front desk" });
	await phone.tap("Received $200.00");

	await expect(phone.heading("Receipt S-000001")).toBeVisible();
	await phone.tap("Back");
	await expect(phone.text("No cash is pending")).toBeVisible();
	expect(await admin.get(`/complaints/${job.id}`)).toMatchObject({
		settledAt: expect.any(String),
		settledBy: admin.id,
		settlementNote: "At the front desk",
	});
});

test("7: 1,000.00 at 30% is 300.00 for the branch and 700.00 for the company", async ({
	company,
	phoneFor,
}) => {
	await company.completedJob(company.sam, "1000.00", "card");
	const phone = await phoneFor(company.admin);
	await phone.open("More", /^Revenue/);

	await expect(phone.group("Branch share: $300.00")).toBeVisible();
	await expect(phone.group("Company share: $700.00")).toBeVisible();
	await expect(phone.page.getByRole("row", { name: "North 30.00% $1,000.00 $300.00 $700.00" })).toBeVisible();
});

test("8: a completed complaint has no transition buttons", async ({ company, phoneFor }) => {
	const job = await company.completedJob(company.sam, "10.00");
	const phone = await phoneFor(company.admin, { path: `/app/complaints/${job.id}` });

	await expect(phone.region("Payment")).toContainText("$10.00");
	await expect(phone.button(/cancel|assign|start|complete/i)).toHaveCount(0);
});

test("9: staff see only their branch's complaints, and no Branches tab", async ({ company, phoneFor }) => {
	await company.logComplaint(company.north.id);
	const elsewhere = await company.logComplaint(company.harbour.id);
	const phone = await phoneFor(company.sam, { failing: /404/ });
	await phone.open("Complaints");

	await expect(phone.complaints()).toHaveText([/C-000001.*North/]);
	await expect(phone.tab("Branches")).toHaveCount(0);
	await expect(phone.button("New")).toHaveCount(0);
	await phone.page.goto(`${company.url}/app/complaints/${elsewhere.id}`);
	await expect(phone.text("Complaint not found")).toBeVisible();
});

test("10: a message reaches staff within 2 s, with an unread badge or divider", async ({
	company,
	phoneFor,
}) => {
	const [office, sam] = await Promise.all([phoneFor(company.admin), phoneFor(company.sam)]);
	await sam.open("Chats");
	await expect(sam.button("Head office No messages yet")).toBeVisible();
	await office.open("Chats", /^North/);

	await office.fill({ Message: "Hi" });
	await office.tap("Send");
	await expect(sam.button(/^Head office Ada: Hi .* 1 unread$/)).toBeVisible({ timeout: 2000 });
	await expect(sam.tab("1 Chats unread")).toBeVisible();

	await sam.tap(/^Head office/);
	await expect(office.bubble("Hi")).toContainText("Seen");
	await sam.fill({ Message: "Hello" });
	await sam.field("Message").press("Enter");
	await expect(sam.text("1 unread")).toHaveCount(0);
	await office.fill({ Message: "Are you free?" });
	await office.tap("Send");
	await expect(sam.bubble("Are you free?")).toBeVisible({ timeout: 2000 });
	await expect(sam.text("1 unread")).toBeVisible();
	await expect.poll(() => company.sam.get("/threads/unread")).toEqual({ branch: 0, support: 0 });
});

for (const reloads of [false, true]) {
	test(`11: an offline message is queued, then sent and stored once${reloads ? ", across a reload" : ""}`, async ({
		company,
		phoneFor,
	}) => {
		const phone = await phoneFor(company.sam, NO_SIGNAL);
		await phone.open("Chats", /^Head office/);
		await expect.poll(() => savedOn(phone)).toContain("thread(");
		await phone.signal.lose();
		await expect(phone.text(/^Offline/)).toBeVisible();
		await phone.fill({ Message: "On my way" });
		await phone.tap("Send");
		await expect(phone.field("Message")).toBeEmpty();
		if (reloads) await phone.page.reload();

		await expect(phone.bubble()).toHaveText([/On my way.*Queued/]);
		phone.signal.regain();
		await expect(phone.bubble()).toHaveText([/On my way.*Sent/]);
		await expect(phone.text(/^Offline/)).toHaveCount(0);
		expect(await company.threadOf(company.north)).toMatchObject({
			lastSeq: 1,
			lastMessage: { body: "On my way" },
		});
	});
}

test("12: the slide dragged to the top starts the preview", async ({ emptyCompany: { admin }, phoneFor }) => {
	for (const title of ["One", "Two", "Three"])
		await admin.post("/onboarding-slides", { title, body: "Text" });
	const phone = await phoneFor(admin, { path: "/app/slides" });
	const { page } = phone;
	const handle = (title) => page.getByRole("img", { name: `Drag ${title}` });
	// The cards can be dragged once the grid has measured and placed them.
	await expect(page.locator("[style*='position: absolute']").getByRole("group")).toHaveCount(3);
	await handle("Three").hover();
	const top = await handle("One").boundingBox();
	await page.mouse.down();
	// A card grows a little once it has been picked up.
	await expect.poll(async () => (await handle("Three").boundingBox()).width).toBeGreaterThan(top.width);
	await page.mouse.move(top.x + top.width / 2, top.y, { steps: 30 });
	await expect.poll(async () => (await handle("One").boundingBox()).y).toBeGreaterThan(top.y + top.height);
	await page.mouse.up();

	await expect
		.poll(async () => (await admin.all("/onboarding-slides")).map(({ title }) => title))
		.toEqual(["Three", "One", "Two"]);
	await phone.tap("Preview");
	await expect(phone.group("Step 1 of 3")).toContainText("Three");
	await phone.tap("Next");
	await expect(phone.group("Step 2 of 3").getByText("One")).toBeInViewport();
});
