import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { BranchComparison } from "../../layouts/branches/comparison";
import type { SceneProps } from "../../navigation/routes.model";

export const CompareScene = ({ route, navigation }: SceneProps<"Compare">): ReactElement => (
	<Screen title="Compare branches" onBack={navigation.goBack}>
		<BranchComparison filters={route.params ?? {}} onFilter={navigation.setParams} />
	</Screen>
);
