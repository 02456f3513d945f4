import { type Category, CATEGORY_LABELS } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";
import type { Control } from "react-hook-form";

import { choicesFrom } from "../../../../components/choice.model";
import { ChoiceField, PhoneField, TextField } from "../../../../components/form-fields.component";

export interface TypedComplaint {
	customerPhone: string;
	customerName: string;
	address: string;
	category: Category | null;
	description: string;
	branchId?: string | null;
	assigneeUserId?: string | null;
}

interface CustomerFieldsProps {
	control: Control<TypedComplaint>;
	/** What the phone number has turned up. */
	known?: ReactNode;
}

export const CustomerFields = ({ control, known }: CustomerFieldsProps): ReactElement => (
	<>
		<PhoneField control={control} name="customerPhone" label="Phone" autoFocus={known !== undefined} />
		{known}
		<TextField control={control} name="customerName" label="Customer name" autoCapitalize="words" />
		<TextField control={control} name="address" label="Address" />
		<ChoiceField control={control} name="category" label="Category" choices={choicesFrom(CATEGORY_LABELS)} />
		<TextField
			control={control}
			name="description"
			label="Description"
			placeholder="What is wrong"
			multiline
		/>
	</>
);
