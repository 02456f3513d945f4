import type { CustomerLink, Thread } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { ActionMenu } from "../../../components/action-sheet.component";
import { Card } from "../../../components/card.component";
import { notify, notifyProblem } from "../../../components/notice.component";
import { Sheet } from "../../../components/sheet.component";
import { Text } from "../../../components/text.component";
import { useEditThread, useMakeCustomerLink, useRevokeCustomerLinks } from "../../../store/api/threads.api";
import { ConfirmSheet } from "../../common/confirm-sheet";
import { ShareButtons } from "../../common/share-buttons";

interface SupportMenuProps {
	thread: Thread;
	complaintId: string;
	onOpenComplaint: (id: string) => void;
}

export const SupportMenu = ({
	thread: { id, title, status },
	complaintId,
	onOpenComplaint,
}: SupportMenuProps): ReactElement => {
	const [editThread, makeLink, revokeLinks] = [
		useEditThread(),
		useMakeCustomerLink(),
		useRevokeCustomerLinks(),
	];
	const [link, setLink] = useState<CustomerLink>();
	const [revoking, setRevoking] = useState(false);
	const closeLink = (): void => setLink(undefined);
	const setStatus = (next: Thread["status"], done: string): void =>
		void editThread({ id, body: { status: next } }).then(() => notify(done), notifyProblem);
	return (
		<>
			<ActionMenu
				title={title}
				actions={[
					{ label: "Open complaint", icon: "construct-outline", onPress: () => onOpenComplaint(complaintId) },
					{
						label: "Share link",
						icon: "link-outline",
						writes: true,
						onPress: () => void makeLink(complaintId).then(setLink, notifyProblem),
					},
					status === "open"
						? {
								label: "Mark resolved",
								icon: "checkmark-done-outline",
								writes: true,
								onPress: () => setStatus("resolved", "Marked resolved"),
							}
						: {
								label: "Reopen",
								icon: "refresh-outline",
								writes: true,
								onPress: () => setStatus("open", "Reopened"),
							},
					{
						label: "Revoke links",
						icon: "close-circle-outline",
						danger: true,
						writes: true,
						onPress: () => setRevoking(true),
					},
				]}
			/>
			{link && (
				<Sheet
					title="The customer's link"
					subtitle="Whoever has it can read and write here."
					onClose={closeLink}
				>
					<Card>
						<Text selectable>{link.url}</Text>
					</Card>
					<ShareButtons what="Link" text={link.url} onCopied={closeLink} />
				</Sheet>
			)}
			{revoking && (
				<ConfirmSheet
					danger
					title="Revoke links"
					message="Every link shared for this complaint stops working. The conversation stays, and you can share a new link."
					submitLabel="Revoke all links"
					onConfirm={() => revokeLinks(complaintId).then(() => notify("Links revoked"))}
					onClose={() => setRevoking(false)}
				/>
			)}
		</>
	);
};
