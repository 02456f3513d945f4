import { idParamsSchema, uploadSchema } from "@branchwell/contract";
import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";

import { invalidField, Refusal } from "../platform/errors";
import type { Routes } from "../platform/routes";
import { readImage, storeImage } from "./images";

const MAX_MEGABYTES = 10;

const refuseMalformed = (): never => {
	throw invalidField("file", "Send the image as the multipart field named file");
};

const uploadedBytes = async (request: Pick<FastifyRequest, "file">): Promise<Buffer> => {
	const part =
		(await request.file({ throwFileSizeLimit: false }).catch(refuseMalformed)) ?? refuseMalformed();
	const bytes = await part.toBuffer().catch(refuseMalformed);
	// The library's own check misses a file that is cut off between two chunks.
	if (part.file.truncated) throw new Refusal(413, "too_large", `Use an image of at most ${MAX_MEGABYTES} MB`);
	return bytes.length > 0 ? bytes : refuseMalformed();
};

export const uploadRoutes: Routes = async (server, services) => {
	await server.register(multipart, {
		limits: { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10 },
	});

	server.post(
		"/uploads",
		{
			schema: {
				summary: "Store the slide image in the multipart field file",
				response: { 201: uploadSchema },
			},
		},
		async (request, reply) =>
			reply.status(201).send({ url: await storeImage(services, await uploadedBytes(request)) }),
	);

	server.get(
		"/uploads/:id",
		// Slides are made for customers, who have no account.
		{ config: { access: "public" }, schema: { summary: "A slide image as JPEG", params: idParamsSchema } },
		async ({ params }, reply) => {
			const jpeg = await readImage(services, params.id);
			return reply
				.type("image/jpeg")
				.header("cache-control", "public, max-age=31536000, immutable")
				.header("cross-origin-resource-policy", "cross-origin")
				.send(jpeg);
		},
	);
};
