import { OPEN_STATUSES, sumAmounts } from "@branchwell/contract";
import { expect } from "vitest";

/** Cash revenue = pending + settled, and each complaint's events replay to its status. */
export const expectBalancedBooks = async (person) => {
	const complaints = await person.all("/complaints?limit=100");
	const cash = complaints.filter((complaint) => complaint.paymentMethod === "cash");
	const [pending, settled] = [
		await person.get("/pending-cash"),
		await person.get("/pending-cash/settlements"),
	];
	expect(sumAmounts([pending.total, settled.total])).toBe(sumAmounts(cash.map((job) => job.chargedAmount)));

	for (const { id, status } of complaints) {
		const { events } = await person.get(`/complaints/${id}`);
		expect(["new", ...events.map((event) => event.toStatus)]).toEqual([
			...events.map((event) => event.fromStatus),
			status,
		]);
	}
};

export const expectCardsEqualLists = async (person) => {
	const dashboard = await person.get("/dashboard");
	const listed = (query) => person.all(`/complaints?limit=100&${query}`);
	for (const status of OPEN_STATUSES)
		expect(await listed(`status=${status}`)).toHaveLength(dashboard.open[status]);
	const overdue = await listed("overdue=true&order=oldest");
	expect([dashboard.overdue, dashboard.oldestOverdueAt]).toEqual([
		overdue.length,
		overdue[0]?.createdAt ?? null,
	]);

	const entries = (await person.all("/pending-cash")).flatMap((holder) => holder.entries);
	expect(dashboard.pendingCash).toBe(sumAmounts(entries.map((entry) => entry.amount)));
	expect(dashboard.oldCash).toBe(
		sumAmounts(entries.filter((entry) => entry.ageDays > 3).map((entry) => entry.amount)),
	);

	const revenue = await person.get("/revenue?period=this_month");
	expect(dashboard.revenueThisMonth).toBe(revenue.revenue);
	for (const row of [revenue, ...revenue.branches])
		expect(sumAmounts([row.branchShare, row.companyShare])).toBe(row.revenue);
};
