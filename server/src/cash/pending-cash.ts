import {
	CASH_GRACE_DAYS,
	type CashHolder,
	idSchema,
	type PendingCash,
	type PendingCashQuery,
} from "@branchwell/contract";
import { subDays } from "date-fns";
import { type RawBuilder, sql, type SqlBool } from "kysely";
import * as z from "zod";

import { IS_PENDING_CASH } from "../complaints/complaint-conditions";
import type { Context } from "../platform/context";
import { branchName, containsText, isoInstant, moneySum } from "../platform/expressions";
import { decodeCursor, encodeCursor, instantKey } from "../platform/paging";
import { companyNow, namedPeriod, periodOfDays } from "../platform/periods";
import { inScope } from "../platform/scope";

const positionSchema = z.tuple([instantKey, idSchema, idSchema]);

export const isOldCash = (context: Context): RawBuilder<SqlBool> => {
	const today = companyNow(context);
	return sql`completed_at < ${periodOfDays(subDays(today, CASH_GRACE_DAYS), today).start}`;
};

/** Pending cash by holder: the caller's own first, then the oldest debt. A page never splits a holder. */
export const listPendingCash = async (context: Context, query: PendingCashQuery): Promise<PendingCash> => {
	const { db, actor, settings } = context;
	const { cursor, limit, q } = query;
	const isOld = isOldCash(context);
	const isListed = query.old ? sql`${IS_PENDING_CASH} and ${isOld}` : IS_PENDING_CASH;
	const isSought = q
		? sql`collected_by_user_id in (select id from users where ${containsText("name", q)})`
		: sql`true`;
	const isNext = cursor
		? sql`(since, user_id, branch_id) > (${sql.join(decodeCursor(cursor, positionSchema))})`
		: sql`true`;
	const ageDays = sql`
		${namedPeriod(context, "today").from}::date - (completed_at at time zone ${settings.company.timeZone})::date
	`;

	const { total, oldTotal, holders } = await db
		.with(
			"holders",
			() => sql`(
				select collected_by_user_id as user_id, branch_id,
					${moneySum("chargedAmount")} as total, ${moneySum("chargedAmount", isOld)} as old_total,
					case when collected_by_user_id = ${actor.id} then 'epoch' else min(completed_at) end as since
				from complaints where ${isListed} and ${isSought} and ${inScope(actor, "branchId", query.branchId)}
				group by branch_id, collected_by_user_id
			)`,
		)
		.selectFrom("holders")
		.select([
			moneySum("total").as("total"),
			moneySum("oldTotal").as("oldTotal"),
			sql<(CashHolder & { since: string })[]>`(
				select coalesce(json_agg(json_build_object(
					'userId', user_id, 'name', name, 'active', active, 'total', total::text, 'since', ${isoInstant("since")},
					'branchId', page.branch_id, 'branchName', ${branchName("page.branchId")},
					'entries', (
						select json_agg(json_build_object(
							'complaintId', id, 'number', number, 'customerName', customer_name,
							'amount', charged_amount::text, 'ageDays', ${ageDays}, 'version', version
						) order by completed_at, serial)
						from complaints where ${isListed} and collected_by_user_id = user_id and branch_id = page.branch_id
					)
				) order by since, user_id, page.branch_id), '[]')
				from (select * from holders where ${isNext} order by since, user_id, branch_id limit ${limit + 1}) page
				join users on users.id = user_id
			)`.as("holders"),
		])
		.executeTakeFirstOrThrow();

	const last = holders.length > limit ? holders[limit - 1] : undefined;
	const nextCursor = last ? encodeCursor([last.since, last.userId, last.branchId]) : null;
	return { total, oldTotal, items: holders.slice(0, limit), nextCursor };
};
