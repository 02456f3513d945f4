import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		include: ["{contract,server}/test/**/*.test.ts", "test/**/*.test.ts"],
		// Files share nothing but loaded modules: each test has its own database and server.
		isolate: false,
		maxWorkers: 3,
		testTimeout: 120_000,
		hookTimeout: 60_000,
		expect: { poll: { timeout: 30_000 } },
		env: { TZ: "UTC" },
	},
});
