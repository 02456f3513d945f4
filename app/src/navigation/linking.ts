import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";

import { withKnownParameters } from "./link-parameters";
import type { StackRoutes } from "./routes.model";

const ID = ":id([0-9a-f-]{36})";

export const LINKING: LinkingOptions<StackRoutes> = {
	prefixes: ["branchwell://"],
	getStateFromPath: (address, options) => getStateFromPath(withKnownParameters(address), options),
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
			Complaint: `complaints/${ID}`,
			EditComplaint: `complaints/${ID}/edit`,
			PendingCash: "cash",
			Receipt: `receipts/${ID}`,
			Revenue: "revenue",
			Announcement: "chats/announcement",
			Thread: `chats/${ID}`,
			NewBranch: "branches/new",
			Compare: "branches/compare",
			Branch: `branches/${ID}`,
			EditBranch: `branches/${ID}/edit`,
			Users: "users",
			NewUser: "users/new",
			Profile: `users/${ID}`,
			EditUser: `users/${ID}/edit`,
			Slides: "slides",
			NewSlide: "slides/new",
			SlidePreview: "slides/preview",
			EditSlide: `slides/${ID}`,
		},
	},
};
