import type { Complaint, ComplaintDetail, Payment, PaymentCorrection } from "@branchwell/contract";

import { holdStaff } from "../branches/branch-holds";
import type { Context } from "../platform/context";
import type { Database } from "../platform/database";
import { conflict } from "../platform/errors";
import { changeComplaint, type ComplaintFields } from "./change-complaint";

/** A payment's columns. Cash stays with whoever holds it, or else the assignee, unless another is named. */
export const paymentFields = async (
	db: Database,
	complaint: Complaint,
	payment: Partial<Payment>,
): Promise<ComplaintFields> => {
	const chargedAmount = payment.chargedAmount ?? complaint.chargedAmount;
	const paymentMethod = payment.paymentMethod ?? complaint.paymentMethod;
	if (paymentMethod !== "cash") return { chargedAmount, paymentMethod, collectedByUserId: null };

	const collectedByUserId =
		payment.collectedByUserId ?? complaint.collectedByUserId ?? complaint.assigneeUserId;
	if (collectedByUserId && collectedByUserId !== complaint.collectedByUserId) {
		// The assignee may have been disabled since they took the cash.
		const evenIfDisabled = collectedByUserId === complaint.assigneeUserId;
		await holdStaff(db, complaint.branchId, collectedByUserId, "collectedByUserId", { evenIfDisabled });
	}
	return { chargedAmount, paymentMethod, collectedByUserId };
};

export const correctPayment = (
	context: Context,
	id: string,
	correction: PaymentCorrection,
): Promise<ComplaintDetail> =>
	changeComplaint(context, {
		id,
		action: "correct",
		version: correction.version,
		decide: async (complaint, { db }) => {
			if (complaint.cashSettled) {
				throw conflict("cash_settled", "This cash has been handed over. Undo its settlement first");
			}
			return {
				kind: "corrected",
				fields: await paymentFields(db, complaint, correction),
				note: correction.reason,
			};
		},
	});
