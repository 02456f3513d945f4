import type { ReactElement } from "react";

import { IconButton } from "../../components/button.component";
import { Placeholder, Screen } from "../../components/screen.component";
import { StaffProfile } from "../../layouts/users/staff-profile";
import type { SceneProps } from "../../navigation/routes.model";
import { useProfile } from "../../store/api/users.api";
import { useLinks } from "../links.hooks";

export const ProfileScene = ({ route, navigation }: SceneProps<"Profile">): ReactElement => {
	const links = useLinks();
	const source = useProfile(route.params.id);
	const edit = (
		<IconButton
			icon="create-outline"
			label="Edit"
			onPress={() => navigation.navigate("EditUser", route.params)}
		/>
	);
	return (
		<Screen
			title="Profile"
			subtitle={source.data?.name}
			onBack={navigation.goBack}
			actions={source.data && edit}
		>
			{source.data ? (
				<StaffProfile profile={source.data} onOpenComplaint={links.complaint} onOpenJobs={links.jobsOf} />
			) : (
				<Placeholder source={source} />
			)}
		</Screen>
	);
};
