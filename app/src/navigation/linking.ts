import type { LinkingOptions } from "@react-navigation/native";

import type { StackRoutes } from "./routes.model";

export const LINKING: LinkingOptions<StackRoutes> = {
	prefixes: ["branchwell://"],
	config: {
		path: "app",
		// A screen opened from a link has the tabs beneath it, so Back leads somewhere.
		initialRouteName: "Tabs",
		screens: {
			Tabs: {
				screens: {
					Dashboard: "dashboard",
					Branches: "branches",
					Complaints: "complaints",
					Chats: "chats",
					More: "more",
				},
			},
			Account: "account",
			FilteredComplaints: "complaints/filtered",
			NewComplaint: "complaints/new",
			Complaint: "complaints/:id",
			EditComplaint: "complaints/:id/edit",
			PendingCash: "cash",
			Receipt: "receipts/:id",
			Revenue: "revenue",
			Announcement: "chats/announcement",
			Thread: "chats/:id",
			NewBranch: "branches/new",
			Compare: "branches/compare",
			Branch: "branches/:id",
			EditBranch: "branches/:id/edit",
			Users: "users",
			NewUser: "users/new",
			Profile: "users/:id",
			EditUser: "users/:id/edit",
			Slides: "slides",
			NewSlide: "slides/new",
			SlidePreview: "slides/preview",
			EditSlide: "slides/:id",
		},
	},
};
