import { FlashList, type FlashListProps } from "@shopify/flash-list";
import debounce from "lodash.debounce";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { ActivityIndicator, Platform, StyleSheet, View } from "react-native";

import { type Loadable, NotLoaded, Prompt, type PromptProps, StaleWarning } from "./load-states.component";
import { GAP, GUTTER, useColours } from "./look";
import { usePullToRefresh } from "./pull-to-refresh.hooks";
import { Stack } from "./stack.component";
import { Text } from "./text.component";

const STILL_FINGER_MS = 2000;

interface PagedSource extends Loadable<unknown> {
	hasMore?: boolean;
	isFetching?: boolean;
	loadMore?: () => Promise<unknown>;
}

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, "getItemType"> {
	source: PagedSource;
	items: Item[];
	renderItem: (item: Item) => ReactElement;
	empty: PromptProps;
	/** Scrolls with the rows. */
	header?: ReactNode;
	/** For rows that space themselves. */
	flush?: boolean;
}

/** A list with its four states, which fetches the next page as its end comes into view. */
export const PagedList = <Item extends { id: string }>({
	source,
	items,
	renderItem,
	empty,
	header,
	flush,
	getItemType,
}: PagedListProps<Item>): ReactElement => {
	const { data, problem, hasMore, isFetching, loadMore } = source;
	const spinnerColour = useColours()("hint");
	const refreshControl = usePullToRefresh(source.refresh);
	const [atTop, setAtTop] = useState(true);
	const [underFinger, setUnderFinger] = useState<Item[]>();
	const release = (): void => setUnderFinger(undefined);
	// A browser reports no end to a touch whose row has gone meanwhile.
	const releaseSoon = useMemo(() => debounce(() => setUnderFinger(undefined), STILL_FINGER_MS), []);
	const hold = (): void => {
		if (items.length > 0) setUnderFinger(items);
		releaseSoon();
	};

	// Remembered, because a page cannot be fetched while a live update is refetching the others.
	const [endSeenAt, setEndSeenAt] = useState<number>();
	const needsPage = endSeenAt === items.length && hasMore && !isFetching && !problem;
	useEffect(() => {
		if (needsPage) void loadMore?.();
	}, [needsPage, loadMore]);

	return (
		<Stack grow onTouchStart={hold} onTouchMove={releaseSoon} onTouchEnd={release} onTouchCancel={release}>
			<FlashList
				data={underFinger ?? items}
				keyExtractor={(item) => item.id}
				getItemType={getItemType}
				renderItem={({ item }) => <View style={!flush && styles.spaced}>{renderItem(item)}</View>}
				ListHeaderComponent={
					<Stack gap={GAP} style={Boolean(header ?? problem) && styles.spaced}>
						<StaleWarning source={source} />
						{header}
					</Stack>
				}
				ListEmptyComponent={data === undefined ? <NotLoaded source={source} /> : <Prompt {...empty} />}
				ListFooterComponent={
					hasMore ? (
						<View style={styles.footer}>
							{problem ? (
								<Text kind="caption">The rest will load once the server answers.</Text>
							) : (
								<ActivityIndicator aria-label="Loading more" color={spinnerColour} />
							)}
						</View>
					) : null
				}
				onEndReached={() => setEndSeenAt(items.length)}
				onEndReachedThreshold={1.5}
				// At the very top a new row comes into view; anywhere else the rows in view stay where they are.
				maintainVisibleContentPosition={{ disabled: atTop }}
				onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y < 1)}
				refreshControl={refreshControl}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
				contentContainerStyle={styles.content}
			/>
		</Stack>
	);
};

/** What stays above a list while it scrolls: search, segments and filters. */
export const ListControls = ({ children }: { children: ReactNode }): ReactElement => (
	<Stack gap={4} style={styles.controls}>
		{children}
	</Stack>
);

const styles = StyleSheet.create({
	// The last row clears the floating button and the home bar.
	content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 120 },
	controls: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
	spaced: { paddingBottom: GAP },
	footer: { alignItems: "center", padding: GAP },
});
