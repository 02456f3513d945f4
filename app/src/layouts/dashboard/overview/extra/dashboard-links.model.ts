import type { Dashboard, UnreadThreads } from "@branchwell/contract";

import type { ListFilters } from "../../../common/filters.model";
import type { ComplaintFilters } from "../../../complaints/complaint-list";

export interface DashboardLinks {
	complaints: (filters: ComplaintFilters) => void;
	complaint: (id: string) => void;
	cash: (filters?: ListFilters) => void;
	revenue: () => void;
	unreadChats: (unread: UnreadThreads) => void;
	firstStep: (step: NonNullable<Dashboard["firstStep"]>) => void;
}

export interface DashboardPart {
	figures: Dashboard;
	open: DashboardLinks;
}
