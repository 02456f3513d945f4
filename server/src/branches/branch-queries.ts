import type { Assignee, Branch, BranchQuery, Page } from "@branchwell/contract";
import { type SelectQueryBuilder, sql } from "kysely";

import { IS_OPEN } from "../complaints/complaint-conditions";
import type { Context } from "../platform/context";
import { notFound } from "../platform/errors";
import { containsText, userName } from "../platform/expressions";
import { byName, fetchPage } from "../platform/paging";
import { namedPeriod } from "../platform/periods";
import { inScope } from "../platform/scope";
import type { Tables } from "../platform/tables";
import { OF_BRANCH, revenueOf } from "../revenue/figures";

const selectBranches = (context: Context): SelectQueryBuilder<Tables, "branches", Branch> =>
	context.db
		.selectFrom("branches")
		.selectAll()
		.select([
			userName<string | null>("branches.managerUserId").as("managerName"),
			sql<string>`(
				select percent from branch_shares where branch_id = branches.id order by from_month desc limit 1
			)`.as("revenueSharePercent"),
			sql<number>`(select count(*) from complaints where branch_id = branches.id and ${IS_OPEN})`.as(
				"openComplaints",
			),
			revenueOf(OF_BRANCH, namedPeriod(context, "this_month")).as("revenueThisMonth"),
		])
		.where(inScope(context.actor, "branches.id"));

export const getBranch = (context: Context, id: string): Promise<Branch> =>
	selectBranches(context)
		.where("id", "=", id)
		.executeTakeFirstOrThrow(() => notFound("Branch"));

export const listBranches = (context: Context, query: BranchQuery): Promise<Page<Branch>> => {
	const { status, city, q } = query;
	let branches = selectBranches(context);
	if (status) branches = branches.where("status", "=", status);
	if (city) branches = branches.where(sql`fold(city)`, "=", sql`fold(${city})`);
	if (q)
		branches = branches.where((row) =>
			row.or(["name", "code", "city"].map((column) => containsText(column, q))),
		);
	return fetchPage(branches, byName("branches"), query);
};

/** A branch's active staff, least busy first. */
export const listAssignees = async (context: Context, branchId: string): Promise<Page<Assignee>> => {
	await getBranch(context, branchId);
	const items = await context.db
		.selectFrom("users")
		.select([
			"id",
			"name",
			sql<number>`(
				select count(*) from complaints
				where complaints.branch_id = users.branch_id and assignee_user_id = users.id and ${IS_OPEN}
			)`.as("openJobs"),
		])
		.where((row) => row.and({ branchId, active: true }))
		.orderBy("openJobs")
		.orderBy(sql`fold(name)`)
		.execute();
	return { items, nextCursor: null };
};

export const listCities = async ({ db }: Context): Promise<Page<string>> => {
	const folded = sql`fold(city)`;
	const rows = await db.selectFrom("branches").distinctOn(folded).select("city").orderBy(folded).execute();
	return { items: rows.map(({ city }) => city), nextCursor: null };
};
