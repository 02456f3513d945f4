import sharp from "sharp";

import { expect, test } from "./fixtures";

test("a branch with open complaints leads to them, and is deactivated and reactivated once they are gone", async ({
	company,
	phoneFor,
}) => {
	await company.logComplaint(company.north.id);
	const phone = await phoneFor(company.admin, { path: `/app/branches/${company.north.id}` });
	await phone.tap("Deactivate", "Show 1 open complaint", /^C-000001/, "Cancel job");
	await phone.fill({ Reason: "Closing down" });
	await phone.tap("Cancel this job", "Back", "Back", "Deactivate", "Deactivate branch");
	await expect(phone.text("Inactive")).toBeVisible();

	await phone.tap("0 open complaints", "New", /^Branch:/);
	await expect(phone.radio()).toHaveText([/^Harbour/]);
	await phone.page.keyboard.press("Escape");
	await phone.tap("Back", "Back", "Reactivate", "Message branch");
	await expect(phone.text("Head office and everyone at North")).toBeVisible();
	await expect.poll(() => company.admin.all("/branches?status=active")).toHaveLength(2);
});

test("a share changes from an earlier month, and Compare shows a dash where there is no figure", async ({
	company,
	phoneFor,
}) => {
	company.clock.set("2027-02-25T15:00:00Z");
	await company.completedJob(company.sam, "1000.00");
	company.clock.set("2027-03-10T15:00:00Z");
	const phone = await phoneFor(company.admin, { path: `/app/branches/${company.north.id}` });
	await phone.tap("Edit");
	await phone.fill({ "Revenue share (%)": "42,5" });
	await phone.pick("Share applies from", "Feb 2027");
	await phone.pick("Manager", "Kim");
	await phone.tap("Save branch");
	await expect(phone.text("42.50% revenue share")).toBeVisible();
	await expect(phone.text("Kim Staff")).toBeVisible();
	expect((await company.admin.get("/revenue?period=last_month")).branchShare).toBe("425.00");

	await phone.tap("Compare", /^Branches:/);
	await expect(phone.button("Choose 2 to 4 branches")).toBeDisabled();
	await phone.checkbox(/^Harbour/).click();
	await phone.tap("Compare 2 branches");
	await expect(phone.page.getByRole("row")).toHaveText([
		/^Branch/,
		"North$1,000.001100.0%0.0 h",
		"Harbour$0.000——",
	]);
	await phone.choose("7 days");
	await expect(phone.region("Revenue").getByRole("group", { name: "North: $0.00" })).toBeVisible();
});

test("a mover waits for their jobs, and disabling a leaver leads to reassigning them", async ({
	company,
	phoneFor,
}) => {
	await company.assignedJob(company.sam);
	const phone = await phoneFor(company.admin, { path: "/app/users", failing: /409/ });
	await phone.toggle("Ada Admin is active").click();
	await expect(phone.text("Ada Admin is the last administrator")).toBeVisible();

	await phone.tap(/^Sam Staff/);
	await expect(phone.group("Assigned: 1")).toBeVisible();
	await expect(phone.complaints()).toHaveCount(1);
	await phone.tap("Edit");
	await phone.pick("Branch", "Harbour");
	await phone.tap("Save changes");
	await expect(phone.alert()).toContainText("First reassign the 1 open complaint of Sam Staff");

	await phone.tap("Back");
	await phone.toggle("Sam Staff is active").click();
	await expect(phone.sheet("Sam Staff is disabled")).toContainText("1 open complaint");
	await phone.tap("Reassign their complaints", /^C-000001/, "Reassign");
	await expect(phone.radio()).toHaveText([/^Kim Staff/]);
});

test("an invitation that the relay refuses says so, and can be sent again", async ({
	emptyCompany: { admin, services, mails },
	phoneFor,
}) => {
	const { send } = services.mailer;
	services.mailer.send = () => Promise.reject(new Error("Mailbox unavailable"));
	const phone = await phoneFor(admin, { path: "/app/users/new" });
	await phone.fill({ Name: "Bo Admin", Email: "bo@example.com" });
	await phone.tap("Send invitation");
	await expect(phone.alert()).toHaveText("Choose a branch");
	await phone.choose("Administrator");
	await phone.tap("Send invitation");
	await expect(phone.alert()).toContainText("Invitation not sent");

	services.mailer.send = send;
	await phone.tap("Send new password", "Send the mail");
	await expect(phone.text("Invitation sent")).toBeVisible();
	expect(mails).toMatchObject([{ to: "bo@example.com" }]);
});

test("a slide saves although its image fails, takes a good one, and is moved, hidden and deleted", async ({
	emptyCompany: { admin },
	phoneFor,
}) => {
	await admin.post("/onboarding-slides", { title: "First", body: "Text" });
	const phone = await phoneFor(admin, { path: "/app/slides", failing: /413/ });
	const chooseImage = async (buffer) => {
		const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Choose image")]);
		await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
	};
	const photo = await sharp({ create: { width: 2400, height: 1200, channels: 3, background: "teal" } })
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer();

	await phone.tap("Add slide");
	await phone.fill({ Title: "Second", Text: "Words" });
	await expect(phone.text("6/60")).toBeVisible();
	await chooseImage(Buffer.from("\0\0\0\x18ftypheic", "latin1"));
	await expect(phone.text("This file cannot be read as an image")).toBeVisible();
	await phone.page.route(
		"**/uploads",
		(route) => route.fulfill({ status: 413, json: { code: "too_large", message: "Too large" } }),
		{ times: 1 },
	);
	await chooseImage(photo);
	await expect(phone.text("The image was not uploaded. Too large")).toBeVisible();
	await phone.tap("Save slide", /Second Words/);
	await chooseImage(photo);
	await phone.button("Replace image").waitFor();
	await phone.tap("Save slide", "Move Second up");
	await phone.toggle("First is active").click();
	await expect
		.poll(() => admin.all("/onboarding-slides"))
		.toMatchObject([{ title: "Second" }, { title: "First", active: false }]);
	const [{ imageUrl }] = await admin.all("/onboarding-slides");
	expect(await sharp(await (await fetch(imageUrl)).arrayBuffer()).metadata()).toMatchObject({
		width: 800,
		height: 1600,
	});

	await phone.tap(/Second Words/, "Delete slide", "Delete for good", "Preview");
	await expect(phone.text("No active slides")).toBeVisible();
});
