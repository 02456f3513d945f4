import { AxeBuilder } from "@axe-core/playwright";
import getPort from "get-port";

import { dropDatabase, throwAwayName } from "../../dev/postgres";
import { SAMPLE_PASSWORD } from "../../dev/sample/cast";
import { buildDevServer } from "../../dev/server";
import { touristOf, TOURS } from "../support/tours";
import { expect, test as base, WEB_APP } from "./fixtures";

const test = base.extend({
	serverUrl: async ({}, provide) => {
		const [database, port] = [throwAwayName(), await getPort()];
		const url = `http://127.0.0.1:${port}`;
		const server = await buildDevServer({
			database,
			publicUrl: url,
			webAppUrl: url,
			allowedOrigins: [],
			webAppRoot: WEB_APP,
		});
		await provide(await server.listen({ host: "127.0.0.1", port }));
		await server.close();
		await dropDatabase(database);
	},
});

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
