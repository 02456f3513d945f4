import type { User } from "@branchwell/contract";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import type { ComplaintFilters } from "../layouts/complaints/complaint-list";
import type { SceneProps } from "../navigation/routes.model";

interface Links {
	complaint: (id: string) => void;
	complaints: (filters: ComplaintFilters) => void;
	jobsOf: (user: User) => void;
	thread: (id: string) => void;
	receipt: (id: string) => void;
}

/** Where taps on the records that many screens show lead. The functions never change, so rows need no redraw. */
export const useLinks = (): Links => {
	const navigation = useNavigation<SceneProps<"Tabs">["navigation"]>();
	return useMemo<Links>(
		() => ({
			complaint: (id) => navigation.push("Complaint", { id }),
			complaints: (filters) => navigation.push("FilteredComplaints", filters),
			jobsOf: ({ id, name }) => navigation.push("FilteredComplaints", { personId: id, personName: name }),
			thread: (id) => navigation.push("Thread", { id }),
			receipt: (id) => navigation.push("Receipt", { id }),
		}),
		[navigation],
	);
};
