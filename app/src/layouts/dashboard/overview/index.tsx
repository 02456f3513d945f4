import type { ReactElement } from "react";

import { WhenLoaded } from "../../../components/load-states.component";
import { Body } from "../../../components/screen.component";
import { useDashboard } from "../../../store/api/figures.api";
import { useIsAdmin } from "../../../store/session/session.hooks";
import { AdminOverview, FirstStep } from "./extra/admin-overview.component";
import { ComplaintTiles } from "./extra/complaint-tiles.component";
import type { DashboardLinks } from "./extra/dashboard-links.model";
import { StaffOverview } from "./extra/staff-overview.component";

export type { DashboardLinks };

export const Overview = ({ open }: { open: DashboardLinks }): ReactElement => {
	const dashboard = useDashboard();
	const RoleOverview = useIsAdmin() ? AdminOverview : StaffOverview;
	return (
		<Body source={dashboard}>
			<WhenLoaded source={dashboard}>
				{(figures) => (
					<>
						<FirstStep figures={figures} open={open} />
						<ComplaintTiles figures={figures} open={open} />
						<RoleOverview figures={figures} open={open} />
					</>
				)}
			</WhenLoaded>
		</Body>
	);
};
