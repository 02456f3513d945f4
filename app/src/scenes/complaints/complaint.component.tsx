import { CATEGORY_LABELS } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { LoadingScreen, Screen } from "../../components/screen.component";
import { ComplaintDetails, type ComplaintSheet } from "../../layouts/complaints/complaint-detail";
import { ComplaintMenu } from "../../layouts/complaints/complaint-menu";
import type { SceneProps } from "../../navigation/routes.model";
import { useComplaint } from "../../store/api/complaints.api";
import { useLinks } from "../links.hooks";

export const ComplaintScene = ({ route, navigation }: SceneProps<"Complaint">): ReactElement => {
	const links = useLinks();
	const source = useComplaint(route.params.id);
	const complaint = source.data;
	const [sheet, setSheet] = useState<ComplaintSheet>();
	if (!complaint) return <LoadingScreen title="Complaint" source={source} onBack={navigation.goBack} />;

	const menu = (
		<ComplaintMenu
			complaint={complaint}
			onSheet={setSheet}
			onEdit={() => navigation.navigate("EditComplaint", route.params)}
			onOpenThread={links.thread}
		/>
	);
	return (
		<Screen
			title={complaint.number}
			subtitle={`${CATEGORY_LABELS[complaint.category]} · ${complaint.branchName}`}
			onBack={navigation.goBack}
			actions={menu}
		>
			<ComplaintDetails
				complaint={complaint}
				source={source}
				sheet={sheet}
				onSheet={setSheet}
				onOpenThread={links.thread}
				onOpenReceipt={links.receipt}
				onOpenHistory={() => links.complaints({ view: "all", customerPhone: complaint.customerPhone })}
			/>
		</Screen>
	);
};
