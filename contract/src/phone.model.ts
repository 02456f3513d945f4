import * as z from "zod";

export const phoneDigits = (phone: string): string => phone.replace(/\D/g, "");

/** Turns pasted punctuation into spaces. A trailing space stays, as more digits may follow. */
export const tidyPhone = (typed: string): string =>
	typed
		// Contact apps wrap copied numbers in invisible direction marks.
		.replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, "")
		.replace(/[\s()./\u2010-\u2015-]+/g, " ")
		.trimStart();

export const phoneSchema = z
	.string("Enter a phone number")
	.overwrite((typed) => tidyPhone(typed).trimEnd())
	.min(1, "Enter a phone number")
	.regex(/^\+?[\d ]*$/, "Use only digits and spaces, with + at the start")
	.refine((phone) => /^\d{7,15}$/.test(phoneDigits(phone)), "A phone number has 7 to 15 digits");

export const optionalPhoneSchema = z
	.string("Enter a phone number")
	.transform((typed) => typed.trim() || null)
	.pipe(phoneSchema.nullable())
	.nullish();
