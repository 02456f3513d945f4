import type { ReactElement } from "react";

import { LoadingScreen, Screen } from "../../components/screen.component";
import { ReceiptDetails, ReceiptMenu } from "../../layouts/cash/receipt";
import type { SceneProps } from "../../navigation/routes.model";
import { useReceipt } from "../../store/api/cash.api";
import { useLinks } from "../links.hooks";

export const ReceiptScene = ({ route, navigation }: SceneProps<"Receipt">): ReactElement => {
	const links = useLinks();
	const source = useReceipt(route.params.id);
	const receipt = source.data;
	if (!receipt) return <LoadingScreen title="Receipt" source={source} onBack={navigation.goBack} />;
	return (
		<Screen
			title={`Receipt ${receipt.number}`}
			subtitle={receipt.branchName}
			onBack={navigation.goBack}
			actions={<ReceiptMenu receipt={receipt} />}
		>
			<ReceiptDetails receipt={receipt} source={source} onOpenComplaint={links.complaint} />
		</Screen>
	);
};
