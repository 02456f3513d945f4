import { type BranchAttention, type Dashboard, sumAmounts, toCents } from "@branchwell/contract";
import { sql } from "kysely";

import { isOldCash } from "../cash/pending-cash";
import { IS_OPEN, IS_PENDING_CASH, isOverdueAt } from "../complaints/complaint-conditions";
import type { Context } from "../platform/context";
import { moneySum } from "../platform/expressions";
import { inScope } from "../platform/scope";

const WORST_BRANCHES = 5;

interface BranchWorkload extends BranchAttention {
	assigned: number;
	inProgress: number;
	mine: number;
	oldestOverdueAt: string | null;
	cash: string;
	myCash: string;
}

type Workload = Pick<
	Dashboard,
	"open" | "overdue" | "oldestOverdueAt" | "pendingCash" | "oldCash" | "attention" | "myJobCount" | "myCash"
>;

const needsAttention = (branch: BranchAttention): boolean =>
	branch.overdue > 0 || branch.unassigned > 0 || toCents(branch.oldCash) > 0n;

/** What is still to be done or handed over. */
export const getWorkload = async (context: Context): Promise<Workload> => {
	const { db, actor, clock } = context;
	const isOverdue = isOverdueAt(clock.now());
	const { rows } = await sql<BranchWorkload>`
		select id as branch_id, name, open.*, cash.* from branches,
		lateral (
			select
				count(*) filter (where status = 'new') as unassigned,
				count(*) filter (where status = 'assigned') as assigned,
				count(*) filter (where status = 'in_progress') as in_progress,
				count(*) filter (where assignee_user_id = ${actor.id}) as mine,
				count(*) filter (where ${isOverdue}) as overdue,
				min(created_at) filter (where ${isOverdue}) as oldest_overdue_at
			from complaints where branch_id = branches.id and ${IS_OPEN}
		) open,
		lateral (
			select
				${moneySum("chargedAmount")} as cash,
				${moneySum("chargedAmount", isOldCash(context))} as old_cash,
				${moneySum("chargedAmount", sql`collected_by_user_id = ${actor.id}`)} as my_cash
			from complaints where branch_id = branches.id and ${IS_PENDING_CASH}
		) cash
		where ${inScope(actor, "branches.id")}
		order by overdue desc, unassigned desc, old_cash desc, name
	`.execute(db);

	const count = (figure: "unassigned" | "assigned" | "inProgress" | "overdue" | "mine"): number =>
		rows.reduce((sum, row) => sum + row[figure], 0);
	return {
		open: { new: count("unassigned"), assigned: count("assigned"), in_progress: count("inProgress") },
		overdue: count("overdue"),
		oldestOverdueAt: rows.flatMap((row) => row.oldestOverdueAt ?? []).sort()[0] ?? null,
		pendingCash: sumAmounts(rows.map((row) => row.cash)),
		oldCash: sumAmounts(rows.map((row) => row.oldCash)),
		attention: actor.role === "admin" ? rows.filter(needsAttention).slice(0, WORST_BRANCHES) : [],
		myJobCount: count("mine"),
		myCash: sumAmounts(rows.map((row) => row.myCash)),
	};
};
