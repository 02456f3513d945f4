import { type ComplaintDetail, isAllowed } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "../../../../components/avatar.component";
import { LinkButton } from "../../../../components/button.component";
import { CallButton } from "../../../../components/call-button.component";
import { Card, RowsCard } from "../../../../components/card.component";
import { ListRow } from "../../../../components/list-row.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useUser } from "../../../../store/session/session.hooks";

export const AssigneeCard = ({
	complaint,
	onAssign,
}: {
	complaint: ComplaintDetail;
	onAssign: () => void;
}): ReactElement => {
	const { status, assigneeName, assigneePhone, assigneeUserId } = complaint;
	const user = useUser();
	if (!assigneeName) {
		// An admin has Assign as the screen's main button; for staff that button takes the job themselves.
		const forColleague = user.role === "staff" && isAllowed("assigned", status, user.role);
		return (
			<RowsCard role="region" aria-label="Assignee">
				<ListRow
					icon="person-outline"
					title="Unassigned"
					end={forColleague && <LinkButton writes label="Choose person" onPress={onAssign} />}
				/>
			</RowsCard>
		);
	}
	return (
		<Card role="region" aria-label="Assignee">
			<Row wrap style={styles.row}>
				<Avatar name={assigneeName} />
				<Stack style={styles.name}>
					<Text kind="caption">Assigned to</Text>
					<Text kind="strong" numberOfLines={2}>
						{assigneeName}
					</Text>
				</Stack>
				<Row>
					{isAllowed("reassign", status, user.role) && (
						<LinkButton writes label="Reassign" onPress={onAssign} />
					)}
					{assigneePhone && assigneeUserId !== user.id ? (
						<CallButton name={assigneeName} phone={assigneePhone} />
					) : null}
				</Row>
			</Row>
		</Card>
	);
};

const styles = StyleSheet.create({
	row: { justifyContent: "flex-end" },
	name: { flexGrow: 1, flexBasis: 96 },
});
