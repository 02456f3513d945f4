import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { Button as EvaButton } from "@ui-kitten/components";
import { type ReactElement, type ReactNode, use } from "react";
import {
	ActivityIndicator,
	type StyleProp,
	StyleSheet,
	Text as NativeText,
	type TextProps,
	type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "./icon.component";
import { type Colour, GUTTER, TOUCH_TARGET, useColours } from "./look";
import { useIsOffline } from "./offline.component";
import { Touchable } from "./touchable.component";

export interface ButtonProps {
	label: string;
	onPress: () => void;
	appearance?: "filled" | "outline" | "ghost";
	size?: "giant" | "medium";
	danger?: boolean;
	icon?: IconName;
	busy?: boolean;
	disabled?: boolean;
	/** It changes something on the server, so it is disabled while offline. */
	writes?: boolean;
	grow?: boolean;
	style?: StyleProp<ViewStyle>;
}

// UI Kitten overwrites a bare element's style, and remounts a render function's result, losing a tap under way.
const Accessory = ({ children }: { children: ReactNode }): ReactNode => children;

/** UI Kitten hands it the style. */
const ButtonLabel = ({ style, ...props }: TextProps): ReactElement => (
	<NativeText style={[style, styles.label]} {...props} />
);

export const Button = ({
	label,
	onPress,
	appearance = "filled",
	size = "giant",
	danger,
	icon,
	busy,
	writes,
	grow,
	...props
}: ButtonProps): ReactElement => {
	const colourOf = useColours();
	const offline = useIsOffline();
	const disabled = Boolean(props.disabled || busy || (writes && offline));
	const iconColour = appearance === "filled" ? "on-primary" : "primary";
	const accessory = busy ? (
		<ActivityIndicator color={colourOf("hint")} aria-hidden />
	) : (
		icon && <Icon name={icon} colour={disabled ? "hint" : iconColour} />
	);
	return (
		<EvaButton
			role="button"
			accessibilityRole="button"
			aria-label={label}
			appearance={appearance}
			size={size}
			status={danger ? "danger" : "primary"}
			disabled={disabled}
			accessoryLeft={<Accessory>{accessory}</Accessory>}
			style={[grow && styles.grow, props.style]}
			onPress={() => onPress()}
		>
			<ButtonLabel>{label}</ButtonLabel>
		</EvaButton>
	);
};

/** A quiet action at the end of a row. Its touch target reaches past the row without making it taller. */
export const LinkButton = (props: ButtonProps): ReactElement => (
	<Button appearance="ghost" size="medium" style={styles.link} {...props} />
);

export const FloatingButton = (props: Pick<ButtonProps, "label" | "onPress">): ReactElement => {
	const boxShadow = `0 4px 12px ${useColours()("scrim")}40`;
	// A tab bar, where there is one, already clears the home bar.
	const { bottom } = useSafeAreaInsets();
	const marginBottom = use(BottomTabBarHeightContext) === undefined ? bottom : 0;
	return <Button icon="add" style={[styles.floating, { boxShadow, marginBottom }]} {...props} />;
};

const ICON_LOOKS: Record<"plain" | "tinted" | "filled", { colour: Colour; ground?: Colour }> = {
	plain: { colour: "text" },
	tinted: { colour: "primary", ground: "primary-ground" },
	filled: { colour: "on-primary", ground: "primary" },
};

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress" | "disabled" | "style"> {
	icon: IconName;
	look?: keyof typeof ICON_LOOKS;
}

export const IconButton = ({
	icon,
	label,
	look = "plain",
	style,
	...props
}: IconButtonProps): ReactElement => {
	const colourOf = useColours();
	const { colour, ground } = ICON_LOOKS[look];
	return (
		<Touchable
			aria-label={label}
			style={[styles.round, ground && { backgroundColor: colourOf(ground) }, style]}
			{...props}
		>
			<Icon name={icon} size={ground ? 20 : 22} colour={colour} />
		</Touchable>
	);
};

const styles = StyleSheet.create({
	grow: { flex: 1 },
	label: { flexShrink: 1, textAlign: "center" },
	link: { marginVertical: -12, marginRight: -12 },
	floating: { position: "absolute", right: GUTTER, bottom: GUTTER, paddingHorizontal: 20, gap: 4 },
	round: {
		width: TOUCH_TARGET,
		height: TOUCH_TARGET,
		borderRadius: TOUCH_TARGET / 2,
		alignItems: "center",
		justifyContent: "center",
	},
});
