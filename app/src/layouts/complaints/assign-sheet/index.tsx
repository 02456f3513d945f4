import { type Complaint, isAllowed } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { Button } from "../../../components/button.component";
import { ProblemCallout } from "../../../components/callout.component";
import { WhenLoaded } from "../../../components/load-states.component";
import { OfflineReason, useIsOffline } from "../../../components/offline.component";
import { ChoiceList, Select } from "../../../components/picker-sheet.component";
import { Sheet } from "../../../components/sheet.component";
import { presentVersion } from "../../../services/problem.model";
import { useChangeComplaint } from "../../../store/api/complaints.api";
import { useTask } from "../../../store/forms/task.hooks";
import { useUser } from "../../../store/session/session.hooks";
import { NO_STAFF, useBranchChoices, useStaffChoices } from "../../common/choices.hooks";

interface AssignSheetProps {
	complaint: Complaint;
	onClose: () => void;
}

export const AssignSheet = ({ complaint, onClose }: AssignSheetProps): ReactElement => {
	const { id, status, number } = complaint;
	const mayReassign = isAllowed("reassign", status, useUser().role);
	const offline = useIsOffline();
	const [branchId, setBranchId] = useState(complaint.branchId);
	const [version, setVersion] = useState(complaint.version);
	const staff = useStaffChoices(branchId);
	const changeComplaint = useChangeComplaint();
	const { run, busy, problem } = useTask();

	const assign = async (assigneeUserId?: string): Promise<void> => {
		const key = `${id} ${version} ${assigneeUserId ?? branchId}`;
		const refusal = await run(() =>
			changeComplaint(
				assigneeUserId && !mayReassign
					? { action: "transition", id, key, body: { status: "assigned", assigneeUserId, version } }
					: { action: "reassign", id, key, body: { assigneeUserId, branchId, version } },
			),
		);
		if (refusal) setVersion(presentVersion(refusal) ?? version);
		else onClose();
	};

	return (
		<Sheet
			title={`${status === "new" ? "Assign" : "Reassign"} ${number}`}
			subtitle="Least busy first"
			onClose={onClose}
		>
			{mayReassign && <BranchSelect value={branchId} onChange={setBranchId} />}
			<ProblemCallout problem={problem} />
			<OfflineReason />
			<WhenLoaded source={staff}>
				{(choices) => (
					<ChoiceList
						choices={choices}
						chosen={complaint.assigneeUserId}
						empty={NO_STAFF}
						disabled={busy || offline}
						onChoose={({ value }) => void assign(value)}
					/>
				)}
			</WhenLoaded>
			{status === "new" && branchId !== complaint.branchId && (
				<Button
					writes
					appearance="outline"
					label="Move without assigning"
					busy={busy}
					onPress={() => void assign()}
				/>
			)}
		</Sheet>
	);
};

const BranchSelect = ({
	value,
	onChange,
}: {
	value: string;
	onChange: (branchId: string) => void;
}): ReactElement => (
	<Select
		label="Branch"
		source={useBranchChoices("active")}
		value={value}
		onChange={(branch) => branch && onChange(branch.value)}
	/>
);
