import { type Branch, type BranchEdit, type NewBranch, plural } from "@branchwell/contract";

import { openBranchThread } from "../chat/membership";
import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { type Database, refuseBreach } from "../platform/database";
import { alreadyTaken, conflict, invalidField, notFound } from "../platform/errors";
import { namedPeriod } from "../platform/periods";
import { getBranch } from "./branch-queries";

const refuseTakenCode = refuseBreach("branches_code_unique", () =>
	alreadyTaken("code", "Another branch has this code"),
);

const checkManager = async (db: Database, id: string): Promise<void> => {
	await db
		.selectFrom("users")
		.select("id")
		.where((row) => row.and({ id, active: true }))
		.executeTakeFirstOrThrow(() => invalidField("managerUserId", "Choose an active user"));
};

/** Months before `month` keep their percent, because they may have been paid out. */
const changeShare = async (
	context: Context,
	branchId: string,
	percent: string,
	month?: string,
): Promise<void> => {
	const thisMonth = namedPeriod(context, "this_month").from;
	const fromMonth = month ? `${month}-01` : thisMonth;
	if (fromMonth > thisMonth) throw invalidField("shareFromMonth", "Choose this month or an earlier one");
	await context.db
		.deleteFrom("branchShares")
		.where("branchId", "=", branchId)
		.where("fromMonth", ">=", fromMonth)
		.execute();
	await context.db.insertInto("branchShares").values({ branchId, fromMonth, percent }).execute();
};

export const createBranch = (
	outer: Context,
	{ revenueSharePercent, ...fields }: NewBranch,
): Promise<Branch> =>
	inTransaction(outer, async (context) => {
		const { db, clock } = context;
		if (fields.managerUserId) await checkManager(db, fields.managerUserId);
		const now = clock.now();
		const { id } = await db
			.insertInto("branches")
			.values({ ...fields, createdAt: now, updatedAt: now })
			.returning("id")
			.executeTakeFirstOrThrow()
			.catch(refuseTakenCode);
		await db
			.insertInto("branchShares")
			.values({ branchId: id, fromMonth: "-infinity", percent: revenueSharePercent })
			.execute();
		await openBranchThread(context, id);
		await announceChange(db, id, { topics: ["branches", "threads"] });
		return getBranch(context, id);
	});

export const editBranch = (outer: Context, id: string, edit: BranchEdit): Promise<Branch> =>
	inTransaction(outer, async (context) => {
		const { db, clock } = context;
		const { revenueSharePercent, shareFromMonth, ...fields } = edit;
		if (fields.managerUserId) await checkManager(db, fields.managerUserId);
		// This waits for every complaint that is being logged here, so the count below misses none.
		await db
			.updateTable("branches")
			.set({ ...fields, updatedAt: clock.now() })
			.where("id", "=", id)
			.returning("id")
			.executeTakeFirstOrThrow(() => notFound("Branch"))
			.catch(refuseTakenCode);
		if (revenueSharePercent) await changeShare(context, id, revenueSharePercent, shareFromMonth);

		const branch = await getBranch(context, id);
		const count = branch.openComplaints;
		if (branch.status === "inactive" && count > 0) {
			throw conflict("open_complaints", `${branch.name} still has ${plural(count, "open complaint")}`, {
				count,
			});
		}
		await announceChange(db, id, { topics: ["branches", "complaints", "cash", "users", "threads"] });
		return branch;
	});
