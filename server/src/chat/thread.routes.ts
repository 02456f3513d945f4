import {
	idParamsSchema,
	messageQuerySchema,
	messageSchema,
	pageOf,
	threadEditSchema,
	threadQuerySchema,
	threadSchema,
	unreadThreadsSchema,
} from "@branchwell/contract";

import type { Routes } from "../platform/routes";
import { listMessages } from "./messages";
import { openSupportThread, setThreadStatus } from "./support-threads";
import { countUnreadThreads, getThread, listThreads } from "./thread-queries";

const config = { access: "member" } as const;
const oneThread = { params: idParamsSchema, response: { 200: threadSchema } };

export const threadRoutes: Routes = (server) => {
	server.get(
		"/threads",
		{
			config,
			schema: {
				summary: "List threads",
				querystring: threadQuerySchema,
				response: { 200: pageOf(threadSchema) },
			},
		},
		({ context, query }) => listThreads(context, query),
	);

	server.get(
		"/threads/unread",
		{ config, schema: { summary: "How many threads are unread", response: { 200: unreadThreadsSchema } } },
		({ context }) => countUnreadThreads(context),
	);

	server.get(
		"/threads/:id",
		{ config, schema: { ...oneThread, summary: "A thread" } },
		({ context, params }) => getThread(context, params.id),
	);

	server.patch(
		"/threads/:id",
		{
			config,
			schema: { ...oneThread, summary: "Resolve or reopen a support thread", body: threadEditSchema },
		},
		({ context, params, body }) => setThreadStatus(context, params.id, body),
	);

	server.get(
		"/threads/:id/messages",
		{
			config,
			schema: {
				summary: "Messages, oldest first: those after a seq, or the last ones before one",
				params: idParamsSchema,
				querystring: messageQuerySchema,
				response: { 200: pageOf(messageSchema) },
			},
		},
		({ context, params, query }) => listMessages(context, params.id, query),
	);

	server.post(
		"/complaints/:id/thread",
		{ config, schema: { ...oneThread, summary: "The complaint's support thread, made if need be" } },
		({ context, params }) => openSupportThread(context, params.id),
	);
};
