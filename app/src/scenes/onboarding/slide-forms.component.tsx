import type { ReactElement } from "react";

import { Prompt } from "../../components/load-states.component";
import { LoadingScreen, Screen } from "../../components/screen.component";
import { DeleteSlideButton, SlideForm } from "../../layouts/onboarding/slide-form";
import type { SceneProps } from "../../navigation/routes.model";
import { useSlides } from "../../store/api/slides.api";

export const NewSlideScene = ({ navigation }: SceneProps<"NewSlide">): ReactElement => (
	<Screen title="New slide" onBack={navigation.goBack}>
		<SlideForm onDone={() => navigation.popTo("Slides")} />
	</Screen>
);

export const EditSlideScene = ({ route, navigation }: SceneProps<"EditSlide">): ReactElement => {
	const source = useSlides();
	if (!source.data) return <LoadingScreen title="Edit slide" source={source} onBack={navigation.goBack} />;
	const slide = source.data.items.find(({ id }) => id === route.params.id);
	return (
		<Screen
			title="Edit slide"
			onBack={navigation.goBack}
			actions={slide && <DeleteSlideButton slide={slide} onDeleted={() => navigation.popTo("Slides")} />}
		>
			{slide ? (
				<SlideForm slide={slide} onDone={() => navigation.popTo("Slides")} />
			) : (
				<Prompt icon="trash-outline" title="This slide has been deleted" />
			)}
		</Screen>
	);
};
