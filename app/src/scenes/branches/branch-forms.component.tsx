import type { ReactElement } from "react";

import { Placeholder, Screen } from "../../components/screen.component";
import { BranchForm } from "../../layouts/branches/branch-form";
import type { SceneProps } from "../../navigation/routes.model";
import { useBranch } from "../../store/api/branches.api";

export const NewBranchScene = ({ navigation }: SceneProps<"NewBranch">): ReactElement => (
	<Screen title="New branch" onBack={navigation.goBack}>
		<BranchForm onSaved={(id) => navigation.replace("Branch", { id })} />
	</Screen>
);

export const EditBranchScene = ({ route, navigation }: SceneProps<"EditBranch">): ReactElement => {
	const source = useBranch(route.params.id);
	return (
		<Screen title="Edit branch" subtitle={source.data?.name} onBack={navigation.goBack}>
			{source.data ? (
				<BranchForm branch={source.data} onSaved={() => navigation.popTo("Branch", route.params)} />
			) : (
				<Placeholder source={source} />
			)}
		</Screen>
	);
};
