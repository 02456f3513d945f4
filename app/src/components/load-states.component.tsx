import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "./button.component";
import { Callout } from "./callout.component";
import { Card } from "./card.component";
import { Icon, type IconName } from "./icon.component";
import { GAP } from "./look";
import { useIsOffline } from "./offline.component";
import { Stack } from "./stack.component";
import { Text } from "./text.component";

const SKELETON_CARDS = [1, 2, 3];
const SKELETON_LINES = ["35%", "80%", "55%"] as const;

export interface Loadable<Data> {
	data: Data | undefined;
	problem?: { message: string; code: string };
	refresh?: () => Promise<unknown>;
}

export interface PromptProps {
	icon: IconName;
	title: string;
	advice?: string;
	action?: ButtonProps;
}

/** Stands where content would, and says what to do next. */
export const Prompt = ({ icon, title, advice, action }: PromptProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<Stack gap={6} style={styles.prompt}>
			<View style={styles.emblem}>
				<Icon name={icon} size={28} colour="primary" />
			</View>
			<Text kind="heading" centred>
				{title}
			</Text>
			{advice ? (
				<Text colour="hint" centred>
					{advice}
				</Text>
			) : null}
			{action && <Button appearance="outline" size="medium" style={styles.action} {...action} />}
		</Stack>
	);
};

export const nothingMatches = (onClear?: () => void): PromptProps => ({
	icon: "search-outline",
	title: "Nothing matches",
	advice: "Try another search or fewer filters.",
	action: onClear && { label: "Clear filters", onPress: onClear },
});

const Skeleton = (): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<Stack gap={GAP} accessible role="progressbar" aria-label="Loading">
			{SKELETON_CARDS.map((card) => (
				<Card key={card} gap={12}>
					{SKELETON_LINES.map((width) => (
						<View key={width} style={[styles.line, { width }]} />
					))}
				</Card>
			))}
		</Stack>
	);
};

const retryOf = ({ refresh }: Loadable<unknown>): ButtonProps => ({
	label: "Retry",
	onPress: () => void refresh?.(),
});

/** Why there is nothing to show yet: loading, offline or an error. */
export const NotLoaded = ({ source }: { source: Loadable<unknown> }): ReactElement => {
	const { problem } = source;
	if (useIsOffline()) {
		return (
			<Prompt
				icon="cloud-offline-outline"
				title="Not saved on this device"
				advice="It will load when you are back online."
				action={retryOf(source)}
			/>
		);
	}
	if (problem?.code === "not_found") {
		return (
			<Prompt
				icon="help-circle-outline"
				title={problem.message}
				advice="It may have moved to another branch, or the link may be wrong."
			/>
		);
	}
	return problem ? (
		<Prompt
			icon="alert-circle-outline"
			title="This could not be loaded"
			advice={problem.message}
			action={retryOf(source)}
		/>
	) : (
		<Skeleton />
	);
};

/** Says so when what is shown could not be brought up to date. Offline, the banner does that. */
export const StaleWarning = ({ source }: { source: Loadable<unknown> }): ReactNode =>
	!useIsOffline() &&
	source.data !== undefined &&
	source.problem && (
		<Callout
			tone="warning"
			message="This could not be updated, and may be out of date."
			action={retryOf(source)}
		/>
	);

interface WhenLoadedProps<Data> {
	source: Loadable<Data>;
	children: (data: Data) => ReactNode;
}

export const WhenLoaded = <Data,>({ source, children }: WhenLoadedProps<Data>): ReactNode =>
	source.data === undefined ? <NotLoaded source={source} /> : children(source.data);

const themedStyles = StyleService.create({
	prompt: { alignItems: "center", paddingHorizontal: 16, paddingVertical: 40 },
	emblem: { marginBottom: 8, padding: 18, borderRadius: 40, backgroundColor: "colour-primary-ground" },
	action: { marginTop: 10, paddingHorizontal: 16 },
	line: { height: 14, borderRadius: 7, backgroundColor: "colour-neutral-ground" },
});
