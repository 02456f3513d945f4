import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { MoreMenu } from "../../layouts/account/more-menu";
import type { TabProps } from "../../navigation/routes.model";
import { useCompany } from "../../store/session/session.hooks";

export const MoreScene = ({ navigation }: TabProps<"More">): ReactElement => (
	<Screen title="More" subtitle={useCompany().name}>
		<MoreMenu onOpen={(destination) => navigation.navigate(destination)} />
	</Screen>
);
