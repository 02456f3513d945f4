import { toCents } from "@branchwell/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";

import { Card } from "../../../../components/card.component";
import { Icon } from "../../../../components/icon.component";
import { type Colour, useColours } from "../../../../components/look";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useFormat } from "../../../../store/session/session.hooks";
import type { DashboardPart } from "./dashboard-links.model";

const CHART = { width: 112, height: 56, minDays: 7, minBar: 2 };

/** This month's days, today's in the accent colour, each over a paler bar for the same day of last month. */
const DailyBars = ({
	figures: { revenueByDay, lastMonth },
}: Pick<DashboardPart, "figures">): ReactElement => {
	const colourOf = useColours();
	// Numbers here only size the bars.
	const highest = Math.max(1, ...[...revenueByDay, ...lastMonth.byDay].map(Number));
	const step = CHART.width / Math.max(CHART.minDays, revenueByDay.length);
	const bar = (day: number, amount: string | undefined, colour: Colour): ReactElement => {
		const height = Math.max(CHART.minBar, (Number(amount ?? 0) / highest) * CHART.height);
		return (
			<Rect
				x={(day + 0.25) * step}
				y={CHART.height - height}
				width={step * 0.75}
				height={height}
				rx={step / 6}
				fill={colourOf(colour)}
			/>
		);
	};
	return (
		<Svg aria-hidden width={CHART.width} height={CHART.height}>
			{revenueByDay.map((amount, day) => (
				<G key={day}>
					{bar(day, lastMonth.byDay[day], "line")}
					{bar(day, amount, day === revenueByDay.length - 1 ? "accent" : "primary")}
				</G>
			))}
		</Svg>
	);
};

const Comparison = ({
	figures: { revenueThisMonth, lastMonth },
}: Pick<DashboardPart, "figures">): ReactElement => {
	// The year goes without saying for the month just past.
	const days = useFormat()
		.dateRange(lastMonth.from, lastMonth.to)
		.replace(/ \d{4}$/, "");
	const [now, before] = [toCents(revenueThisMonth), toCents(lastMonth.revenue)];
	if (before === 0n) return <Text kind="caption">Nothing on {days}</Text>;
	const percent = Math.round(Number(((now - before) * 1000n) / before) / 10);
	if (percent === 0) return <Text kind="caption">Level with {days}</Text>;
	const [direction, colour] = percent > 0 ? (["up", "success"] as const) : (["down", "warning"] as const);
	return (
		<Row gap={3}>
			<View role="img" aria-label={direction}>
				<Icon name={`arrow-${direction}`} size={14} colour={colour} />
			</View>
			<Text kind="label" colour={colour}>
				{Math.abs(percent).toLocaleString("en")}% on {days}
			</Text>
		</Row>
	);
};

export const RevenueCard = ({ figures, open }: DashboardPart): ReactElement => {
	const revenue = useFormat().money(figures.revenueThisMonth);
	return (
		<Card onPress={open.revenue}>
			<Row spread wrap>
				<Stack>
					<Text kind="caption">Revenue this month</Text>
					<Text kind="figure">{revenue}</Text>
					<Comparison figures={figures} />
				</Stack>
				<DailyBars figures={figures} />
			</Row>
		</Card>
	);
};
