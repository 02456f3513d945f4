import { type Slide, stepLabel } from "@branchwell/contract";
import { type ReactElement, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";

import { Button } from "../../../components/button.component";
import { Card } from "../../../components/card.component";
import { Prompt } from "../../../components/load-states.component";
import { GUTTER } from "../../../components/look";
import { Footer } from "../../../components/screen.component";
import { Row } from "../../../components/stack.component";
import { Text } from "../../../components/text.component";
import { SlideImage } from "../slide-image";

/** The active slides, as a customer steps through them. */
export const SlidePreview = ({
	slides: all,
	onDone,
}: {
	slides: Slide[];
	onDone: () => void;
}): ReactElement => {
	const slides = all.filter(({ active }) => active);
	const carousel = useRef<CarouselRef>(null);
	const [current, setCurrent] = useState(0);
	const show = (index: number): void => {
		setCurrent(index);
		carousel.current?.scrollTo({ index, animated: true });
	};

	if (slides.length === 0)
		return (
			<Prompt
				icon="images-outline"
				title="No active slides"
				advice="Add a slide, or switch one on, to see it here."
			/>
		);
	return (
		<>
			<Carousel
				ref={carousel}
				data={slides}
				loop={false}
				style={styles.carousel}
				onSnapToItem={setCurrent}
				// Leaves upward and downward drags to a slide that is too long for the screen.
				onConfigurePanGesture={(gesture) => void gesture.activeOffsetX([-10, 10])}
				renderItem={({ item, index }) => (
					<ScrollView
						aria-hidden={index !== current}
						tabIndex={index === current ? 0 : -1}
						contentContainerStyle={styles.page}
					>
						<Card gap={8} role="group" aria-label={stepLabel(index, slides.length)}>
							{item.imageUrl ? <SlideImage url={item.imageUrl} /> : null}
							<Text kind="caption">{stepLabel(index, slides.length)}</Text>
							<Text kind="title">{item.title}</Text>
							<Text kind="message">{item.body}</Text>
						</Card>
					</ScrollView>
				)}
			/>
			<Footer>
				<Row>
					<Button
						appearance="outline"
						label="Previous"
						disabled={current === 0}
						onPress={() => show(current - 1)}
					/>
					{current < slides.length - 1 ? (
						<Button grow label="Next" onPress={() => show(current + 1)} />
					) : (
						<Button grow label="Done" onPress={onDone} />
					)}
				</Row>
			</Footer>
		</>
	);
};

const styles = StyleSheet.create({
	carousel: { flex: 1, width: "100%" },
	page: { flexGrow: 1, justifyContent: "center", padding: GUTTER },
});
