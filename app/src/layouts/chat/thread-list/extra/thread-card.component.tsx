import type { Thread } from "@branchwell/contract";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "../../../../components/avatar.component";
import { Card } from "../../../../components/card.component";
import { UnreadBadge } from "../../../../components/pill.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useUnsent } from "../../../../store/chat/chat.hooks";
import { useFormat, useUser } from "../../../../store/session/session.hooks";

interface ThreadCardProps {
	thread: Thread;
	onOpen: (id: string) => void;
}

const previewOf = ({ lastMessage }: Thread, myId: string): string => {
	if (!lastMessage) return "No messages yet";
	if (!lastMessage.senderUserId) return lastMessage.body;
	return `${lastMessage.senderUserId === myId ? "You" : lastMessage.senderName.split(" ")[0]}: ${lastMessage.body}`;
};

export const ThreadCard = memo(function ThreadCard({ thread, onOpen }: ThreadCardProps): ReactElement {
	const { title, lastMessage, unreadCount, complaintNumber } = thread;
	const format = useFormat();
	const { id: myId } = useUser();
	const unsent = useUnsent(thread.id);
	const failed = unsent.find(({ state }) => state === "failed");
	const waiting = failed ?? unsent.at(-1);
	const restingColour = unreadCount > 0 ? "text" : "hint";
	return (
		<Card onPress={() => onOpen(thread.id)}>
			<Row>
				<Avatar name={title} />
				<Stack grow>
					<Text kind="heading" numberOfLines={1}>
						{title}
					</Text>
					<Text
						kind={unreadCount > 0 || failed ? "label" : "caption"}
						colour={failed ? "danger" : restingColour}
						numberOfLines={1}
					>
						{waiting ? `${failed ? "Not sent" : "Queued"}: ${waiting.body}` : previewOf(thread, myId)}
					</Text>
					{complaintNumber ? (
						<Text kind="caption" numberOfLines={1}>
							{complaintNumber} · {thread.branchName}
						</Text>
					) : null}
				</Stack>
				<Stack gap={2} style={styles.end}>
					{lastMessage && (
						<Text kind="caption">
							{format.isToday(lastMessage.sentAt)
								? format.time(lastMessage.sentAt)
								: format.day(lastMessage.sentAt)}
						</Text>
					)}
					<UnreadBadge count={unreadCount} />
				</Stack>
			</Row>
		</Card>
	);
});

const styles = StyleSheet.create({
	end: { alignItems: "flex-end" },
});
