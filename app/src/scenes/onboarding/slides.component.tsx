import type { ReactElement } from "react";

import { Screen } from "../../components/screen.component";
import { SlideList } from "../../layouts/onboarding/slide-list";
import type { SceneProps } from "../../navigation/routes.model";

export const SlidesScene = ({ navigation }: SceneProps<"Slides">): ReactElement => (
	<Screen title="Onboarding content" subtitle="Drag to change the order" onBack={navigation.goBack}>
		<SlideList
			onEdit={(id) => navigation.navigate("EditSlide", { id })}
			onNew={() => navigation.navigate("NewSlide")}
			onPreview={() => navigation.navigate("SlidePreview")}
		/>
	</Screen>
);
