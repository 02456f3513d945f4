import { createContext, type ReactNode, use } from "react";

import { Text } from "./text.component";

/** What the offline banner says, or nothing while the server answers. */
export const OfflineContext = createContext<string | undefined>(undefined);

export const useIsOffline = (): boolean => use(OfflineContext) !== undefined;

/** Stands by controls that are disabled while offline, and says why. */
export const OfflineReason = (): ReactNode =>
	useIsOffline() && (
		<Text kind="caption" centred>
			Changes need a connection to the server.
		</Text>
	);
