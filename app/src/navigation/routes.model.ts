import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ComparisonFilters } from "../layouts/branches/comparison";
import type { ThreadFilters } from "../layouts/chat/thread-list";
import type { ListFilters } from "../layouts/common/filters.model";
import type { ComplaintFilters } from "../layouts/complaints/complaint-list";

type OneRecord = { id: string };

export type TabRoutes = {
	Dashboard: undefined;
	Branches: undefined;
	Complaints: ComplaintFilters | undefined;
	Chats: ThreadFilters | undefined;
	More: undefined;
};

export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	Account: undefined;
	FilteredComplaints: ComplaintFilters | undefined;
	Complaint: OneRecord;
	NewComplaint: undefined;
	EditComplaint: OneRecord;
	PendingCash: (ListFilters & { cash?: "pending" | "settled" }) | undefined;
	Receipt: OneRecord;
	Revenue: ListFilters | undefined;
	Thread: OneRecord;
	Announcement: undefined;
	Branch: OneRecord;
	NewBranch: undefined;
	EditBranch: OneRecord;
	Compare: ComparisonFilters | undefined;
	Users: ListFilters | undefined;
	Profile: OneRecord;
	NewUser: undefined;
	EditUser: OneRecord;
	Slides: undefined;
	NewSlide: undefined;
	EditSlide: OneRecord;
	SlidePreview: undefined;
};

export type SceneProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
	BottomTabScreenProps<TabRoutes, Name>,
	SceneProps<"Tabs">
>;
