import type { ReactElement } from "react";

import { IconButton } from "../../components/button.component";
import { Screen } from "../../components/screen.component";
import { BranchList } from "../../layouts/branches/branch-list";
import type { TabProps } from "../../navigation/routes.model";

export const BranchesScene = ({ navigation }: TabProps<"Branches">): ReactElement => (
	<Screen
		title="Branches"
		actions={
			<IconButton
				icon="stats-chart-outline"
				label="Compare branches"
				onPress={() => navigation.navigate("Compare")}
			/>
		}
	>
		<BranchList
			onOpen={(id) => navigation.navigate("Branch", { id })}
			onNew={() => navigation.navigate("NewBranch")}
		/>
	</Screen>
);
