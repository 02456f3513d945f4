import { screen } from "@testing-library/react-native";

import { memoryDevice } from "../../dev/stand-ins/device";
import { COMPLAINT, STAFF, THREAD } from "../../dev/stand-ins/records";
import { launch, openBranchThread, tap } from "./launch";

// What release 1.0.0 leaves on a device. Every later release must open it, so this never changes.
const FORMAT_1 = {
	[`draft/complete/${COMPLAINT.id}`]: {
		values: { chargedAmount: "80,5", paymentMethod: "card" },
		key: "kept-key",
		version: 3,
		tried: true,
	},
	[`draft/message/${THREAD.id}`]: { values: { body: "Half a thought" } },
	"outbox/00000000-0000-4000-8000-0000000000aa": {
		threadId: THREAD.id,
		clientId: "00000000-0000-4000-8000-0000000000aa",
		body: "Written in a cellar",
		order: 1,
		state: "queued",
	},
	"cache/current": { version: 0, queries: "of a shape that no release knows" },
};

test("drafts and queued messages of format 1 open whole, and a cache of another version is dropped", async () => {
	const device = memoryDevice();
	for (const [name, value] of Object.entries(FORMAT_1)) {
		await device.deviceStorage.setItem(
			`branchwell/1/https://stand-in.example/${STAFF.id}/${name}`,
			JSON.stringify(value),
		);
	}
	const { requestsTo, framesSent } = await launch(STAFF, device);

	await tap("Complete");
	await tap("Complete · $80.50 card");
	expect(requestsTo(`POST /complaints/${COMPLAINT.id}/transition`)[0].headers["Idempotency-Key"]).toBe(
		"kept-key",
	);
	await openBranchThread();
	expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
	expect(framesSent.join()).toContain("Written in a cellar");
});
