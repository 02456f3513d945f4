import { type Complaint, isAllowed, type Transition } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";

import { Button, type ButtonProps } from "../../../components/button.component";
import { notifyProblem } from "../../../components/notice.component";
import { useChangeComplaint } from "../../../store/api/complaints.api";
import { useTask } from "../../../store/forms/task.hooks";
import { useUser } from "../../../store/session/session.hooks";

// The button stays busy this much longer, so that a double tap cannot take the next step too.
const DOUBLE_TAP_MS = 500;

interface NextStepProps extends Pick<ButtonProps, "size"> {
	complaint: Complaint;
	onAssign?: () => void;
	onComplete: () => void;
}

/** The one button that moves a complaint forward. Steps that need no input take a single tap. */
export const NextStep = ({
	complaint: { id, status, version },
	size,
	onAssign,
	onComplete,
}: NextStepProps): ReactNode => {
	const user = useUser();
	const changeComplaint = useChangeComplaint();
	const { run, busy } = useTask();
	const button = (label: string, onPress: () => void): ReactElement => (
		<Button grow writes size={size} busy={busy} label={label} onPress={onPress} />
	);
	const move = (step: Transition): void =>
		void run(async () => {
			// The key names the step, so a second tap after a lost reply repeats it harmlessly.
			await changeComplaint({
				action: "transition",
				id,
				body: { ...step, version },
				key: `${id} ${version} ${step.status}`,
			});
			await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
		}).then(notifyProblem);

	if (isAllowed("assigned", status, user.role)) {
		return user.role === "staff"
			? button("Assign to me", () => move({ status: "assigned", assigneeUserId: user.id }))
			: onAssign && button("Assign", onAssign);
	}
	if (isAllowed("in_progress", status, user.role))
		return button("Start work", () => move({ status: "in_progress" }));
	return isAllowed("completed", status, user.role) && button("Complete", onComplete);
};
