import { describe, expect, onTestFinished, test } from "vitest";

import { startRelay } from "../../test/support/smtp";
import { createSmtpMailer } from "../src/platform/mail";
import { emptyCompany, HOUR, PASSWORD, refusal, staffedCompany, temporaryPasswordIn } from "./fixtures";

const SAM = { name: "Sam Sample", email: "Sam@Example.com", role: "admin" };

const companyWithRelay = async () => {
	const relay = await startRelay();
	onTestFinished(relay.stop);
	const company = await emptyCompany({ mailer: createSmtpMailer(relay.url, "office@example.com") });
	const login = (password, email = " sam@example.com ") =>
		company.nobody.call("POST", "/auth/login", { email, password });
	return { ...company, relay, login, mailedPassword: () => temporaryPasswordIn(relay.mails.at(-1)) };
};

describe("invitations", () => {
	test("go by SMTP, say where to sign in, and last 72 hours", async () => {
		const { admin, relay, login, mailedPassword, clock, url, signIn } = await companyWithRelay();
		const invite = () => admin.post("/users", SAM, { "idempotency-key": "once" });
		const user = await invite();
		expect(await invite()).toEqual(user);

		expect(user).toMatchObject({ email: "sam@example.com", invitation: "sent" });
		expect(JSON.stringify(user)).not.toContain(mailedPassword());
		expect(relay.mails).toMatchObject([
			{ to: "sam@example.com", text: expect.stringContaining(`${url}/app/`) },
		]);
		expect((await login(mailedPassword())).body.user.mustChangePassword).toBe(true);
		expect(await admin.call("POST", "/users", { ...SAM, email: " sam@example.com " })).toMatchObject(
			refusal(409, "email_taken"),
		);
		clock.advance(71.9 * HOUR);
		const sam = await signIn(user.email, mailedPassword());
		clock.advance(0.1 * HOUR);
		const change = { currentPassword: mailedPassword(), newPassword: PASSWORD };
		expect(await sam.call("POST", "/auth/change-password", change)).toMatchObject(
			refusal(400, "password_expired"),
		);
		expect(await login(mailedPassword())).toMatchObject(refusal(401, "password_expired"));
	});

	test("a refused mail leaves the user and their old password, and can be sent again", async () => {
		const { admin, relay, login, mailedPassword, signIn } = await companyWithRelay();
		relay.mode = "refuse";
		const user = await admin.post("/users", SAM);
		const resend = (mode) => {
			relay.mode = mode;
			return admin.call("POST", `/users/${user.id}/invite`);
		};
		expect(user.invitation).toBe("not_sent");

		expect((await resend("accept")).body.invitation).toBe("sent");
		const sam = await signIn(user.email, mailedPassword());
		await sam.post("/auth/change-password", { currentPassword: mailedPassword(), newPassword: PASSWORD });
		expect(await resend("refuse")).toMatchObject(refusal(502, "mail_failed"));
		expect([(await login(PASSWORD)).status, (await sam.call("GET", "/dashboard")).status]).toEqual([
			200, 200,
		]);
		await resend("accept");
		expect([(await login(PASSWORD)).status, (await sam.call("GET", "/dashboard")).status]).toEqual([
			401, 401,
		]);
	});

	test("a relay that hangs holds up nothing else", async () => {
		const { admin, relay, addBranch, logComplaint } = await companyWithRelay();
		relay.mode = "hang";
		// More than the server has database connections.
		const invitations = Array.from({ length: 12 }, (_, index) =>
			admin.post("/users", { ...SAM, email: `sam${index}@example.com` }),
		);
		await expect.poll(() => relay.held).toHaveLength(12);

		expect((await logComplaint((await addBranch("North")).id)).number).toBe("C-000001");
		for (const answer of relay.held) answer(new Error("Gave up"));
		expect(await Promise.all(invitations)).toMatchObject(Array(12).fill({ invitation: "not_sent" }));
	});

	test("a slow mail to a mistyped address cannot open the corrected account", async () => {
		const { admin, relay, login, mailedPassword } = await companyWithRelay();
		relay.mode = "hang";
		const creating = admin.post("/users", { ...SAM, email: "stranger@example.com" });
		await expect.poll(() => relay.held).toHaveLength(1);
		await admin.patch(`/users/${(await admin.all("/users?q=stranger"))[0].id}`, { email: SAM.email });
		relay.held[0]();

		expect((await creating).invitation).toBe("not_sent");
		expect((await login(mailedPassword())).status).toBe(401);
	});

	test("a user who is made disabled gets none", async () => {
		const { admin, relay } = await companyWithRelay();
		expect((await admin.post("/users", { ...SAM, active: false })).active).toBe(false);
		expect(relay.mails).toEqual([]);
	});

	test("correcting a mistyped address cancels the password that went there", async () => {
		const { admin, login, mailedPassword } = await companyWithRelay();
		const { id } = await admin.post("/users", { ...SAM, email: "stranger@example.com" });

		expect((await admin.patch(`/users/${id}`, { email: SAM.email })).invitation).toBe("not_sent");
		expect((await login(mailedPassword())).status).toBe(401);
	});
});

describe("the last admin", () => {
	test("cannot be disabled or demoted, even when another has been invited", async () => {
		const { admin, addBranch } = await emptyCompany();
		await admin.post("/users", SAM);
		for (const edit of [{ active: false }, { role: "staff", branchId: (await addBranch("North")).id }]) {
			expect(await admin.call("PATCH", `/users/${admin.id}`, edit)).toMatchObject(refusal(409, "last_admin"));
		}
	});

	test("remains when two admins disable each other", async () => {
		const { admin, addAdmin, db } = await emptyCompany();
		const other = await addAdmin("Bo Admin");
		await Promise.all([
			admin.call("PATCH", `/users/${other.id}`, { active: false }),
			other.call("PATCH", `/users/${admin.id}`, { active: false }),
		]);

		expect(await db.selectFrom("users").select("id").where("active", "=", true).execute()).toHaveLength(1);
	});
});

test("a leaver is disabled at once, and a mover waits for their jobs and cash", async () => {
	const { admin, sam, kim, north, harbour, assignedJob, completedJob, settle } = await staffedCompany();
	const [open, paid] = [await assignedJob(sam), await completedJob(sam, "50.00")];
	const edit = (fields) => admin.call("PATCH", `/users/${sam.id}`, fields);
	const assignees = () => admin.all(`/branches/${north.id}/assignees`);

	expect(await assignees()).toMatchObject([
		{ id: kim.id, openJobs: 0 },
		{ id: sam.id, openJobs: 1 },
	]);
	expect((await edit({ active: false })).body).toMatchObject({
		active: false,
		openComplaints: 1,
		pendingCash: "50.00",
		counts: { new: 0, assigned: 1, in_progress: 0, completed: 1, cancelled: 0 },
	});
	expect(await assignees()).toMatchObject([{ id: kim.id }]);
	expect(await edit({ branchId: harbour.id })).toMatchObject(refusal(409, "open_complaints", { count: 1 }));
	await admin.post(`/complaints/${open.id}/reassign`, { assigneeUserId: kim.id });
	expect(await edit({ role: "admin" })).toMatchObject(refusal(409, "pending_cash", { amount: "50.00" }));
	await settle(paid);
	expect((await edit({ role: "admin" })).body).toMatchObject({
		role: "admin",
		branchId: null,
		phone: sam.phone,
	});
	expect((await edit({ role: "staff" })).body.fields).toEqual({ branchId: "Choose a branch" });
});

test("users are listed by name, and filtered by role, branch and text", async () => {
	const { admin, north } = await staffedCompany();
	await admin.post("/users", { ...SAM, name: "émile Extra" });
	const names = async (query) =>
		(await admin.all(`/users?limit=2&${query}`)).map(({ name }) => name.split(" ")[0]);

	expect(await names("")).toEqual(["Ada", "émile", "Hal", "Kim", "Sam"]);
	expect(await names("role=staff")).toEqual(["Hal", "Kim", "Sam"]);
	expect(await names(`branchId=${north.id}`)).toEqual(["Kim", "Sam"]);
	expect(await names("q=EMIL")).toEqual(["émile"]);
});
