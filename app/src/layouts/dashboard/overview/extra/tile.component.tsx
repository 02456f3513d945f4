import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "../../../../components/card.component";
import { GAP, useContentWidth } from "../../../../components/look";

const TILE_PADDING = 11;

interface TileProps {
	onPress: () => void;
	children: ReactNode;
}

export const Tile = ({ onPress, children }: TileProps): ReactElement => (
	<Card style={styles.tile} onPress={onPress}>
		<View style={styles.toEdge}>{children}</View>
	</Card>
);

/** Tiles share a row equally, and take a row each when the widest text, in points, would not fit. */
export const Tiles = ({ widest, children }: { widest: number; children: ReactNode }): ReactElement => {
	const { fontScale } = useWindowDimensions();
	const room = (useContentWidth() + GAP) / Children.count(children) - GAP - TILE_PADDING - 4;
	const abreast = widest * fontScale <= room;
	return (
		<View style={[styles.tiles, abreast && styles.abreast]}>
			{Children.map(children, (tile) => (
				<View style={abreast && styles.share}>{tile}</View>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	tiles: { gap: GAP },
	abreast: { flexDirection: "row" },
	share: { flex: 1 },
	tile: { flexGrow: 1, paddingHorizontal: TILE_PADDING, paddingVertical: 10 },
	toEdge: { marginRight: -TILE_PADDING },
});
