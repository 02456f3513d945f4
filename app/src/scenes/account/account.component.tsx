import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { OwnAccount } from "../../layouts/account/own-account";
import type { SceneProps } from "../../navigation/routes.model";

export const AccountScene = ({ navigation }: SceneProps<"Account">): ReactElement => (
	<Screen title="Account" onBack={navigation.goBack}>
		<OwnAccount />
	</Screen>
);
