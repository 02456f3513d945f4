import type { NewSlide, Page, Slide, SlideEdit, Upload } from "@branchwell/contract";

import { type Remote, useRemote, writeHook } from "./remote.hooks";
import { serverApi, type Write, write, type WriteTo } from "./server.api";
import { showReply } from "./show-reply";

const SLIDES = "/onboarding-slides";
const UPLOAD_TIMEOUT_MS = 120_000;

const reads = serverApi.injectEndpoints({
	endpoints: (build) => ({ slides: build.query<Page<Slide>, void>({ query: () => ({ url: SLIDES }) }) }),
});

const writes = serverApi.injectEndpoints({
	endpoints: (build) => ({
		addSlide: build.mutation<Slide, Write<NewSlide>>({
			query: (input) => write("POST", SLIDES, input, ["slides"]),
		}),
		editSlide: build.mutation<Slide, WriteTo<SlideEdit>>({
			query: (input) => write("PATCH", `${SLIDES}/${input.id}`, input, ["slides"]),
		}),
		deleteSlide: build.mutation<Slide, string>({
			query: (id) => ({ method: "DELETE", url: `${SLIDES}/${id}`, changes: ["slides"] }),
		}),
		orderSlides: build.mutation<Page<Slide>, string[]>({
			query: (ids) => write("PUT", `${SLIDES}/order`, { body: { ids } }, ["slides"]),
			onQueryStarted: showReply((value: Page<Slide>) =>
				reads.util.upsertQueryEntries([{ endpointName: "slides", arg: undefined, value }]),
			),
		}),
		uploadImage: build.mutation<Upload, FormData>({
			query: (data) => ({
				method: "POST",
				url: "/uploads",
				data,
				// Android sends a form only under this type; the platform adds the boundary.
				headers: { "Content-Type": "multipart/form-data" },
				timeout: UPLOAD_TIMEOUT_MS,
			}),
		}),
	}),
});

export const useSlides = (): Remote<Page<Slide>> => useRemote(reads.useSlidesQuery(), ["slides"]);

export const useAddSlide = writeHook(writes.useAddSlideMutation);
export const useEditSlide = writeHook(writes.useEditSlideMutation);
export const useDeleteSlide = writeHook(writes.useDeleteSlideMutation);
export const useOrderSlides = writeHook(writes.useOrderSlidesMutation);
export const useUploadImage = writeHook(writes.useUploadImageMutation);
