import { CASH_GRACE_DAYS, type Dashboard, toCents } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";

import { Button } from "../../../../components/button.component";
import { SectionCard } from "../../../../components/card.component";
import { Text } from "../../../../components/text.component";
import { useFormat } from "../../../../store/session/session.hooks";
import type { DashboardPart } from "./dashboard-links.model";
import { NeedsAttention } from "./needs-attention.component";
import { RevenueCard } from "./revenue-card.component";
import { Tile, Tiles } from "./tile.component";
import { TodayLine } from "./today-line.component";

const FIRST_STEPS: Record<NonNullable<Dashboard["firstStep"]>, { advice: string; label: string }> = {
	branch: { advice: "Complaints, staff and cash all belong to a branch.", label: "Add the first branch" },
	staff: { advice: "They get a mail that tells them how to sign in.", label: "Invite a technician" },
	complaint: { advice: "Your branch and its staff are ready for work.", label: "Log the first complaint" },
};

export const FirstStep = ({ figures: { firstStep }, open }: DashboardPart): ReactNode =>
	firstStep && (
		<SectionCard title="Get started">
			<Text colour="hint">{FIRST_STEPS[firstStep].advice}</Text>
			<Button size="medium" label={FIRST_STEPS[firstStep].label} onPress={() => open.firstStep(firstStep)} />
		</SectionCard>
	);

export const AdminOverview = ({ figures, open }: DashboardPart): ReactElement => {
	const { oldCash, unreadChats, unreadByType } = figures;
	const format = useFormat();
	const cash = format.money(figures.pendingCash);
	const hasOldCash = toCents(oldCash) > 0n;
	return (
		<>
			<RevenueCard figures={figures} open={open} />
			<Tiles widest={cash.length * 10.5}>
				<Tile onPress={open.cash}>
					<Text kind="caption">Pending cash</Text>
					<Text kind="title">{cash}</Text>
					<Text kind={hasOldCash ? "label" : "caption"} colour={hasOldCash ? "warning" : "hint"}>
						{hasOldCash ? format.money(oldCash) : "None"} over {CASH_GRACE_DAYS} days
					</Text>
				</Tile>
				<Tile onPress={() => open.unreadChats(unreadByType)}>
					<Text kind="caption">Unread chats</Text>
					<Text kind="title">{unreadChats}</Text>
					<Text kind="caption">
						{unreadByType.branch} branch · {unreadByType.support} support
					</Text>
				</Tile>
			</Tiles>
			<TodayLine today={figures.today} />
			<NeedsAttention figures={figures} open={open} />
		</>
	);
};
