import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { FilterButton } from "../../layouts/common/filter-sheet";
import { RevenueReport } from "../../layouts/revenue/revenue-report";
import type { SceneProps } from "../../navigation/routes.model";
import { useUser } from "../../store/session/session.hooks";

export const RevenueScene = ({ route, navigation }: SceneProps<"Revenue">): ReactElement => {
	const filtered = { filters: route.params ?? {}, onFilter: navigation.setParams };
	return (
		<Screen
			title="Revenue"
			subtitle={useUser().branchName ?? route.params?.branchName ?? "All branches"}
			onBack={navigation.goBack}
			actions={<FilterButton {...filtered} periodLabel="Period" defaultPeriod="this_month" />}
		>
			<RevenueReport {...filtered} />
		</Screen>
	);
};
