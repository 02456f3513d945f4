import {
	CATEGORY_LABELS,
	type ComplaintDetail,
	completionSchema,
	paymentCorrectionSchema,
	typedAmountSchema,
} from "@branchwell/contract";
import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";

import { Callout } from "../../../components/callout.component";
import { TextField } from "../../../components/form-fields.component";
import { FormSheet } from "../../../components/form-frames.component";
import { notify } from "../../../components/notice.component";
import { useChangeComplaint } from "../../../store/api/complaints.api";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { useFormat, useUser } from "../../../store/session/session.hooks";
import { PaymentFields, type TypedPayment } from "./extra/payment-fields.component";

const namesHolderSchema = completionSchema.refine(
	({ paymentMethod, collectedByUserId }) => paymentMethod !== "cash" || collectedByUserId,
	{
		path: ["collectedByUserId"],
		message: "Choose who took the cash",
	},
);

/** A button that moves money says the amount, as it will be recorded. */
const usePaymentLabel = (verb: string, control: Control<TypedPayment>): string => {
	const format = useFormat();
	const { chargedAmount, paymentMethod } = useWatch({ control });
	const { data: amount } = typedAmountSchema.safeParse(chargedAmount);
	return amount ? `${verb} · ${format.money(amount)} ${paymentMethod ?? ""}`.trim() : verb;
};

interface PaymentSheetProps {
	complaint: ComplaintDetail;
	onClose: () => void;
}

export const CompleteSheet = ({ complaint, onClose }: PaymentSheetProps): ReactElement => {
	const { id, number, assigneeUserId } = complaint;
	const user = useUser();
	const changeComplaint = useChangeComplaint();
	// Only a colleague who finishes another's job is asked who took the cash.
	const isColleague = user.role === "staff" && user.id !== assigneeUserId;
	const initial: TypedPayment = {
		chargedAmount: "",
		paymentMethod: null,
		collectedByUserId: isColleague ? null : assigneeUserId,
		note: "",
	};
	const form = useDraftForm({
		name: `complete/${id}`,
		version: complaint.version,
		schema: namesHolderSchema,
		initial,
		save: (completion, { key, version }) =>
			changeComplaint({
				action: "transition",
				id,
				key,
				body: { ...completion, status: "completed", version },
			}),
		onSaved: () => {
			notify(`${number} completed`);
			onClose();
		},
	});
	return (
		<FormSheet
			title={`Complete ${number}`}
			subtitle={`${complaint.customerName} · ${CATEGORY_LABELS[complaint.category]}`}
			submitLabel={usePaymentLabel("Complete", form.control)}
			form={form}
			onClose={onClose}
		>
			<PaymentFields complaint={complaint} control={form.control} />
			<TextField control={form.control} name="note" label="Note (optional)" placeholder="What was done" />
		</FormSheet>
	);
};

export const CorrectPaymentSheet = ({ complaint, onClose }: PaymentSheetProps): ReactElement => {
	const { id, number, chargedAmount, paymentMethod, collectedByUserId, assigneeUserId } = complaint;
	const changeComplaint = useChangeComplaint();
	const initial: TypedPayment = {
		chargedAmount: chargedAmount ?? "",
		paymentMethod,
		collectedByUserId: collectedByUserId ?? assigneeUserId,
		reason: "",
	};
	const form = useDraftForm({
		name: `correct/${id}`,
		version: complaint.version,
		schema: paymentCorrectionSchema,
		initial,
		save: ({ reason }, { key, version, changes }) =>
			changeComplaint({ action: "payment", id, key, body: { ...changes, reason, version } }),
		onSaved: onClose,
	});
	return (
		<FormSheet
			title="Correct payment"
			subtitle={`${number} · ${complaint.customerName}`}
			submitLabel={usePaymentLabel("Correct", form.control)}
			form={form}
			onClose={onClose}
		>
			{complaint.cashSettled && !form.problem && (
				<Callout
					tone="warning"
					message="This cash has been handed over. Open its receipt and undo the settlement first."
				/>
			)}
			<PaymentFields complaint={complaint} control={form.control} />
			<TextField
				control={form.control}
				name="reason"
				label="Reason"
				hint="The timeline keeps the old and the new values."
			/>
		</FormSheet>
	);
};
