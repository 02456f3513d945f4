import {
	commaList,
	companyDateSchema,
	COMPLAINT_STATUSES,
	idSchema,
	PERIOD_NAMES,
	phoneSchema,
	searchSchema,
} from "@branchwell/contract";
import * as z from "zod";

const PARAMETERS: Record<string, z.ZodType> = {
	view: z.enum(["open", "mine", "overdue", "all", ...COMPLAINT_STATUSES]),
	show: z.enum(["open", "unread", "resolved"]),
	type: z.enum(["branch", "support"]),
	cash: z.enum(["pending", "settled"]),
	age: z.literal("old"),
	period: z.enum(PERIOD_NAMES),
	from: companyDateSchema,
	to: companyDateSchema,
	ids: commaList(idSchema),
	branchId: idSchema,
	personId: idSchema,
	customerPhone: phoneSchema,
	branchName: searchSchema,
	personName: searchSchema,
};

/** Anyone can type an address, so a screen is given only the parameters that make sense, once each. */
export const withKnownParameters = (address: string): string => {
	const [path, query] = address.split("?");
	const given = new URLSearchParams(query);
	const known = Object.entries(PARAMETERS).flatMap(([name, schema]) => {
		const value = given.get(name);
		return value && schema.safeParse(value).success ? `${name}=${encodeURIComponent(value)}` : [];
	});
	return [path, known.join("&")].filter(Boolean).join("?");
};
