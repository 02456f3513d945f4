import { idSchema, SLIDE_IMAGE_SIDE } from "@branchwell/contract";
import sharp from "sharp";

import type { Services } from "../platform/context";
import { invalidField, notFound, Refusal } from "../platform/errors";
import type { Settings } from "../platform/settings";

const MAX_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "gif"];

export const imageUrlOf = (settings: Settings, id: string): string => `${settings.publicUrl}/uploads/${id}`;

export const unknownImage = (): Refusal =>
	invalidField("imageUrl", "This image is not on the server. Choose it again");

// Only the id counts, so that a draft outlives a change of the server's address.
export const imageIdOf = (url: string): string => {
	const { data: id } = idSchema.safeParse(url.split("/uploads/")[1]);
	if (!id) throw unknownImage();
	return id;
};

const refuseUnreadable = (): never => {
	throw invalidField(
		"file",
		"This is not a JPEG, PNG, WebP or GIF image, or it is damaged",
		"unreadable_image",
	);
};

/** Decoding and encoding again proves that the bytes are an image, turns it upright and drops its metadata. */
const reencode = async (upload: Buffer): Promise<Buffer> => {
	const { format, width, height } = await sharp(upload, { limitInputPixels: false })
		.metadata()
		.catch(refuseUnreadable);
	if (!ACCEPTED_FORMATS.includes(format)) refuseUnreadable();
	if (width * height > MAX_MEGAPIXELS * 1e6) {
		throw new Refusal(413, "too_large", `Use an image of at most ${MAX_MEGAPIXELS} megapixels`);
	}
	return sharp(upload)
		.autoOrient()
		.resize(SLIDE_IMAGE_SIDE, SLIDE_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.jpeg()
		.toBuffer()
		.catch(refuseUnreadable);
};

export const storeImage = async ({ db, clock, settings }: Services, upload: Buffer): Promise<string> => {
	const { id } = await db
		.insertInto("images")
		.values({ jpeg: await reencode(upload), createdAt: clock.now() })
		.returning("id")
		.executeTakeFirstOrThrow();
	return imageUrlOf(settings, id);
};

export const readImage = async ({ db }: Services, id: string): Promise<Buffer> => {
	const { jpeg } = await db
		.selectFrom("images")
		.select("jpeg")
		.where("id", "=", id)
		.executeTakeFirstOrThrow(() => notFound("Image"));
	return jpeg;
};
