import {
	type CashEntry,
	type CashHolder,
	handoverSchema,
	plural,
	type Receipt,
	sumAmounts,
} from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { TextField } from "../../../components/form-fields.component";
import { FormSheet } from "../../../components/form-frames.component";
import { Fact } from "../../../components/list-row.component";
import { Stack } from "../../../components/stack.component";
import type { Format } from "../../../services/format.service";
import { useSettle } from "../../../store/api/cash.api";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { useFormat } from "../../../store/session/session.hooks";

const noteFormSchema = handoverSchema.pick({ note: true });

const totalOf = (entries: CashEntry[]): string => sumAmounts(entries.map(({ amount }) => amount));

export const describeEntries = (entries: CashEntry[], format: Format): string =>
	`${plural(entries.length, "entry", "entries")} · ${format.money(totalOf(entries))}`;

interface SettleSheetProps {
	/** Each with only their selected entries. */
	holders: CashHolder[];
	onSettled: (receipts: Receipt[]) => void;
	onClose: () => void;
}

export const SettleSheet = ({ onSettled, onClose, ...live }: SettleSheetProps): ReactElement => {
	const format = useFormat();
	const settle = useSettle();
	// What the admin counts is what was on screen when the sheet opened. The server refuses if it has changed.
	const [holders] = useState(live.holders);
	const entries = holders.flatMap((holder) => holder.entries);
	const expectedTotal = totalOf(entries);
	const form = useDraftForm({
		name: `settle/${holders[0]?.userId}`,
		schema: noteFormSchema,
		initial: { note: "" },
		save: ({ note }, { key }) => {
			const versions = Object.fromEntries(entries.map(({ complaintId, version }) => [complaintId, version]));
			const complaintIds = Object.keys(versions);
			// The draft outlives a selection, and another selection is another handover.
			return settle({
				key: `${key} ${complaintIds[0]} ${expectedTotal}`,
				body: { complaintIds, versions, expectedTotal, note },
			});
		},
		onSaved: ({ items }) => onSettled(items),
	});
	const outdated = form.problem?.code === "entries_changed";

	return (
		<FormSheet
			title="Settle cash"
			subtitle="Count it first. Each person gets a receipt."
			submitLabel={outdated ? "Review the entries" : `Received ${format.money(expectedTotal)}`}
			form={outdated ? { ...form, submit: onClose } : form}
			onClose={onClose}
		>
			<Stack gap={6}>
				{holders.map((holder) => (
					<Fact
						key={`${holder.userId} ${holder.branchId}`}
						label={holder.name}
						value={describeEntries(holder.entries, format)}
					/>
				))}
			</Stack>
			<TextField
				control={form.control}
				name="note"
				label="Note (optional)"
				placeholder="Where it was handed over"
			/>
		</FormSheet>
	);
};
