import { CATEGORY_LABELS, type Complaint, isOpen, phoneSchema } from "@branchwell/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Callout } from "../../../../components/callout.component";
import { useComplaints } from "../../../../store/api/complaints.api";
import type { Form } from "../../../../store/forms/form.hooks";
import type { TypedComplaint } from "./customer-fields.component";

interface KnownCustomerProps {
	form: Form<TypedComplaint>;
	onOpen: (id: string) => void;
}

/** For a number that has called before: offers the earlier details, and warns of a complaint still open. */
export const KnownCustomer = ({ form: { control, setValue }, onOpen }: KnownCustomerProps): ReactElement => {
	const [typedPhone, customerName, address] = useWatch({
		control,
		name: ["customerPhone", "customerName", "address"],
	});
	const { data: customerPhone } = phoneSchema.safeParse(typedPhone);
	const { items } = useComplaints(customerPhone ? { customerPhone } : undefined);
	const [latest] = items;
	const open = items.find(({ status }) => isOpen(status));
	const fillFrom = (earlier: Complaint): void => {
		for (const field of ["customerName", "address"] as const)
			setValue(field, earlier[field], { shouldValidate: true });
	};
	return (
		<>
			{open && (
				<Callout
					tone="warning"
					message={`${open.number} is still open for this number: ${CATEGORY_LABELS[open.category]} at ${open.branchName}.`}
					action={{ label: "View", onPress: () => onOpen(open.id) }}
				/>
			)}
			{latest && (latest.customerName !== customerName || latest.address !== address) && (
				<Callout
					tone="primary"
					message={`Called before: ${latest.customerName}, ${latest.address}`}
					action={{ label: "Use", onPress: () => fillFrom(latest) }}
				/>
			)}
		</>
	);
};
