import { type ComplaintDetail, PAYMENT_METHOD_LABELS, type PaymentMethod } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { type Control, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { LinkButton } from "../../../../components/button.component";
import { choicesFrom } from "../../../../components/choice.model";
import { ChoiceField, TextField } from "../../../../components/form-fields.component";
import { FONTS } from "../../../../components/look";
import { SelectField } from "../../../../components/picker-sheet.component";
import { Row } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useFormat, useUser } from "../../../../store/session/session.hooks";
import { useStaffChoices } from "../../../common/choices.hooks";

export interface TypedPayment {
	chargedAmount: string;
	paymentMethod: PaymentMethod | null;
	collectedByUserId: string | null;
	note?: string;
	reason?: string;
}

interface PaymentFieldsProps {
	complaint: ComplaintDetail;
	control: Control<TypedPayment>;
}

const CashHolderField = ({ complaint, control }: PaymentFieldsProps): ReactElement => {
	const user = useUser();
	const staff = useStaffChoices(complaint.branchId);
	const holderId = useWatch({ control, name: "collectedByUserId" });
	const [choosing, setChoosing] = useState(false);

	if (!choosing && holderId === complaint.assigneeUserId) {
		return (
			<Row style={styles.holder}>
				<Text grow kind="caption">
					Listed under {complaint.assigneeName} until handed over.
				</Text>
				<LinkButton label="Change" onPress={() => setChoosing(true)} />
			</Row>
		);
	}
	// The likeliest people come first, and are offered even if they have since been disabled.
	const names = new Map([
		[complaint.assigneeUserId, complaint.assigneeName],
		[complaint.collectedByUserId, complaint.collectedByName],
		[user.role === "staff" ? user.id : null, user.name],
		...(staff.data ?? []).map(({ value, label }) => [value, label] as const),
	]);
	const people = [...names].flatMap(([value, label]) => (value && label ? { value, label } : []));
	return (
		<SelectField
			control={control}
			name="collectedByUserId"
			label="Who took the cash"
			hint="Listed under them until handed over."
			source={{ data: people }}
		/>
	);
};

export const PaymentFields = ({ complaint, control }: PaymentFieldsProps): ReactElement => (
	<>
		<TextField
			control={control}
			name="chargedAmount"
			label="Charged amount"
			start={
				<Text kind="message" colour="hint">
					{useFormat().currencySign}
				</Text>
			}
			inputMode="decimal"
			autoFocus
			style={styles.amount}
		/>
		<ChoiceField
			control={control}
			name="paymentMethod"
			label="Payment method"
			choices={choicesFrom(PAYMENT_METHOD_LABELS)}
		/>
		{useWatch({ control, name: "paymentMethod" }) === "cash" && (
			<CashHolderField complaint={complaint} control={control} />
		)}
	</>
);

const styles = StyleSheet.create({
	amount: { fontSize: 19, fontFamily: FONTS.bold },
	holder: { marginTop: -4, paddingHorizontal: 4 },
});
