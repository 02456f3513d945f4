import { describe, expect, test } from "vitest";

import { buildServer } from "../src/app";
import { saveAdmin } from "../src/auth/first-admin";
import {
	apiClient,
	CUSTOMER,
	DAY,
	emptyCompany,
	FIRST_ADMIN,
	HOUR,
	PASSWORD,
	refusal,
	staffedCompany,
	statusesOf,
	times,
} from "./fixtures";

const device = ({ url, nobody }) => ({
	login: (email, password = PASSWORD, source = "192.0.2.1") =>
		nobody.call("POST", "/auth/login", { email, password }, { "x-forwarded-for": source }),
	session: (email = FIRST_ADMIN.email) => nobody.post("/auth/login", { email, password: PASSWORD }),
	refresh: ({ refreshToken }) => nobody.call("POST", "/auth/refresh", { refreshToken }),
	as: ({ accessToken }) =>
		apiClient(
			() => url,
			async () => accessToken,
		),
	async status(tokens) {
		return (await this.as(tokens).call("GET", "/auth/me")).status;
	},
});

describe("signing in", () => {
	test("says the same for an unknown email and a wrong password, and 'disabled' only after the right one", async () => {
		const company = await staffedCompany();
		const { login } = device(company);
		await company.admin.patch(`/users/${company.sam.id}`, { active: false });
		const incorrect = refusal(401, "invalid_credentials", { message: "Incorrect email or password" });

		expect(await login("nobody@example.com")).toMatchObject(incorrect);
		expect(await login(company.sam.email, "not the password")).toMatchObject(incorrect);
		expect(await login(company.sam.email)).toMatchObject(
			refusal(403, "disabled", { message: "Account disabled, contact your administrator" }),
		);
		expect(await login(" ADA@Example.com ")).toMatchObject({
			status: 200,
			body: { user: { role: "admin", branchId: null } },
		});
	});

	test("throttles one account from one source, even side by side, and nobody else", async () => {
		const company = await staffedCompany();
		const { login } = device(company);
		const guesses = await times(12, () => login(company.sam.email, "a wrong guess"));

		expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429, 429]);
		expect(await login(company.sam.email)).toMatchObject(refusal(429, "too_fast"));
		expect((await login(company.kim.email)).status).toBe(200);
		expect((await login(company.sam.email, PASSWORD, "192.0.2.2")).status).toBe(200);
		company.clock.advance(HOUR / 4);
		expect((await login(company.sam.email)).status).toBe(200);
	});

	test("stores passwords as Argon2id and tokens only as hashes", async () => {
		const company = await emptyCompany();
		const { accessToken, refreshToken } = await device(company).session();
		const [user] = await company.db.selectFrom("users").selectAll().execute();
		const sessions = await company.db.selectFrom("tokenPairs").selectAll().execute();

		expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
		expect(sessions.flatMap(Object.values).join()).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
	});
});

describe("tokens", () => {
	test("access lasts 15 minutes, and refresh 30 idle days", async () => {
		const company = await emptyCompany();
		const phone = device(company);
		company.clock.set("2027-03-01T12:00:00Z");
		const first = await phone.session();

		company.clock.advance(HOUR / 4 - 1);
		expect(await phone.status(first)).toBe(200);
		company.clock.advance(1);
		expect(await phone.status(first)).toBe(401);
		company.clock.advance(29 * DAY);
		const second = (await phone.refresh(first)).body;
		expect(await phone.status(second)).toBe(200);
		company.clock.advance(30 * DAY);
		expect((await phone.refresh(second)).status).toBe(401);
	});

	test("a refresh whose reply was lost can be repeated, until the new pair is used", async () => {
		const phone = device(await emptyCompany());
		const first = await phone.session();
		await phone.refresh(first);
		const second = (await phone.refresh(first)).body;

		expect(await phone.status(second)).toBe(200);
		expect((await phone.refresh(first)).status).toBe(401);
		expect((await phone.refresh(second)).status).toBe(200);
	});

	test("a refresh that arrives after its own retry signs nobody out", async () => {
		const phone = device(await emptyCompany());
		const first = await phone.session();
		const kept = (await phone.refresh(first)).body;
		const overtaken = (await phone.refresh(first)).body;

		expect([await phone.status(kept), await phone.status(overtaken)]).toEqual([200, 401]);
	});

	test("signing out ends this sign-in alone, even with an expired token whose renewal was lost", async () => {
		const company = await emptyCompany();
		const phone = device(company);
		const [mine, other] = [await phone.session(), await phone.session()];
		company.clock.advance(HOUR);
		await phone.refresh(mine);
		await phone.as(mine).post("/auth/logout", undefined, { "content-type": "application/json" });

		expect((await phone.refresh(mine)).status).toBe(401);
		expect((await phone.refresh(other)).status).toBe(200);
	});

	test("disabling ends every sign-in for good, and tells the phone why", async () => {
		const company = await staffedCompany();
		const phone = device(company);
		const tokens = await phone.session(company.sam.email);

		await company.admin.patch(`/users/${company.sam.id}`, { active: false });
		expect(await phone.refresh(tokens)).toMatchObject(refusal(401, "disabled"));
		await company.admin.patch(`/users/${company.sam.id}`, { active: true });
		expect(await phone.status(tokens)).toBe(401);
		expect((await phone.refresh(tokens)).status).toBe(401);
	});
});

test("a password change checks both passwords, keeps this device and ends the others", async () => {
	const phone = device(await emptyCompany());
	const [mine, other] = [await phone.session(), await phone.session()];
	const change = (currentPassword, newPassword) =>
		phone.as(mine).call("POST", "/auth/change-password", { currentPassword, newPassword });

	expect(await change("not the password", "a brand new one")).toMatchObject(refusal(400, "wrong_current"));
	expect((await change(PASSWORD, "too short")).body.fields.newPassword).toContain("at least 10");
	expect((await change(PASSWORD, PASSWORD)).body.fields.newPassword).toContain("differs");
	expect((await change(PASSWORD, "a brand new one")).status).toBe(200);
	expect([await phone.status(mine), await phone.status(other)]).toEqual([200, 401]);
	expect((await phone.login(FIRST_ADMIN.email)).status).toBe(401);
	expect((await phone.login(FIRST_ADMIN.email, "a brand new one")).status).toBe(200);
});

test("a locked-out admin is recovered, but a staff member is not promoted that way", async () => {
	const company = await staffedCompany();
	const phone = device(company);
	const before = await phone.session();
	await times(11, () => phone.login(FIRST_ADMIN.email, "a wrong guess"));
	await saveAdmin(company.services, { ...FIRST_ADMIN, password: "recovered password" });

	expect(await phone.status(before)).toBe(401);
	expect((await phone.login(FIRST_ADMIN.email, "recovered password")).body.user.id).toBe(before.user.id);
	await expect(saveAdmin(company.services, { ...FIRST_ADMIN, email: company.sam.email })).rejects.toThrow(
		"staff member",
	);
});

test("expired sign-ins, guesses and idempotency keys are cleared away, and live ones kept", async () => {
	const { admin, nobody, north, clock, db, services } = await staffedCompany();
	const useEverything = async (key) => {
		await admin.post("/complaints", { ...CUSTOMER, branchId: north.id }, { "idempotency-key": key });
		await nobody.call("POST", "/auth/login", { email: `${key}@example.com`, password: "a guess" });
	};
	await useEverything("old");
	clock.advance(31 * DAY);
	await useEverything("recent");

	const restarted = buildServer(services, { logger: false });
	await restarted.listen({ host: "127.0.0.1", port: 0 });
	const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
	await expect.poll(() => rowsOf("sessions")).toMatchObject([{ userId: admin.id }]);
	expect(await rowsOf("idempotencyKeys")).toMatchObject([{ key: "recent" }]);
	expect(await rowsOf("passwordGuesses")).toMatchObject([{ email: "recent@example.com" }]);
	await restarted.close();
});
