import * as z from "zod";

import { LIMITS } from "./text.model";

export const pageQuerySchema = z.object({
	limit: z.coerce.number().int().min(1).max(LIMITS.page).default(25),
	cursor: z.string().max(1000).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** What a caller chooses of a list's query; paging is left to whatever walks the list. */
export type Filters<Query> = Partial<Omit<Query, keyof PageQuery>>;

export interface Page<Item> {
	items: Item[];
	nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
	item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
	z.object({ items: z.array(item), nextCursor: z.string().nullable() });
