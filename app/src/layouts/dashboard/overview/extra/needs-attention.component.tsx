import { type BranchAttention, toCents } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RowsCard } from "../../../../components/card.component";
import { Icon } from "../../../../components/icon.component";
import { TOUCH_TARGET } from "../../../../components/look";
import { Row } from "../../../../components/stack.component";
import { Heading, Text } from "../../../../components/text.component";
import { Touchable } from "../../../../components/touchable.component";
import { useFormat } from "../../../../store/session/session.hooks";
import type { DashboardLinks, DashboardPart } from "./dashboard-links.model";

interface Finding {
	label: string;
	onPress: () => void;
}

const BranchFindings = ({
	branch,
	open,
}: {
	branch: BranchAttention;
	open: DashboardLinks;
}): ReactElement => {
	const { branchId, name, overdue, unassigned, oldCash } = branch;
	const format = useFormat();
	const here = { branchId, branchName: name };
	const findings: (Finding | false)[] = [
		overdue > 0 && {
			label: `${overdue} overdue`,
			onPress: () => open.complaints({ ...here, view: "overdue" }),
		},
		unassigned > 0 && {
			label: `${unassigned} unassigned`,
			onPress: () => open.complaints({ ...here, view: "new" }),
		},
		toCents(oldCash) > 0n && {
			label: `${format.money(oldCash)} old cash`,
			onPress: () => open.cash({ ...here, age: "old" }),
		},
	];
	return (
		<View role="group" aria-label={name} style={styles.branch}>
			<Text kind="strong" numberOfLines={1}>
				{name}
			</Text>
			<Row wrap gap={12} style={styles.findings}>
				{findings.map(
					(finding) =>
						finding && (
							<Touchable key={finding.label} style={styles.finding} onPress={finding.onPress}>
								<Text kind="label" colour="primary">
									{finding.label}
								</Text>
								<Icon name="chevron-forward" size={12} colour="primary" />
							</Touchable>
						),
				)}
			</Row>
		</View>
	);
};

export const NeedsAttention = ({ figures, open }: DashboardPart): ReactNode =>
	figures.attention.length > 0 && (
		<>
			<View style={styles.heading}>
				<Heading>Needs attention</Heading>
			</View>
			<RowsCard>
				{figures.attention.map((branch) => (
					<BranchFindings key={branch.branchId} branch={branch} open={open} />
				))}
			</RowsCard>
		</>
	);

const styles = StyleSheet.create({
	heading: { marginTop: 4 },
	branch: { paddingTop: 11 },
	// Each finding is a full touch target, which reaches up under the branch's name.
	findings: { marginTop: -12, rowGap: 0 },
	finding: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center" },
});
