import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import { Icon } from "../../../components/icon.component";

/** A slide's picture, whole and in the same frame as on the customer's page. */
export const SlideImage = ({
	url,
	width = "100%",
}: {
	url: string | null | undefined;
	width?: DimensionValue;
}): ReactElement => (
	<View style={[useStyleSheet(themedStyles).frame, { width }]}>
		{url ? (
			<Image
				source={url}
				contentFit="contain"
				accessibilityLabel="Slide image"
				style={StyleSheet.absoluteFill}
			/>
		) : (
			<Icon name="image-outline" size={24} colour="hint" />
		)}
	</View>
);

const themedStyles = StyleService.create({
	frame: {
		aspectRatio: 4 / 3,
		maxHeight: 300,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: 8,
		backgroundColor: "colour-ground",
	},
});
