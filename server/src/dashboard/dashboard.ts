import { type ComplaintDetail, type Dashboard, LIMITS } from "@branchwell/contract";
import { sql } from "kysely";

import { selectHandedIn } from "../cash/receipts";
import { countUnreadThreads } from "../chat/thread-queries";
import { IS_OPEN } from "../complaints/complaint-conditions";
import { fetchDetails, selectComplaints } from "../complaints/complaint-queries";
import type { Context } from "../platform/context";
import { namedPeriod } from "../platform/periods";
import { inScope } from "../platform/scope";
import { completedWorkOf, receivedOf } from "../revenue/figures";
import { getRevenueTrend } from "./revenue-trend";
import { getWorkload } from "./workload";

const FIRST_STEP = sql<Dashboard["firstStep"]>`case
	when not exists (select from branches) then 'branch'
	when not exists (select from users where role = 'staff') then 'staff'
	when not exists (select from complaints) then 'complaint'
end`;

const getActivity = async (context: Context): Promise<Pick<Dashboard, "today" | "firstStep">> => {
	const period = namedPeriod(context, "today");
	const visible = inScope(context.actor, "branchId");
	const { firstStep, ...today } = await context.db
		.selectNoFrom([
			receivedOf(visible, period).as("logged"),
			sql<number>`(select completed from ${completedWorkOf(visible, period)} work)`.as("completed"),
			sql<string>`${selectHandedIn(context, { period: "today" })}`.as("handedIn"),
			FIRST_STEP.as("firstStep"),
		])
		.executeTakeFirstOrThrow();
	return { today, firstStep: context.actor.role === "admin" ? firstStep : null };
};

const getMyJobs = (context: Context): Promise<ComplaintDetail[]> =>
	fetchDetails(
		context,
		selectComplaints(context)
			.where(IS_OPEN)
			.where("assigneeUserId", "=", context.actor.id)
			.orderBy("complaints.createdAt")
			.orderBy("complaints.id")
			.limit(LIMITS.page),
	);

export const getDashboard = async (context: Context): Promise<Dashboard> => {
	const [workload, revenue, activity, unreadByType, myJobs] = await Promise.all([
		getWorkload(context),
		getRevenueTrend(context),
		getActivity(context),
		countUnreadThreads(context),
		context.actor.role === "staff" ? getMyJobs(context) : [],
	]);
	const unreadChats = unreadByType.branch + unreadByType.support;
	return { ...workload, ...revenue, ...activity, unreadByType, unreadChats, myJobs };
};
