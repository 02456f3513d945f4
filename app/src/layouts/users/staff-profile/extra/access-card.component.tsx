import type { User } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { Callout } from "../../../../components/callout.component";
import { RowsCard } from "../../../../components/card.component";
import { ListRow } from "../../../../components/list-row.component";
import { notify } from "../../../../components/notice.component";
import { useSendPassword } from "../../../../store/api/users.api";
import { useUser } from "../../../../store/session/session.hooks";
import { ConfirmSheet } from "../../../common/confirm-sheet";
import { ActiveSwitch } from "../../active-switch";
import { INVITATION_STATES } from "../../invitation-states";

export const AccessCard = ({
	user,
	onOpenJobs,
}: {
	user: User;
	onOpenJobs: (user: User) => void;
}): ReactElement => {
	const sendPassword = useSendPassword();
	const maySend = useUser().id !== user.id && user.active;
	const [confirming, setConfirming] = useState(false);
	const invitation = user.active && user.invitation ? INVITATION_STATES[user.invitation] : undefined;
	return (
		<>
			{invitation && <Callout tone={invitation.tone} message={`${invitation.label}. ${invitation.advice}`} />}
			<RowsCard>
				<ListRow
					icon="shield-checkmark-outline"
					title={user.active ? "Active" : "Disabled"}
					end={<ActiveSwitch user={user} onOpenJobs={onOpenJobs} />}
				/>
				{maySend && (
					<ListRow icon="key-outline" title="Send new password" onPress={() => setConfirming(true)} />
				)}
			</RowsCard>
			{confirming && (
				<ConfirmSheet
					title="Send new password"
					message={`A temporary password goes to ${user.email}. Once the mail is accepted, their present password stops working and they are signed out everywhere.`}
					submitLabel="Send the mail"
					onConfirm={() => sendPassword(user.id).then(() => notify(`Sent to ${user.email}`))}
					onClose={() => setConfirming(false)}
				/>
			)}
		</>
	);
};
