import { type Complaint, customerDetailsSchema, newComplaintSchema } from "@branchwell/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FormPage } from "../../../components/form-frames.component";
import { SelectField } from "../../../components/picker-sheet.component";
import { useEditComplaint, useLogComplaint } from "../../../store/api/complaints.api";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { NO_BRANCH, useBranchChoices, useStaffChoices } from "../../common/choices.hooks";
import { CustomerFields, type TypedComplaint } from "./extra/customer-fields.component";
import { KnownCustomer } from "./extra/known-customer.component";

const BLANK: TypedComplaint = {
	customerPhone: "",
	customerName: "",
	address: "",
	category: null,
	description: "",
	branchId: null,
	assigneeUserId: null,
};

interface NewComplaintFormProps {
	onSaved: (id: string) => void;
	onOpen: (id: string) => void;
}

export const NewComplaintForm = ({ onSaved, onOpen }: NewComplaintFormProps): ReactElement => {
	const logComplaint = useLogComplaint();
	const form = useDraftForm({
		name: "new-complaint",
		schema: newComplaintSchema,
		initial: BLANK,
		save: (body, { key }) => logComplaint({ body, key }),
		onSaved: ({ id }) => onSaved(id),
	});
	const { control } = form;
	const branchId = useWatch({ control, name: "branchId" }) ?? null;
	const [branches, staff] = [useBranchChoices("active"), useStaffChoices(branchId)];
	return (
		<FormPage form={form} submitLabel="Log complaint">
			<CustomerFields control={control} known={<KnownCustomer form={form} onOpen={onOpen} />} />
			<SelectField
				control={control}
				name="branchId"
				label="Branch"
				source={branches}
				empty={NO_BRANCH}
				onChanged={() => form.setValue("assigneeUserId", null)}
			/>
			{branchId ? (
				<SelectField
					control={control}
					name="assigneeUserId"
					label="Assignee (optional)"
					none="Assign later"
					source={staff}
				/>
			) : null}
		</FormPage>
	);
};

export const EditComplaintForm = ({
	complaint,
	onSaved,
}: {
	complaint: Complaint;
	onSaved: () => void;
}): ReactElement => {
	const { id, customerPhone, customerName, address, category, description } = complaint;
	const initial: TypedComplaint = { customerPhone, customerName, address, category, description };
	const editComplaint = useEditComplaint();
	const form = useDraftForm({
		name: `edit-complaint/${id}`,
		version: complaint.version,
		schema: customerDetailsSchema,
		initial,
		save: (_values, { key, version, changes }) => editComplaint({ id, key, body: { ...changes, version } }),
		onSaved,
	});
	return (
		<FormPage form={form} submitLabel="Save changes">
			<CustomerFields control={form.control} />
		</FormPage>
	);
};
