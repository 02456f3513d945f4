import { expect, test } from "vitest";

import { BRANCH, CUSTOMER, emptyCompany, refusal, staffedCompany, times } from "./fixtures";

test("codes are unique whatever their case, and branches are found by text and city", async () => {
	const { admin, addBranch } = await emptyCompany();
	expect(await addBranch("North", { code: "nor", city: "Bogotá" })).toMatchObject({
		code: "NOR",
		revenueSharePercent: "30.00",
	});
	const south = await addBranch("South", { city: "bogota" });
	await addBranch("Coast", { city: "Cartagena" });
	const names = async (query) => (await admin.all(`/branches?${query}`)).map(({ name }) => name);

	expect(await admin.call("POST", "/branches", { ...BRANCH, name: "Again", code: "Nor" })).toMatchObject(
		refusal(409, "code_taken"),
	);
	expect(await admin.call("PATCH", `/branches/${south.id}`, { code: "nor" })).toMatchObject(
		refusal(409, "code_taken"),
	);
	expect(await names("city=BOGOTA")).toEqual(["North", "South"]);
	expect(await names("q=oas")).toEqual(["Coast"]);
	expect(await admin.all("/branches/cities")).toHaveLength(2);
});

test("a branch is deactivated only without open complaints, stays in reports, and can return", async () => {
	const { admin, sam, north, assignedJob, completedJob, logComplaint, settle } = await staffedCompany();
	const [open, paid] = [await assignedJob(sam), await completedJob(sam, "50.00")];
	const setStatus = (status) => admin.call("PATCH", `/branches/${north.id}`, { status });

	expect(await setStatus("inactive")).toMatchObject(refusal(409, "open_complaints", { count: 1 }));
	await admin.post(`/complaints/${open.id}/transition`, { status: "cancelled", reason: "Closing down" });
	expect((await setStatus("inactive")).body.status).toBe("inactive");
	await expect(logComplaint(north.id)).rejects.toThrow("branch_inactive");
	expect(await admin.all("/branches?status=active")).toMatchObject([{ name: "Harbour" }]);
	expect((await admin.get("/revenue")).branches[0]).toMatchObject({ name: "North", revenue: "50.00" });
	expect(await settle(paid)).toHaveLength(1);
	await setStatus("active");
	expect((await logComplaint(north.id)).number).toBe("C-000003");
});

test("a complaint racing a deactivation never lands in an inactive branch", async () => {
	const { admin, addBranch } = await emptyCompany();
	await times(20, async (index) => {
		const { id } = await addBranch(`Race ${index}`);
		await Promise.all([
			admin.call("POST", "/complaints", { ...CUSTOMER, branchId: id }),
			admin.call("PATCH", `/branches/${id}`, { status: "inactive" }),
		]);
		const { status, openComplaints } = await admin.get(`/branches/${id}`);
		expect(openComplaints).toBe(status === "inactive" ? 0 : 1);
	});
});
