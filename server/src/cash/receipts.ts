import type { Receipt, Settlement, SettlementPage, SettlementQuery } from "@branchwell/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import * as z from "zod";

import type { Context } from "../platform/context";
import { notFound } from "../platform/errors";
import { branchName, moneySum, userName } from "../platform/expressions";
import { fetchPage, type Ordering } from "../platform/paging";
import { requestedPeriod, within } from "../platform/periods";
import { inScope } from "../platform/scope";
import type { Tables } from "../platform/tables";

type Settlements<Row> = SelectQueryBuilder<Tables, "settlements", Row>;

type Numbered = Settlement & { serial: number };

const NEWEST_FIRST: Ordering<Numbered> = {
	column: "serial",
	idColumn: "settlements.id",
	direction: "desc",
	key: z.int32(),
	keyOf: (row) => row.serial,
};

const selectSettlements = (
	context: Context,
	filters: Partial<SettlementQuery> = {},
): Settlements<Numbered> => {
	const period = requestedPeriod(context, filters);
	let settlements = context.db
		.selectFrom("settlements")
		.selectAll()
		.select([
			branchName("settlements.branchId").as("branchName"),
			userName("settlements.userId").as("userName"),
			userName("settlements.receivedByUserId").as("receivedByName"),
			userName<string | null>("settlements.undoneByUserId").as("undoneByName"),
		])
		.where(inScope(context.actor, "settlements.branchId", filters.branchId));
	if (period) settlements = settlements.where(within("settledAt", period));
	if (filters.userId) settlements = settlements.where("userId", "=", filters.userId);
	return settlements;
};

/** The cash that reached the office, which an undone settlement did not. */
export const selectHandedIn = (
	context: Context,
	filters: Partial<SettlementQuery>,
): Settlements<{ total: string }> =>
	selectSettlements(context, filters)
		.clearSelect()
		.select(moneySum("total").as("total"))
		.where("undoneAt", "is", null);

export const listSettlements = async (context: Context, query: SettlementQuery): Promise<SettlementPage> => {
	const [page, { total }] = await Promise.all([
		fetchPage(selectSettlements(context, query), NEWEST_FIRST, query),
		selectHandedIn(context, query).executeTakeFirstOrThrow(),
	]);
	return { ...page, total };
};

export const getReceipts = (context: Context, ids: string[]): Promise<Receipt[]> =>
	selectSettlements(context)
		.select((row) =>
			jsonArrayFrom(
				row
					.selectFrom("settlementEntries as entry")
					.innerJoin("complaints", "complaints.id", "entry.complaintId")
					.select([
						"complaintId",
						"complaints.number",
						"customerName",
						sql<string>`amount::text`.as("amount"),
					])
					.whereRef("entry.settlementId", "=", "settlements.id")
					.orderBy("complaints.serial"),
			).as("entries"),
		)
		.where("id", "=", sql<string>`any(${ids})`)
		.orderBy("serial")
		.execute();

export const getReceipt = async (context: Context, id: string): Promise<Receipt> => {
	const [receipt] = await getReceipts(context, [id]);
	if (!receipt) throw notFound("Receipt");
	return receipt;
};
