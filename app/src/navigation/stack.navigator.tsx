import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { AccountScene } from "../scenes/account/account.component";
import { BranchScene } from "../scenes/branches/branch.component";
import { EditBranchScene, NewBranchScene } from "../scenes/branches/branch-forms.component";
import { CompareScene } from "../scenes/branches/compare.component";
import { PendingCashScene } from "../scenes/cash/pending-cash.component";
import { ReceiptScene } from "../scenes/cash/receipt.component";
import { AnnouncementScene } from "../scenes/chat/announcement.component";
import { ThreadScene } from "../scenes/chat/thread.component";
import { ComplaintScene } from "../scenes/complaints/complaint.component";
import { EditComplaintScene, NewComplaintScene } from "../scenes/complaints/complaint-forms.component";
import { FilteredComplaintsScene } from "../scenes/complaints/complaints.component";
import { EditSlideScene, NewSlideScene } from "../scenes/onboarding/slide-forms.component";
import { SlidePreviewScene } from "../scenes/onboarding/slide-preview.component";
import { SlidesScene } from "../scenes/onboarding/slides.component";
import { RevenueScene } from "../scenes/revenue/revenue.component";
import { ProfileScene } from "../scenes/users/profile.component";
import { EditUserScene, NewUserScene } from "../scenes/users/user-forms.component";
import { UsersScene } from "../scenes/users/users.component";
import { useIsAdmin } from "../store/session/session.hooks";
import { PRESENTATION, sceneLayout } from "./covered-scenes";
import type { StackRoutes } from "./routes.model";
import { TabsNavigator } from "./tabs.navigator";

const Scenes = createNativeStackNavigator<StackRoutes>();

export const StackNavigator = (): ReactElement => (
	<Scenes.Navigator
		screenLayout={sceneLayout}
		screenOptions={{ headerShown: false, presentation: PRESENTATION }}
	>
		<Scenes.Screen name="Tabs" component={TabsNavigator} />
		<Scenes.Screen name="Account" component={AccountScene} />
		<Scenes.Screen name="FilteredComplaints" component={FilteredComplaintsScene} />
		<Scenes.Screen name="Complaint" component={ComplaintScene} />
		<Scenes.Screen name="PendingCash" component={PendingCashScene} />
		<Scenes.Screen name="Receipt" component={ReceiptScene} />
		<Scenes.Screen name="Revenue" component={RevenueScene} />
		<Scenes.Screen name="Thread" component={ThreadScene} />
		{useIsAdmin() && (
			<Scenes.Group>
				<Scenes.Screen name="NewComplaint" component={NewComplaintScene} />
				<Scenes.Screen name="EditComplaint" component={EditComplaintScene} />
				<Scenes.Screen name="Announcement" component={AnnouncementScene} />
				<Scenes.Screen name="Branch" component={BranchScene} />
				<Scenes.Screen name="NewBranch" component={NewBranchScene} />
				<Scenes.Screen name="EditBranch" component={EditBranchScene} />
				<Scenes.Screen name="Compare" component={CompareScene} />
				<Scenes.Screen name="Users" component={UsersScene} />
				<Scenes.Screen name="Profile" component={ProfileScene} />
				<Scenes.Screen name="NewUser" component={NewUserScene} />
				<Scenes.Screen name="EditUser" component={EditUserScene} />
				<Scenes.Screen name="Slides" component={SlidesScene} />
				<Scenes.Screen name="NewSlide" component={NewSlideScene} />
				<Scenes.Screen name="EditSlide" component={EditSlideScene} />
				<Scenes.Screen name="SlidePreview" component={SlidePreviewScene} />
			</Scenes.Group>
		)}
	</Scenes.Navigator>
);
