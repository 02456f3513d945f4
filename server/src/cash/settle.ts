import { type Handover, type Receipt, sumAmounts } from "@branchwell/contract";
import { sql } from "kysely";

import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { conflict, notFound } from "../platform/errors";
import { inScope } from "../platform/scope";
import { getReceipt, getReceipts } from "./receipts";

interface Entry {
	id: string;
	number: string;
	version: number;
	chargedAmount: string | null;
	collectedByUserId: string | null;
	cashSettled: boolean;
}

const NAMED_IN_MESSAGE = 10;

// Always in the order of their ids, so that overlapping settlements queue instead of deadlocking.
const lockEntries = ({ db, actor }: Context, ids: string[]): Promise<Entry[]> =>
	db
		.selectFrom("complaints")
		.select(["id", "number", "version", "chargedAmount", "collectedByUserId", "cashSettled"])
		.where("id", "=", sql<string>`any(${ids})`)
		.where(inScope(actor, "branchId"))
		.orderBy("id")
		.forNoKeyUpdate()
		.execute();

const obstacleTo = (entry: Entry, seenVersion = entry.version): string | undefined => {
	if (entry.cashSettled) return "is already settled";
	if (seenVersion !== entry.version) return "was changed meanwhile";
	return entry.collectedByUserId ? undefined : "is not a cash payment";
};

const checkHandover = (entries: Entry[], { complaintIds, versions, expectedTotal }: Handover): void => {
	if (entries.length < new Set(complaintIds).size) throw notFound("Complaint");
	const blocked = entries.flatMap((entry) => {
		const problem = obstacleTo(entry, versions?.[entry.id]);
		return problem ? [{ complaintId: entry.id, number: entry.number, problem }] : [];
	});
	if (blocked.length > 0) {
		const named = blocked.map(({ number, problem }) => `${number} ${problem}`).sort();
		const rest = named.splice(NAMED_IN_MESSAGE).length;
		const message = `Nothing was settled: ${named.join(", ")}${rest > 0 ? ` and ${rest} more` : ""}.`;
		throw conflict("entries_changed", message, { entries: blocked });
	}
	const total = sumAmounts(entries.flatMap((entry) => entry.chargedAmount ?? []));
	if (expectedTotal && expectedTotal !== total) {
		throw conflict("total_changed", `Nothing was settled: these entries now total ${total}.`, { total });
	}
};

/** Hands over exactly the given entries or none of them, with one receipt for each person and branch. */
export const settleCash = (outer: Context, handover: Handover): Promise<Receipt[]> =>
	inTransaction(outer, async (context) => {
		const { db, actor, clock } = context;
		checkHandover(await lockEntries(context, handover.complaintIds), handover);

		const now = clock.now();
		const { rows } = await sql<{ id: string; branchId: string }>`
			with entries as (
				select id as complaint_id, branch_id, collected_by_user_id as user_id, charged_amount as amount
				from complaints where id = any(${handover.complaintIds})
			), receipts as (
				insert into settlements (branch_id, user_id, received_by_user_id, note, total, settled_at)
				select branch_id, user_id, ${actor.id}, ${handover.note ?? null}, sum(amount), ${now}
				from entries group by branch_id, user_id
				returning id, branch_id, user_id
			), lines as (
				insert into settlement_entries (settlement_id, complaint_id, amount)
				select id, complaint_id, amount from receipts join entries using (branch_id, user_id)
				returning settlement_id, complaint_id
			), settled as (
				update complaints set cash_settled = true, settlement_id = lines.settlement_id, updated_at = ${now}
				from lines where complaints.id = lines.complaint_id
			)
			select id, branch_id from receipts
		`.execute(db);

		for (const branchId of new Set(rows.map((row) => row.branchId))) {
			await announceChange(db, branchId, { topics: ["cash", "complaints"] });
		}
		return getReceipts(
			context,
			rows.map((row) => row.id),
		);
	});

export const undoSettlement = (outer: Context, id: string, undoReason: string): Promise<Receipt> =>
	inTransaction(outer, async (context) => {
		const { db, actor, clock } = context;
		const { number, branchId, entries } = await getReceipt(context, id);
		const now = clock.now();
		await db
			.updateTable("settlements")
			.set({ undoneAt: now, undoneByUserId: actor.id, undoReason })
			.where("id", "=", id)
			.where("undoneAt", "is", null)
			.returning("id")
			.executeTakeFirstOrThrow(() => conflict("already_undone", `${number} has already been undone`));

		const complaintIds = entries.map((entry) => entry.complaintId);
		await lockEntries(context, complaintIds);
		await db
			.updateTable("complaints")
			.set({ cashSettled: false, settlementId: null, updatedAt: now })
			.where("id", "=", sql<string>`any(${complaintIds})`)
			.execute();
		await announceChange(db, branchId, { topics: ["cash", "complaints"] });
		return getReceipt(context, id);
	});
