import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";

import { Button } from "../components/button.component";
import { Entrance } from "../components/entrance.component";
import { serverApi } from "../store/api/server.api";
import { useAppDispatch } from "../store/store";

export const CrashScene = ({ resetErrorBoundary }: FallbackProps): ReactElement => {
	const dispatch = useAppDispatch();
	const startOver = (): void => {
		// A cached reply may be what could not be drawn.
		dispatch(serverApi.util.resetApiState());
		resetErrorBoundary();
	};
	return (
		<Entrance title="Something went wrong" subtitle="Your drafts and unsent messages are safe.">
			<Button label="Go to the dashboard" onPress={startOver} />
		</Entrance>
	);
};
