import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { type Colour, useColours } from "./look";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
	name: IconName;
	size?: number;
	colour?: Colour;
}

export const Icon = ({ name, size = 20, colour = "text" }: IconProps): ReactElement => (
	<Ionicons name={name} size={size} color={useColours()(colour)} aria-hidden />
);
