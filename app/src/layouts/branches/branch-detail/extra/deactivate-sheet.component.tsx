import { type Branch, plural } from "@branchwell/contract";
import type { ReactElement } from "react";

import { useEditBranch } from "../../../../store/api/branches.api";
import { ConfirmSheet } from "../../../common/confirm-sheet";

interface DeactivateSheetProps {
	branch: Branch;
	onOpenComplaints: () => void;
	onClose: () => void;
}

export const DeactivateSheet = ({
	branch: { id, name, openComplaints },
	onOpenComplaints,
	onClose,
}: DeactivateSheetProps): ReactElement => {
	const editBranch = useEditBranch();
	const open = plural(openComplaints, "open complaint");
	return openComplaints > 0 ? (
		<ConfirmSheet
			local
			title="Cannot deactivate yet"
			message={`${name} still has ${open}. Complete, cancel or move each one first.`}
			submitLabel={`Show ${open}`}
			onConfirm={async () => onOpenComplaints()}
			onClose={onClose}
		/>
	) : (
		<ConfirmSheet
			danger
			title={`Deactivate ${name}`}
			message="It will take no new complaints. It stays in reports, its cash can still be settled, and you can reactivate it."
			submitLabel="Deactivate branch"
			onConfirm={() => editBranch({ id, body: { status: "inactive" } })}
			onClose={onClose}
		/>
	);
};
