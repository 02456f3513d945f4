import type { ComplaintDetail } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "../../../../components/button.component";
import { CallButton } from "../../../../components/call-button.component";
import { Card } from "../../../../components/card.component";
import { Prompt } from "../../../../components/load-states.component";
import { TOUCH_TARGET } from "../../../../components/look";
import { OfflineReason } from "../../../../components/offline.component";
import { Row } from "../../../../components/stack.component";
import { Heading, Text } from "../../../../components/text.component";
import { Touchable } from "../../../../components/touchable.component";
import { useFormat } from "../../../../store/session/session.hooks";
import { ComplaintSummary } from "../../../complaints/complaint-card";
import { NextStep } from "../../../complaints/next-step";
import { CompleteSheet } from "../../../complaints/payment-sheets";
import type { DashboardPart } from "./dashboard-links.model";
import { Tile, Tiles } from "./tile.component";
import { TodayLine } from "./today-line.component";

const MyJobs = ({ figures: { myJobs, myJobCount, myCash }, open }: DashboardPart): ReactElement => {
	const format = useFormat();
	// Held here, so that the sheet stays open if a colleague's change takes the job off the list.
	const [completing, setCompleting] = useState<ComplaintDetail>();
	return (
		<>
			<Row spread wrap style={styles.heading}>
				<Heading>My jobs ({myJobCount})</Heading>
				<Touchable style={styles.cash} onPress={open.cash}>
					<Text kind="caption">You hold {format.money(myCash)} cash</Text>
				</Touchable>
			</Row>
			{myJobs.length === 0 && (
				<Prompt
					icon="checkmark-done-outline"
					title="No jobs waiting for you"
					advice="A job appears here as soon as it is assigned to you."
				/>
			)}
			{myJobs.map((job) => (
				<Card key={job.id} gap={10} role="group" aria-label={job.number}>
					<Touchable onPress={() => open.complaint(job.id)}>
						<ComplaintSummary complaint={job} footnote={job.address} />
					</Touchable>
					<Row>
						<CallButton name={job.customerName} phone={job.customerPhone} />
						<NextStep complaint={job} size="medium" onComplete={() => setCompleting(job)} />
					</Row>
					<OfflineReason />
				</Card>
			))}
			{myJobCount > myJobs.length && (
				<Button
					appearance="outline"
					label={`See all ${myJobCount}`}
					onPress={() => open.complaints({ view: "mine" })}
				/>
			)}
			{completing && (
				<CompleteSheet
					complaint={myJobs.find(({ id }) => id === completing.id) ?? completing}
					onClose={() => setCompleting(undefined)}
				/>
			)}
		</>
	);
};

export const StaffOverview = ({ figures, open }: DashboardPart): ReactElement => {
	const format = useFormat();
	const tiles = [
		{
			label: "This month",
			value: format.money(figures.revenueThisMonth),
			onPress: open.revenue,
		},
		{ label: "Pending cash", value: format.money(figures.pendingCash), onPress: open.cash },
		{
			label: "Unread chats",
			value: String(figures.unreadChats),
			onPress: (): void => open.unreadChats(figures.unreadByType),
		},
	];
	return (
		<>
			<Tiles widest={Math.max(...tiles.map(({ value }) => value.length)) * 8.5}>
				{tiles.map(({ label, value, onPress }) => (
					<Tile key={label} onPress={onPress}>
						<Text kind="heading">{value}</Text>
						<Text kind="caption">{label}</Text>
					</Tile>
				))}
			</Tiles>
			<TodayLine today={figures.today} />
			<MyJobs figures={figures} open={open} />
		</>
	);
};

const styles = StyleSheet.create({
	heading: { marginVertical: -10 },
	cash: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
