import { newUserSchema, ROLE_LABELS, type User } from "@branchwell/contract";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { choicesFrom } from "../../../components/choice.model";
import {
	ChoiceField,
	EmailField,
	PhoneField,
	SwitchField,
	TextField,
} from "../../../components/form-fields.component";
import { FormPage } from "../../../components/form-frames.component";
import { SelectField } from "../../../components/picker-sheet.component";
import { useAddUser, useEditUser } from "../../../store/api/users.api";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { NO_BRANCH, useBranchChoices } from "../../common/choices.hooks";

interface UserFormProps {
	user?: User;
	onSaved: (id: string) => void;
}

/** Invites a user, or edits the one given. */
export const UserForm = ({ user, onSaved }: UserFormProps): ReactElement => {
	const [addUser, editUser] = [useAddUser(), useEditUser()];
	const branches = useBranchChoices(user ? "all" : "active");
	const { name = "", email = "", phone, role = "staff", branchId = null, active = true } = user ?? {};
	const form = useDraftForm({
		name: `user/${user?.id ?? "new"}`,
		schema: newUserSchema,
		initial: { name, email, phone: phone ?? "", role, branchId, active },
		save: (body, { key, changes }) =>
			user ? editUser({ id: user.id, body: changes }) : addUser({ body, key }),
		onSaved: ({ id }) => onSaved(id),
	});
	const { control } = form;
	return (
		<FormPage form={form} submitLabel={user ? "Save changes" : "Send invitation"}>
			<TextField control={control} name="name" label="Name" autoCapitalize="words" />
			<EmailField
				control={control}
				name="email"
				label="Email"
				hint={user ? undefined : "A temporary password is mailed here."}
			/>
			<PhoneField control={control} name="phone" label="Phone (optional)" />
			<ChoiceField control={control} name="role" label="Role" choices={choicesFrom(ROLE_LABELS)} />
			{useWatch({ control, name: "role" }) === "staff" && (
				<SelectField control={control} name="branchId" label="Branch" source={branches} empty={NO_BRANCH} />
			)}
			{user && (
				<SwitchField control={control} name="active" label="Active" hint="A disabled user cannot sign in." />
			)}
		</FormPage>
	);
};
