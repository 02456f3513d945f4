import { type ComplaintDetail, PAYMENT_METHOD_LABELS } from "@branchwell/contract";
import type { ReactNode } from "react";

import { LinkButton } from "../../../../components/button.component";
import { Divider, SectionCard } from "../../../../components/card.component";
import { Pill } from "../../../../components/pill.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useFormat } from "../../../../store/session/session.hooks";

interface PaymentCardProps {
	complaint: ComplaintDetail;
	onOpenReceipt: (id: string) => void;
}

export const PaymentCard = ({ complaint, onOpenReceipt }: PaymentCardProps): ReactNode => {
	const { chargedAmount, paymentMethod, collectedByName, settlementId, settledAt } = complaint;
	const format = useFormat();
	if (!chargedAmount || !paymentMethod) return null;
	const handover = settlementId ? (
		<Pill tone="success" label="Handed over" />
	) : (
		<Pill tone="warning" label="Not yet handed over" />
	);
	return (
		<SectionCard title="Payment" aside={paymentMethod === "cash" && handover}>
			<Stack>
				<Text kind="figure">{format.money(chargedAmount)}</Text>
				<Text colour="hint">
					{PAYMENT_METHOD_LABELS[paymentMethod]}
					{collectedByName && `, taken by ${collectedByName}`}
				</Text>
			</Stack>
			{settlementId && settledAt ? (
				<>
					<Divider />
					<Row>
						<Stack grow>
							<Text>Handed to {complaint.settledByName}</Text>
							<Text kind="caption">
								{[format.dateTime(settledAt), complaint.settlementNote].filter(Boolean).join(" · ")}
							</Text>
						</Stack>
						<LinkButton label="Receipt" onPress={() => onOpenReceipt(settlementId)} />
					</Row>
				</>
			) : null}
		</SectionCard>
	);
};
