import { DAY, HOUR } from "../support/company";
import { CUSTOMER, PASSWORD } from "../support/records";
import { expect, holdNextReply, NO_SIGNAL, savedOn, test } from "./fixtures";

const EXPIRING = { patchySignal: true, failing: /ERR_INTERNET_DISCONNECTED|401/ };

test("after a restart offline with an expired token, a job that was never opened reads in full", async ({
	company,
	phoneFor,
}) => {
	const job = await company.assignedJob(company.sam);
	await company.admin.post(`/complaints/${job.id}/notes`, { body: "Gate code 1234" });
	const phone = await phoneFor(company.sam, EXPIRING);
	await expect.poll(() => savedOn(phone)).toContain("Gate code");
	await phone.signal.lose();
	company.clock.advance(HOUR);
	await phone.page.reload();

	await expect(phone.text(/^Offline. Showing what was saved (at|on) .*\d\d:\d\d\.$/)).toBeVisible();
	await phone.tap(/This month$/);
	await expect(phone.text("Not saved on this device")).toBeVisible();
	await phone.tap("Back", /^C-000001/);
	await expect(phone.region("Customer")).toContainText(CUSTOMER.address);
	await expect(phone.region("Notes")).toContainText("Gate code 1234");
	await expect(phone.button("Start work")).toBeDisabled();
	await expect(phone.text("Changes need a connection to the server.")).toBeVisible();

	phone.signal.regain();
	await phone.tap("Start work");
	await expect(phone.button("Complete")).toBeEnabled();
});

test("an expired sign-in returns to Sign-in, and then to the form with its text", async ({
	company,
	phoneFor,
}) => {
	const phone = await phoneFor(company.admin, { failing: /401/ });
	await phone.open("Complaints", "New");
	await phone.fill({ Description: "A long story, typed once" });
	company.clock.advance(31 * DAY);
	await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	await expect(phone.text("Your sign-in has ended")).toBeVisible();

	await phone.signIn(company.admin.email);
	await expect(phone.field("Description")).toHaveValue("A long story, typed once");
	await phone.tap("Discard");
	await phone.page.reload();
	await expect(phone.field("Description")).toBeEmpty();
});

test("one user's slow call, draft and queued message never reach the next", async ({ company, phoneFor }) => {
	await company.logComplaint(company.harbour.id, { customerName: "Harbour Secret" });
	const phone = await phoneFor(company.admin, EXPIRING);
	const release = await holdNextReply(phone, "**/complaints?*", () => phone.open("Complaints"));
	await phone.open("Chats", /^North/);
	await phone.signal.lose();
	await phone.fill({ Message: "From the admin" });
	await phone.tap("Send");
	await expect(phone.bubble()).toContainText("Queued");
	await phone.fill({ Message: "The admin's draft" });
	company.clock.advance(31 * DAY);
	phone.signal.regain();

	await phone.signIn(company.sam.email);
	await phone.open("Complaints");
	await release();
	await expect(phone.text("No open complaints")).toBeVisible();
	await phone.open("Chats", /^Head office/);
	await expect(phone.field("Message")).toBeEmpty();
	await phone.fill({ Message: "From Sam" });
	await phone.tap("Send");
	await expect(phone.bubble()).toHaveText([/From Sam.*Sent/]);
	await expect(phone.page.getByText("Harbour Secret")).toHaveCount(0);
	expect((await company.threadOf(company.north)).lastSeq).toBe(1);
});

test("signing out offline warns of unsent messages, then clears the device", async ({
	company,
	phoneFor,
}) => {
	const phone = await phoneFor(company.sam, NO_SIGNAL);
	await phone.open("Chats", /^Head office/);
	await phone.signal.lose();
	await phone.fill({ Message: "Never sent" });
	await phone.tap("Send", "Back");
	await expect(phone.button(/Queued: Never sent/)).toBeVisible();
	await phone.open("More", /^Account/, "Sign out");

	await expect(phone.sheet("1 message not sent")).toBeVisible();
	await phone.tap("Delete and sign out");
	await expect(phone.button("Sign in")).toBeVisible();
	expect(await savedOn(phone)).toBe("{}");
	await phone.page.reload();
	await expect(phone.button("Sign in")).toBeVisible();
});

test("being moved clears the old branch from the phone, and being disabled signs out with the reason", async ({
	company,
	phoneFor,
}) => {
	const { admin, sam, north, harbour } = company;
	await company.logComplaint(north.id, { customerName: "North Customer" });
	await company.logComplaint(harbour.id, { customerName: "Harbour Customer" });
	const phone = await phoneFor(sam, { path: "/app/complaints", failing: /40[13]|Authentication failed/ });
	await expect.poll(() => savedOn(phone)).toContain("North Customer");

	await admin.patch(`/users/${sam.id}`, { branchId: harbour.id });
	await expect(phone.text("Harbour · Sam Staff")).toBeVisible();
	await phone.open("Complaints");
	await expect.poll(() => savedOn(phone)).toContain("Harbour Customer");
	expect(await savedOn(phone)).not.toContain("North Customer");

	await admin.patch(`/users/${sam.id}`, { active: false });
	await expect(phone.text("Account disabled, contact your administrator")).toBeVisible();
	expect(await savedOn(phone)).not.toContain("Harbour Customer");
	await phone.signIn(sam.email);
	await expect(phone.alert()).toContainText("Account disabled, contact your administrator");
});

test("a password change shows its errors inline, stays signed in and keeps no draft", async ({
	emptyCompany,
	phoneFor,
}) => {
	const phone = await phoneFor(emptyCompany.admin, { failing: /400/ });
	await phone.tap(/^Account/, "Change password");
	await phone.fill({
		"Current password": "not my password",
		"New password": "a brand new one",
		"Confirm new password": "a brand new 1",
	});
	await phone.tap("Save password");
	await expect(phone.alert()).toHaveText("The two new passwords differ");
	await phone.fill({ "Confirm new password": "a brand new one" });
	await phone.tap("Save password");
	await expect(phone.alert()).toHaveText("This is not your current password");
	expect(await savedOn(phone)).not.toContain("brand new");

	await phone.fill({ "Current password": PASSWORD });
	await phone.tap("Show current password");
	await expect(phone.field("Current password")).not.toHaveAttribute("type", "password");
	await phone.tap("Save password", "Back");
	await phone.page.reload();
	await expect(phone.heading("Dashboard")).toBeVisible();
	expect((await emptyCompany.signIn(emptyCompany.admin.email, "a brand new one")).role).toBe("admin");
});
