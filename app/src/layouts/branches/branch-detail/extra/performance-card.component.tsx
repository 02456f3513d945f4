import type { PeriodName } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { LinkButton } from "../../../../components/button.component";
import { SectionCard } from "../../../../components/card.component";
import { Fact } from "../../../../components/list-row.component";
import { WhenLoaded } from "../../../../components/load-states.component";
import { Segmented } from "../../../../components/segmented.component";
import { usePerformance } from "../../../../store/api/figures.api";
import { useFormat } from "../../../../store/session/session.hooks";
import { hoursLabel, PERFORMANCE_PERIODS, rateLabel } from "../../performance-labels";

export const PerformanceCard = ({
	branchId,
	onCompare,
}: {
	branchId: string;
	onCompare: () => void;
}): ReactElement => {
	const format = useFormat();
	const [period, setPeriod] = useState<PeriodName>("30d");
	const performance = usePerformance([branchId], { period });
	return (
		<SectionCard title="Performance" aside={<LinkButton label="Compare" onPress={onCompare} />}>
			<Segmented label="Period" choices={PERFORMANCE_PERIODS} value={period} onChange={setPeriod} />
			<WhenLoaded source={{ ...performance, data: performance.data?.items[0] }}>
				{(figures) => (
					<>
						<Fact label="Received" value={figures.received} />
						<Fact label="Completed" value={figures.completed} />
						<Fact label="Cancelled" value={figures.cancelled} />
						<Fact label="Completion rate" value={rateLabel(figures.completionRate)} />
						<Fact label="Average resolution" value={hoursLabel(figures.averageResolutionHours)} />
						<Fact label="Revenue" value={format.money(figures.revenue)} />
					</>
				)}
			</WhenLoaded>
		</SectionCard>
	);
};
