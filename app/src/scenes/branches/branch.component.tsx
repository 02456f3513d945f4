import type { ReactElement } from "react";

import { IconButton } from "../../components/button.component";
import { LoadingScreen, Screen } from "../../components/screen.component";
import { BranchDetails } from "../../layouts/branches/branch-detail";
import type { SceneProps } from "../../navigation/routes.model";
import { useBranch } from "../../store/api/branches.api";
import { useLinks } from "../links.hooks";

export const BranchScene = ({ route, navigation }: SceneProps<"Branch">): ReactElement => {
	const { id } = route.params;
	const links = useLinks();
	const source = useBranch(id);
	const branch = source.data;
	if (!branch) return <LoadingScreen title="Branch" source={source} onBack={navigation.goBack} />;

	const edit = (
		<IconButton
			icon="create-outline"
			label="Edit"
			onPress={() => navigation.navigate("EditBranch", { id })}
		/>
	);
	return (
		<Screen
			title={branch.name}
			subtitle={`${branch.code} · ${branch.city}`}
			onBack={navigation.goBack}
			actions={edit}
		>
			<BranchDetails
				branch={branch}
				source={source}
				onOpenComplaints={() => links.complaints({ branchId: id, branchName: branch.name })}
				onOpenThread={links.thread}
				onCompare={() => navigation.navigate("Compare", { ids: id })}
			/>
		</Screen>
	);
};
