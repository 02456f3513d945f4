import { execFileSync, spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

import { expect, test } from "vitest";

import { BRANCHES, SAMPLE_ADMIN, SAMPLE_COMPANY, SAMPLE_PASSWORD } from "../dev/sample/cast";
import { productionSettings, startServerProcess } from "../dev/server-process";
import { emptyCompany, PASSWORD } from "../server/test/fixtures";

const DEV_ONLY = [
	SAMPLE_PASSWORD,
	SAMPLE_ADMIN.email,
	SAMPLE_COMPANY.name,
	BRANCHES[0].staff[0],
	PASSWORD,
	"Cora Customer",
	"stand-in.example",
	"--- Mail to",
];

const scriptsIn = (folder) =>
	readdirSync(folder, { recursive: true })
		.filter((name) => name.endsWith(".js"))
		.map((name) => readFileSync(`${folder}/${name}`, "utf8"))
		.join();

const expectProductAlone = (bundle) => {
	expect(bundle.includes("/auth/login")).toBe(true);
	expect(DEV_ONLY.filter((text) => bundle.includes(text))).toEqual([]);
};

const exportPhones = (address) =>
	spawnSync("npm", ["run", "build:phones", "-w", "app"], {
		encoding: "utf8",
		env: { ...process.env, NODE_ENV: "production", EXPO_PUBLIC_API_URL: address },
	});

test.each(["server/dist", "app/dist/web"])("%s holds no test login, sample data or stand-in", (folder) => {
	expectProductAlone(scriptsIn(folder));
});

test(
	"the iOS and Android bundles export with the server's address, and nothing from dev/",
	{ timeout: 900_000 },
	() => {
		const { status, stderr } = exportPhones("https://service.example.com");
		expect(status, stderr).toBe(0);
		for (const platform of ["ios", "android"]) {
			const bundle = scriptsIn(`app/dist/phones/_expo/static/js/${platform}`);
			expect(bundle.includes("https://service.example.com")).toBe(true);
			expectProductAlone(bundle);
		}
	},
);

test("a phone release without an HTTPS address fails, and says why", () => {
	const { status, stderr } = exportPhones("http://service.example.com");
	expect([status, stderr]).toEqual([1, expect.stringContaining("needs the server's HTTPS address")]);
});

test("the phone app asks only for the network, and for the photo of a slide", () => {
	const printed = execFileSync("npm", [
		"run",
		"--silent",
		"expo",
		"-w",
		"app",
		"--",
		"config",
		"--type",
		"introspect",
		"--json",
	]);
	const { android, ios } = JSON.parse(printed)._internal.modResults;
	const permissions = android.manifest.manifest["uses-permission"].filter(
		({ $ }) => $["tools:node"] !== "remove",
	);

	expect(permissions.map(({ $ }) => $["android:name"])).toEqual(["android.permission.INTERNET"]);
	expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([
		"NSPhotoLibraryUsageDescription",
	]);
});

test("the web app is served compressed and within its budget, under a content security policy", async () => {
	const { url } = await emptyCompany({ webAppRoot: resolve("app/dist/web") });
	const page = await fetch(url);
	const [scriptPath] = /\/app\/_expo\/[^"]+\.js/.exec(await page.text());
	const { headers } = await fetch(url + scriptPath, {
		method: "HEAD",
		headers: { "accept-encoding": "gzip" },
	});

	expect(page.headers.get("content-security-policy")).toContain("script-src 'self'");
	expect(headers.get("cache-control")).toContain("immutable");
	expect(headers.get("content-encoding")).toBe("gzip");
	expect(Number(headers.get("content-length"))).toBeLessThan(1_200_000);
});

test("a wrong setting stops the built server with a line that names it", async () => {
	const settings = { ...productionSettings("postgresql:///unused", 0), COMPANY_TIME_ZONE: "Nowhere" };
	await expect(startServerProcess(settings)).rejects.toThrow(/\nCOMPANY_TIME_ZONE must be a zone name .*\n$/);
});
