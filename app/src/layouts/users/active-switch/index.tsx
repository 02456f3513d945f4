import { plural, type User, type UserProfile } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { notify, notifyProblem } from "../../../components/notice.component";
import { useIsOffline } from "../../../components/offline.component";
import { Switch } from "../../../components/toggles.component";
import { useEditUser } from "../../../store/api/users.api";
import { useTask } from "../../../store/forms/task.hooks";
import { ConfirmSheet } from "../../common/confirm-sheet";

interface ActiveSwitchProps {
	user: User;
	onOpenJobs: (user: User) => void;
}

/** Disables at once. If that leaves open complaints behind, it says how many and leads to them. */
export const ActiveSwitch = ({ user, onOpenJobs }: ActiveSwitchProps): ReactElement => {
	const editUser = useEditUser();
	const offline = useIsOffline();
	const { run, busy } = useTask();
	const [leaver, setLeaver] = useState<UserProfile>();
	const setActive = async (active: boolean): Promise<void> => {
		const profile = await editUser({ id: user.id, body: { active } });
		if (!active && profile.openComplaints > 0) setLeaver(profile);
		else notify(`${user.name} is ${active ? "enabled" : "disabled"}`);
	};
	return (
		<>
			<Switch
				label={`${user.name} is active`}
				checked={user.active}
				disabled={busy || offline}
				onChange={(active) => void run(() => setActive(active)).then(notifyProblem)}
			/>
			{leaver && (
				<ConfirmSheet
					local
					title={`${leaver.name} is disabled`}
					message={`They still have ${plural(leaver.openComplaints, "open complaint")}, which someone else must take over.`}
					submitLabel="Reassign their complaints"
					onConfirm={async () => onOpenJobs(leaver)}
					onClose={() => setLeaver(undefined)}
				/>
			)}
		</>
	);
};
