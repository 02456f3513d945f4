import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import FlashMessage, { hideMessage, type MessageOptions, showMessage } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CARD_PADDING, CARD_RADIUS, TOUCH_TARGET } from "./look";
import { Text } from "./text.component";
import { Touchable } from "./touchable.component";

const SHOWN_MS = 4000;

export const notify = (message: string, options?: Pick<MessageOptions, "description" | "onPress">): void => {
	showMessage({ message, duration: SHOWN_MS, ...options });
	AccessibilityInfo.announceForAccessibility(message);
};

/** For a one-tap action, which has no form to show its failure in. */
export const notifyProblem = (problem: { message: string } | undefined): void =>
	problem && notify(problem.message);

export const copyText = (what: string, text: string): void =>
	void setStringAsync(text).then((copied) =>
		notify(copied ? `${what} copied` : `${what} could not be copied`),
	);

const Notice = ({
	message: { message, description, onPress },
}: {
	message: MessageOptions;
}): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<Touchable
			style={[styles.notice, { marginTop: useSafeAreaInsets().top + 6 }]}
			onPress={() => {
				hideMessage();
				onPress?.();
			}}
		>
			<Text kind="strong" colour="card">
				{message}
			</Text>
			{description ? (
				<Text kind="caption" colour="card" numberOfLines={1}>
					{description}
				</Text>
			) : null}
		</Touchable>
	);
};

export const NoticeHost = (): ReactElement => (
	// Clear of the top bar's buttons, so that a notice never stands in the way of going back.
	<View role="status" style={themedStyles.host}>
		<FlashMessage position="top" MessageComponent={Notice} />
	</View>
);

const themedStyles = StyleService.create({
	host: { position: "absolute", top: 0, left: TOUCH_TARGET + 10, right: TOUCH_TARGET + 10 },
	notice: {
		alignSelf: "center",
		width: "100%",
		maxWidth: 480,
		minHeight: 48,
		justifyContent: "center",
		paddingHorizontal: CARD_PADDING,
		paddingVertical: 6,
		borderRadius: CARD_RADIUS,
		backgroundColor: "colour-text",
	},
});
