import type { Receipt } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { ActionMenu } from "../../../components/action-sheet.component";
import { Callout } from "../../../components/callout.component";
import { Card, RowsCard } from "../../../components/card.component";
import { Fact, ListRow } from "../../../components/list-row.component";
import type { Loadable } from "../../../components/load-states.component";
import { Pill } from "../../../components/pill.component";
import { Body, Footer } from "../../../components/screen.component";
import { Amount } from "../../../components/text.component";
import { type Format, fullDateLabel } from "../../../services/format.service";
import { useUndoSettlement } from "../../../store/api/cash.api";
import { useCompany, useFormat, useIsAdmin } from "../../../store/session/session.hooks";
import { ReasonSheet } from "../../common/reason-sheet";
import { ShareButtons } from "../../common/share-buttons";
import { TotalCard } from "../../common/total-card";

const factsOf = (receipt: Receipt, format: Format): [label: string, value: string][] => [
	["From", receipt.userName],
	["Branch", receipt.branchName],
	["Received by", receipt.receivedByName],
	["Date", `${fullDateLabel(format.companyDate(receipt.settledAt))}, ${format.time(receipt.settledAt)}`],
	...(receipt.note ? [["Note", receipt.note] satisfies [string, string]] : []),
];

const undoNoticeOf = ({ undoneAt, undoneByName, undoReason }: Receipt, format: Format): string | null =>
	undoneAt && `Undone by ${undoneByName} on ${format.dateTime(undoneAt)}: ${undoReason}`;

const asText = (receipt: Receipt, companyName: string, format: Format): string =>
	[
		`${companyName}: cash receipt ${receipt.number}`,
		undoNoticeOf(receipt, format),
		...factsOf(receipt, format).map((fact) => fact.join(": ")),
		...receipt.entries.map(
			({ number, customerName, amount }) => `${number} ${customerName}: ${format.money(amount)}`,
		),
		`Total: ${format.money(receipt.total)}`,
	]
		.filter(Boolean)
		.join("\n");

export const ReceiptMenu = ({
	receipt: { id, number, userName, total, undoneAt },
}: {
	receipt: Receipt;
}): ReactElement => {
	const amount = useFormat().money(total);
	const undoSettlement = useUndoSettlement();
	const [undoing, setUndoing] = useState(false);
	return (
		<>
			{useIsAdmin() && !undoneAt && (
				<ActionMenu
					title={`Receipt ${number}`}
					actions={[
						{
							label: "Undo settlement",
							icon: "arrow-undo-outline",
							danger: true,
							writes: true,
							onPress: () => setUndoing(true),
						},
					]}
				/>
			)}
			{undoing && (
				<ReasonSheet
					title={`Undo ${number}`}
					hint={`The receipt stays, marked undone, and the cash is pending under ${userName} again.`}
					submitLabel={`Undo · ${amount}`}
					draftName={`undo/${id}`}
					onSave={(reason, { key }) => undoSettlement({ id, key, body: { reason } })}
					onClose={() => setUndoing(false)}
				/>
			)}
		</>
	);
};

interface ReceiptDetailsProps {
	receipt: Receipt;
	source: Loadable<unknown>;
	onOpenComplaint: (id: string) => void;
}

export const ReceiptDetails = ({ receipt, source, onOpenComplaint }: ReceiptDetailsProps): ReactElement => {
	const format = useFormat();
	const text = asText(receipt, useCompany().name, format);
	const undoNotice = undoNoticeOf(receipt, format);
	return (
		<>
			<Body source={source}>
				{undoNotice ? <Callout tone="warning" message={undoNotice} /> : null}
				<TotalCard label="Total" amount={receipt.total}>
					{undoNotice ? (
						<Pill tone="neutral" label="Undone" />
					) : (
						<Pill tone="success" icon="checkmark-circle" label="Handed over" />
					)}
				</TotalCard>
				<Card gap={8}>
					{factsOf(receipt, format).map(([label, value]) => (
						<Fact key={label} label={label} value={value} />
					))}
				</Card>
				<RowsCard>
					{receipt.entries.map(({ complaintId, customerName, number, amount }) => (
						<ListRow
							key={complaintId}
							strong
							title={customerName}
							detail={number}
							end={<Amount>{format.money(amount)}</Amount>}
							onPress={() => onOpenComplaint(complaintId)}
						/>
					))}
				</RowsCard>
			</Body>
			<Footer>
				<ShareButtons what="Receipt" text={text} />
			</Footer>
		</>
	);
};
