import { CASH_GRACE_DAYS, type CashEntry, type CashHolder, plural } from "@branchwell/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Divider } from "../../../../components/card.component";
import { CARD_PADDING, CARD_RADIUS, GAP } from "../../../../components/look";
import { Pill } from "../../../../components/pill.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Amount, Text } from "../../../../components/text.component";
import { Checkbox } from "../../../../components/toggles.component";
import { Touchable } from "../../../../components/touchable.component";
import { useFormat, useUser } from "../../../../store/session/session.hooks";

/** A holder's card is cut into rows, so that only the entries in view are mounted. */
type CashRow = { id: string; holder: CashHolder; entry?: CashEntry };

export const toCashRows = (holders: CashHolder[]): CashRow[] =>
	holders.flatMap((holder) => [
		{ id: `${holder.userId} ${holder.branchId}`, holder },
		...holder.entries.map((entry) => ({ id: entry.complaintId, holder, entry })),
	]);

interface CashSelection {
	ids: ReadonlySet<string>;
	change: (entries: CashEntry[], selected: boolean) => void;
}

const SelectBox = ({
	label,
	entries,
	selection,
}: {
	label: string;
	entries: CashEntry[];
	selection: CashSelection;
}): ReactElement => {
	const count = entries.filter(({ complaintId }) => selection.ids.has(complaintId)).length;
	const checked = count === entries.length || (count > 0 && "mixed");
	return (
		<Checkbox label={label} checked={checked} onChange={(selected) => selection.change(entries, selected)} />
	);
};

const HolderLine = ({ holder }: { holder: CashHolder }): ReactElement => (
	<Row grow wrap role="heading" aria-level={2} style={themedStyles.line}>
		<Stack style={themedStyles.words}>
			<Text kind="heading" numberOfLines={2}>
				{holder.name}
				{useUser().id === holder.userId && " (you)"}
			</Text>
			<Text kind="caption" numberOfLines={2}>
				{holder.branchName} · {plural(holder.entries.length, "entry", "entries")}
			</Text>
		</Stack>
		{!holder.active && <Pill tone="danger" label="Disabled" />}
		<Amount kind="title">{useFormat().money(holder.total)}</Amount>
	</Row>
);

const EntryLine = ({ entry, onOpen }: { entry: CashEntry; onOpen: (id: string) => void }): ReactElement => {
	const age = entry.ageDays === 0 ? "Today" : plural(entry.ageDays, "day");
	return (
		<Touchable style={themedStyles.entry} onPress={() => onOpen(entry.complaintId)}>
			<Row wrap style={themedStyles.line}>
				<Stack style={themedStyles.words}>
					<Text kind="strong" numberOfLines={1}>
						{entry.customerName}
					</Text>
					<Text kind="caption">{entry.number}</Text>
				</Stack>
				{entry.ageDays > CASH_GRACE_DAYS ? (
					<Pill tone="warning" icon="warning" label={age} />
				) : (
					<Text kind="caption">{age}</Text>
				)}
				<View style={themedStyles.amount}>
					<Amount>{useFormat().money(entry.amount)}</Amount>
				</View>
			</Row>
		</Touchable>
	);
};

interface CashRowProps {
	row: CashRow;
	/** Only admins select. */
	selection: CashSelection | undefined;
	onOpen: (complaintId: string) => void;
}

export const CashRowView = ({ row: { holder, entry }, selection, onOpen }: CashRowProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const label = entry ? `Select ${entry.number}` : `Select all of ${holder.name}`;
	return (
		<View style={[styles.slice, !entry && styles.top, entry === holder.entries.at(-1) && styles.bottom]}>
			{entry && <Divider />}
			<Row gap={0} style={selection && styles.selectable}>
				{selection && (
					<SelectBox label={label} entries={entry ? [entry] : holder.entries} selection={selection} />
				)}
				{entry ? <EntryLine entry={entry} onOpen={onOpen} /> : <HolderLine holder={holder} />}
			</Row>
		</View>
	);
};

const themedStyles = StyleService.create({
	slice: {
		paddingHorizontal: CARD_PADDING,
		borderLeftWidth: 1,
		borderRightWidth: 1,
		borderColor: "colour-line",
		backgroundColor: "colour-card",
	},
	top: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
	bottom: {
		marginBottom: GAP,
		borderBottomWidth: 1,
		borderBottomLeftRadius: CARD_RADIUS,
		borderBottomRightRadius: CARD_RADIUS,
	},
	selectable: { marginLeft: -10 },
	entry: { flex: 1 },
	line: { paddingVertical: 11, justifyContent: "flex-end" },
	words: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
	amount: { minWidth: 62, alignItems: "flex-end" },
});
