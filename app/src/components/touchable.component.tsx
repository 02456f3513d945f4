import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress?: () => void;
}

// react-native-web lets Space press only buttons, but it is the usual key for a checkbox or a radio too.
const pressedBySpace = ({ role, disabled }: PressableProps, onPress?: () => void): object | false =>
	Platform.OS === "web" &&
	role !== undefined && {
		onKeyDown: (event: KeyboardEvent): void => {
			if (event.key !== " " || disabled) return;
			event.preventDefault();
			onPress?.();
		},
	};

/** Anything that can be tapped: it has a role, and shows the press. */
export const Touchable = ({ style, onPress, ...props }: TouchableProps): ReactElement => (
	<Pressable
		role="button"
		onPress={() => onPress?.()}
		style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
		{...pressedBySpace(props, onPress)}
		{...props}
	/>
);
