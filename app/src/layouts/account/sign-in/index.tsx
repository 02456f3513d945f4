import { credentialsSchema } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/button.component";
import { Callout, ProblemCallout } from "../../../components/callout.component";
import { EmailField, PasswordField } from "../../../components/form-fields.component";
import { Text } from "../../../components/text.component";
import { usePlainForm } from "../../../store/forms/form.hooks";
import { useSessionKeeper } from "../../../store/session/session.hooks";

export const SignInForm = ({ reason }: { reason?: string }): ReactElement => {
	const keeper = useSessionKeeper();
	const { control, submit, busy, problem, setFocus } = usePlainForm({
		schema: credentialsSchema,
		initial: { email: "", password: "" },
		save: (credentials) => keeper.signIn(credentials),
	});
	return (
		<>
			{reason && !problem ? <Callout tone="warning" message={reason} /> : null}
			<EmailField
				control={control}
				name="email"
				label="Email"
				autoComplete="username"
				enterKeyHint="next"
				onSubmitEditing={() => setFocus("password")}
			/>
			<PasswordField
				control={control}
				name="password"
				label="Password"
				autoComplete="current-password"
				onSubmitEditing={submit}
			/>
			<ProblemCallout problem={problem} />
			<Button label="Sign in" busy={busy} style={styles.button} onPress={submit} />
			<Text kind="caption" centred>
				Forgot your password? Your administrator can send you a new one.
			</Text>
		</>
	);
};

const styles = StyleSheet.create({
	button: { marginVertical: 8 },
});
