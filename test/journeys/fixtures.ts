import { resolve } from "node:path";

import { expect, test as base } from "@playwright/test";

import { startCompany } from "../support/company";
import { phoneOf } from "../support/phone";
import { withStaff } from "../support/records";

export { expect };

const WEB_APP = resolve("app/dist/web");

/** Puts the page's calls and socket behind a switch. The app's own files still load, as they do on a phone. */
const signalOf = async (page) => {
	const signal = { isOn: true, drops: () => false };
	const sockets = new Set();
	await page.route(
		({ pathname }) => !pathname.startsWith("/app/"),
		(route) => (signal.isOn ? route.fallback() : route.abort("internetdisconnected")),
	);
	await page.routeWebSocket(/\/ws/, (socket) => {
		if (!signal.isOn) return socket.close();
		sockets.add(socket);
		socket.connectToServer().onMessage((text) => signal.drops(JSON.parse(text)) || socket.send(text));
	});
	return Object.assign(signal, {
		lose: async () => {
			signal.isOn = false;
			for (const socket of sockets) await socket.close();
			sockets.clear();
		},
		regain: () => (signal.isOn = true),
	});
};

export const test = base.extend({
	emptyCompany: async ({}, provide) => {
		const company = await startCompany({ webAppRoot: WEB_APP });
		await provide(company);
		await company.stop();
	},

	company: async ({ emptyCompany }, provide) => provide(await withStaff(emptyCompany)),

	serverUrl: ({ emptyCompany }, provide) => provide(emptyCompany.url),

	/**
	 * Opens the app on a device of its own, signed in as `person` if one is given. The journey fails on a
	 * request to another host, and on any console error but the failed calls that `failing` matches.
	 */
	phoneFor: async ({ browser, serverUrl }, provide) => {
		const contexts = [];
		const faults = [];
		await provide(
			async (person?, { failing = /^$/, path = "/app/", patchySignal = false, prepare = undefined } = {}) => {
				const context = await browser.newContext({ permissions: ["clipboard-read", "clipboard-write"] });
				contexts.push(context);
				context.on("weberror", (error) => faults.push(error.error().stack));
				context.on(
					"console",
					(message) =>
						message.type() === "error" && !failing.test(message.text()) && faults.push(message.text()),
				);
				context.on(
					"request",
					(request) => new URL(request.url()).origin !== serverUrl && faults.push(request.url()),
				);

				const page = await context.newPage();
				const phone = { ...phoneOf(page), signal: patchySignal && (await signalOf(page)) };
				await prepare?.(page);
				await page.goto(serverUrl + path);
				if (person) await phone.signIn(person.email, person.password);
				return phone;
			},
		);
		await Promise.all(contexts.map((context) => context.close()));
		expect(faults).toEqual([]);
	},
});

export const NO_SIGNAL = { patchySignal: true, failing: /ERR_INTERNET_DISCONNECTED/ };

export const savedOn = ({ page }) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const clipboardOf = ({ page }) => page.evaluate(() => navigator.clipboard.readText());

/** The server takes the next matching call, but its reply never arrives. */
export const loseNextReply = ({ page }, url) =>
	page.route(
		url,
		async (route) => {
			await route.fetch();
			await route.abort("internetdisconnected");
		},
		{ times: 1 },
	);

/** The server takes the call that `act` makes. Its reply waits for the function that this gives. */
export const holdNextReply = async ({ page }, url, act) => {
	let taken;
	const held = new Promise((resolve) => (taken = resolve));
	await page.route(url, async (route) => taken({ route, response: await route.fetch() }), { times: 1 });
	await act();
	const { route, response } = await held;
	return () => route.fulfill({ response });
};
