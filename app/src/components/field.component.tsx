import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon.component";
import { InputBox, type InputBoxProps } from "./input-box.component";
import { GUTTER } from "./look";
import { Row } from "./stack.component";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

interface Notes {
	error?: string;
	hint?: string;
	counter?: string;
}

export const FieldNotes = ({ error, hint, counter }: Notes): ReactNode =>
	Boolean(error ?? hint ?? counter) && (
		<Row style={themedStyles.notes}>
			<Text
				grow
				kind="caption"
				colour={error ? "danger" : "hint"}
				role={error ? "alert" : undefined}
				aria-live="polite"
			>
				{error ?? hint}
			</Text>
			{counter ? <Text kind="caption">{counter}</Text> : null}
		</Row>
	);

interface FieldFrameProps extends Notes {
	label: string;
	focused?: boolean;
	children: ReactNode;
}

/** Sets a label on its field's border, and the error or hint beneath. */
export const FieldFrame = ({ label, focused, children, ...notes }: FieldFrameProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const restingColour = focused ? "primary" : "hint";
	return (
		<View style={styles.frame}>
			{children}
			<Text
				aria-hidden
				kind="label"
				colour={notes.error ? "danger" : restingColour}
				numberOfLines={1}
				maxFontSizeMultiplier={1.3}
				style={styles.label}
			>
				{label}
			</Text>
			<FieldNotes {...notes} />
		</View>
	);
};

export interface FieldProps extends Notes, InputBoxProps {
	label: string;
}

export const Field = ({ label, error, hint, counter, style, ...props }: FieldProps): ReactElement => {
	const [focused, setFocused] = useState(false);
	return (
		<FieldFrame label={label} focused={focused} error={error} hint={hint} counter={counter}>
			<InputBox
				aria-label={label}
				invalid={Boolean(error)}
				style={[themedStyles.text, props.multiline && themedStyles.multiline, style]}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				{...props}
			/>
		</FieldFrame>
	);
};

interface FieldButtonProps extends Notes {
	label: string;
	value: string | null | undefined;
	placeholder?: string;
	icon?: IconName;
	onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export const FieldButton = ({
	label,
	value,
	placeholder = "Choose",
	icon = "chevron-down",
	onPress,
	...notes
}: FieldButtonProps): ReactElement => (
	<FieldFrame label={label} {...notes}>
		<Touchable
			aria-label={`${label}: ${value ?? placeholder}`}
			style={useStyleSheet(themedStyles).button}
			onPress={onPress}
		>
			<Text grow colour={value ? "text" : "hint"} numberOfLines={1} style={themedStyles.value}>
				{value ?? placeholder}
			</Text>
			<Icon name={icon} size={18} colour="hint" />
		</Touchable>
	</FieldFrame>
);

const themedStyles = StyleService.create({
	frame: { paddingTop: 8 },
	label: {
		position: "absolute",
		top: 0,
		left: 12,
		maxWidth: "90%",
		paddingHorizontal: 4,
		backgroundColor: "colour-card",
		pointerEvents: "none",
	},
	notes: { paddingHorizontal: 4, paddingTop: 4, alignItems: "flex-start" },

	text: { minHeight: 50 },
	multiline: { minHeight: 94, maxHeight: 182, paddingVertical: 14, textAlignVertical: "top" },
	value: { fontSize: 16 },
	button: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingHorizontal: GUTTER,
		borderRadius: 8,
		borderWidth: 1,
		borderColor: "colour-outline",
	},
});
