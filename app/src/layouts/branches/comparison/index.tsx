import { MAX_COMPARED_BRANCHES, type Performance, type PeriodName } from "@branchwell/contract";
import type { ReactElement } from "react";

import { Button } from "../../../components/button.component";
import { Card } from "../../../components/card.component";
import { toggled } from "../../../components/choice.model";
import { Prompt, WhenLoaded } from "../../../components/load-states.component";
import { ChoiceList, PickerField } from "../../../components/picker-sheet.component";
import { Body } from "../../../components/screen.component";
import { Segmented } from "../../../components/segmented.component";
import { Table } from "../../../components/table.component";
import type { Format } from "../../../services/format.service";
import { usePerformance } from "../../../store/api/figures.api";
import { useFormat } from "../../../store/session/session.hooks";
import { useBranchChoices } from "../../common/choices.hooks";
import type { Filtered } from "../../common/filters.model";
import { hoursLabel, PERFORMANCE_PERIODS, rateLabel } from "../performance-labels";
import { BarCard } from "./extra/bar-card.component";

interface Measure {
	title: string;
	column: string;
	note?: string;
	label: (figures: Performance, format: Format) => string;
	/** Only sizes the bar. */
	size: (figures: Performance) => number | null;
}

const MEASURES: Measure[] = [
	{
		title: "Revenue",
		column: "Revenue",
		label: ({ revenue }, format) => format.money(revenue),
		size: ({ revenue }) => Number(revenue),
	},
	{
		title: "Completed",
		column: "Done",
		label: ({ completed }) => String(completed),
		size: ({ completed }) => completed,
	},
	{
		title: "Completion rate",
		column: "Rate",
		label: ({ completionRate }) => rateLabel(completionRate),
		size: ({ completionRate }) => completionRate,
	},
	{
		title: "Average resolution",
		column: "Time",
		note: "Shorter is better",
		label: (figures) => hoursLabel(figures.averageResolutionHours),
		size: (figures) => figures.averageResolutionHours,
	},
];

const Results = ({ branches }: { branches: Performance[] }): ReactElement => {
	const format = useFormat();
	const rows = branches.map((figures) => ({ id: figures.branchId, name: figures.name, figures }));
	return (
		<>
			<Table
				label="Comparison"
				columns={["Branch", ...MEASURES.map(({ column }) => column)]}
				rows={rows.map((row) => ({ ...row, cells: MEASURES.map(({ label }) => label(row.figures, format)) }))}
			/>
			{MEASURES.map(({ title, note, label, size }) => (
				<BarCard
					key={title}
					title={title}
					note={note}
					bars={rows.map((row) => ({
						...row,
						label: label(row.figures, format),
						size: size(row.figures) ?? 0,
					}))}
				/>
			))}
		</>
	);
};

export interface ComparisonFilters {
	/** Branch ids, with commas. */
	ids?: string;
	period?: PeriodName;
}

export const BranchComparison = ({
	filters: { ids: joined, period = "30d" },
	onFilter,
}: Filtered<ComparisonFilters>): ReactElement => {
	const ids = joined ? joined.split(",") : [];
	const isReady = ids.length >= 2 && ids.length <= MAX_COMPARED_BRANCHES;
	const branches = useBranchChoices("all");
	const performance = usePerformance(isReady ? ids : [], { period });
	const names = branches.data?.filter(({ value }) => ids.includes(value)).map(({ label }) => label);
	const rule = `Choose 2 to ${MAX_COMPARED_BRANCHES} branches`;
	return (
		<Body source={performance}>
			<Card gap={12}>
				<PickerField label="Branches" value={names?.join(", ") || undefined}>
					{(close) => (
						<>
							<WhenLoaded source={branches}>
								{(choices) => (
									<ChoiceList
										choices={choices}
										chosen={ids}
										empty="There are no branches yet."
										onChoose={({ value }) => onFilter({ ids: toggled(ids, value).join() })}
									/>
								)}
							</WhenLoaded>
							<Button
								label={isReady ? `Compare ${ids.length} branches` : rule}
								disabled={!isReady}
								onPress={close}
							/>
						</>
					)}
				</PickerField>
				<Segmented
					label="Period"
					choices={PERFORMANCE_PERIODS}
					value={period}
					onChange={(chosen) => onFilter({ period: chosen })}
				/>
			</Card>
			{isReady ? (
				<WhenLoaded source={performance}>{({ items }) => <Results branches={items} />}</WhenLoaded>
			) : (
				<Prompt
					icon="git-compare-outline"
					title={rule}
					advice="Their figures will appear here side by side."
				/>
			)}
		</Body>
	);
};
