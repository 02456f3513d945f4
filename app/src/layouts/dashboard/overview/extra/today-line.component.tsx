import type { Dashboard } from "@branchwell/contract";
import type { ReactElement } from "react";

import { Text } from "../../../../components/text.component";
import { useFormat } from "../../../../store/session/session.hooks";

export const TodayLine = ({
	today: { logged, completed, handedIn },
}: Pick<Dashboard, "today">): ReactElement => (
	<Text kind="caption" centred>
		Today: {logged} logged · {completed} completed · {useFormat().money(handedIn)} handed in
	</Text>
);
