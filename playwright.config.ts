import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./dev/chromium";

export default defineConfig({
	testDir: "test/journeys",
	fullyParallel: true,
	workers: 3,
	timeout: 180_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		launchOptions: chromiumOptions(),
		viewport: { width: 390, height: 844 },
		// Far from the company's zone, so that any use of the device's shows.
		timezoneId: "Asia/Tokyo",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
	},
});
