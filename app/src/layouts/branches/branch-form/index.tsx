import { type Branch, newBranchSchema, shareMonthSchema } from "@branchwell/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import type { Choice } from "../../../components/choice.model";
import { PhoneField, TextField } from "../../../components/form-fields.component";
import { FormPage } from "../../../components/form-frames.component";
import { SelectField } from "../../../components/picker-sheet.component";
import { monthLabel } from "../../../services/format.service";
import { useAddBranch, useEditBranch } from "../../../store/api/branches.api";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { useFormat } from "../../../store/session/session.hooks";
import { PersonPicker } from "../../common/person-picker";

const OFFERED_MONTHS = 24;

const branchFormSchema = newBranchSchema.extend({ shareFromMonth: shareMonthSchema.nullable() });

const earlierMonths = (today: string): Choice[] =>
	Array.from({ length: OFFERED_MONTHS }, (_, back) => {
		const month = new Date(Date.UTC(Number(today.slice(0, 4)), Number(today.slice(5, 7)) - 2 - back))
			.toISOString()
			.slice(0, 7);
		return { value: month, label: monthLabel(month) };
	});

/** Adds a branch, or edits the one given. */
export const BranchForm = ({
	branch,
	onSaved,
}: {
	branch?: Branch;
	onSaved: (id: string) => void;
}): ReactElement => {
	const { today } = useFormat();
	const [addBranch, editBranch] = [useAddBranch(), useEditBranch()];
	const {
		name = "",
		code = "",
		city = "",
		address = "",
		phone = "",
		managerUserId = null,
		managerName = null,
		revenueSharePercent = "",
	} = branch ?? {};
	const form = useDraftForm({
		name: `branch/${branch?.id ?? "new"}`,
		schema: branchFormSchema,
		initial: {
			name,
			code,
			city,
			address,
			phone,
			managerUserId,
			managerName,
			revenueSharePercent,
			shareFromMonth: null,
		},
		save: ({ shareFromMonth, ...values }, { key, changes }) => {
			const share = shareFromMonth
				? { shareFromMonth, revenueSharePercent: values.revenueSharePercent }
				: { shareFromMonth: undefined };
			return branch
				? editBranch({ id: branch.id, body: { ...changes, ...share } })
				: addBranch({ key, body: values });
		},
		onSaved: ({ id }) => onSaved(id),
	});
	const { control, setValue } = form;
	const typed = useWatch({ control });
	const chooseManager = (manager: Choice | undefined): void => {
		setValue("managerUserId", manager?.value ?? null);
		setValue("managerName", manager?.label ?? null);
	};

	return (
		<FormPage form={form} submitLabel="Save branch">
			<TextField control={control} name="name" label="Name" autoCapitalize="words" />
			<TextField
				control={control}
				name="code"
				label="Code"
				hint="2 to 10 letters or digits."
				autoCapitalize="characters"
				autoCorrect={false}
				tidy={(text) => text.toUpperCase()}
			/>
			<TextField control={control} name="city" label="City" autoCapitalize="words" />
			<TextField control={control} name="address" label="Address" />
			<PhoneField control={control} name="phone" label="Phone" />
			<PersonPicker
				label="Manager (optional)"
				none="No manager"
				among={{ active: true }}
				chosen={typed.managerUserId}
				chosenName={typed.managerName}
				error={form.formState.errors.managerUserId?.message}
				onChange={chooseManager}
			/>
			<TextField
				control={control}
				name="revenueSharePercent"
				label="Revenue share (%)"
				hint="The part of its revenue that the branch keeps."
				inputMode="decimal"
			/>
			{branch && (
				<SelectField
					control={control}
					name="shareFromMonth"
					label="Share applies from"
					none="This month"
					hint="Months before that keep the share that they had."
					source={{ data: earlierMonths(today) }}
				/>
			)}
		</FormPage>
	);
};
