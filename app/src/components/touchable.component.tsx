import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress?: () => void;
}

/** Anything that can be tapped: it has a role, and shows the press. */
export const Touchable = ({ style, onPress, ...props }: TouchableProps): ReactElement => (
	<Pressable
		role="button"
		onPress={() => onPress?.()}
		style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.55 }]}
		{...props}
	/>
);
