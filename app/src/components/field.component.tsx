import { Input, type InputProps, StyleService, useStyleSheet } from "@ui-kitten/components";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { Platform, View } from "react-native";

import { Accessory } from "./accessory.component";
import { Icon, type IconName } from "./icon.component";
import { GUTTER } from "./look";
import { Row } from "./stack.component";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

/** The browser's own focus ring would sit inside the field's border, which already shows the focus. */
export const NO_FOCUS_RING = { outlineWidth: 0, outlineStyle: "solid", minWidth: 0 } as const;

/** A phone grows a field of several lines by itself. */
export const GROWS_WITH_TEXT = Platform.select<object>({ web: { fieldSizing: "content" } });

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

export interface FieldProps extends Notes, Omit<InputProps, "label"> {
	label: string;
	prefix?: string;
	end?: ReactElement;
	ref?: Ref<Input>;
}

export const Field = ({ label, error, hint, counter, prefix, end, ...props }: FieldProps): ReactElement => {
	const [focused, setFocused] = useState(false);
	const start = prefix ? (
		<Text kind="message" colour="hint" style={themedStyles.prefix}>
			{prefix}
		</Text>
	) : undefined;
	return (
		<FieldFrame label={label} focused={focused} error={error} hint={hint} counter={counter}>
			<Input
				aria-label={label}
				aria-invalid={Boolean(error)}
				size="large"
				status={error ? "danger" : "basic"}
				accessoryLeft={<Accessory>{start}</Accessory>}
				accessoryRight={<Accessory>{end}</Accessory>}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				{...props}
				textStyle={[
					NO_FOCUS_RING,
					themedStyles.text,
					props.multiline && [themedStyles.multiline, GROWS_WITH_TEXT],
					props.textStyle,
				]}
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
	prefix: { marginLeft: 8, flexShrink: 0 },
	text: { paddingVertical: 0 },
	multiline: { minHeight: 66, maxHeight: 154, textAlignVertical: "top" },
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
