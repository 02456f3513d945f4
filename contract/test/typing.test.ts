import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
	fromCents,
	newBranchSchema,
	phoneSchema,
	sumAmounts,
	tidyPhone,
	toCents,
	typedAmountSchema,
	typedPercentSchema,
} from "../src";

const problemWith = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe("a typed amount", () => {
	test.each([
		["12,50", "12.50"],
		[" 12.5 ", "12.50"],
		["1,234.50", "1234.50"],
		["1.234,50", "1234.50"],
		["1 234,5", "1234.50"],
		["1'234.50", "1234.50"],
		["1,234,567", "1234567.00"],
		["1,23,456.00", "123456.00"],
		[".5", "0.50"],
		["12.", "12.00"],
		["007", "7.00"],
		[0, "0.00"],
		[19.99, "19.99"],
		["9999999999.99", "9999999999.99"],
	])("%j is %s", (typed, amount) => {
		expect(typedAmountSchema.parse(typed)).toBe(amount);
	});

	test.each([
		["1,234", "could be read two ways"],
		["1.234", "could be read two ways"],
		["0.125", "at most two decimals"],
		["1234.567", "at most two decimals"],
		[0.1 + 0.2, "at most two decimals"],
		["-5", "at least 0"],
		["", "Enter the amount"],
		["12 50", "Use digits"],
		["1.234.50", "Use digits"],
		["1e3", "Use digits"],
		[".", "Use digits"],
		["10000000000", "at most 10 digits"],
	])("%j is refused: %s", (typed, reason) => {
		expect(problemWith(typedAmountSchema, typed)).toContain(reason);
	});

	test("is exact to the cent in every common notation", () => {
		const notation = fc.constantFrom("en-US", "de-DE", "fr-FR", "en-IN");
		fc.assert(
			fc.property(fc.bigInt(0n, 999_999_999_999n), notation, (cents, locale) => {
				const typed = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }).format(fromCents(cents));
				expect(toCents(typedAmountSchema.parse(typed))).toBe(cents);
			}),
			{ seed: 1, numRuns: 500 },
		);
	});
});

test("sums stay exact beyond what a float can hold", () => {
	expect(sumAmounts(["0.10", "0.20"])).toBe("0.30");
	expect(sumAmounts(["900719925474099.93", "0.01"])).toBe("900719925474099.94");
	expect(sumAmounts([])).toBe("0.00");
});

test("a share lies between 0 and 100", () => {
	expect(["0", "33,3", 100].map((typed) => typedPercentSchema.parse(typed))).toEqual([
		"0.00",
		"33.30",
		"100.00",
	]);
	for (const typed of ["120", "100.01", -1])
		expect(problemWith(typedPercentSchema, typed)).toContain("between 0 and 100");
});

test("a pasted phone number keeps its digits and loses its punctuation", () => {
	expect(tidyPhone("(555) 010-4477")).toBe("555 010 4477");
	expect(phoneSchema.parse("\u202A+1 (555) 010\u20114477\u202C ")).toBe("+1 555 010 4477");
	expect(problemWith(phoneSchema, "555 010")).toContain("7 to 15 digits");
	expect(problemWith(phoneSchema, "1".repeat(16))).toContain("7 to 15 digits");
	expect(problemWith(phoneSchema, "555 0100 ext 2")).toContain("only digits");
});

test("a branch code becomes upper case", () => {
	expect(newBranchSchema.shape.code.parse(" nor")).toBe("NOR");
	expect(problemWith(newBranchSchema.shape.code, "n")).toContain("2 to 10");
});
