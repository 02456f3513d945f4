import {
	CATEGORY_LABELS,
	type ComplaintDetail,
	type ComplaintEvent,
	describeEvent,
	PAYMENT_METHOD_LABELS,
} from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SectionCard } from "../../../../components/card.component";
import { choicesFrom } from "../../../../components/choice.model";
import { useColours } from "../../../../components/look";
import { STATUS_TONES } from "../../../../components/pill.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import type { Format } from "../../../../services/format.service";
import { useFormat } from "../../../../store/session/session.hooks";

const FIELD_LABELS = choicesFrom({
	customerName: "Name",
	customerPhone: "Phone",
	address: "Address",
	category: "Category",
	description: "Description",
	chargedAmount: "Amount",
	paymentMethod: "Method",
	collectedByName: "Cash taken by",
});

const ENUM_LABELS: Record<string, string> = { ...CATEGORY_LABELS, ...PAYMENT_METHOD_LABELS };

const detailsOf = ({ kind, changes, note }: ComplaintEvent, format: Format): string => {
	const shown = (field: keyof typeof changes, value: string | null): string | undefined => {
		if (value === null) return "nobody";
		if (field === "chargedAmount") return format.money(value);
		return field === "category" || field === "paymentMethod" ? ENUM_LABELS[value] : value;
	};
	const { chargedAmount, paymentMethod, cancelReason } = changes;
	const lines =
		kind === "status"
			? [
					cancelReason?.to,
					chargedAmount && `${shown("chargedAmount", chargedAmount.to)} ${paymentMethod?.to}`,
				]
			: FIELD_LABELS.map(({ value: field, label }) => {
					const change = changes[field];
					return change && `${label}: from ${shown(field, change.from)} to ${shown(field, change.to)}`;
				});
	return [...lines, note].filter(Boolean).join("\n");
};

export const Timeline = ({ complaint }: { complaint: ComplaintDetail }): ReactElement => {
	const format = useFormat();
	const colourOf = useColours();
	return (
		<SectionCard
			title="Timeline"
			aside={<Text kind="caption">Logged {format.dateTime(complaint.createdAt)}</Text>}
		>
			{complaint.events.length === 0 ? (
				<Text colour="hint">Waiting to be assigned.</Text>
			) : (
				<Stack gap={10} role="list">
					{complaint.events.map((event) => {
						const details = detailsOf(event, format);
						const backgroundColor = colourOf(
							event.kind === "status" ? STATUS_TONES[event.toStatus] : "outline",
						);
						return (
							<Row key={event.id} role="listitem" style={styles.event}>
								<View style={[styles.dot, { backgroundColor }]} />
								<Stack grow>
									<Text kind="strong">{describeEvent(event)}</Text>
									{details ? <Text>{details}</Text> : null}
									<Text kind="caption">
										{event.byUserName} · {format.dateTime(event.at)}
									</Text>
								</Stack>
							</Row>
						);
					})}
				</Stack>
			)}
		</SectionCard>
	);
};

const styles = StyleSheet.create({
	event: { alignItems: "flex-start" },
	dot: { width: 10, height: 10, margin: 1, marginTop: 5, borderRadius: 5 },
});
