import type { Slide } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Button } from "../../../components/button.component";
import { Prompt, StaleWarning } from "../../../components/load-states.component";
import { GAP, GUTTER } from "../../../components/look";
import { notifyProblem } from "../../../components/notice.component";
import { useIsOffline } from "../../../components/offline.component";
import { Footer, Placeholder } from "../../../components/screen.component";
import { Row } from "../../../components/stack.component";
import { useOrderSlides, useSlides } from "../../../store/api/slides.api";
import { SlideCard } from "./extra/slide-card.component";

interface SlideListProps {
	onEdit: (id: string) => void;
	onNew: () => void;
	onPreview: () => void;
}

export const SlideList = ({ onEdit, onNew, onPreview }: SlideListProps): ReactElement => {
	const source = useSlides();
	const orderSlides = useOrderSlides();
	const offline = useIsOffline();
	const scroller = useAnimatedRef<Animated.ScrollView>();
	// The new order shows while it is being saved, and falls back if that fails.
	const [saving, setSaving] = useState<Slide[]>();
	const slides = saving ?? source.data?.items;
	if (!slides) return <Placeholder source={source} />;

	const reorder = (ordered: Slide[]): void => {
		setSaving(ordered);
		void orderSlides(ordered.map(({ id }) => id))
			.catch(notifyProblem)
			.finally(() => setSaving((shown) => (shown === ordered ? undefined : shown)));
	};
	const swapWith = (slide: Slide, other: Slide | undefined): (() => void) | undefined =>
		other &&
		(() =>
			reorder(
				slides.map(
					(each) =>
						new Map([
							[slide, other],
							[other, slide],
						]).get(each) ?? each,
				),
			));

	return (
		<>
			<Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
				<StaleWarning source={source} />
				{slides.length === 0 && (
					<Prompt
						icon="images-outline"
						title="No slides yet – add the first one"
						advice="Customers see them as steps on their complaint's page."
					/>
				)}
				<Sortable.Grid
					data={slides}
					columns={1}
					rowGap={GAP}
					customHandle
					dragActivationDelay={0}
					activeItemScale={1.02}
					sortEnabled={!offline}
					scrollableRef={scroller}
					onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && reorder(data)}
					renderItem={({ item, index }) => (
						<SlideCard
							slide={item}
							onEdit={() => onEdit(item.id)}
							onMoveUp={swapWith(item, slides[index - 1])}
							onMoveDown={swapWith(item, slides[index + 1])}
						/>
					)}
				/>
			</Animated.ScrollView>
			<Footer writes>
				<Row>
					<Button appearance="outline" label="Preview" onPress={onPreview} />
					<Button grow label="Add slide" onPress={onNew} />
				</Row>
			</Footer>
		</>
	);
};

const styles = StyleSheet.create({
	content: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
