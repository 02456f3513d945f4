import type { Revenue } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/button.component";
import { ProblemCallout } from "../../../components/callout.component";
import { Card } from "../../../components/card.component";
import { Fact } from "../../../components/list-row.component";
import { Prompt, WhenLoaded } from "../../../components/load-states.component";
import { Body, Footer } from "../../../components/screen.component";
import { Table } from "../../../components/table.component";
import { Text } from "../../../components/text.component";
import { exportRevenue, useRevenue } from "../../../store/api/figures.api";
import { useTask } from "../../../store/forms/task.hooks";
import { useFormat, useIsAdmin } from "../../../store/session/session.hooks";
import { useAppDispatch } from "../../../store/store";
import { PeriodStrip } from "../../common/active-filters";
import { type Filtered, periodOf } from "../../common/filters.model";
import { TotalCard } from "../../common/total-card";

const ExportFooter = ({
	revenue: { from, to },
	branchId,
}: {
	revenue: Revenue;
	branchId?: string;
}): ReactElement => {
	const dispatch = useAppDispatch();
	const { run, busy, problem } = useTask();
	return (
		<Footer>
			<ProblemCallout problem={problem} />
			<Button
				icon="download-outline"
				label="Export CSV"
				busy={busy}
				onPress={() => void run(() => dispatch(exportRevenue({ from, to, branchId })))}
			/>
		</Footer>
	);
};

const RevenueFigures = ({ revenue }: { revenue: Revenue }): ReactElement => {
	const format = useFormat();
	const rows = revenue.branches.map((branch) => ({
		id: branch.branchId,
		name: branch.name,
		detail: branch.percents.map((percent) => `${percent}%`).join(", then "),
		cells: [branch.revenue, branch.branchShare, branch.companyShare].map((amount) => format.money(amount)),
	}));
	return (
		<>
			<TotalCard label="Total revenue" amount={revenue.revenue}>
				<Text kind="caption">{format.dateRange(revenue.from, revenue.to)}</Text>
			</TotalCard>
			<Card gap={8}>
				<Fact label="Branch share" value={format.money(revenue.branchShare)} />
				<Fact label="Company share" value={format.money(revenue.companyShare)} />
			</Card>
			{rows.length > 0 ? (
				<Table
					label="Revenue by branch"
					columns={["Branch", "Revenue", "Branch share", "Company share"]}
					rows={rows}
				/>
			) : (
				<Prompt
					icon="bar-chart-outline"
					title="No revenue yet"
					advice="It appears here once a branch has completed a job."
				/>
			)}
		</>
	);
};

export const RevenueReport = ({ filters, onFilter }: Filtered): ReactElement => {
	const revenue = useRevenue({ ...periodOf(filters, "this_month"), branchId: filters.branchId });
	return (
		<>
			<Body source={revenue}>
				<View style={styles.filters}>
					<PeriodStrip usual={["this_month", "last_month"]} filters={filters} onFilter={onFilter} />
				</View>
				<WhenLoaded source={revenue}>{(figures) => <RevenueFigures revenue={figures} />}</WhenLoaded>
			</Body>
			{useIsAdmin() && revenue.data && <ExportFooter revenue={revenue.data} branchId={filters.branchId} />}
		</>
	);
};

const styles = StyleSheet.create({
	filters: { marginVertical: -5 },
});
