import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type ButtonProps, LinkButton } from "./button.component";
import { Icon, type IconName } from "./icon.component";
import { CARD_PADDING, CARD_RADIUS, type Tone, useColours } from "./look";
import { Row } from "./stack.component";
import { Text } from "./text.component";

const ICONS: Partial<Record<Tone, IconName>> = {
	danger: "alert-circle",
	warning: "warning",
	success: "checkmark-circle",
};

interface CalloutProps {
	tone: Tone;
	message: string;
	action?: ButtonProps;
}

export const Callout = ({ tone, message, action }: CalloutProps): ReactElement => (
	<Row
		role={tone === "danger" ? "alert" : "status"}
		aria-live="polite"
		style={[styles.callout, { backgroundColor: useColours()(`${tone}-ground`) }]}
	>
		<Icon name={ICONS[tone] ?? "information-circle"} colour={tone} />
		<Text grow colour={tone}>
			{message}
		</Text>
		{action && <LinkButton {...action} />}
	</Row>
);

export const ProblemCallout = ({ problem }: { problem: { message: string } | undefined }): ReactNode =>
	problem && <Callout tone="danger" message={problem.message} />;

const styles = StyleSheet.create({
	callout: { paddingHorizontal: CARD_PADDING, paddingVertical: 12, borderRadius: CARD_RADIUS },
});
