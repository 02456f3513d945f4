import type { ReactElement } from "react";

import { Placeholder, Screen } from "../../components/screen.component";
import { SlidePreview } from "../../layouts/onboarding/slide-preview";
import type { SceneProps } from "../../navigation/routes.model";
import { useSlides } from "../../store/api/slides.api";

export const SlidePreviewScene = ({ navigation }: SceneProps<"SlidePreview">): ReactElement => {
	const source = useSlides();
	return (
		<Screen title="Preview" subtitle="As customers will see it" onBack={navigation.goBack}>
			{source.data ? (
				<SlidePreview slides={source.data.items} onDone={navigation.goBack} />
			) : (
				<Placeholder source={source} />
			)}
		</Screen>
	);
};
