import * as z from "zod";

export const LIMITS = {
	name: 120,
	address: 500,
	text: 2000,
	password: 128,
	page: 100,
	settlementEntries: 1000,
	slideTitle: 60,
	slideBody: 300,
} as const;

// PostgreSQL cannot store NUL, and would silently replace half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const storable = (schema: z.ZodString, max: number): z.ZodString =>
	schema
		.max(max, `Use at most ${max.toLocaleString("en")} characters`)
		.refine((value) => !UNSTORABLE.test(value), "Contains a character that cannot be stored");

/** Trimmed text that may be empty. `missing` is what to say when it is no text at all. */
export const text = (max: number, missing = "Enter text"): z.ZodString =>
	storable(z.string(missing).trim(), max);

export const requiredText = (max: number, missing: string): z.ZodString => text(max, missing).min(1, missing);

export const optionalNoteSchema = text(LIMITS.text)
	.transform((note) => note || null)
	.nullish();

export const reasonSchema = requiredText(LIMITS.text, "Enter a reason");

export const searchSchema = text(LIMITS.name).optional();

export const idSchema = z.guid("Not a valid id").toLowerCase();

/** An id that the user picks from a list. */
export const chosenId = (missing: string): typeof idSchema => z.guid(missing).toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** A query parameter such as `status=new,assigned`. */
export const commaList = <Item extends z.ZodType<unknown, string>>(
	item: Item,
): z.ZodType<z.output<Item>[], string> =>
	z
		.string()
		.transform((list): unknown => list.split(",").map((entry) => entry.trim()))
		.pipe(z.array(item));

export const queryFlagSchema = z.stringbool("Use true or false").optional();

export const plural = (count: number, one: string, many = `${one}s`): string =>
	`${count.toLocaleString("en")} ${count === 1 ? one : many}`;
