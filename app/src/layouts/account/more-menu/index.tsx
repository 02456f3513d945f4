import type { ReactElement } from "react";

import { RowsCard } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { Body } from "../../../components/screen.component";
import { useUser } from "../../../store/session/session.hooks";

type MoreDestination = "PendingCash" | "Revenue" | "Users" | "Slides" | "Account";

export const MoreMenu = ({ onOpen }: { onOpen: (destination: MoreDestination) => void }): ReactElement => {
	const user = useUser();
	return (
		<Body>
			<RowsCard>
				<ListRow
					strong
					icon="cash-outline"
					title="Pending cash"
					detail="Cash not yet handed over, and receipts"
					onPress={() => onOpen("PendingCash")}
				/>
				<ListRow
					strong
					icon="bar-chart-outline"
					title="Revenue"
					detail="Totals and shares for a period"
					onPress={() => onOpen("Revenue")}
				/>
			</RowsCard>
			{user.role === "admin" && (
				<RowsCard>
					<ListRow
						strong
						icon="people-outline"
						title="Users"
						detail="Administrators and staff"
						onPress={() => onOpen("Users")}
					/>
					<ListRow
						strong
						icon="images-outline"
						title="Onboarding content"
						detail="The steps that customers see"
						onPress={() => onOpen("Slides")}
					/>
				</RowsCard>
			)}
			<RowsCard>
				<ListRow
					strong
					icon="person-circle-outline"
					title="Account"
					detail={user.email}
					onPress={() => onOpen("Account")}
				/>
			</RowsCard>
		</Body>
	);
};
