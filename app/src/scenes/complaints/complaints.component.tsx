import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { FilterButton } from "../../layouts/common/filter-sheet";
import type { Filtered } from "../../layouts/common/filters.model";
import {
	type ComplaintFilters,
	ComplaintList,
	useComplaintSearch,
} from "../../layouts/complaints/complaint-list";
import type { SceneProps, TabProps } from "../../navigation/routes.model";
import { useLinks } from "../links.hooks";

interface ComplaintsScreenProps extends Filtered<ComplaintFilters> {
	onBack?: () => void;
	onNew: () => void;
}

const ComplaintsScreen = ({ onBack, onNew, ...filtered }: ComplaintsScreenProps): ReactElement => {
	const list = useComplaintSearch(filtered);
	const filterButton = (
		<FilterButton
			personLabel="Assignee"
			periodLabel="Logged"
			filters={list.filters}
			onFilter={list.onFilter}
		/>
	);
	return (
		<Screen title="Complaints" subtitle={list.summary} onBack={onBack} actions={filterButton}>
			<ComplaintList list={list} onOpen={useLinks().complaint} onNew={onNew} />
		</Screen>
	);
};

export const ComplaintsScene = ({ route, navigation }: TabProps<"Complaints">): ReactElement => (
	<ComplaintsScreen
		filters={route.params ?? {}}
		onFilter={navigation.setParams}
		onNew={() => navigation.navigate("NewComplaint")}
	/>
);

/** The list that a figure opens. It has a way back, and leaves the tab's own filters alone. */
export const FilteredComplaintsScene = ({
	route,
	navigation,
}: SceneProps<"FilteredComplaints">): ReactElement => (
	<ComplaintsScreen
		filters={route.params ?? {}}
		onFilter={navigation.setParams}
		onBack={navigation.goBack}
		onNew={() => navigation.navigate("NewComplaint")}
	/>
);
