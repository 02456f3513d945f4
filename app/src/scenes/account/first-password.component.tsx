import type { ReactElement } from "react";

import { Entrance } from "../../components/entrance.component";
import { FirstPasswordForm } from "../../layouts/account/change-password";
import { useUser } from "../../store/session/session.hooks";

export const FirstPasswordScene = (): ReactElement => (
	<Entrance
		title="Choose your password"
		subtitle={`Welcome, ${useUser().name}. Replace the password that was mailed to you.`}
	>
		<FirstPasswordForm />
	</Entrance>
);
