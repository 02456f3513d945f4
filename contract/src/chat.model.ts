import * as z from "zod";

import { pageQuerySchema } from "./page.model";
import { instantSchema } from "./period.model";
import { idSchema, LIMITS, queryFlagSchema, requiredText, searchSchema } from "./text.model";

const threadTypeSchema = z.enum(["branch", "support"]);
export type ThreadType = z.infer<typeof threadTypeSchema>;

const threadStatusSchema = z.enum(["open", "resolved"]);

export const messageBodySchema = requiredText(LIMITS.text, "Write a message");

export const messageSchema = z.object({
	id: z.string(),
	threadId: z.string(),
	/** The message's place in its thread: 1, 2, 3, with no gaps. */
	seq: z.number(),
	/** Null when the customer wrote. */
	senderUserId: z.string().nullable(),
	senderName: z.string(),
	body: z.string(),
	clientId: z.string(),
	sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The part of a thread that is the same for all its members. */
export const threadStateSchema = z.object({
	status: threadStatusSchema,
	lastSeq: z.number(),
	/** How far any admin, and any of the branch's staff, has read. */
	adminReadSeq: z.number(),
	staffReadSeq: z.number(),
});

export const threadSchema = threadStateSchema.extend({
	id: z.string(),
	type: threadTypeSchema,
	branchId: z.string(),
	branchName: z.string(),
	complaintId: z.string().nullable(),
	complaintNumber: z.string().nullable(),
	title: z.string(),
	lastMessageAt: instantSchema,
	lastMessage: messageSchema.nullable(),
	lastReadSeq: z.number(),
	unreadCount: z.number(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadQuerySchema = pageQuerySchema.extend({
	type: threadTypeSchema.optional(),
	status: threadStatusSchema.optional(),
	branchId: idSchema.optional(),
	unread: queryFlagSchema,
	q: searchSchema,
});
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const threadEditSchema = z.strictObject({ status: threadStatusSchema });
export type ThreadEdit = z.infer<typeof threadEditSchema>;

/** How many threads of each type have something unread. */
export const unreadThreadsSchema = z.record(threadTypeSchema, z.number());
export type UnreadThreads = z.infer<typeof unreadThreadsSchema>;

export const seqSchema = z.int32().min(0);

export const messageRangeSchema = z.object({
	after: z.coerce.number().pipe(seqSchema).optional(),
	before: z.coerce.number().pipe(seqSchema).optional(),
});

export const messageQuerySchema = pageQuerySchema.extend(messageRangeSchema.shape);
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const customerLinkSchema = z.object({ url: z.string(), threadId: z.string() });
export type CustomerLink = z.infer<typeof customerLinkSchema>;
