import {
	type ComplaintQuery,
	type ComplaintStatus,
	type Filters,
	OPEN_STATUSES,
	STATUS_LABELS,
	type User,
} from "@branchwell/contract";

import { type Choice, choicesFrom } from "../../../../components/choice.model";
import { type ListFilters, periodOf } from "../../../common/filters.model";

export type ComplaintView = "open" | "mine" | "overdue" | ComplaintStatus | "all";

export interface ComplaintFilters extends ListFilters {
	view?: ComplaintView;
}

const VIEW_LABELS: Record<ComplaintView, string> = {
	open: "Open",
	mine: "Mine",
	overdue: "Overdue",
	...STATUS_LABELS,
	all: "All",
};

export const viewChoices = (user: User): Choice<ComplaintView>[] =>
	choicesFrom(VIEW_LABELS).filter(({ value }) => value !== "mine" || user.role === "staff");

/** "53 open", or for lists that have no total, just what they hold. */
export const viewSummary = (view: ComplaintView, total: number | undefined): string =>
	total === undefined
		? VIEW_LABELS[view]
		: `${total.toLocaleString("en")} ${view === "mine" ? "of yours open" : VIEW_LABELS[view].toLowerCase()}`;

const queryOfView = (view: ComplaintView, user: User): Filters<ComplaintQuery> => {
	switch (view) {
		case "all":
			return {};
		case "open":
			return { status: [...OPEN_STATUSES] };
		case "mine":
			return { status: [...OPEN_STATUSES], assigneeUserId: user.id };
		case "overdue":
			return { overdue: true, order: "oldest" };
		default:
			return { status: [view] };
	}
};

export const complaintQueryOf = (
	view: ComplaintView,
	filters: ListFilters,
	user: User,
): Filters<ComplaintQuery> => ({
	...periodOf(filters),
	branchId: filters.branchId,
	assigneeUserId: filters.personId,
	customerPhone: filters.customerPhone,
	...queryOfView(view, user),
});
