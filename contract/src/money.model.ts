import * as z from "zod";

/** An amount or percent on the wire: always two decimals, as in "200.00". */
export const decimalSchema = z.string().meta({ examples: ["200.00"] });

export const toCents = (amount: string): bigint => BigInt(amount.replace(".", ""));

export const fromCents = (cents: bigint): string =>
	cents
		.toString()
		.padStart(3, "0")
		.replace(/(\d\d)$/, ".$1");

export const sumAmounts = (amounts: readonly string[]): string =>
	fromCents(amounts.reduce((sum, amount) => sum + toCents(amount), 0n));

const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
// Groups of two are how lakhs and crores are written.
const GROUPED = /^([1-9]\d{0,2}([.,\s'])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

type Reading = { cents: bigint } | { problem: string };

const readDecimal = (typed: string): Reading => {
	const ambiguous = AMBIGUOUS.exec(typed);
	if (ambiguous) {
		const whole = `${ambiguous[1]}${ambiguous[2]}`;
		return { problem: `${typed} could be read two ways. Type ${whole}, or use at most two decimals` };
	}
	const match = PLAIN.exec(typed) ?? GROUPED.exec(typed);
	if (!match) return { problem: "Use digits with a point or comma, such as 12.50" };
	const whole = (match[1] ?? "").replace(/\D/g, "");
	const fraction = match[match.length - 1] ?? "";
	if (fraction.length > 2) return { problem: "Use at most two decimals" };
	return { cents: BigInt(whole + fraction.padEnd(2, "0")) };
};

interface DecimalRules {
	max: string;
	missing: string;
	negative: string;
	tooLarge: string;
}

const typedDecimal = (rules: DecimalRules): z.ZodType<string, string | number> =>
	z.union([z.string(), z.number()], rules.missing).transform((input, context) => {
		const refuse = (message: string): never => {
			context.addIssue({ code: "custom", message });
			return z.NEVER;
		};
		const typed = String(input).trim();
		if (typed === "") return refuse(rules.missing);
		if (/^[-−]/.test(typed)) return refuse(rules.negative);
		const reading = readDecimal(typed);
		if ("problem" in reading) return refuse(reading.problem);
		return reading.cents > toCents(rules.max) ? refuse(rules.tooLarge) : fromCents(reading.cents);
	});

const typedAmount = (wholeDigits: number): z.ZodType<string, string | number> =>
	typedDecimal({
		max: `${"9".repeat(wholeDigits)}.99`,
		missing: "Enter the amount",
		negative: "The amount must be at least 0",
		tooLarge: `The amount can have at most ${wholeDigits} digits before the decimals`,
	});

export const typedAmountSchema = typedAmount(10);
export const typedTotalSchema = typedAmount(14);

const PERCENT_RANGE = "The share must be between 0 and 100";

export const typedPercentSchema = typedDecimal({
	max: "100.00",
	missing: "Enter the share",
	negative: PERCENT_RANGE,
	tooLarge: PERCENT_RANGE,
});
