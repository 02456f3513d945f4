import { StyleService, useStyleSheet } from "@ui-kitten/components";
import {
	type ReactElement,
	type ReactNode,
	type Ref,
	use,
	useEffect,
	useImperativeHandle,
	useRef,
	useState,
} from "react";
import { Platform, type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { FONTS, GUTTER, TOUCH_TARGET, useColours } from "./look";
import { SheetContext } from "./sheet.context";

const IN_BROWSER = Platform.OS === "web";

// The box's border already shows the focus, and only a phone grows a field of several lines by itself.
const BROWSER_STYLE: object = { outlineWidth: 0, outlineStyle: "solid", minWidth: 0, fieldSizing: "content" };

export interface InputBoxProps extends TextInputProps {
	ref?: Ref<Pick<TextInput, "focus">>;
	start?: ReactNode;
	end?: ReactNode;
	invalid?: boolean;
	boxStyle?: StyleProp<ViewStyle>;
}

/** An outlined text input. UI Kitten's wraps it in a touchable, which hides it and its buttons from VoiceOver. */
export const InputBox = ({
	ref,
	start,
	end,
	invalid,
	boxStyle,
	style,
	autoFocus,
	onFocus,
	onBlur,
	...props
}: InputBoxProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const [focused, setFocused] = useState(false);
	const input = useRef<TextInput>(null);
	useImperativeHandle(ref, () => ({ focus: (): void => input.current?.focus() }), []);

	// Android shows no keyboard for a field whose sheet is still opening.
	const takesFocus = (use(SheetContext).isSettled || IN_BROWSER) && autoFocus;
	useEffect(() => {
		if (takesFocus) input.current?.focus();
	}, [takesFocus]);

	return (
		<View style={[styles.box, boxStyle, focused && styles.focused, invalid && styles.invalid]}>
			{start}
			<TextInput
				ref={input}
				aria-invalid={invalid}
				placeholderTextColor={useColours()("hint")}
				style={[styles.input, IN_BROWSER && BROWSER_STYLE, style]}
				onFocus={(event) => {
					setFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				{...props}
			/>
			{end}
		</View>
	);
};

const themedStyles = StyleService.create({
	box: {
		minHeight: TOUCH_TARGET,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: GUTTER - 1,
		borderRadius: 8,
		borderWidth: 1,
		borderColor: "colour-outline",
		backgroundColor: "colour-card",
	},
	focused: {
		borderColor: "colour-primary",
		outlineWidth: 1,
		outlineStyle: "solid",
		outlineColor: "colour-primary",
	},
	invalid: { borderColor: "colour-danger", outlineColor: "colour-danger" },
	input: {
		flex: 1,
		alignSelf: "stretch",
		paddingHorizontal: 0,
		paddingVertical: 10,
		fontFamily: FONTS.regular,
		fontSize: 16,
		color: "colour-text",
	},
});
