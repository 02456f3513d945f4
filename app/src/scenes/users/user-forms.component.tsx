import type { ReactElement } from "react";

import { Placeholder, Screen } from "../../components/screen.component";
import { UserForm } from "../../layouts/users/user-form";
import type { SceneProps } from "../../navigation/routes.model";
import { useProfile } from "../../store/api/users.api";

export const NewUserScene = ({ navigation }: SceneProps<"NewUser">): ReactElement => (
	<Screen title="Add user" onBack={navigation.goBack}>
		<UserForm onSaved={(id) => navigation.replace("Profile", { id })} />
	</Screen>
);

export const EditUserScene = ({ route, navigation }: SceneProps<"EditUser">): ReactElement => {
	const source = useProfile(route.params.id);
	return (
		<Screen title="Edit user" subtitle={source.data?.name} onBack={navigation.goBack}>
			{source.data ? (
				<UserForm user={source.data} onSaved={() => navigation.popTo("Profile", route.params)} />
			) : (
				<Placeholder source={source} />
			)}
		</Screen>
	);
};
