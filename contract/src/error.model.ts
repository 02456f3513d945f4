import * as z from "zod";

export const errorReplySchema = z.looseObject({
	code: z.string(),
	message: z.string(),
	fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
