import type { Branch, NewBranch } from "@branchwell/contract";

import { openBranchThread } from "../chat/membership";
import { announce } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import type { Database } from "../platform/database";
import { alreadyTaken, invalidField } from "../platform/errors";
import { getBranch } from "./branch-queries";

const checkManager = async (db: Database, id: string): Promise<void> => {
	await db
		.selectFrom("users")
		.select("id")
		.where((row) => row.and({ id, active: true }))
		.executeTakeFirstOrThrow(() => invalidField("managerUserId", "Choose an active user"));
};

export const createBranch = (context: Context, { revenueSharePercent, ...fields }: NewBranch): Promise<Branch> =>
	inTransaction(context, async (transaction) => {
		const { db, clock } = transaction;
		if (fields.managerUserId) await checkManager(db, fields.managerUserId);
		const now = clock.now();
		const { id } = await db
			.insertInto("branches")
			.values({ ...fields, createdAt: now, updatedAt: now })
			.onConflict((existing) => existing.column("code").doNothing())
			.returning("id")
			.executeTakeFirstOrThrow(() => alreadyTaken("code", "Another branch has this code"));
		await db.insertInto("branchShares").values({ branchId: id, fromMonth: "-infinity", percent: revenueSharePercent }).execute();
		await openBranchThread(transaction, id);
		await announce(db, { kind: "data", branchId: id, change: { topics: ["branches", "threads"] } });
		return getBranch(transaction, id);
	});
