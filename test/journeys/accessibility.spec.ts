import { AxeBuilder } from "@axe-core/playwright";

import { SAMPLE_PASSWORD } from "../../dev/sample/cast";
import { withSampleServer } from "../../dev/temporary-server";
import { touristOf, TOURS } from "../support/tours";
import { expect, test as base } from "./fixtures";

const test = base.extend({ serverUrl: ({}, provide) => withSampleServer(provide) });

test("axe finds nothing serious on any screen or sheet, light or dark", async ({ phoneFor }) => {
	test.slow();
	const findings = [];
	for (const [name, tour] of Object.entries(TOURS)) {
		const phone = await phoneFor({ email: touristOf(name), password: SAMPLE_PASSWORD });
		const { page } = phone;
		const check = async (screen, colorScheme, axe) => {
			await page.emulateMedia({ colorScheme });
			const { violations } = await axe.setLegacyMode().analyze();
			const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
			findings.push(
				...serious.map(
					({ id, nodes }) =>
						`${screen}, ${colorScheme}: ${id} at ${nodes[0].html.replace(/ class="[^"]*"/g, "")}`,
				),
			);
		};
		await phone.heading("Dashboard").waitFor();
		await tour(phone, async (screen) => {
			await expect(page.getByRole("progressbar", { name: "Loading", exact: true })).toHaveCount(0);
			await check(screen, "light", new AxeBuilder({ page }));
			await check(screen, "dark", new AxeBuilder({ page }).withRules("color-contrast"));
		});
		await page.close();
	}
	expect(findings).toEqual([]);
});
