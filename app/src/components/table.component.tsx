import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RowsCard, SectionCard } from "./card.component";
import { Fact } from "./list-row.component";
import { CARD_PADDING, useContentWidth } from "./look";
import { Stack } from "./stack.component";
import { Text } from "./text.component";

const NAME_WIDTH = 84;
const DIGIT_WIDTH = 7;
const CELL_PADDING = 9;

interface TableRow {
	id: string;
	name: string;
	detail?: string;
	cells: string[];
}

interface TableProps {
	label: string;
	/** The first heads the names; the others head figures. */
	columns: string[];
	rows: TableRow[];
}

const RowAsCard = ({
	row: { name, detail, cells },
	headers,
}: {
	row: TableRow;
	headers: string[];
}): ReactElement => (
	<SectionCard title={name} aside={detail ? <Text kind="caption">{detail}</Text> : null}>
		{headers.map((header, column) => (
			<Fact key={header} label={header} value={cells[column] ?? ""} />
		))}
	</SectionCard>
);

/** Names beside figures. A figure is never cut or wrapped: where the columns do not fit, each row is a card. */
export const Table = ({ label, columns: [nameHeader, ...headers], rows }: TableProps): ReactNode => {
	const { fontScale } = useWindowDimensions();
	const room = useContentWidth() - 2 * CARD_PADDING;
	const widths = headers.map((header, column) => {
		const unbroken = [...header.split(" "), ...rows.map(({ cells }) => cells[column] ?? "")];
		return Math.max(...unbroken.map((text) => text.length)) * DIGIT_WIDTH * fontScale + CELL_PADDING;
	});
	if (widths.reduce((sum, width) => sum + width, NAME_WIDTH) > room) {
		return rows.map((row) => <RowAsCard key={row.id} row={row} headers={headers} />);
	}

	const figures = (texts: string[], role: "columnheader" | "cell"): ReactElement[] =>
		texts.map((text, column) => (
			<Text
				key={headers[column]}
				role={role}
				kind={role === "cell" ? "label" : "caption"}
				style={[styles.figure, { width: widths[column] }]}
			>
				{text}
			</Text>
		));
	return (
		<RowsCard role="table" aria-label={label}>
			<View role="row" style={styles.row}>
				<Text role="columnheader" kind="caption" style={styles.name}>
					{nameHeader}
				</Text>
				{figures(headers, "columnheader")}
			</View>
			{rows.map(({ id, name, detail, cells }) => (
				<View key={id} role="row" style={styles.row}>
					<Stack role="rowheader" style={styles.name}>
						<Text kind="strong" numberOfLines={2}>
							{name}
						</Text>
						{detail ? <Text kind="caption">{detail}</Text> : null}
					</Stack>
					{figures(cells, "cell")}
				</View>
			))}
		</RowsCard>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 10 },
	name: { flexGrow: 1, width: NAME_WIDTH },
	figure: { flexGrow: 1, flexShrink: 0, textAlign: "right" },
});
