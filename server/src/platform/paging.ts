import { idSchema, LIMITS, type Page, type PageQuery, text } from "@branchwell/contract";
import { type SelectQueryBuilder, sql, type SqlBool } from "kysely";
import * as z from "zod";

import { invalidField } from "./errors";

export const instantKey = z.iso.datetime({ precision: 3 }).refine((instant) => instant >= "0001");
const nameKey = text(LIMITS.name);

/** A list's order: one column, with the id breaking ties so that no row is skipped or repeated. */
export interface Ordering<Row> {
	column: string;
	idColumn: string;
	direction: "asc" | "desc";
	/** What the column may hold. A cursor comes from the caller, so it is checked like any input. */
	key: z.ZodType<string | number>;
	keyOf: (row: Row) => string | number;
	/** Sort text without regard to case or accents. */
	folded?: boolean;
}

export const encodeCursor = (position: unknown): string =>
	Buffer.from(JSON.stringify(position)).toString("base64url");

export const decodeCursor = <Position>(cursor: string, schema: z.ZodType<Position>): Position => {
	try {
		return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
	} catch {
		throw invalidField("cursor", "Not a cursor of this list");
	}
};

/** The rows after the cursor, with one more than the limit to tell whether another page follows. */
export const seek = <Db, Table extends keyof Db, Row>(
	query: SelectQueryBuilder<Db, Table, Row>,
	{ column, idColumn, direction, key, folded }: Omit<Ordering<Row>, "keyOf">,
	{ limit, cursor }: PageQuery,
): SelectQueryBuilder<Db, Table, Row> => {
	const sortValue = folded ? sql`fold(${sql.ref(column)})` : sql.ref(column);
	const ordered = query
		.orderBy(sortValue, direction)
		.orderBy(sql.ref(idColumn), direction)
		.limit(limit + 1);
	if (!cursor) return ordered;
	const [lastKey, lastId] = decodeCursor(cursor, z.tuple([key, idSchema]));
	const last = folded ? sql`fold(${lastKey})` : lastKey;
	const beyond = sql.raw(direction === "asc" ? ">" : "<");
	return ordered.where(sql<SqlBool>`(${sortValue}, ${sql.ref(idColumn)}) ${beyond} (${last}, ${lastId})`);
};

export const toPage = <Row extends { id: string }>(
	rows: Row[],
	keyOf: Ordering<Row>["keyOf"],
	limit: number,
): Page<Row> => {
	const last = rows.length > limit ? rows[limit - 1] : undefined;
	return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor([keyOf(last), last.id]) : null };
};

export const fetchPage = async <Db, Table extends keyof Db, Row extends { id: string }>(
	query: SelectQueryBuilder<Db, Table, Row>,
	ordering: Ordering<NoInfer<Row>>,
	page: PageQuery,
): Promise<Page<Row>> => toPage<Row>(await seek(query, ordering, page).execute(), ordering.keyOf, page.limit);

export async function* everyRow<Db, Table extends keyof Db, Row extends { id: string }>(
	query: SelectQueryBuilder<Db, Table, Row>,
	ordering: Ordering<NoInfer<Row>>,
	limit: number,
): AsyncGenerator<Row> {
	let cursor: string | undefined;
	do {
		const page = await fetchPage(query, ordering, { limit, cursor });
		yield* page.items;
		cursor = page.nextCursor ?? undefined;
	} while (cursor);
}

export const byName = (table: string): Ordering<{ name: string }> => ({
	column: `${table}.name`,
	idColumn: `${table}.id`,
	direction: "asc",
	key: nameKey,
	keyOf: (row) => row.name,
	folded: true,
});
