import { fromCents } from "@branchwell/contract";
import fc from "fast-check";
import { expect, test } from "vitest";

import { expectBalancedBooks, expectCardsEqualLists } from "./books";
import { CUSTOMER, HOUR, staffedCompany } from "./fixtures";

const NEXT_STATUS = { new: "assigned", assigned: "in_progress" };

const MOVES = {
	log: ({ admin, staff }) => admin.call("POST", "/complaints", { ...CUSTOMER, branchId: staff.branchId }),
	advance: ({ admin, job, colleague, payment }) =>
		admin.call("POST", `/complaints/${job.id}/transition`, {
			...payment,
			status: NEXT_STATUS[job.status] ?? "completed",
			assigneeUserId: colleague.id,
		}),
	cancel: ({ colleague, job }) =>
		colleague.call("POST", `/complaints/${job.id}/transition`, { status: "cancelled", reason: "No" }),
	reassign: ({ admin, job, staff }) =>
		admin.call("POST", `/complaints/${job.id}/reassign`, {
			assigneeUserId: staff.id,
			branchId: staff.branchId,
		}),
	correct: ({ admin, job, payment }) =>
		admin.call("POST", `/complaints/${job.id}/payment`, { ...payment, reason: "Typo" }),
	settle: async ({ admin, pick }) => {
		const entries = (await admin.all("/pending-cash")).flatMap((holder) => holder.entries);
		return admin.call("POST", "/pending-cash/settle", {
			complaintIds: entries.slice(0, 1 + (pick % 3)).map((entry) => entry.complaintId),
		});
	},
	undo: async ({ admin, pick }) => {
		const { items } = await admin.get("/pending-cash/settlements");
		return admin.call("POST", `/pending-cash/settlements/${items[pick % items.length]?.id}/undo`, {
			reason: "Recount",
		});
	},
	share: ({ admin, staff, pick }) =>
		admin.call("PATCH", `/branches/${staff.branchId}`, { revenueSharePercent: fromCents(BigInt(pick)) }),
};

const step = fc.record({
	move: fc.constantFrom(...Object.keys(MOVES), "log", "log", ...Array(6).fill("advance")),
	pick: fc.nat(10_000),
	cents: fc.bigInt(0n, 999_999n),
	paymentMethod: fc.constantFrom("cash", "cash", "card", "transfer"),
});

test("the books balance and every card equals its list, whatever people do", async () => {
	const { admin, sam, kim, hal, clock, completedJob } = await staffedCompany();
	clock.set("2027-03-20T12:00:00Z");
	const firstJob = await completedJob(sam, "1.00");
	const succeeded = new Set();

	const play = async ({ move, pick, cents, paymentMethod }) => {
		const { items } = await admin.get(
			`/complaints?limit=3&status=${move === "correct" ? "completed" : "new,assigned,in_progress"}`,
		);
		const job = items[pick % items.length] ?? firstJob;
		const colleague = job.branchId === hal.branchId ? hal : [sam, kim][pick % 2];
		const payment = { chargedAmount: fromCents(cents), paymentMethod, collectedByUserId: colleague.id };
		const { status } = await MOVES[move]({
			admin,
			job,
			colleague,
			payment,
			pick,
			staff: [sam, kim, hal][pick % 3],
		});
		expect(status).toBeLessThan(500);
		if (status < 300) succeeded.add(move);
	};

	await fc.assert(
		fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 35 }), fc.nat(96), async (steps, hours) => {
			for (const next of steps) await play(next);
			clock.advance(hours * HOUR);
			await Promise.all([expectBalancedBooks(admin), ...[admin, sam, hal].map(expectCardsEqualLists)]);
		}),
		// Runs build on one another, so a failing one cannot be shrunk alone.
		{ seed: 20270107, numRuns: 12, endOnFailure: true, unbiased: true },
	);
	expect([...succeeded].sort()).toEqual(Object.keys(MOVES).sort());
});
