import type { ComplaintDetail, Transition } from "@branchwell/contract";

import type { Context } from "../platform/context";
import { decideAssignment } from "./assignments";
import { type Change, changeComplaint, type ComplaintFields } from "./change-complaint";
import { paymentFields } from "./payments";

export const transitionComplaint = (
	context: Context,
	id: string,
	transition: Transition,
): Promise<ComplaintDetail> => {
	const { status, note, version } = transition;
	const moveWith = (fields: ComplaintFields): Change => ({
		kind: "status",
		fields: { ...fields, status },
		note,
	});

	return changeComplaint(context, {
		id,
		action: status,
		version,
		decide: async (complaint, { db }, now) => {
			switch (transition.status) {
				case "assigned":
					return decideAssignment(db, complaint, transition, now);
				case "completed":
					return moveWith({ ...(await paymentFields(db, complaint, transition)), completedAt: now });
				case "cancelled":
					return moveWith({ cancelReason: transition.reason, cancelledAt: now });
				default:
					return moveWith({});
			}
		},
	});
};
