import { SLIDE_IMAGE_SIDE } from "@branchwell/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { filePart } from "./file-part.service";
import type { Problem } from "./problem.model";

const UNREADABLE: Problem = {
	status: 0,
	code: "unreadable_image",
	message: "This file cannot be read as an image",
};

/** Lets the user choose a picture and makes it ready to upload: small, and never HEIC. */
export const pickImage = async (): Promise<FormData | undefined> => {
	try {
		const picked = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
		if (!picked) return undefined;
		const image = ImageManipulator.manipulate(picked.uri);
		const longerSide = picked.width > picked.height ? "width" : "height";
		if (picked[longerSide] > SLIDE_IMAGE_SIDE) image.resize({ [longerSide]: SLIDE_IMAGE_SIDE });
		// As JPEG, a logo's transparent ground would turn black.
		const format = picked.mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
		const { uri } = await (await image.renderAsync()).saveAsync({ format, compress: 0.9 });

		const form = new FormData();
		form.append("file", await filePart(uri, format));
		return form;
	} catch {
		throw UNREADABLE;
	}
};
