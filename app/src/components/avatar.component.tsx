import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { ReactElement } from "react";
import { View } from "react-native";

import { TOUCH_TARGET } from "./look";
import { Text } from "./text.component";

export const initialsOf = (name: string): string => {
	const [first = [], ...others] = name.split(/\s+/).map((word) => [...word]);
	return `${first[0] ?? ""}${others.at(-1)?.[0] ?? first[1] ?? ""}`.toUpperCase();
};

export const Avatar = ({ name }: { name: string }): ReactElement => (
	<View aria-hidden style={useStyleSheet(themedStyles).avatar}>
		<Text kind="heading" colour="primary" maxFontSizeMultiplier={1.2}>
			{initialsOf(name)}
		</Text>
	</View>
);

const themedStyles = StyleService.create({
	avatar: {
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		borderRadius: TOUCH_TARGET / 2,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: "colour-primary-ground",
	},
});
