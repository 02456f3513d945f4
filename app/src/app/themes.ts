import evaDark from "@eva-design/eva/themes/dark.json";
import evaLight from "@eva-design/eva/themes/light.json";

import dark from "./dark.json";
import evaColours from "./eva-colours.json";
import light from "./light.json";

export const THEMES = {
	light: { ...evaLight, ...evaColours, ...light },
	dark: { ...evaDark, ...evaColours, ...dark },
};
