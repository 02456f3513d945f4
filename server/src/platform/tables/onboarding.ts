import type { Generated } from "kysely";

import type { Instant } from "./columns";

export interface OnboardingTables {
	images: { id: Generated<string>; jpeg: Buffer; createdAt: Instant };
	slides: {
		id: Generated<string>;
		position: number;
		title: string;
		body: string;
		imageId: string | null;
		active: Generated<boolean>;
		updatedAt: Instant;
	};
}
