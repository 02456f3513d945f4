import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./icon.component";
import { type Colour, GAP } from "./look";
import { Row, Stack } from "./stack.component";
import { Text } from "./text.component";
import { Touchable, type TouchableProps } from "./touchable.component";

interface ListRowProps extends Pick<TouchableProps, "onPress" | "disabled" | "role" | "aria-checked"> {
	title: string;
	detail?: string | null;
	icon?: IconName;
	colour?: Colour;
	strong?: boolean;
	/** What stands at the end. A row that can be tapped has an arrow there unless told otherwise. */
	end?: ReactNode;
}

export const ListRow = ({
	title,
	detail,
	icon,
	colour,
	strong,
	end,
	...touch
}: ListRowProps): ReactElement => {
	const Frame = touch.onPress ? Touchable : View;
	return (
		<Frame style={styles.row} {...touch}>
			{icon && <Icon name={icon} colour={colour} />}
			<Stack grow gap={1} style={styles.words}>
				<Text kind={strong ? "strong" : "body"} colour={colour}>
					{title}
				</Text>
				{detail ? <Text kind="caption">{detail}</Text> : null}
			</Stack>
			{end === undefined ? touch.onPress && <Icon name="chevron-forward" size={18} colour="hint" /> : end}
		</Frame>
	);
};

/** A label and its value on one line, which a screen reader says together. */
export const Fact = ({ label, value }: { label: string; value: string | number }): ReactElement => (
	<Row spread wrap accessible role="group" aria-label={`${label}: ${value}`}>
		<Text colour="hint">{label}</Text>
		<Text kind="strong">{value}</Text>
	</Row>
);

const styles = StyleSheet.create({
	row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: GAP },
	words: { paddingVertical: 11 },
});
