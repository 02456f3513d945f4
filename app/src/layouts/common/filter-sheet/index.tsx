import type { PeriodName } from "@branchwell/contract";
import { type ReactElement, type ReactNode, useState } from "react";

import { Button, IconButton } from "../../../components/button.component";
import { Select } from "../../../components/picker-sheet.component";
import { Sheet } from "../../../components/sheet.component";
import { Row } from "../../../components/stack.component";
import { useIsAdmin } from "../../../store/session/session.hooks";
import { useBranchChoices } from "../choices.hooks";
import { type Filtered, NO_FILTERS, withBranch, withPerson } from "../filters.model";
import { PersonPicker } from "../person-picker";
import { PeriodFilter } from "./extra/period-filter.component";

interface FilterButtonProps extends Filtered {
	/** Each filter beyond the branch is offered when it has a label. */
	personLabel?: string;
	periodLabel?: string;
	defaultPeriod?: PeriodName;
}

/** The top bar's filter button, and its sheet. Choices apply at once. */
export const FilterButton = ({
	personLabel,
	periodLabel,
	defaultPeriod,
	filters,
	onFilter,
}: FilterButtonProps): ReactNode => {
	const isAdmin = useIsAdmin();
	const [open, setOpen] = useState(false);
	const close = (): void => setOpen(false);
	if (!isAdmin && !personLabel && !periodLabel) return null;
	return (
		<>
			<IconButton icon="options-outline" label="Filters" onPress={() => setOpen(true)} />
			{open && (
				<Sheet title="Filters" onClose={close}>
					{isAdmin && <BranchFilter filters={filters} onFilter={onFilter} />}
					{personLabel ? (
						<PersonPicker
							label={personLabel}
							none="Anyone"
							among={{ role: "staff", branchId: filters.branchId }}
							chosen={filters.personId}
							chosenName={filters.personName}
							onChange={(person) => onFilter(withPerson(person))}
						/>
					) : null}
					{periodLabel ? (
						<PeriodFilter
							label={periodLabel}
							fallback={defaultPeriod}
							filters={filters}
							onFilter={onFilter}
						/>
					) : null}
					<Row>
						<Button appearance="outline" label="Clear all" onPress={() => onFilter(NO_FILTERS)} />
						<Button grow label="Done" onPress={close} />
					</Row>
				</Sheet>
			)}
		</>
	);
};

const BranchFilter = ({ filters, onFilter }: Filtered): ReactElement => (
	<Select
		label="Branch"
		none="All branches"
		source={useBranchChoices("all")}
		value={filters.branchId}
		onChange={(branch) => onFilter({ ...withBranch(branch), ...withPerson() })}
	/>
);
