import BottomSheet, {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { Modal, type ModalProps, Platform, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./button.component";
import { GUTTER } from "./look";
import { SheetContext } from "./sheet.context";
import { Row, Stack } from "./stack.component";
import { Text } from "./text.component";

const MAX_WIDTH = 560;
const MOTION = { duration: 200 };

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
	<BottomSheetBackdrop
		{...props}
		appearsOnIndex={0}
		disappearsOnIndex={-1}
		opacity={0.55}
		accessible={false}
		accessibilityRole={null}
		accessibilityLabel={null}
	/>
);

// The library's own background and handle call themselves sliders, which a screen reader cannot work.
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
	<View style={[style, useStyleSheet(themedStyles).background]} />
);

const Handle = (): ReactElement => <View style={useStyleSheet(themedStyles).handle} />;

export interface SheetProps {
	title: string;
	subtitle?: string;
	onClose: () => void;
	children?: ReactNode;
}

/** Open for as long as it is mounted. The Modal brings Android's Back, Escape and the focus trap. */
export const Sheet = ({
	title,
	subtitle,
	onClose,
	children,
	visible = true,
	onDismiss,
}: SheetProps & Pick<ModalProps, "visible" | "onDismiss">): ReactElement => {
	const insets = useSafeAreaInsets();
	const [covered, setCovered] = useState(false);
	const [isSettled, setSettled] = useState(false);
	const [room, setRoom] = useState<number>();
	const coverParent = use(SheetContext).cover;
	useEffect(() => {
		coverParent?.(true);
		return () => coverParent?.(false);
	}, [coverParent]);
	// The browser's Back can leave the screen beneath while the sheet is open.
	const isFocused = useIsFocused();
	useEffect(() => {
		if (!isFocused) onClose();
	}, [isFocused, onClose]);
	const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTH) / 2);
	return (
		<Modal
			visible={visible}
			onDismiss={onDismiss}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			supportedOrientations={["portrait", "landscape"]}
			aria-label={title}
			aria-hidden={covered && Platform.OS === "web"}
			onRequestClose={onClose}
		>
			<KeyboardAvoidingView behavior="padding" style={themedStyles.fill}>
				<GestureHandlerRootView
					style={themedStyles.fill}
					onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
				>
					<BottomSheet
						// Otherwise its container clips, and a browser scrolls that to reach a field that takes the focus.
						detached
						enableOverDrag={false}
						enablePanDownToClose
						enableContentPanningGesture={false}
						accessible={false}
						accessibilityRole={null}
						accessibilityLabel={null}
						animationConfigs={MOTION}
						// Short of the very top, where the library would stop following the keyboard.
						maxDynamicContentSize={room && room - insets.top - GUTTER}
						onChange={() => setSettled(true)}
						backdropComponent={Backdrop}
						backgroundComponent={Background}
						handleComponent={Handle}
						containerStyle={{ marginHorizontal }}
						onClose={onClose}
					>
						<BottomSheetScrollView keyboardShouldPersistTaps="handled">
							<Stack gap={14} style={[themedStyles.content, { paddingBottom: insets.bottom + GUTTER }]}>
								<Row>
									<Stack grow>
										<Text kind="title" role="heading" aria-level={2}>
											{title}
										</Text>
										{subtitle ? <Text kind="caption">{subtitle}</Text> : null}
									</Stack>
									<IconButton icon="close" label="Close" style={themedStyles.close} onPress={onClose} />
								</Row>
								<SheetContext value={{ isSettled, cover: setCovered }}>{children}</SheetContext>
							</Stack>
						</BottomSheetScrollView>
					</BottomSheet>
				</GestureHandlerRootView>
			</KeyboardAvoidingView>
		</Modal>
	);
};

const themedStyles = StyleService.create({
	fill: { flex: 1 },
	background: { borderTopLeftRadius: 20, borderTopRightRadius: 20, backgroundColor: "colour-card" },
	handle: {
		alignSelf: "center",
		width: 40,
		height: 4,
		marginVertical: 10,
		borderRadius: 2,
		backgroundColor: "colour-line",
	},
	content: { paddingHorizontal: GUTTER },
	close: { alignSelf: "flex-start", marginRight: -10 },
});
