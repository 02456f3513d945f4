import { useTheme } from "@ui-kitten/components";
import { useWindowDimensions, type ViewStyle } from "react-native";

/** A colour that has a matching ground in the theme. */
export type Tone = "primary" | "new" | "assigned" | "warning" | "success" | "neutral" | "danger";

export type Colour =
	| Tone
	| `${Tone}-ground`
	| "on-primary"
	| "accent"
	| "ground"
	| "card"
	| "line"
	| "outline"
	| "scrim"
	| "text"
	| "hint";

/** On a phone, each weight is a family of its own. */
export const FONTS = {
	regular: "OpenSans_400Regular",
	semiBold: "OpenSans_600SemiBold",
	bold: "OpenSans_700Bold",
} as const;

export const GUTTER = 16;
export const GAP = 10;
export const CARD_RADIUS = 12;
export const CARD_PADDING = 14;
export const TOUCH_TARGET = 44;
export const TOP_BAR_HEIGHT = 60;

/** Keeps content readable in a wide browser window. */
export const COLUMN = { width: "100%", maxWidth: 720, alignSelf: "center" } as const satisfies ViewStyle;

export const useColours = (): ((colour: Colour) => string) => {
	const theme = useTheme();
	return (colour) => String(theme[`colour-${colour}`]);
};

/** The width of a card. */
export const useContentWidth = (): number =>
	Math.min(useWindowDimensions().width, COLUMN.maxWidth) - 2 * GUTTER;
