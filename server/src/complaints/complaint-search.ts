import { phoneDigits, tidyPhone } from "@branchwell/contract";
import { type RawBuilder, sql, type SqlBool } from "kysely";

const COMPLAINT_NUMBER = /^(?<prefix>c\s*-?\s*|#)?0*(?<serial>\d{1,9})$/i;
const TRIGRAM = /[\p{L}\p{N}]{3}/u;
const SYMBOL = /[!-/:-@[-`{-~]/;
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
	if (SYMBOL.test(word) || UNSPACED.test(word))
		return sql<SqlBool>`search_text ~ '[^a-z0-9 ]' and ${contains(word)}`;
	return contains(` ${word}`);
};

/** Matches the customer's phone however it is spaced, or every word of the name in any order. */
export const matchesCustomer = (term: string): RawBuilder<SqlBool> => {
	if (COMPLAINT_NUMBER.exec(term)?.groups?.prefix) return sql`false`;
	const words = /^\+? ?\d[\d ]*$/.test(tidyPhone(term)) ? [phoneDigits(term)] : term.split(/\s+/);
	return sql<SqlBool>`(${sql.join(words.map(matchesWord), sql` and `)})`;
};
