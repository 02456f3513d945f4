import { execFileSync } from "node:child_process";

import { startDeployment } from "../support/deployment";
import { FIRST_ADMIN, PASSWORD, temporaryPasswordIn } from "../support/records";
import { clipboardOf, expect, test as base } from "./fixtures";

const test = base.extend({
	deployment: async ({}, provide) => {
		const deployment = await startDeployment(1);
		await provide(deployment);
		await deployment.stop();
	},
	serverUrl: ({ deployment }, provide) => provide(deployment.servers[0].url),
});

test("a company's first day, on the built server and an empty database", async ({
	deployment,
	serverUrl,
	phoneFor,
}) => {
	execFileSync(
		"npm",
		["run", "admin:create", "--", "--name", FIRST_ADMIN.name, "--email", FIRST_ADMIN.email],
		{
			input: `${PASSWORD}\n`,
			env: { ...process.env, DATABASE_URL: deployment.databaseUrl },
		},
	);
	const office = await phoneFor(FIRST_ADMIN, { path: "/" });

	await test.step("the admin adds a branch and invites a technician", async () => {
		await office.tap("Add the first branch");
		await office.fill({
			Name: "North",
			Code: "NOR",
			City: "Exampleton",
			Address: "1 Sample Street",
			Phone: "5550100100",
			"Revenue share (%)": "30",
		});
		await office.tap("Save branch");
		await office.heading("North").waitFor();
		await office.tap("Back", "Invite a technician");
		await office.fill({ Name: "Sam Staff", Email: "Sam@Example.com" });
		await office.pick("Branch", "North");
		await office.tap("Send invitation");
		await expect(office.text("Invitation sent")).toBeVisible();
		expect(deployment.mails).toMatchObject([
			{ to: "sam@example.com", text: expect.stringContaining(`${serverUrl}/app/`) },
		]);
	});

	const password = temporaryPasswordIn(deployment.mails[0]);
	const sam = await phoneFor({ email: " sam@example.com ", password });
	await test.step("the technician must choose a password, and is then given a job", async () => {
		await sam.fill({
			"Temporary password": password,
			"New password": PASSWORD,
			"Confirm new password": PASSWORD,
		});
		await sam.tap("Save password");
		await office.tap("Back", "Log the first complaint");
		await office.fill({
			Phone: "555 010 4477",
			"Customer name": "Cora Customer",
			Address: "14 Orchard Lane",
			Description: "It drips",
		});
		await office.choose("Repair");
		await office.pick("Branch", "North");
		await office.pick("Assignee", "Sam");
		await office.tap("Log complaint");
		await sam.tap("Start work", /^C-000001.*Cora/, "Message customer");
		await sam.heading("Cora Customer").waitFor();
		await sam.tap("More actions", "Share link", "Copy link", "Back", "Back");
	});

	const customer = await phoneFor(undefined, { path: new URL(await clipboardOf(sam)).pathname });
	await test.step("the customer writes, and sees the answer without a reload", async () => {
		await customer.fill({ "Your message": "Is <b>today</b> possible?" });
		await customer.tap("Send");
		await customer.fill({ "Your message": "Half a thought" });
		await sam.tap("1 Unread chats", /^Cora Customer Is <b>today/);
		await sam.fill({ Message: "Yes, at three" });
		await sam.tap("Send");
		await expect(customer.page.getByRole("listitem")).toHaveText([
			/Is <b>today<\/b> possible\?/,
			/Yes, at three/,
		]);
		await expect(customer.field("Your message")).toHaveValue("Half a thought");
		await sam.tap("More actions", "Mark resolved");
		await sam.text("Resolved · C-000001").waitFor();
		await sam.tap("Back");
		await sam.choose("Resolved");
		await expect(sam.button(/^Cora Customer You: Yes, at three/)).toBeVisible();
	});

	await test.step("the job is paid in cash, the cash is settled, and Revenue shows the shares", async () => {
		await sam.open("Dashboard", "Complete");
		await sam.fill({ "Charged amount": "200" });
		await sam.choose("Cash");
		await sam.tap("Complete · $200.00 cash");
		await expect(customer.text("Completed")).toBeVisible();
		await office.tap("Back", /^Pending cash \$200.00/);
		await office.checkbox("Select all of Sam Staff").click();
		await office.tap(/^Settle/, "Received $200.00");
		await office.heading("Receipt S-000001").waitFor();
		await expect(sam.button("You hold $0.00 cash")).toBeVisible();
		await office.tap("Back", "Back", /^Revenue this month/);
		await expect(office.page.getByRole("row", { name: "North 30.00% $200.00 $60.00 $140.00" })).toBeVisible();
	});
});
