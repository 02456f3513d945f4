import type { Settlement } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";

import { Card } from "../../../components/card.component";
import type { PromptProps } from "../../../components/load-states.component";
import { ListControls, PagedList } from "../../../components/paged-list.component";
import { Pill } from "../../../components/pill.component";
import { Row } from "../../../components/stack.component";
import { Amount, Text } from "../../../components/text.component";
import { useSettlements } from "../../../store/api/cash.api";
import { useFormat } from "../../../store/session/session.hooks";
import { PeriodStrip } from "../../common/active-filters";
import { type Filtered, periodOf } from "../../common/filters.model";
import { TotalCard } from "../../common/total-card";

const NONE_SETTLED: PromptProps = {
	icon: "receipt-outline",
	title: "Nothing was handed over in this period",
	advice: "Choose a longer period to see earlier receipts.",
};

const SettlementCard = ({
	settlement,
	onPress,
}: {
	settlement: Settlement;
	onPress: () => void;
}): ReactElement => {
	const format = useFormat();
	return (
		<Card onPress={onPress}>
			<Row spread wrap>
				<Text kind="label" colour="hint">
					{settlement.number} · {format.dateTime(settlement.settledAt)}
				</Text>
				{settlement.undoneAt ? <Pill tone="neutral" label="Undone" /> : null}
			</Row>
			<Row>
				<Text grow kind="heading" numberOfLines={1}>
					{settlement.userName}
				</Text>
				<Amount kind="heading" colour={settlement.undoneAt ? "hint" : "text"}>
					{format.money(settlement.total)}
				</Amount>
			</Row>
			<Text kind="caption" numberOfLines={1}>
				{settlement.branchName} · Received by {settlement.receivedByName}
			</Text>
		</Card>
	);
};

interface SettlementListProps extends Filtered {
	segments: ReactNode;
	onOpen: (id: string) => void;
}

export const SettlementList = ({
	filters,
	onFilter,
	segments,
	onOpen,
}: SettlementListProps): ReactElement => {
	const settlements = useSettlements({
		...periodOf(filters, "today"),
		branchId: filters.branchId,
		userId: filters.personId,
	});
	return (
		<>
			<ListControls>
				{segments}
				<PeriodStrip usual={["today"]} filters={{ ...filters, age: undefined }} onFilter={onFilter} />
			</ListControls>
			<PagedList
				source={settlements}
				items={settlements.items}
				renderItem={(settlement) => (
					<SettlementCard settlement={settlement} onPress={() => onOpen(settlement.id)} />
				)}
				empty={NONE_SETTLED}
				header={settlements.data && <TotalCard label="Handed over" amount={settlements.data.total} />}
			/>
		</>
	);
};
