import { LIMITS, messageBodySchema, type Thread } from "@branchwell/contract";
import { type ReactElement, useRef } from "react";
import { Platform, StyleSheet, type TextInputKeyPressEvent } from "react-native";

import { IconButton } from "../../../../components/button.component";
import { ProblemCallout } from "../../../../components/callout.component";
import { FieldNotes } from "../../../../components/field.component";
import { InputBox } from "../../../../components/input-box.component";
import { TOUCH_TARGET } from "../../../../components/look";
import { Footer } from "../../../../components/screen.component";
import { Row } from "../../../../components/stack.component";
import { editMessageDraft, useMessageDraft } from "../../../../store/chat/message-draft";
import { queueMessage } from "../../../../store/chat/outbox";
import { useTask } from "../../../../store/forms/task.hooks";
import { useAppDispatch } from "../../../../store/store";

const COUNTER_FROM = LIMITS.text - 200;

interface ComposerProps {
	thread: Thread;
	onSent: () => void;
}

/** It alone reads the draft, so that typing redraws no message. */
export const MessageComposer = ({ thread, onSent }: ComposerProps): ReactElement => {
	const dispatch = useAppDispatch();
	const text = useMessageDraft(thread.id);
	const edit = (change: (typed: string) => string): void => dispatch(editMessageDraft(thread.id, change));
	const { run, problem } = useTask();
	const storing = useRef(false);
	const { data: body } = messageBodySchema.safeParse(text);

	const send = async (): Promise<void> => {
		if (!body || storing.current) return;
		storing.current = true;
		const failure = await run(() => dispatch(queueMessage(thread.id, body)));
		storing.current = false;
		if (failure) return;
		// Whatever was typed while the message was being stored stays.
		edit((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
		onSent();
	};
	const sendOnEnter = (event: TextInputKeyPressEvent): void => {
		const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
		if (key !== "Enter" || shiftKey || isComposing) return;
		event.preventDefault();
		void send();
	};
	// On a phone, the Enter key starts a new line.
	const inBrowser = Platform.OS === "web" && { onKeyPress: sendOnEnter, numberOfLines: 1 };

	return (
		<Footer>
			<ProblemCallout problem={problem} />
			<Row style={styles.row}>
				<InputBox
					multiline
					aria-label="Message"
					placeholder={thread.title.length < 20 ? `Message ${thread.title}` : "Message"}
					value={text}
					onChangeText={(typed) => edit(() => typed)}
					boxStyle={styles.input}
					style={styles.text}
					{...inBrowser}
				/>
				<IconButton icon="send" look="filled" label="Send" disabled={!body} onPress={() => void send()} />
			</Row>
			{text.length >= COUNTER_FROM && (
				<FieldNotes
					counter={`${text.length}/${LIMITS.text}`}
					error={body ? undefined : "Too long to send. Shorten it, or send it in two parts"}
				/>
			)}
		</Footer>
	);
};

const styles = StyleSheet.create({
	row: { alignItems: "flex-end" },
	input: { flex: 1, borderRadius: TOUCH_TARGET / 2 },
	text: { maxHeight: 130 },
});
