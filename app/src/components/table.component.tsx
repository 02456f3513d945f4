import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { RowsCard } from "./card.component";
import { Stack } from "./stack.component";
import { Text } from "./text.component";

const NAME_WIDTH = 84;
const DIGIT_WIDTH = 7;
const CELL_PADDING = 9;

interface TableProps {
	label: string;
	/** The first heads the names; the others head figures. */
	columns: string[];
	rows: { id: string; name: string; detail?: string; cells: string[] }[];
}

/** Names beside figures. A figure is never cut or wrapped: a table too wide for the phone scrolls sideways. */
export const Table = ({ label, columns: [nameHeader, ...headers], rows }: TableProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const { fontScale } = useWindowDimensions();
	const widths = headers.map((header, column) => {
		const unbroken = [...header.split(" "), ...rows.map(({ cells }) => cells[column] ?? "")];
		return Math.max(...unbroken.map((text) => text.length)) * DIGIT_WIDTH * fontScale + CELL_PADDING;
	});
	const leastWidth = widths.reduce((sum, width) => sum + width, NAME_WIDTH);
	return (
		<RowsCard>
			<ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scroller}>
				<View role="table" aria-label={label} style={[styles.scroller, { width: leastWidth }]}>
					<View role="row" style={styles.row}>
						<Text role="columnheader" kind="caption" style={styles.name}>
							{nameHeader}
						</Text>
						{headers.map((header, column) => (
							<Text
								key={header}
								role="columnheader"
								kind="caption"
								style={[styles.figure, { width: widths[column] }]}
							>
								{header}
							</Text>
						))}
					</View>
					{rows.map(({ id, name, detail, cells }) => (
						<View key={id} role="row" style={[styles.row, styles.ruled]}>
							<Stack role="rowheader" style={styles.name}>
								<Text kind="strong" numberOfLines={2}>
									{name}
								</Text>
								{detail ? <Text kind="caption">{detail}</Text> : null}
							</Stack>
							{cells.map((cell, column) => (
								<Text
									key={headers[column]}
									role="cell"
									kind="label"
									style={[styles.figure, { width: widths[column] }]}
								>
									{cell}
								</Text>
							))}
						</View>
					))}
				</View>
			</ScrollView>
		</RowsCard>
	);
};

const themedStyles = StyleService.create({
	scroller: { flexGrow: 1 },
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 10 },
	name: { flexGrow: 1, width: NAME_WIDTH },
	ruled: { borderTopWidth: 1, borderColor: "colour-line" },
	figure: { flexGrow: 1, flexShrink: 0, textAlign: "right" },
});
