import type { Receipt } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { choicesFrom } from "../../components/choice.model";
import { Screen } from "../../components/screen.component";
import { SearchToggle } from "../../components/search-field.component";
import { Segmented } from "../../components/segmented.component";
import { PendingCashList } from "../../layouts/cash/pending-cash";
import { SettlementList } from "../../layouts/cash/settlement-list";
import { FilterButton } from "../../layouts/common/filter-sheet";
import { withPeriod, withPerson } from "../../layouts/common/filters.model";
import type { SceneProps } from "../../navigation/routes.model";
import { useUser } from "../../store/session/session.hooks";
import { useLinks } from "../links.hooks";

const SEGMENTS = choicesFrom({ pending: "Pending", settled: "Settled" });

export const PendingCashScene = ({ route, navigation }: SceneProps<"PendingCash">): ReactElement => {
	const { cash: show = "pending", ...filters } = route.params ?? {};
	const links = useLinks();
	const { branchName } = useUser();
	const [searching, setSearching] = useState(false);
	const filtered = { filters, onFilter: navigation.setParams };
	const segments = (
		<Segmented
			label="Show"
			choices={SEGMENTS}
			value={show}
			onChange={(chosen) => navigation.setParams({ cash: chosen })}
		/>
	);
	const showReceipts = ([first, ...others]: Receipt[]): void => {
		if (first && others.length === 0) links.receipt(first.id);
		else navigation.setParams({ cash: "settled", ...withPeriod(), ...withPerson() });
	};

	const actions =
		show === "pending" ? (
			<>
				<SearchToggle open={searching} onChange={setSearching} />
				<FilterButton {...filtered} />
			</>
		) : (
			<FilterButton {...filtered} personLabel="Handed over by" periodLabel="Period" defaultPeriod="today" />
		);
	return (
		<Screen
			title="Pending cash"
			subtitle={branchName ?? filters.branchName ?? "All branches"}
			onBack={navigation.goBack}
			actions={actions}
		>
			{show === "pending" ? (
				<PendingCashList
					{...filtered}
					segments={segments}
					searching={searching}
					onOpenComplaint={links.complaint}
					onSettled={showReceipts}
				/>
			) : (
				<SettlementList {...filtered} segments={segments} onOpen={links.receipt} />
			)}
		</Screen>
	);
};
