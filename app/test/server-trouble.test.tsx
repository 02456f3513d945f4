import { screen } from "@testing-library/react-native";

import { MemoryApi } from "../../dev/stand-ins/api";
import { memoryDevice } from "../../dev/stand-ins/device";
import { COMPLAINT, STAFF } from "../../dev/stand-ins/records";
import { createApiClient } from "../src/services/api.service";
import { find, launch, openBranchThread, openTab, settle, signIn, tap, type } from "./launch";

const TRANSITION = `POST /complaints/${COMPLAINT.id}/transition`;

const fillInPayment = async () => {
	await tap("Complete");
	await type("Charged amount", "1.234,5");
	await tap("Card", "radio");
};

test("a slow list shows its skeleton, and a slow save cannot be sent twice", async () => {
	const { api, requestsTo } = await launch(STAFF);
	let release = api.answerSlowly();
	await openTab(/^Complaints/);
	expect(await find("Loading", "progressbar")).toBeOnTheScreen();
	release();
	await tap(/C-000002/);

	await fillInPayment();
	release = api.answerSlowly();
	await tap("Complete · $1,234.50 card");
	await tap("Complete · $1,234.50 card");
	release();
	await screen.findByText("C-000002 completed");
	expect(requestsTo(TRANSITION).map(({ data }) => JSON.parse(data))).toMatchObject([
		{ status: "completed", chargedAmount: "1234.50", version: 3 },
	]);
});

test("a list that fails offers Retry, and a save that fails keeps its text and its key", async () => {
	const { api, requestsTo } = await launch(STAFF);
	api.failing.add("GET /complaints").add(TRANSITION);
	await openTab(/^Complaints/);
	await screen.findByText("This could not be loaded");
	await settle();
	api.failing.delete("GET /complaints");
	await tap("Retry");
	await tap(/C-000002/);

	await fillInPayment();
	await tap(/^Complete ·/);
	await screen.findByText("The server cannot reach its database");
	expect(screen.getByLabelText("Charged amount")).toHaveDisplayValue("1.234,5");
	api.failing.clear();
	await tap(/^Complete ·/);
	await screen.findByText("C-000002 completed");
	const [first, second] = requestsTo(TRANSITION).map(({ headers }) => headers["Idempotency-Key"]);
	expect([first, second]).toEqual([expect.any(String), first]);
});

test("a refresh that answers 503 signs nobody out, and the cache shows", async () => {
	const { api, restart } = await launch(STAFF);
	api.expireToken();
	api.failing.add("POST /auth/refresh");
	restart();

	await screen.findByText(/could not be updated/);
	expect(screen.getByText("Cora Customer")).toBeOnTheScreen();
});

test("a refused refresh returns to Sign-in, and keeps the form's text", async () => {
	const { api } = await launch(STAFF);
	await fillInPayment();
	api.expireToken();
	api.refusesRefresh = true;
	await tap(/^Complete ·/);

	await signIn({ email: "nobody@example.com" });
	await screen.findByText("Incorrect email or password");
	await signIn(STAFF);
	await tap("Complete");
	expect(screen.getByLabelText("Charged amount")).toHaveDisplayValue("1.234,5");
});

test("five calls that get 401 together cause one refresh, and all succeed", async () => {
	const api = new MemoryApi();
	const events = { renewed: jest.fn(), ended: jest.fn(), answered: jest.fn(), unreachable: jest.fn() };
	const client = createApiClient(
		{ http: { adapter: api.adapter } },
		{ accessToken: "expired", refreshToken: "refresh" },
		events,
	);
	const replies = await Promise.all(Array.from({ length: 5 }, () => client.request({ url: "/dashboard" })));

	expect(replies).toMatchObject(Array(5).fill({ pendingCash: "1000.00" }));
	expect(api.calls.filter(({ route }) => route === "POST /auth/refresh")).toHaveLength(1);
	expect(events.ended).not.toHaveBeenCalled();
});

test("a message leaves the composer only once the device has stored it", async () => {
	const device = memoryDevice();
	const { setItem } = device.deviceStorage;
	await launch(STAFF, device);
	await openBranchThread();
	await type("Message", "On my way");

	device.deviceStorage.setItem = () => Promise.reject(new Error("Disk full"));
	await tap("Send");
	await screen.findByText(/no room to keep the message/);
	expect(screen.getByLabelText("Message")).toHaveDisplayValue("On my way");

	device.deviceStorage.setItem = setItem;
	await tap("Send");
	await screen.findByText("10:00 · Sent");
	expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});
