import { HOUR } from "../support/company";
import { expect, holdNextReply, loseNextReply, NO_SIGNAL, savedOn, test } from "./fixtures";

test("leaving a form during a slow save moves nobody, and says how it went", async ({
	company,
	phoneFor,
}) => {
	const phone = await phoneFor(company.admin, { path: "/app/users" });
	await phone.tap("Add user");
	await phone.fill({ Name: "Bo Admin", Email: "bo@example.com" });
	await phone.choose("Administrator");
	const release = await holdNextReply(phone, `${company.url}/users`, () => phone.tap("Send invitation"));
	await phone.tap("Back");
	await release();

	await expect(phone.button("Saved")).toBeVisible();
	await expect(phone.heading("Users")).toBeVisible();
});

test("a late reply erases nothing that was typed since", async ({ company, phoneFor }) => {
	const job = await company.assignedJob(company.sam);
	const phone = await phoneFor(company.sam, { path: `/app/complaints/${job.id}` });
	await phone.tap("Add note");
	await phone.fill({ Note: "First" });
	const release = await holdNextReply(phone, "**/notes", () => phone.tap("Save note"));
	await phone.tap("Close", "Add note");
	await phone.fill({ Note: "Second" });
	await release();
	await phone.text(/^Saved$/).waitFor();

	await phone.page.reload();
	await phone.tap("Add note");
	await expect(phone.field("Note")).toHaveValue("Second");
});

test("a field typed back after a lost reply is saved, and one left alone follows the record", async ({
	company: { admin, north, url },
	phoneFor,
}) => {
	const phone = await phoneFor(admin, { ...NO_SIGNAL, path: `/app/branches/${north.id}/edit` });
	await phone.fill({ "Revenue share (%)": "3" });
	await admin.patch(`/branches/${north.id}`, { city: "Newtown" });
	await expect(phone.field("City")).toHaveValue("Newtown");
	await loseNextReply(phone, `${url}/branches/${north.id}`);
	await phone.tap("Save branch");
	await phone.alert().waitFor();
	await phone.fill({ "Revenue share (%)": "30.00" });
	await phone.tap("Save branch");

	await expect(phone.text("30.00% revenue share")).toBeVisible();
	expect(await admin.get(`/branches/${north.id}`)).toMatchObject({
		revenueSharePercent: "30.00",
		city: "Newtown",
	});
});

test("a kept draft is told of a change made since, and its button names the amount that is recorded", async ({
	company,
	phoneFor,
}) => {
	const job = await company.completedJob(company.sam, "100.00");
	const phone = await phoneFor(company.admin, { path: `/app/complaints/${job.id}`, failing: /409/ });
	await phone.tap("More actions", "Correct payment");
	await phone.choose("Card");
	await phone.fill({ Reason: "Paid by card" });
	await company.admin.post(`/complaints/${job.id}/payment`, {
		chargedAmount: "1000",
		reason: "Missed a zero",
	});
	await phone.page.reload();
	await phone.tap("More actions", "Correct payment", "Correct · $1,000.00 card");

	await expect(phone.alert()).toContainText("Payment corrected");
	await phone.tap("Correct · $1,000.00 card");
	await expect(phone.region("Payment")).toContainText("$1,000.00Card");
});

test("a double tap takes one step", async ({ company, phoneFor }) => {
	const job = await company.logComplaint(company.north.id);
	const phone = await phoneFor(company.sam, {
		path: `/app/complaints/${job.id}`,
		prepare: (page) => page.clock.install(),
	});
	await phone.button("Assign to me").waitFor();
	await phone.page.clock.pauseAt(Date.now() + 2000);
	await phone.tap("Assign to me");
	await expect.poll(() => phone.page.clock.runFor(20).then(() => phone.button("Start work").count())).toBe(1);

	await expect(phone.button("Start work")).toBeDisabled();
	await phone.page.clock.resume();
	await expect(phone.button("Start work")).toBeEnabled();
});

test("a start on a stalled line says that the figures are old, and a clock set back stops no update", async ({
	company,
	phoneFor,
}) => {
	const phone = await phoneFor(company.admin, {
		prepare: (page) => page.clock.install({ time: Date.now() + HOUR }),
	});
	await expect.poll(() => savedOn(phone)).toContain("revenueThisMonth");

	await phone.page.route(
		({ pathname }) => !pathname.startsWith("/app/"),
		() => undefined,
	);
	await phone.page.reload();
	await expect(phone.text("Showing what was saved")).toBeVisible();

	await phone.page.unrouteAll();
	await expect(phone.text("Showing what was saved")).toHaveCount(0);
	await phone.page.clock.setSystemTime(Date.now());
	await company.completedJob(company.sam, "99.00");
	await expect(phone.card("Pending cash", "$99.00")).toBeVisible();
});

test("a proxy's page and a mistyped address lead to no blank screen", async ({ company, phoneFor }) => {
	const phone = await phoneFor(company.admin, { path: "/app/chats?type=foo&show=a&show=b" });
	await expect(phone.button(/^North/)).toBeVisible();
	await phone.page.goto(`${company.url}/app/chats/unread`);
	await company.completedJob(company.sam, "5.00");
	await phone.card("Pending cash", "$5.00").waitFor();

	await phone.page.route(`${company.url}/revenue?*`, (route) =>
		route.fulfill({ contentType: "text/html", body: "<h1>Back soon</h1>" }),
	);
	await phone.tap(/^Revenue this month/);
	await expect(phone.text("This could not be loaded")).toBeVisible();
	await expect(phone.text(/^Offline/)).toHaveCount(0);
});
