import { OPEN_STATUSES, OVERDUE_HOURS, STATUS_LABELS } from "@branchwell/contract";
import type { ReactElement } from "react";

import { Card } from "../../../../components/card.component";
import { Icon } from "../../../../components/icon.component";
import { useColours } from "../../../../components/look";
import { STATUS_TONES } from "../../../../components/pill.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useFormat } from "../../../../store/session/session.hooks";
import type { DashboardPart } from "./dashboard-links.model";
import { Tile, Tiles } from "./tile.component";

const OverdueCard = ({ figures: { overdue, oldestOverdueAt }, open }: DashboardPart): ReactElement => {
	const format = useFormat();
	const ground = useColours()("danger-ground");
	const colour = overdue > 0 ? "danger" : undefined;
	return (
		<Card
			style={colour && { backgroundColor: ground, borderColor: ground }}
			onPress={() => open.complaints({ view: "overdue" })}
		>
			<Row gap={12}>
				<Icon name={colour ? "alert-circle" : "checkmark-circle"} size={28} colour={colour ?? "success"} />
				<Stack grow>
					<Text kind="heading" colour={colour}>
						{overdue.toLocaleString("en")} overdue past {OVERDUE_HOURS} h
					</Text>
					<Text kind="caption" colour={colour}>
						{oldestOverdueAt
							? `Oldest has waited ${format.daysSince(oldestOverdueAt)}`
							: "Nobody has waited too long"}
					</Text>
				</Stack>
				<Icon name="chevron-forward" size={18} colour={colour ?? "hint"} />
			</Row>
		</Card>
	);
};

export const ComplaintTiles = ({ figures, open }: DashboardPart): ReactElement => (
	<>
		<OverdueCard figures={figures} open={open} />
		<Tiles widest={70}>
			{OPEN_STATUSES.map((status) => (
				<Tile
					key={status}

					onPress={() => open.complaints({ view: status })}
				>
					<Text kind="figure">{figures.open[status].toLocaleString("en")}</Text>
					<Text kind="label" colour={STATUS_TONES[status]}>
						{STATUS_LABELS[status]}
					</Text>
				</Tile>
			))}
		</Tiles>
	</>
);
