import * as z from "zod";

import { instantSchema } from "./period.model";
import { idSchema, LIMITS, requiredText, text } from "./text.model";

/** The longer side of a stored slide image, in pixels. */
export const SLIDE_IMAGE_SIDE = 1600;

export const slideSchema = z.object({
	id: z.string(),
	position: z.number(),
	title: z.string(),
	body: z.string(),
	imageUrl: z.string().nullable(),
	active: z.boolean(),
	updatedAt: instantSchema,
});
export type Slide = z.infer<typeof slideSchema>;

export const newSlideSchema = z.object({
	title: requiredText(LIMITS.slideTitle, "Enter a title"),
	body: requiredText(LIMITS.slideBody, "Enter the text"),
	/** An address that `POST /uploads` gave. */
	imageUrl: text(LIMITS.address).nullish(),
	active: z.boolean().optional(),
});
export type NewSlide = z.infer<typeof newSlideSchema>;

export const slideEditSchema = z.strictObject(newSlideSchema.shape).partial();
export type SlideEdit = z.infer<typeof slideEditSchema>;

export const slideOrderSchema = z.object({ ids: z.array(idSchema) });

export const uploadSchema = z.object({ url: z.string() });
export type Upload = z.infer<typeof uploadSchema>;

export const stepLabel = (index: number, count: number): string => `Step ${index + 1} of ${count}`;
