import type { ReactElement } from "react";

import { Placeholder, Screen } from "../../components/screen.component";
import { AnnouncementForm } from "../../layouts/chat/announcement";
import type { SceneProps } from "../../navigation/routes.model";
import { useBranchThreads } from "../../store/api/threads.api";

export const AnnouncementScene = ({ navigation }: SceneProps<"Announcement">): ReactElement => {
	const source = useBranchThreads();
	return (
		<Screen title="New announcement" onBack={navigation.goBack}>
			{source.data ? (
				<AnnouncementForm threads={source.data} onSent={navigation.goBack} />
			) : (
				<Placeholder source={source} />
			)}
		</Screen>
	);
};
