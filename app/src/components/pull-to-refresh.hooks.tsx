import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import type { Loadable } from "./load-states.component";
import { useColours } from "./look";

/** Spins only for a pull: a live update must not push the list down. */
export const usePullToRefresh = (
	refresh: Loadable<unknown>["refresh"],
): ReactElement<RefreshControlProps> | undefined => {
	const colourOf = useColours();
	const [pulled, setPulled] = useState(false);
	if (!refresh) return undefined;
	const pull = (): void => {
		setPulled(true);
		void refresh().finally(() => setPulled(false));
	};
	return (
		<RefreshControl
			refreshing={pulled}
			onRefresh={pull}
			tintColor={colourOf("primary")}
			colors={[colourOf("primary")]}
			progressBackgroundColor={colourOf("card")}
		/>
	);
};
