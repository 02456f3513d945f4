import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ChoiceProps } from "./choice.model";
import { TOUCH_TARGET } from "./look";
import { UnreadBadge } from "./pill.component";
import { Row } from "./stack.component";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

export const Segmented = <Value extends string>({
	label,
	choices,
	value,
	onChange,
}: ChoiceProps<Value>): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{choices.map((choice) => {
				const chosen = choice.value === value;
				return (
					<Touchable
						key={choice.value}
						role="radio"
						aria-checked={chosen}
						style={styles.target}
						onPress={() => onChange(choice.value)}
					>
						<Row gap={5} style={[styles.segment, chosen && styles.chosen]}>
							<Text kind="strong" colour={chosen ? "on-primary" : "text"} centred>
								{choice.label}
							</Text>
							<UnreadBadge count={choice.unread} />
						</Row>
					</Touchable>
				);
			})}
		</View>
	);
};

const themedStyles = StyleService.create({
	track: {
		flexDirection: "row",
		borderRadius: 24,
		borderWidth: 1,
		borderColor: "colour-line",
		backgroundColor: "colour-card",
	},
	target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
	segment: { flexGrow: 1, justifyContent: "center", borderRadius: 20 },
	chosen: { backgroundColor: "colour-primary" },
});
