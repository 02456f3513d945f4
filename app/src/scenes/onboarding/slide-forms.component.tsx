import type { ReactElement } from "react";

import { Prompt } from "../../components/load-states.component";
import { LoadingScreen, Screen } from "../../components/screen.component";
import { DeleteSlideButton, SlideForm } from "../../layouts/onboarding/slide-form";
import type { SceneProps } from "../../navigation/routes.model";
import { useSlides } from "../../store/api/slides.api";

export const NewSlideScene = ({ navigation }: SceneProps<"NewSlide">): ReactElement => (
	<Screen title="New slide" onBack={navigation.goBack}>
		<SlideForm onDone={navigation.goBack} />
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
			actions={slide && <DeleteSlideButton slide={slide} onDeleted={navigation.goBack} />}
		>
			{slide ? (
				<SlideForm slide={slide} onDone={navigation.goBack} />
			) : (
				<Prompt icon="trash-outline" title="This slide has been deleted" />
			)}
		</Screen>
	);
};
