import {
	type Complaint,
	type ComplaintPage,
	type ComplaintQuery,
	isOpen,
	phoneDigits,
} from "@branchwell/contract";

import type { Context } from "../platform/context";
import { instantKey, type Ordering, toPage } from "../platform/paging";
import { requestedPeriod, within } from "../platform/periods";
import { hasStatus, isOverdueAt } from "./complaint-conditions";
import { type ComplaintSelection, selectComplaints } from "./complaint-queries";
import { fetchMatches, matchesCustomer, searchedSerial } from "./complaint-search";

const BEFORE_ALL = { oldest: "0001-01-01T00:00:00.000Z", newest: "9999-01-01T00:00:00.000Z" };

const selectFiltered = (context: Context, query: ComplaintQuery): ComplaintSelection<Complaint> => {
	const { status, assigneeUserId, customerPhone, overdue } = query;
	const period = requestedPeriod(context, query);
	let complaints = selectComplaints(context, query.branchId);
	if (status) complaints = complaints.where(hasStatus(status));
	if (overdue) complaints = complaints.where(isOverdueAt(context.clock.now()));
	if (assigneeUserId) complaints = complaints.where("assigneeUserId", "=", assigneeUserId);
	if (customerPhone) complaints = complaints.where("phoneDigits", "=", phoneDigits(customerPhone));
	if (period) complaints = complaints.where(within("complaints.createdAt", period));
	return complaints;
};

const count = async (complaints: ComplaintSelection<Complaint>): Promise<number> => {
	const { total } = await complaints
		.clearSelect()
		.select((row) => row.fn.countAll<number>().as("total"))
		.executeTakeFirstOrThrow();
	return total;
};

export const listComplaints = async (context: Context, query: ComplaintQuery): Promise<ComplaintPage> => {
	const filtered = selectFiltered(context, query);
	const serial = query.q ? searchedSerial(query.q) : undefined;
	let matches = query.q ? filtered.where(matchesCustomer(query.q)) : filtered;
	if (serial) matches = matches.where("serial", "<>", serial);

	const ordering: Ordering<Complaint> = {
		column: "complaints.createdAt",
		idColumn: "complaints.id",
		direction: query.order === "oldest" ? "asc" : "desc",
		key: instantKey,
		keyOf: (row) => (numbered.includes(row) ? BEFORE_ALL[query.order] : row.createdAt),
	};
	const [numbered, rows, total]: [Complaint[], Complaint[], number | undefined] = await Promise.all([
		serial ? filtered.where("serial", "=", serial).execute() : [],
		fetchMatches(context, matches, ordering, query),
		query.overdue || query.status?.every(isOpen) ? count(matches) : undefined,
	]);

	// The complaint with the searched number leads, above phone numbers that merely contain its digits.
	const page = toPage(query.cursor ? rows : [...numbered, ...rows], ordering.keyOf, query.limit);
	return total === undefined ? page : { ...page, total: total + numbered.length };
};
