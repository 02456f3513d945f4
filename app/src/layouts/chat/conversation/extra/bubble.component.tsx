import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { memo, type ReactElement } from "react";
import { Pressable, View } from "react-native";

import { IconButton } from "../../../../components/button.component";
import { Icon, type IconName } from "../../../../components/icon.component";
import { GUTTER, TOUCH_TARGET } from "../../../../components/look";
import { Row } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { Touchable } from "../../../../components/touchable.component";
import { discardMessage, retryMessage } from "../../../../store/chat/outbox";
import { useAppDispatch } from "../../../../store/store";
import type { ChatLine, Delivery } from "./chat-lines";

const COMPLAINT_NUMBER = /\b(C-\d{1,9})\b/i;

const DELIVERY: Record<Exclude<Delivery, "failed">, { label: string; icon: IconName }> = {
	queued: { label: "Queued", icon: "time-outline" },
	sending: { label: "Sending", icon: "ellipsis-horizontal" },
	sent: { label: "Sent", icon: "checkmark" },
	seen: { label: "Seen", icon: "checkmark-done" },
};

interface BubbleProps extends ChatLine {
	onOpenComplaint: (number: string) => void;
	onMenu: (clientId: string) => void;
}

const UnreadDivider = ({ count }: { count: number }): ReactElement => {
	const { rule } = useStyleSheet(themedStyles);
	return (
		<Row style={themedStyles.above}>
			<View style={rule} />
			<Text kind="label" colour="danger">
				{count} unread
			</Text>
			<View style={rule} />
		</Row>
	);
};

const Failure = ({ clientId, failure }: Pick<ChatLine, "clientId" | "failure">): ReactElement => {
	const dispatch = useAppDispatch();
	return (
		<Row gap={4} style={themedStyles.failure}>
			<Touchable style={themedStyles.retry} onPress={() => dispatch(retryMessage(clientId))}>
				<Row gap={4}>
					<Icon name="alert-circle" size={14} colour="danger" />
					<Text kind="label" colour="danger">
						Failed · Tap to retry
					</Text>
				</Row>
				<Text kind="caption">{failure}</Text>
			</Touchable>
			<IconButton
				icon="trash-outline"
				label="Discard message"
				onPress={() => dispatch(discardMessage(clientId))}
			/>
		</Row>
	);
};

export const MessageBubble = memo(function MessageBubble({
	onOpenComplaint,
	onMenu,
	...line
}: BubbleProps): ReactElement {
	const { clientId, body, time, delivery, senderName, dayAbove, unreadAbove } = line;
	const styles = useStyleSheet(themedStyles);
	const state = delivery && delivery !== "failed" ? DELIVERY[delivery] : undefined;
	const ownColour = delivery && "on-primary";
	const openMenu = (): void => onMenu(clientId);
	return (
		<View style={styles.line}>
			{dayAbove ? (
				<Text kind="label" colour="hint" centred style={styles.above}>
					{dayAbove}
				</Text>
			) : null}
			{unreadAbove ? <UnreadDivider count={unreadAbove} /> : null}
			<Pressable
				role="article"
				accessibilityActions={[{ name: "longpress", label: "Message actions" }]}
				onAccessibilityAction={openMenu}
				onLongPress={openMenu}
				style={[styles.bubble, delivery && styles.own, !time && styles.unsent]}
			>
				{senderName ? (
					<Text kind="label" colour="primary" numberOfLines={1}>
						{senderName}
					</Text>
				) : null}
				<Text kind="message" colour={ownColour}>
					{body.split(COMPLAINT_NUMBER).map((part, index) =>
						index % 2 === 0 ? (
							part
						) : (
							<Text
								key={index}
								role="link"
								kind="message"
								colour={ownColour ?? "primary"}
								style={styles.link}
								onPress={() => onOpenComplaint(part)}
							>
								{part}
							</Text>
						),
					)}
				</Text>
				<Row gap={3} style={styles.stamp}>
					<Text kind="caption" colour={ownColour} style={styles.stampText}>
						{[time, state?.label].filter(Boolean).join(" · ")}
					</Text>
					{state && <Icon name={state.icon} size={13} colour="on-primary" />}
				</Row>
			</Pressable>
			{delivery === "failed" && <Failure clientId={clientId} failure={line.failure} />}
		</View>
	);
});

const themedStyles = StyleService.create({
	line: { paddingHorizontal: GUTTER, paddingTop: 8 },
	above: { marginBottom: 8 },
	rule: { flex: 1, height: 1, backgroundColor: "colour-danger" },
	bubble: {
		alignSelf: "flex-start",
		maxWidth: "84%",
		paddingHorizontal: 12,
		paddingVertical: 7,
		borderRadius: 14,
		borderWidth: 1,
		borderColor: "colour-line",
		backgroundColor: "colour-card",
		cursor: "auto",
	},
	own: { alignSelf: "flex-end", borderColor: "colour-primary", backgroundColor: "colour-primary" },
	unsent: { opacity: 0.8 },
	link: { textDecorationLine: "underline" },
	stamp: { alignSelf: "flex-end" },
	stampText: { fontSize: 11 },
	failure: { justifyContent: "flex-end" },
	retry: { flexShrink: 1, minHeight: TOUCH_TARGET, alignItems: "flex-end", justifyContent: "center" },
});
