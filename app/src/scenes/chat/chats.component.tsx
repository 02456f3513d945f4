import { type ReactElement, useState } from "react";

import { IconButton } from "../../components/button.component";
import { Screen } from "../../components/screen.component";
import { SearchToggle } from "../../components/search-field.component";
import { ThreadList } from "../../layouts/chat/thread-list";
import type { TabProps } from "../../navigation/routes.model";
import { useIsAdmin } from "../../store/session/session.hooks";
import { useLinks } from "../links.hooks";

export const ChatsScene = ({ route, navigation }: TabProps<"Chats">): ReactElement => {
	const [searching, setSearching] = useState(false);
	const actions = (
		<>
			<SearchToggle open={searching} onChange={setSearching} />
			{useIsAdmin() && (
				<IconButton
					icon="megaphone-outline"
					label="New announcement"
					onPress={() => navigation.navigate("Announcement")}
				/>
			)}
		</>
	);
	return (
		<Screen title="Chats" actions={actions}>
			<ThreadList
				filters={route.params ?? {}}
				onFilter={navigation.setParams}
				searching={searching}
				onOpen={useLinks().thread}
			/>
		</Screen>
	);
};
