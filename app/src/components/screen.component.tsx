import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { type ReactElement, type ReactNode, use } from "react";
import { ScrollView, useWindowDimensions, View, type ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./button.component";
import { Icon } from "./icon.component";
import { type Loadable, NotLoaded, StaleWarning } from "./load-states.component";
import { COLUMN, GAP, GUTTER, TOP_BAR_HEIGHT } from "./look";
import { OfflineContext, OfflineReason } from "./offline.component";
import { usePullToRefresh } from "./pull-to-refresh.hooks";
import { Row, Stack } from "./stack.component";
import { Text } from "./text.component";

interface ScreenProps {
	title: string;
	subtitle?: string;
	onBack?: () => void;
	actions?: ReactNode;
	children?: ReactNode;
}

/** The frame of every scene: safe area, top bar and offline banner. */
export const Screen = ({ title, subtitle, onBack, actions, children }: ScreenProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const { top, left, right } = useSafeAreaInsets();
	const offlineNotice = use(OfflineContext);
	return (
		<View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
			<View style={[styles.topBar, { paddingTop: top }]}>
				<Row gap={0} style={styles.topRow}>
					{onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
					<Stack grow style={onBack ? styles.titlesAfterBack : styles.titles}>
						<Text kind="title" role="heading" aria-level={1} numberOfLines={1}>
							{title}
						</Text>
						{subtitle ? (
							<Text kind="caption" numberOfLines={1}>
								{subtitle}
							</Text>
						) : null}
					</Stack>
					{actions}
				</Row>
			</View>
			{offlineNotice ? (
				<View role="status" aria-live="polite" style={styles.banner}>
					<Row style={styles.bannerRow}>
						<Icon name="cloud-offline-outline" colour="warning" />
						<Text kind="label" colour="warning">
							{offlineNotice}
						</Text>
					</Row>
				</View>
			) : null}
			<Stack grow role="main" style={COLUMN}>
				{children}
			</Stack>
		</View>
	);
};

interface BodyProps {
	/** What a pull refreshes. */
	source?: Loadable<unknown>;
	children: ReactNode;
}

/** A scrolling stack of cards. */
export const Body = ({ source, children }: BodyProps): ReactElement => (
	<ScrollView
		tabIndex={0}
		refreshControl={usePullToRefresh(source?.refresh)}
		keyboardShouldPersistTaps="handled"
		contentContainerStyle={[themedStyles.body, { paddingBottom: useSafeAreaInsets().bottom + GUTTER }]}
	>
		{source && <StaleWarning source={source} />}
		{children}
	</ScrollView>
);

/** A screen's body until its record has loaded. */
export const Placeholder = ({ source }: { source: Loadable<unknown> }): ReactElement => (
	<Body>
		<NotLoaded source={source} />
	</Body>
);

export const LoadingScreen = ({
	source,
	...screen
}: ScreenProps & { source: Loadable<unknown> }): ReactElement => (
	<Screen {...screen}>
		<Placeholder source={source} />
	</Screen>
);

interface FooterProps {
	children: ReactNode;
	/** Its buttons are disabled while offline, so it says why. */
	writes?: boolean;
}

/** Holds a screen's primary action, clear of the home bar. */
export const Footer = ({ children, writes }: FooterProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const overhang = Math.min(0, (COLUMN.maxWidth - useWindowDimensions().width) / 2);
	return (
		<Stack gap={8} style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom + 12 }]}>
			<View style={[styles.footerGround, { left: overhang, right: overhang }]} />
			{children}
			{writes && <OfflineReason />}
		</Stack>
	);
};

/** A footer that rides on the keyboard. */
export const StickyFooter = ({
	onLayout,
	...footer
}: FooterProps & Pick<ViewProps, "onLayout">): ReactElement => (
	<KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} onLayout={onLayout}>
		<Footer {...footer} />
	</KeyboardStickyView>
);

const themedStyles = StyleService.create({
	screen: { flex: 1, overflow: "hidden", backgroundColor: "colour-ground" },
	topBar: { borderBottomWidth: 1, borderColor: "colour-line", backgroundColor: "colour-card" },
	topRow: { ...COLUMN, minHeight: TOP_BAR_HEIGHT - 1, paddingHorizontal: 6 },
	titles: { paddingHorizontal: GUTTER - 6 },
	titlesAfterBack: { paddingHorizontal: 4 },
	banner: { backgroundColor: "colour-warning-ground" },
	bannerRow: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 8 },
	body: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 12 },
	footer: { paddingHorizontal: GUTTER, paddingTop: 12 },
	footerGround: {
		position: "absolute",
		top: 0,
		bottom: 0,

		borderTopWidth: 1,
		borderColor: "colour-line",
		backgroundColor: "colour-card",
	},
});
