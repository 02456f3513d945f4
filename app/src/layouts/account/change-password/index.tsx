import { passwordChangeSchema } from "@branchwell/contract";
import type { ReactElement } from "react";
import * as z from "zod";

import { Button } from "../../../components/button.component";
import { ProblemCallout } from "../../../components/callout.component";
import { PasswordField } from "../../../components/form-fields.component";
import { FormSheet } from "../../../components/form-frames.component";
import { notify } from "../../../components/notice.component";
import { useChangePassword } from "../../../store/api/users.api";
import { type Form, usePlainForm } from "../../../store/forms/form.hooks";
import { useSessionKeeper } from "../../../store/session/session.hooks";

const confirmedChangeSchema = passwordChangeSchema
	.safeExtend({ confirmation: z.string() })
	.refine(({ newPassword, confirmation }) => newPassword === confirmation, {
		path: ["confirmation"],
		message: "The two new passwords differ",
	});

type PasswordForm = Form<z.infer<typeof confirmedChangeSchema>>;

const usePasswordForm = (onChanged?: () => void): PasswordForm => {
	const changePassword = useChangePassword();
	return usePlainForm({
		schema: confirmedChangeSchema,
		initial: { currentPassword: "", newPassword: "", confirmation: "" },
		save: async ({ currentPassword, newPassword }) => {
			await changePassword({ currentPassword, newPassword });
			notify("Password changed");
			onChanged?.();
		},
	});
};

const PasswordFields = ({
	form: { control, submit },
	currentLabel,
}: {
	form: PasswordForm;
	currentLabel: string;
}): ReactElement => (
	<>
		<PasswordField
			control={control}
			name="currentPassword"
			label={currentLabel}
			autoComplete="current-password"
		/>
		<PasswordField
			control={control}
			name="newPassword"
			label="New password"
			hint="At least 10 characters."
			autoComplete="new-password"
		/>
		<PasswordField
			control={control}
			name="confirmation"
			label="Confirm new password"
			autoComplete="new-password"
			onSubmitEditing={submit}
		/>
	</>
);

export const ChangePasswordSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
	const form = usePasswordForm(onClose);
	return (
		<FormSheet
			title="Change password"
			subtitle="Your other devices will be signed out."
			submitLabel="Save password"
			form={form}
			onClose={onClose}
		>
			<PasswordFields form={form} currentLabel="Current password" />
		</FormSheet>
	);
};

export const FirstPasswordForm = (): ReactElement => {
	const keeper = useSessionKeeper();
	const form = usePasswordForm();
	return (
		<>
			<PasswordFields form={form} currentLabel="Temporary password" />
			<ProblemCallout problem={form.problem} />
			<Button label="Save password" busy={form.busy} onPress={form.submit} />
			<Button appearance="ghost" size="medium" label="Sign out" onPress={() => void keeper.signOut()} />
		</>
	);
};
