import { expect, test } from "vitest";

import { emptyCompany, staffedCompany } from "./fixtures";

test("an empty company shows zeros, and offers each first step in turn", async () => {
	const { admin, addBranch, addStaff, logComplaint } = await emptyCompany();
	const firstStep = async () => (await admin.get("/dashboard")).firstStep;

	expect(await admin.get("/dashboard")).toMatchObject({
		open: { new: 0, assigned: 0, in_progress: 0 },
		overdue: 0,
		revenueThisMonth: "0.00",
		pendingCash: "0.00",
		unreadChats: 0,
		firstStep: "branch",
	});
	const branch = await addBranch("North");
	expect(await firstStep()).toBe("staff");
	await addStaff("Sam Staff", branch);
	expect(await firstStep()).toBe("complaint");
	await logComplaint(branch.id);
	expect(await firstStep()).toBeNull();
});

test("each card carries the next fact, for the company or for one branch", async () => {
	const { admin, clock, sam, kim, hal, harbour, completedJob, assignedJob, logComplaint, settle } =
		await staffedCompany();
	clock.set("2027-02-28T12:00:00-05:00");
	await completedJob(hal, "80.00");
	clock.set("2027-03-02T12:00:00-05:00");
	const oldest = await assignedJob(sam);
	const handedIn = await completedJob(kim, "15.00");
	clock.set("2027-03-31T12:00:00-05:00");
	const newest = await assignedJob(sam);
	await logComplaint(harbour.id);
	await completedJob(sam, "25.00");
	await settle(handedIn);

	expect(await admin.get("/dashboard")).toMatchObject({
		oldestOverdueAt: oldest.createdAt,
		revenueByDay: ["0.00", "15.00", ...Array(28).fill("0.00"), "25.00"],
		lastMonth: { from: "2027-02-01", to: "2027-02-28", revenue: "80.00" },
		pendingCash: "105.00",
		oldCash: "80.00",
		today: { logged: 3, completed: 1, handedIn: "15.00" },
		attention: [
			{ name: "North", overdue: 1, unassigned: 0, oldCash: "0.00" },
			{ name: "Harbour", overdue: 0, unassigned: 1, oldCash: "80.00" },
		],
	});
	expect(await sam.get("/dashboard")).toMatchObject({
		open: { new: 0, assigned: 2 },
		lastMonth: { revenue: "0.00" },
		attention: [],
		myJobs: [await sam.get(`/complaints/${oldest.id}`), { id: newest.id }],
		myJobCount: 2,
		myCash: "25.00",
	});
	expect(await kim.get("/dashboard")).toMatchObject({ pendingCash: "25.00", myCash: "0.00", myJobs: [] });
});
