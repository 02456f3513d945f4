import { expect, test } from "vitest";

import { readSettings } from "../src/platform/settings";

const VALID = {
	DATABASE_URL: "postgresql://localhost/branchwell",
	PUBLIC_URL: "http://localhost:4000/",
	SMTP_URL: "smtp://localhost:25",
	MAIL_FROM: "Example Cooling <office@example.com>",
	COMPANY_NAME: "Example Cooling",
	COMPANY_TIME_ZONE: "America/Bogota",
	COMPANY_CURRENCY: " cop ",
};

test("optional settings have safe defaults", () => {
	expect(readSettings({ ...VALID, PORT: "" })).toMatchObject({
		host: "127.0.0.1",
		port: 4000,
		trustedProxies: [],
		webAppUrl: "http://localhost:4000/app/",
		company: { currency: "COP" },
	});
});

test.each(Object.keys(VALID))("a missing %s is named", (name) => {
	expect(() => readSettings({ ...VALID, [name]: " " })).toThrow(`${name} is not set`);
});

test.each([
	["DATABASE_URL", { DATABASE_URL: "mysql://localhost/x" }],
	["PUBLIC_URL", { PUBLIC_URL: "example.com" }],
	["SMTP_URL", { SMTP_URL: "localhost:25" }],
	["COMPANY_TIME_ZONE", { COMPANY_TIME_ZONE: "Mars/Olympus" }],
	["COMPANY_TIME_ZONE", { COMPANY_TIME_ZONE: "CET" }],
	["COMPANY_CURRENCY", { COMPANY_CURRENCY: "$" }],
	["PORT", { PORT: "eighty" }],
	["TRUST_PROXY", { PUBLIC_URL: "https://service.example.com" }],
	["TRUST_PROXY", { TRUST_PROXY: "true" }],
])("a wrong %s is named: %j", (name, wrong) => {
	expect(() => readSettings({ ...VALID, ...wrong })).toThrow(new RegExp(`^${name} must`));
});
