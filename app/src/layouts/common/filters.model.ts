import type { PeriodName, PeriodQuery } from "@branchwell/contract";

import type { Choice } from "../../components/choice.model";

/** Filters live in a screen's route, so that they survive Back and a reload. Names ride along for the chips. */
export interface ListFilters extends PeriodQuery {
	branchId?: string;
	branchName?: string;
	personId?: string;
	personName?: string;
	customerPhone?: string;
	age?: "old";
}

export interface Filtered<Chosen extends object = ListFilters> {
	filters: Chosen;
	/** Takes only the filters that change. */
	onFilter: (change: Chosen) => void;
}

export const PERIOD_LABELS: Record<PeriodName, string> = {
	today: "Today",
	"7d": "7 days",
	"30d": "30 days",
	"90d": "90 days",
	this_month: "This month",
	last_month: "Last month",
};

export const periodChoices = (...names: PeriodName[]): Choice<PeriodName>[] =>
	names.map((value) => ({ value, label: PERIOD_LABELS[value] }));

export const periodOf = ({ period, from, to }: ListFilters, fallback?: PeriodName): PeriodQuery =>
	from && to ? { from, to } : { period: period ?? fallback };

export const withPeriod = (period?: PeriodName): ListFilters => ({ period, from: undefined, to: undefined });

export const withBranch = (branch?: Choice): ListFilters => ({
	branchId: branch?.value,
	branchName: branch?.label,
});

export const withPerson = (person?: Choice): ListFilters => ({
	personId: person?.value,
	personName: person?.label,
});

export const NO_FILTERS: ListFilters = {
	...withPeriod(),
	...withBranch(),
	...withPerson(),
	customerPhone: undefined,
	age: undefined,
};
