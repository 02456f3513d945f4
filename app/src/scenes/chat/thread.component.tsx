import type { Thread } from "@branchwell/contract";
import type { ReactElement } from "react";

import { LoadingScreen, Screen } from "../../components/screen.component";
import { ConversationView } from "../../layouts/chat/conversation";
import { SupportMenu } from "../../layouts/chat/support-menu";
import type { SceneProps } from "../../navigation/routes.model";
import { useThread } from "../../store/api/threads.api";
import { useLinks } from "../links.hooks";

const subtitleOf = ({ complaintNumber, branchName, status }: Thread): string =>
	complaintNumber
		? `${status === "resolved" ? "Resolved" : "Customer"} · ${complaintNumber} · ${branchName}`
		: `Head office and everyone at ${branchName}`;

export const ThreadScene = ({ route, navigation }: SceneProps<"Thread">): ReactElement => {
	const { id } = route.params;
	const links = useLinks();
	const source = useThread(id);
	const thread = source.data;
	if (!thread) return <LoadingScreen title="Chat" source={source} onBack={navigation.goBack} />;
	const menu = thread.complaintId ? (
		<SupportMenu thread={thread} complaintId={thread.complaintId} onOpenComplaint={links.complaint} />
	) : null;
	return (
		<Screen title={thread.title} subtitle={subtitleOf(thread)} onBack={navigation.goBack} actions={menu}>
			<ConversationView key={id} thread={thread} onOpenComplaint={links.complaint} />
		</Screen>
	);
};
