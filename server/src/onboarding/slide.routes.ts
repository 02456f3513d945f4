import {
	idParamsSchema,
	newSlideSchema,
	pageOf,
	slideEditSchema,
	slideOrderSchema,
	slideSchema,
} from "@branchwell/contract";

import { writeOnce } from "../platform/idempotency";
import type { Routes } from "../platform/routes";
import { addSlide, deleteSlide, editSlide, listSlides, orderSlides } from "./slides";

const allSlides = { response: { 200: pageOf(slideSchema) } };
const oneSlide = { params: idParamsSchema, response: { 200: slideSchema } };

export const slideRoutes: Routes = (server) => {
	server.get(
		"/onboarding-slides",
		{ schema: { ...allSlides, summary: "All slides, in order" } },
		({ context }) => listSlides(context),
	);

	server.post(
		"/onboarding-slides",
		{ schema: { summary: "Add a slide at the end", body: newSlideSchema, response: { 201: slideSchema } } },
		async (request, reply) =>
			reply.status(201).send(await writeOnce(request, (context) => addSlide(context, request.body))),
	);

	server.put(
		"/onboarding-slides/order",
		{ schema: { ...allSlides, summary: "Put all slides in a new order", body: slideOrderSchema } },
		({ context, body }) => orderSlides(context, body.ids),
	);

	server.patch(
		"/onboarding-slides/:id",
		{ schema: { ...oneSlide, summary: "Edit a slide", body: slideEditSchema } },
		({ context, params, body }) => editSlide(context, params.id, body),
	);

	server.delete(
		"/onboarding-slides/:id",
		{ schema: { ...oneSlide, summary: "Delete a slide" } },
		({ context, params }) => deleteSlide(context, params.id),
	);
};
