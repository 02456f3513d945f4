import { CATEGORY_LABELS, type Complaint, isOpen, isOverdue } from "@branchwell/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/card.component";
import { Pill, StatusPill } from "../../../components/pill.component";
import { Row, Stack } from "../../../components/stack.component";
import { Text } from "../../../components/text.component";
import { useFormat } from "../../../store/session/session.hooks";

const Age = ({ complaint }: { complaint: Complaint }): ReactElement => {
	const format = useFormat();
	const age = format.age(complaint.createdAt);
	if (isOverdue(complaint, new Date(format.now))) {
		return (
			<View accessible role="img" aria-label={`Overdue, ${age}`}>
				<Pill tone="danger" icon="alert-circle" label={age} />
			</View>
		);
	}
	return <Text kind="caption">{isOpen(complaint.status) ? age : format.day(complaint.createdAt)}</Text>;
};

export const ComplaintSummary = ({
	complaint,
	footnote,
}: {
	complaint: Complaint;
	footnote: string;
}): ReactElement => (
	<Stack gap={2}>
		<Row wrap style={styles.top}>
			<Text kind="label" colour="hint" style={styles.number}>
				{complaint.number}
			</Text>
			<Age complaint={complaint} />
			<StatusPill status={complaint.status} />
		</Row>
		<Text kind="heading" numberOfLines={1}>
			{complaint.customerName}
		</Text>
		<Text numberOfLines={1}>
			{CATEGORY_LABELS[complaint.category]} · {complaint.description}
		</Text>
		<Text kind="caption" numberOfLines={1}>
			{footnote}
		</Text>
	</Stack>
);

interface ComplaintCardProps {
	complaint: Complaint;
	onOpen: (id: string) => void;
}

export const ComplaintCard = memo(function ComplaintCard({
	complaint,
	onOpen,
}: ComplaintCardProps): ReactElement {
	return (
		<Card onPress={() => onOpen(complaint.id)}>
			<ComplaintSummary
				complaint={complaint}
				footnote={`${complaint.branchName} · ${complaint.assigneeName ?? "Unassigned"}`}
			/>
		</Card>
	);
});

const styles = StyleSheet.create({
	top: { marginBottom: 2 },
	number: { flexGrow: 1 },
});
