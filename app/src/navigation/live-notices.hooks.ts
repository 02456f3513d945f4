import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { notify } from "../components/notice.component";
import { useNews } from "../store/live/live.hooks";
import type { SceneProps } from "./routes.model";

/** Shows a notice, which opens it, for a message in another thread or a job newly given to the user. */
export const useLiveNotices = (): void => {
	const navigation = useNavigation<SceneProps<"Tabs">["navigation"]>();

	const news = useNews();
	useEffect(() => {
		if (!news) return;
		if ("notice" in news) return notify(news.notice);
		if ("assignment" in news) {
			const { number, complaintId } = news.assignment;
			notify(`${number} was assigned to you`, {
				description: "Tap to open it",
				onPress: () => navigation.push("Complaint", { id: complaintId }),
			});
			return;
		}
		const { threadId, senderName, body } = news.message;
		const shown = navigation.getState().routes.at(-1)?.params;
		if (shown && "id" in shown && shown.id === threadId) return;
		notify(`Message from ${senderName}`, {
			description: body,
			onPress: () => navigation.push("Thread", { id: threadId }),
		});
	}, [news, navigation]);
};
