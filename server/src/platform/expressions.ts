import { type Expression, type RawBuilder, sql, type SqlBool } from "kysely";

// Subqueries plan faster than joins, and run only for the rows that a page returns.
export const userName = <Name extends string | null = string>(idColumn: string): RawBuilder<Name> =>
	sql<Name>`(select name from users named where named.id = ${sql.ref(idColumn)})`;

export const branchName = <Name extends string | null = string>(idColumn: string): RawBuilder<Name> =>
	sql<Name>`(select name from branches named where named.id = ${sql.ref(idColumn)})`;

/** An instant in its wire form, for rows that PostgreSQL nests as JSON. */
export const isoInstant = (column: string): RawBuilder<string> =>
	sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A search of a small table that ignores case and accents, and takes every character literally. */
export const containsText = (column: string, term: string): RawBuilder<SqlBool> =>
	sql<SqlBool>`strpos(fold(${sql.ref(column)}), fold(${term})) > 0`;

/** A sum of money in its wire form, which is "0.00" when there is nothing to add. */
export const moneySum = (column: string, filter: Expression<SqlBool> = sql`true`): RawBuilder<string> =>
	sql<string>`coalesce(sum(${sql.ref(column)}) filter (where ${filter}), 0.00)`;
