import * as z from "zod";

export const TOPICS = ["complaints", "cash", "branches", "users", "threads", "slides"] as const;
export type Topic = (typeof TOPICS)[number];

/** The `data.changed` socket event: which kinds of data to fetch again. */
export const dataChangeSchema = z.object({
	topics: z.array(z.enum(TOPICS)),
	/** Set when a colleague gave someone a job, so that their app can say so. */
	assignment: z.object({ userId: z.string(), complaintId: z.string(), number: z.string() }).optional(),
});
export type DataChange = z.infer<typeof dataChangeSchema>;
