import { type ComplaintDetail, isOverdue, plural } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "../../../../components/button.component";
import { CallButton } from "../../../../components/call-button.component";
import { RowsCard } from "../../../../components/card.component";
import { ListRow } from "../../../../components/list-row.component";
import { copyText, notifyProblem } from "../../../../components/notice.component";
import { Pill, StatusPill } from "../../../../components/pill.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useOpenSupportThread } from "../../../../store/api/threads.api";
import { useTask } from "../../../../store/forms/task.hooks";
import { useFormat } from "../../../../store/session/session.hooks";

interface CustomerCardProps {
	complaint: ComplaintDetail;
	onOpenThread: (id: string) => void;
	onOpenHistory: () => void;
}

export const CustomerCard = ({ complaint, onOpenThread, onOpenHistory }: CustomerCardProps): ReactElement => {
	const { customerName, customerPhone, address, earlierComplaints } = complaint;
	const format = useFormat();
	const openSupportThread = useOpenSupportThread();
	const { run, busy } = useTask();
	const message = (): void =>
		void run(async () => onOpenThread((await openSupportThread(complaint.id)).id)).then(notifyProblem);

	return (
		<RowsCard role="region" aria-label="Customer">
			<Stack gap={8} style={styles.head}>
				<Row wrap>
					<StatusPill status={complaint.status} />
					{isOverdue(complaint, new Date(format.now)) && (
						<Pill
							tone="danger"
							icon="alert-circle"
							label={`Overdue · ${format.age(complaint.createdAt, true)}`}
						/>
					)}
				</Row>
				<Row spread wrap style={styles.contact}>
					<Stack style={styles.name}>
						<Text kind="title">{customerName}</Text>
						<Text selectable>{customerPhone}</Text>
					</Stack>
					<Row>
						<IconButton
							icon="chatbubble"
							look="tinted"
							label="Message customer"
							disabled={busy}
							onPress={message}
						/>
						<CallButton name={customerName} phone={customerPhone} />
					</Row>
				</Row>
			</Stack>
			<ListRow
				icon="location-outline"
				title={address}
				end={
					<IconButton
						icon="copy-outline"
						label="Copy address"
						style={styles.copy}
						onPress={() => copyText("Address", address)}
					/>
				}
			/>
			<ListRow title={complaint.description} />
			{earlierComplaints > 0 && (
				<ListRow
					icon="time-outline"
					title={plural(earlierComplaints, "earlier complaint")}
					onPress={onOpenHistory}
				/>
			)}
		</RowsCard>
	);
};

const styles = StyleSheet.create({
	contact: { rowGap: 8 },
	name: { maxWidth: "100%" },
	head: { paddingVertical: 12 },
	copy: { marginRight: -11 },
});
