import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { GAP } from "./look";

interface StackProps extends ViewProps {
	gap?: number;
	/** Take the rest of the parent's room. */
	grow?: boolean;
}

export const Stack = ({ gap = 0, grow, style, ...props }: StackProps): ReactElement => (
	<View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />
);

interface RowProps extends StackProps {
	/** Push the ends apart. */
	spread?: boolean;
	wrap?: boolean;
}

export const Row = ({ gap = GAP, spread, wrap, style, ...props }: RowProps): ReactElement => (
	<Stack
		gap={gap}
		style={[
			{ flexDirection: "row", alignItems: "center" },
			spread && { justifyContent: "space-between" },
			wrap && { flexWrap: "wrap", rowGap: 2 },
			style,
		]}
		{...props}
	/>
);
