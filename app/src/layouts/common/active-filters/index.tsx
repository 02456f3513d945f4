import { CASH_GRACE_DAYS, PERIOD_NAMES, type PeriodName } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";

import { Chip, ChipStrip } from "../../../components/chips.component";
import { Row } from "../../../components/stack.component";
import { useFormat } from "../../../store/session/session.hooks";
import {
	type Filtered,
	type ListFilters,
	PERIOD_LABELS,
	periodChoices,
	periodOf,
	withBranch,
	withPeriod,
	withPerson,
} from "../filters.model";

interface ActiveFiltersProps extends Filtered {
	/** The screen has chips of its own for the named periods. */
	datesOnly?: boolean;
}

/** Shows each filter in force, and clears it in one tap. */
export const ActiveFilters = ({ filters, onFilter, datesOnly }: ActiveFiltersProps): ReactNode => {
	const format = useFormat();
	const { branchId, branchName, personId, personName, period, from, to, customerPhone, age } = filters;
	const named = period && !datesOnly ? PERIOD_LABELS[period] : undefined;
	const candidates: [string | undefined, ListFilters][] = [
		[branchId && (branchName ?? "One branch"), withBranch()],
		[personId && (personName ?? "One person"), withPerson()],
		[from && to ? format.dateRange(from, to) : named, withPeriod()],
		[customerPhone, { customerPhone: undefined }],
		[age && `Over ${CASH_GRACE_DAYS} days`, { age: undefined }],
	];
	const chips = candidates.flatMap(([label, cleared], place) =>
		label ? (
			<Chip
				key={place}
				filled
				icon="close"
				label={label}
				aria-label={`Clear filter ${label}`}
				onPress={() => onFilter(cleared)}
			/>
		) : (
			[]
		),
	);
	return (
		chips.length > 0 && (
			<Row wrap gap={8}>
				{chips}
			</Row>
		)
	);
};

/** For screens whose figures always cover a period: the usual one first, then the others. */
export const PeriodStrip = ({
	usual,
	filters,
	onFilter,
}: Filtered & { usual: PeriodName[] }): ReactElement => (
	<>
		<ChipStrip
			label="Period"
			choices={periodChoices(...new Set([...usual, ...PERIOD_NAMES]))}
			value={periodOf(filters, usual[0]).period}
			onChange={(period) => onFilter(withPeriod(period))}
		/>
		<ActiveFilters datesOnly filters={filters} onFilter={onFilter} />
	</>
);
