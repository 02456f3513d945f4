import type { ReactElement } from "react";

import { Placeholder, Screen } from "../../components/screen.component";
import { EditComplaintForm, NewComplaintForm } from "../../layouts/complaints/complaint-forms";
import type { SceneProps } from "../../navigation/routes.model";
import { useComplaint } from "../../store/api/complaints.api";
import { useLinks } from "../links.hooks";

export const NewComplaintScene = ({ navigation }: SceneProps<"NewComplaint">): ReactElement => (
	<Screen title="New complaint" onBack={navigation.goBack}>
		<NewComplaintForm
			onOpen={useLinks().complaint}
			onSaved={(id) => navigation.replace("Complaint", { id })}
		/>
	</Screen>
);

export const EditComplaintScene = ({ route, navigation }: SceneProps<"EditComplaint">): ReactElement => {
	const source = useComplaint(route.params.id);
	return (
		<Screen title="Edit details" subtitle={source.data?.number} onBack={navigation.goBack}>
			{source.data ? (
				<EditComplaintForm
					complaint={source.data}
					onSaved={() => navigation.popTo("Complaint", route.params)}
				/>
			) : (
				<Placeholder source={source} />
			)}
		</Screen>
	);
};
