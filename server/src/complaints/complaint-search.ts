import { type Complaint, type ComplaintQuery, phoneDigits, tidyPhone } from "@branchwell/contract";
import { type RawBuilder, sql, type SqlBool } from "kysely";

import type { Context } from "../platform/context";
import { type Ordering, seek } from "../platform/paging";
import type { ComplaintSelection } from "./complaint-queries";

const LONG_TERM = 5;
const NEARBY_COMPLAINTS = 3000;

const COMPLAINT_NUMBER = /^(?<prefix>c\s*-?\s*|#)?0*(?<serial>\d{1,9})$/i;
const START_OF_ANY_NUMBER = /^c-0*$/i;
const TRIGRAM = /[\p{L}\p{N}]{3}/u;
const STARTS_WITH_SYMBOL = /^[!-/:-@[-`{-~]/;
// These scripts write names without spaces, and two characters are a whole name.
const UNSPACED = /[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/u;

/** The serial that `123`, `c-123` or `C-000123` stands for. */
export const searchedSerial = (term: string): number | undefined => {
	const digits = COMPLAINT_NUMBER.exec(term)?.groups?.serial;
	return digits ? Number(digits) : undefined;
};

// Escaped after folding, because folding can turn look-alikes such as a full-width % into wildcards.
const contains = (text: string): RawBuilder<SqlBool> =>
	sql<SqlBool>`search_text like '%' || regexp_replace(fold(${text}), '([%_!])', '!\\1', 'g') || '%' escape '!'`;

// The trigram index cannot find fewer than three letters inside a word, but can at the start of one.
const matchesWord = (word: string): RawBuilder<SqlBool> => {
	if (TRIGRAM.test(word)) return contains(word);
	// The first condition picks a small index of the only names that can match.
	if (STARTS_WITH_SYMBOL.test(word) || UNSPACED.test(word))
		return sql<SqlBool>`search_text ~ '[^a-z0-9 ]' and ${contains(word)}`;
	return contains(` ${word}`);
};

/** Matches the customer's phone however it is spaced, or every word of the name in any order. */
export const matchesCustomer = (term: string): RawBuilder<SqlBool> => {
	if (START_OF_ANY_NUMBER.test(term)) return sql`true`;
	if (COMPLAINT_NUMBER.exec(term)?.groups?.prefix) return sql`false`;
	const words = /^\+? ?\d[\d ]*$/.test(tidyPhone(term)) ? [phoneDigits(term)] : term.split(/\s+/);
	return sql<SqlBool>`(${sql.join(words.map(matchesWord), sql` and `)})`;
};

/**
 * A long term may match one customer or thousands, and the planner walks the whole table if it guesses wrong.
 * So a common one fills its page from the complaints nearby, and any other is found by index, then sorted.
 */
export const fetchMatches = async (
	{ db }: Context,
	matches: ComplaintSelection<Complaint>,
	ordering: Ordering<Complaint>,
	page: ComplaintQuery,
): Promise<Complaint[]> => {
	const { direction } = ordering;
	const inOrder = seek(matches, ordering, page);
	if ((page.q?.length ?? 0) < LONG_TERM) return inOrder.execute();

	const horizon = seek(db.selectFrom("complaints").select("createdAt"), ordering, page)
		.offset(NEARBY_COMPLAINTS)
		.limit(1);
	const nearby = await inOrder.where("createdAt", direction === "asc" ? "<" : ">", horizon).execute();
	if (nearby.length > page.limit) return nearby;
	return inOrder
		.clearOrderBy()
		.orderBy(sql`created_at + interval '0'`, direction)
		.orderBy("id", direction)
		.execute();
};
