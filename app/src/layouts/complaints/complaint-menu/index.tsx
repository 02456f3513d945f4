import { type Complaint, type ComplaintAction, isAllowed } from "@branchwell/contract";
import type { ReactElement } from "react";

import { ActionMenu } from "../../../components/action-sheet.component";
import { copyText } from "../../../components/notice.component";
import { mentionInDraft } from "../../../store/chat/message-draft";
import { useUser } from "../../../store/session/session.hooks";
import { useAppDispatch } from "../../../store/store";
import { useBranchThreadOpener } from "../../chat/branch-thread.hooks";
import type { ComplaintSheet } from "../complaint-detail";

interface ComplaintMenuProps {
	complaint: Complaint;
	onSheet: (sheet: ComplaintSheet) => void;
	onEdit: () => void;
	onOpenThread: (threadId: string) => void;
}

export const ComplaintMenu = ({
	complaint,
	onSheet,
	onEdit,
	onOpenThread,
}: ComplaintMenuProps): ReactElement => {
	const { role } = useUser();
	const dispatch = useAppDispatch();
	const discuss = useBranchThreadOpener(complaint.branchId, (threadId) => {
		dispatch(mentionInDraft(threadId, complaint.number));
		onOpenThread(threadId);
	});
	const may = (action: ComplaintAction): boolean => isAllowed(action, complaint.status, role);
	return (
		<ActionMenu
			title={complaint.number}
			subtitle={complaint.customerName}
			actions={[
				{
					label: role === "admin" ? "Discuss with branch" : "Discuss with head office",
					icon: "chatbubbles-outline",
					writes: true,
					onPress: discuss,
				},
				may("edit") && { label: "Edit details", icon: "create-outline", onPress: onEdit },
				may("reassign") && {
					label: "Move to another branch",
					icon: "swap-horizontal-outline",
					writes: true,
					onPress: () => onSheet("assign"),
				},
				may("correct") && {
					label: "Correct payment",
					icon: "cash-outline",
					writes: true,
					onPress: () => onSheet("correct"),
				},
				{ label: "Copy number", icon: "copy-outline", onPress: () => copyText("Number", complaint.number) },
			]}
		/>
	);
};
