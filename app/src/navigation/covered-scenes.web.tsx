import { useIsFocused } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

/** Under a card, the browser drops a scene's layout, and a long list loses its place. */
export const PRESENTATION: NativeStackNavigationOptions["presentation"] = "transparentModal";

const HiddenWhenCovered = ({ children }: { children: ReactElement }): ReactElement => (
	<div style={{ display: "flex", flex: 1, minHeight: 0, visibility: useIsFocused() ? "inherit" : "hidden" }}>
		{children}
	</div>
);

export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement => (
	<HiddenWhenCovered>{children}</HiddenWhenCovered>
);
