import { Text as EvaText } from "@ui-kitten/components";
import type { ReactElement, ReactNode } from "react";
import { Platform, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import { type Colour, useColours } from "./look";

const CATEGORIES = {
	figure: "h1",
	title: "h2",
	heading: "s1",
	strong: "s2",
	body: "p1",
	message: "p2",
	caption: "c1",
	label: "c2",
} as const;

// A browser's flex item refuses to shrink below its longest word.
const SHRINKS: TextStyle = { flexShrink: 1, ...(Platform.OS === "web" && { minWidth: 0 }) };

interface TextProps extends NativeTextProps {
	kind?: keyof typeof CATEGORIES;
	colour?: Colour;
	centred?: boolean;
	/** Take the rest of the row. */
	grow?: boolean;
	children: ReactNode;
}

export const Text = ({
	kind = "body",
	colour,
	centred,
	grow,
	style,
	children,
	...props
}: TextProps): ReactElement => {
	const color = useColours()(colour ?? (kind === "caption" ? "hint" : "text"));
	return (
		<EvaText
			category={CATEGORIES[kind]}
			style={[SHRINKS, { color }, centred && { textAlign: "center" }, grow && { flex: 1 }, style]}
			{...props}
		>
			<>{children}</>
		</EvaText>
	);
};

export const Heading = ({ children }: { children: ReactNode }): ReactElement => (
	<Text kind="heading" role="heading" aria-level={2}>
		{children}
	</Text>
);

/** A sum of money never wraps or gives way to its neighbours. */
export const Amount = (props: TextProps): ReactElement => (
	<Text kind="strong" {...props} style={{ flexShrink: 0 }} />
);
