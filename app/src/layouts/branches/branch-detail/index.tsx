import { type Branch, plural } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../../components/button.component";
import { CallButton } from "../../../components/call-button.component";
import { RowsCard } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import type { Loadable } from "../../../components/load-states.component";
import { notifyProblem } from "../../../components/notice.component";
import { Pill } from "../../../components/pill.component";
import { Body, Footer } from "../../../components/screen.component";
import { Row } from "../../../components/stack.component";
import { useEditBranch } from "../../../store/api/branches.api";
import { useFormat } from "../../../store/session/session.hooks";
import { useBranchThreadOpener } from "../../chat/branch-thread.hooks";
import { DeactivateSheet } from "./extra/deactivate-sheet.component";
import { PerformanceCard } from "./extra/performance-card.component";

interface BranchDetailsProps {
	branch: Branch;
	source: Loadable<unknown>;
	onOpenComplaints: () => void;
	onOpenThread: (id: string) => void;
	onCompare: () => void;
}

export const BranchDetails = ({
	branch,
	source,
	onOpenComplaints,
	onOpenThread,
	onCompare,
}: BranchDetailsProps): ReactElement => {
	const { id, status } = branch;
	const format = useFormat();
	const editBranch = useEditBranch();
	const message = useBranchThreadOpener(id, onOpenThread);
	const [deactivating, setDeactivating] = useState(false);
	const reactivate = (): void => void editBranch({ id, body: { status: "active" } }).catch(notifyProblem);
	return (
		<>
			<Body source={source}>
				<RowsCard>
					<ListRow
						icon="location-outline"
						title={branch.address}
						detail={branch.city}
						end={
							status === "active" ? (
								<Pill tone="success" label="Active" />
							) : (
								<Pill tone="neutral" label="Inactive" />
							)
						}
					/>
					<ListRow
						icon="call-outline"
						title={branch.phone}
						detail="Phone"
						end={<CallButton name={branch.name} phone={branch.phone} />}
					/>
					<ListRow
						icon="person-outline"
						title={branch.managerName ?? "No manager"}
						detail={branch.managerName && "Manager"}
					/>
					<ListRow
						icon="pie-chart-outline"
						title={`${branch.revenueSharePercent}% revenue share`}
						detail={`${format.money(branch.revenueThisMonth)} revenue this month`}
					/>
					<ListRow
						icon="construct-outline"
						title={plural(branch.openComplaints, "open complaint")}
						onPress={onOpenComplaints}
					/>
				</RowsCard>
				<PerformanceCard branchId={id} onCompare={onCompare} />
			</Body>
			<Footer writes>
				<Row>
					{status === "active" ? (
						<Button
							writes
							danger
							appearance="outline"
							label="Deactivate"
							onPress={() => setDeactivating(true)}
						/>
					) : (
						<Button writes appearance="outline" label="Reactivate" onPress={reactivate} />
					)}
					<Button grow writes label="Message branch" style={styles.message} onPress={message} />
				</Row>
			</Footer>
			{deactivating && (
				<DeactivateSheet
					branch={branch}
					onOpenComplaints={onOpenComplaints}
					onClose={() => setDeactivating(false)}
				/>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	message: { paddingHorizontal: 4 },
});
