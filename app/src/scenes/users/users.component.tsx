import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { FilterButton } from "../../layouts/common/filter-sheet";
import { UserList } from "../../layouts/users/user-list";
import type { SceneProps } from "../../navigation/routes.model";
import { useLinks } from "../links.hooks";

export const UsersScene = ({ route, navigation }: SceneProps<"Users">): ReactElement => {
	const filtered = { filters: route.params ?? {}, onFilter: navigation.setParams };
	return (
		<Screen title="Users" onBack={navigation.goBack} actions={<FilterButton {...filtered} />}>
			<UserList
				{...filtered}
				onOpen={(id) => navigation.navigate("Profile", { id })}
				onOpenJobs={useLinks().jobsOf}
				onNew={() => navigation.navigate("NewUser")}
			/>
		</Screen>
	);
};
