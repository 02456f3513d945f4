import type { Thread, ThreadType } from "@branchwell/contract";
import { type ComponentProps, type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { disableMaintenanceNotice, GiftedChat, type IMessage } from "react-native-gifted-chat";
import { useWindowDimensions } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionSheet } from "../../../components/action-sheet.component";
import { NotLoaded, Prompt, StaleWarning } from "../../../components/load-states.component";
import { GAP, GUTTER } from "../../../components/look";
import { copyText, notify, notifyProblem } from "../../../components/notice.component";
import { Stack } from "../../../components/stack.component";
import { findComplaint } from "../../../store/api/complaints.api";
import { useConversation, useUnsent } from "../../../store/chat/chat.hooks";
import { discardMessage } from "../../../store/chat/outbox";
import { useFormat, useUser } from "../../../store/session/session.hooks";
import { useAppDispatch } from "../../../store/store";
import { MessageBubble } from "./extra/bubble.component";
import { type ChatLine, toChatLines } from "./extra/chat-lines";
import { MessageComposer } from "./extra/composer.component";
import { useUnreadDivider } from "./extra/unread-divider.hooks";

disableMaintenanceNotice();

interface ChatItem extends IMessage {
	line: ChatLine;
}

type ListRef = NonNullable<ComponentProps<typeof GiftedChat<ChatItem>>["messagesContainerRef"]>;

// With no date, GiftedChat draws no day separators of its own, which would follow the phone's time zone.
const toChatItem = (line: ChatLine): ChatItem => ({
	_id: line.clientId,
	text: line.body,
	createdAt: 0,
	user: { _id: 0 },
	line,
});

const FIRST_WORDS: Record<ThreadType, string> = {
	branch: "Write the first message below.",
	support:
		"The customer reads and answers on a private page. Send them its address with Share link, in the menu above.",
};

interface ConversationViewProps {
	thread: Thread;

	onOpenComplaint: (id: string) => void;
}

export const ConversationView = ({ thread, onOpenComplaint }: ConversationViewProps): ReactElement => {
	const [user, format, insets, dispatch] = [useUser(), useFormat(), useSafeAreaInsets(), useAppDispatch()];
	const { messages, problem, reload, loadEarlier } = useConversation(thread);
	const unsent = useUnsent(thread.id);
	const divider = useUnreadDivider(thread, messages.at(-1)?.seq ?? 0);
	const list = useRef(null) as unknown as ListRef;

	// The chat ends at the bottom of the window, so what it lacks of the window's height is above it.
	const [height, setHeight] = useState(0);
	const keyboardVerticalOffset = useWindowDimensions().height - height - insets.bottom;

	const otherSideReadSeq = user.role === "admin" ? thread.staffReadSeq : thread.adminReadSeq;
	const seenSeq = thread.type === "branch" ? otherSideReadSeq : 0;
	const items = useMemo(
		() =>
			toChatLines(messages, unsent, { myId: user.id, unreadAfter: divider.unreadAfter, seenSeq, format })
				.map(toChatItem)
				.reverse(),
		[messages, unsent, user.id, divider.unreadAfter, seenSeq, format],
	);

	const [menuClientId, setMenuClientId] = useState<string>();
	const menuLine = items.find(({ _id }) => _id === menuClientId)?.line;
	const openNumbered = useCallback(
		(number: string) =>
			void dispatch(findComplaint(number)).then(
				(found) => (found ? onOpenComplaint(found.id) : notify(`${number} was not found`)),
				notifyProblem,
			),
		[dispatch, onOpenComplaint],
	);
	const showSent = (): void => {
		divider.clear();
		list.current?.scrollToOffset({ offset: 0 });
	};
	const source = { data: messages, problem, refresh: reload };

	return (
		<Stack grow onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
			<View style={styles.notices}>
				{messages.length === 0 && thread.lastSeq > 0 ? (
					<NotLoaded source={source} />
				) : (
					<StaleWarning source={source} />
				)}
				{items.length === 0 && thread.lastSeq === 0 && (
					<Prompt icon="chatbubbles-outline" title="No messages yet" advice={FIRST_WORDS[thread.type]} />
				)}
			</View>
			<GiftedChat
				messages={items}
				messagesContainerRef={list}
				disableKeyboardProvider
				isDayAnimationEnabled={false}
				keyboardAvoidingViewProps={{ keyboardVerticalOffset }}
				listProps={{
					onEndReached: loadEarlier,
					onEndReachedThreshold: 1,
					windowSize: 7,
					contentContainerStyle: styles.messages,
					maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 80 },
				}}
				renderMessage={({ currentMessage }) => (
					<MessageBubble {...currentMessage.line} onOpenComplaint={openNumbered} onMenu={setMenuClientId} />
				)}
				renderInputToolbar={<MessageComposer thread={thread} onSent={showSent} />}
			/>
			{menuLine && (
				<ActionSheet
					title="Message"
					onClose={() => setMenuClientId(undefined)}
					actions={[
						{ label: "Copy text", icon: "copy-outline", onPress: () => copyText("Message", menuLine.body) },
						menuLine.delivery === "queued" && {
							label: "Discard",
							icon: "trash-outline",
							danger: true,
							onPress: () => dispatch(discardMessage(menuLine.clientId)),
						},
					]}
				/>
			)}
		</Stack>
	);
};

const styles = StyleSheet.create({
	notices: { position: "absolute", zIndex: 1, top: GAP, left: GUTTER, right: GUTTER },
	messages: { paddingVertical: 12 },
});
