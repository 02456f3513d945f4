import type { Page, Performance, PerformanceQuery } from "@branchwell/contract";

import type { Context } from "../platform/context";
import { notFound } from "../platform/errors";
import { namedPeriod, requestedPeriod } from "../platform/periods";
import { inScope } from "../platform/scope";
import { cancelledOf, completedWorkOf, OF_BRANCH, receivedOf } from "../revenue/figures";

export const comparePerformance = async (
	context: Context,
	query: PerformanceQuery,
): Promise<Page<Performance>> => {
	const period = requestedPeriod(context, query) ?? namedPeriod(context, "30d");
	const rows = await context.db
		.selectFrom("branches")
		.crossJoinLateral(completedWorkOf(OF_BRANCH, period).as("work"))
		.select([
			"id as branchId",
			"name",
			receivedOf(OF_BRANCH, period).as("received"),
			cancelledOf(OF_BRANCH, period).as("cancelled"),
		])
		.selectAll("work")
		.where("id", "in", query.ids)
		.where(inScope(context.actor, "branches.id"))
		.execute();

	const items = [...new Set(query.ids)].map((id): Performance => {
		const row = rows.find(({ branchId }) => branchId === id);
		if (!row) throw notFound("Branch");
		const closed = row.completed + row.cancelled;
		return { ...row, completionRate: closed === 0 ? null : row.completed / closed };
	});
	return { items, nextCursor: null };
};
