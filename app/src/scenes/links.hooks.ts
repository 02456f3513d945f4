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
	return useMemo<Links>(() => {
		// A double tap, or a reply that comes after the user has moved on, opens nothing more.
		const push: typeof navigation.push = (...target) => navigation.isFocused() && navigation.push(...target);
		return {
			complaint: (id) => push("Complaint", { id }),
			complaints: (filters) => push("FilteredComplaints", filters),
			jobsOf: ({ id, name }) => push("FilteredComplaints", { personId: id, personName: name }),
			thread: (id) => push("Thread", { id }),
			receipt: (id) => push("Receipt", { id }),
		};
	}, [navigation]);
};
