import type { Thread } from "@branchwell/contract";
import { useState } from "react";

import { useIsOnScreen } from "../../../../store/live/live.hooks";

interface UnreadDividerState {
	unreadAfter: number;
	/** Call on replying. */
	clear: () => void;
}

/** Messages are marked read at once, but stay under the divider until the reader replies or leaves. */
export const useUnreadDivider = ({ lastReadSeq }: Thread, lastShownSeq: number): UnreadDividerState => {
	const [unreadAfter, setUnreadAfter] = useState(lastReadSeq);
	if (!useIsOnScreen() && unreadAfter < lastReadSeq) setUnreadAfter(lastReadSeq);
	return { unreadAfter, clear: () => setUnreadAfter(lastShownSeq) };
};
