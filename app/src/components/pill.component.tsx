import { type ComplaintStatus, STATUS_LABELS } from "@branchwell/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./icon.component";
import { type Tone, useColours } from "./look";
import { Row } from "./stack.component";
import { Text } from "./text.component";

export const STATUS_TONES: Record<ComplaintStatus, Tone> = {
	new: "new",
	assigned: "assigned",
	in_progress: "warning",
	completed: "success",
	cancelled: "neutral",
};

interface PillProps {
	label: string;
	tone: Tone;
	icon?: IconName;
}

export const Pill = ({ label, tone, icon }: PillProps): ReactElement => (
	<Row gap={4} style={[styles.pill, { backgroundColor: useColours()(`${tone}-ground`) }]}>
		{icon && <Icon name={icon} size={13} colour={tone} />}
		<Text kind="label" colour={tone}>
			{label}
		</Text>
	</Row>
);

export const StatusPill = ({ status }: { status: ComplaintStatus }): ReactElement => (
	<Pill label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
);

export const UnreadBadge = ({ count = 0 }: { count?: number }): ReactNode => {
	const backgroundColor = useColours()("danger");
	return (
		count > 0 && (
			<View role="img" aria-label={`${count} unread`} style={[styles.badge, { backgroundColor }]}>
				<Text kind="label" colour="on-primary" numberOfLines={1}>
					{count > 99 ? "99+" : count}
				</Text>
			</View>
		)
	);
};

const styles = StyleSheet.create({
	pill: { maxWidth: "100%", paddingHorizontal: 10, paddingVertical: 2, borderRadius: 12 },
	badge: {
		minWidth: 20,
		minHeight: 20,
		paddingHorizontal: 5,
		borderRadius: 10,
		alignItems: "center",
		justifyContent: "center",
	},
});
