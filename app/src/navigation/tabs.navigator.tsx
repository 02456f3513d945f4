import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../components/icon.component";
import { COLUMN, FONTS, useColours } from "../components/look";
import { MoreScene } from "../scenes/account/more.component";
import { BranchesScene } from "../scenes/branches/branches.component";
import { ChatsScene } from "../scenes/chat/chats.component";
import { ComplaintsScene } from "../scenes/complaints/complaints.component";
import { DashboardScene } from "../scenes/dashboard/dashboard.component";
import { useUnreadThreads } from "../store/api/threads.api";
import { useIsAdmin } from "../store/session/session.hooks";
import { sceneLayout } from "./covered-scenes";
import { useLiveNotices } from "./live-notices.hooks";
import type { TabRoutes } from "./routes.model";

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;

const withIcon = (
	name: "grid" | "business" | "construct" | "chatbubbles" | "menu",
): BottomTabNavigationOptions => ({
	tabBarIcon: ({ focused }) => (
		<Icon name={focused ? name : `${name}-outline`} size={24} colour={focused ? "primary" : "hint"} />
	),
});

export const TabsNavigator = (): ReactElement => {
	const colourOf = useColours();
	const { width } = useWindowDimensions();
	const { bottom } = useSafeAreaInsets();
	const { branch = 0, support = 0 } = useUnreadThreads() ?? {};
	const unread = branch + support;
	const badge = unread > 0 && { tabBarBadge: unread, tabBarAccessibilityLabel: `${unread} Chats unread` };
	useLiveNotices();
	return (
		<Tabs.Navigator
			backBehavior="history"
			screenLayout={sceneLayout}
			screenOptions={{
				headerShown: false,
				tabBarLabelPosition: "below-icon",
				tabBarInactiveTintColor: colourOf("hint"),
				tabBarStyle: {
					height: BAR_HEIGHT + bottom,
					paddingTop: 2,
					paddingHorizontal: Math.max(2, (width - COLUMN.maxWidth) / 2),
				},
				tabBarLabelStyle: {
					fontFamily: FONTS.semiBold,
					fontWeight: "normal",
					fontSize: width < 360 ? 10 : 11,
					marginHorizontal: -5,
					maxWidth: 80,
				},
				tabBarBadgeStyle: { fontFamily: FONTS.semiBold, fontSize: 11, color: colourOf("on-primary") },
			}}
		>
			<Tabs.Screen name="Dashboard" component={DashboardScene} options={withIcon("grid")} />
			{useIsAdmin() && (
				<Tabs.Screen name="Branches" component={BranchesScene} options={withIcon("business")} />
			)}
			<Tabs.Screen name="Complaints" component={ComplaintsScene} options={withIcon("construct")} />
			<Tabs.Screen name="Chats" component={ChatsScene} options={{ ...withIcon("chatbubbles"), ...badge }} />
			<Tabs.Screen name="More" component={MoreScene} options={withIcon("menu")} />
		</Tabs.Navigator>
	);
};
