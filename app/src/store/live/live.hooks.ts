import { useIsFocused } from "@react-navigation/native";

import { useFormat } from "../session/session.hooks";
import { useAppSelector } from "../store";
import type { News } from "./connection.slice";

export const useIsOnScreen = (): boolean => {
	const inForeground = useAppSelector((state) => state.connection.inForeground);
	return useIsFocused() && inForeground;
};

export const useIsOnline = (): boolean => useAppSelector((state) => state.connection.online ?? true);

export const useNews = (): News | undefined => useAppSelector((state) => state.connection.news);

/** What the banner says, or nothing while online. */
export const useOfflineNotice = (): string | undefined => {
	const format = useFormat();
	const online = useIsOnline();
	const savedAt = useAppSelector(
		(state) => Math.min(...Object.values(state.connection.shown)) + state.session.clockOffset,
	);
	if (online) return undefined;
	if (savedAt === Infinity) return "Offline. Trying to reconnect.";
	const when = format.isToday(savedAt) ? `at ${format.time(savedAt)}` : `on ${format.dateTime(savedAt)}`;
	return `Offline. Showing what was saved ${when}.`;
};
