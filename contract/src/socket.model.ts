import * as z from "zod";

import { messageBodySchema, messageSchema, seqSchema, threadStateSchema } from "./chat.model";
import { dataChangeSchema } from "./data-change.model";
import { errorReplySchema } from "./error.model";
import { idSchema } from "./text.model";

const frame = <Name extends string, Data extends z.ZodType>(
	event: Name,
	data: Data,
): z.ZodObject<{ event: z.ZodLiteral<Name>; data: Data }> => z.object({ event: z.literal(event), data });

const outgoingMessageSchema = z.object({ threadId: idSchema, clientId: z.guid(), body: messageBodySchema });
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

const threadUpdateSchema = threadStateSchema.extend({ threadId: z.string() });
export type ThreadUpdate = z.infer<typeof threadUpdateSchema>;

export const clientFrameSchema = z.discriminatedUnion("event", [
	frame("message.send", outgoingMessageSchema),
	frame("thread.read", z.object({ threadId: idSchema, seq: seqSchema.optional() })),
	frame("ping", z.object({})),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion("event", [
	frame("message.new", messageSchema),
	frame("message.ack", messageSchema.pick({ clientId: true, id: true, seq: true, sentAt: true })),
	frame("message.refused", errorReplySchema.extend({ clientId: z.string() })),
	frame("thread.updated", threadUpdateSchema),
	frame("data.changed", dataChangeSchema),
	frame("error", errorReplySchema),
	frame("pong", z.object({})),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
