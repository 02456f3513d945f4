import type { ReactElement } from "react";

import { Entrance } from "../../components/entrance.component";
import { SignInForm } from "../../layouts/account/sign-in";

export const SignInScene = ({ reason }: { reason?: string }): ReactElement => (
	<Entrance title="Branchwell" subtitle="Sign in with your company account">
		<SignInForm reason={reason} />
	</Entrance>
);
