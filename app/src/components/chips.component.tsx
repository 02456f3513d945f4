import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";

import type { ChoiceProps } from "./choice.model";
import { Icon, type IconName } from "./icon.component";
import { GUTTER, TOUCH_TARGET } from "./look";
import { Row } from "./stack.component";
import { Text } from "./text.component";
import { Touchable, type TouchableProps } from "./touchable.component";

const CHIP_GAP = 8;
const FURTHEST_CHOSEN = 190;

interface ChipProps extends TouchableProps {
	label: string;
	filled: boolean;
	icon?: IconName;
}

export const Chip = ({ label, filled, icon, ...props }: ChipProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const colour = filled ? "on-primary" : "text";
	return (
		<Touchable style={styles.target} {...props}>
			<Row gap={4} style={[styles.chip, filled && styles.filled]}>
				<Text kind="strong" colour={colour} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				{icon && <Icon name={icon} size={16} colour={colour} />}
			</Row>
		</Touchable>
	);
};

const chipsOf = <Value extends string>(
	{ choices, value, onChange }: ChoiceProps<Value>,
	onPlaced?: (value: Value, x: number) => void,
): ReactElement[] =>
	choices.map((choice) => (
		<Chip
			key={choice.value}
			role="radio"
			aria-checked={choice.value === value}
			filled={choice.value === value}
			label={choice.label}
			onPress={() => onChange(choice.value)}
			onLayout={onPlaced && (({ nativeEvent }) => onPlaced(choice.value, nativeEvent.layout.x))}
		/>
	));

export const Chips = <Value extends string>(props: ChoiceProps<Value>): ReactElement => (
	<Row wrap gap={CHIP_GAP} role="radiogroup" aria-label={props.label}>
		{chipsOf(props)}
	</Row>
);

/** One line of chips that scrolls from edge to edge, and keeps the chosen one in view. */
export const ChipStrip = <Value extends string>(props: ChoiceProps<Value>): ReactElement => {
	const strip = useRef<ScrollView>(null);
	const [places, setPlaces] = useState<Partial<Record<string, number>>>({});
	const chosenPlace = places[props.value ?? ""] ?? 0;
	useEffect(() => strip.current?.scrollTo({ x: Math.max(0, chosenPlace - FURTHEST_CHOSEN) }), [chosenPlace]);
	return (
		<ScrollView
			ref={strip}
			horizontal
			role="radiogroup"
			aria-label={props.label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={themedStyles.strip}
			contentContainerStyle={themedStyles.stripContent}
		>
			{chipsOf(props, (value, x) => setPlaces((known) => ({ ...known, [value]: x })))}
		</ScrollView>
	);
};

const themedStyles = StyleService.create({
	target: { minHeight: TOUCH_TARGET, maxWidth: 280, justifyContent: "center" },
	chip: {
		minHeight: 34,
		paddingHorizontal: 13,
		borderRadius: 20,
		borderWidth: 1,
		borderColor: "colour-line",
		backgroundColor: "colour-card",
	},
	filled: { borderColor: "colour-primary", backgroundColor: "colour-primary" },
	label: { fontSize: 13 },
	strip: { flexGrow: 0, marginHorizontal: -GUTTER },
	stripContent: { gap: CHIP_GAP, paddingHorizontal: GUTTER },
});
