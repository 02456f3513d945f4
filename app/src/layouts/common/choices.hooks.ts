import { plural } from "@branchwell/contract";

import type { Choice } from "../../components/choice.model";
import type { Loadable } from "../../components/load-states.component";
import { useAllBranches, useAssignees } from "../../store/api/branches.api";

export const NO_BRANCH = "There is no active branch yet. Add one under Branches.";

export const useBranchChoices = (which: "active" | "all"): Loadable<Choice[]> => {
	const branches = useAllBranches();
	const data = branches.data
		?.filter(({ status }) => which === "all" || status === "active")
		.map(({ id, name, city, status }) => ({
			value: id,
			label: name,
			detail: status === "active" ? city : `${city} · Inactive`,
		}));
	return { ...branches, data };
};

export const NO_STAFF = "This branch has no active staff yet.";

/** A branch's active staff with their open jobs, least busy first. */
export const useStaffChoices = (branchId: string | null): Loadable<Choice[]> => {
	const staff = useAssignees(branchId);
	const data = staff.data?.map(({ id, name, openJobs }) => ({
		value: id,
		label: name,
		detail: openJobs === 0 ? "No open jobs" : plural(openJobs, "open job"),
	}));
	return { ...staff, data };
};
