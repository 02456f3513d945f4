// Makes the README's strip of screens from the built app.
import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";

import { chromiumOptions } from "./chromium";
import { SAMPLE_ADMIN, SAMPLE_PASSWORD } from "./sample/cast";
import { withSampleServer } from "./temporary-server";

const tap = (
	page: Page,
	name: RegExp,
	role: "button" | "tab" | "checkbox" | "radio" = "button",
): Promise<void> => page.getByRole(role, { name }).first().click();

await withSampleServer(async (url) => {
	await using browser = await chromium.launch(chromiumOptions());
	const screens: Buffer[] = [];
	const signIn = async (email: string, colorScheme: "light" | "dark"): Promise<Page> => {
		const page = await browser.newPage({
			viewport: { width: 390, height: 844 },
			deviceScaleFactor: 1.5,
			colorScheme,
		});
		await page.goto(url);
		await page.getByRole("textbox", { name: "Email" }).fill(email);
		await page.getByRole("textbox", { name: "Password" }).fill(SAMPLE_PASSWORD);
		await page.keyboard.press("Enter");
		return page;
	};
	const capture = async (page: Page, onceShown: string): Promise<void> => {
		await page.getByText(onceShown).filter({ visible: true }).first().waitFor();
		// Lets badges and chips finish moving.
		await page.waitForTimeout(1000);
		screens.push(await page.screenshot());
	};

	const office = await signIn(SAMPLE_ADMIN.email, "light");
	await capture(office, "Needs attention");
	await tap(office, /overdue past/);
	await tap(office, /^C-.*In progress/);
	await capture(office, "Timeline");
	await office.goto(`${url}/app/cash`);
	await tap(office, /^Select all/, "checkbox");
	await capture(office, "Not yet handed over");

	const technician = await signIn("tomas@example.com", "dark");
	await capture(technician, "My jobs");
	await tap(technician, /Chats/, "tab");
	await tap(technician, /^Head office/);
	await capture(technician, "What is holding up");

	await sharp(screens, { join: { across: screens.length, shim: 24, background: "lightsteelblue" } })
		.png({ palette: true })
		.toFile("docs/screens.png");
});
