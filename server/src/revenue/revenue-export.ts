import { pipeline, type Readable } from "node:stream";

import { CATEGORY_LABELS, PAYMENT_METHOD_LABELS } from "@branchwell/contract";
import { stringify } from "csv-stringify";
import { sql } from "kysely";

import { COLLECTOR_NAME } from "../complaints/complaint-queries";
import type { Context } from "../platform/context";
import { branchName, userName } from "../platform/expressions";
import { everyRow, instantKey, type Ordering } from "../platform/paging";
import type { Period } from "../platform/periods";
import { inScope } from "../platform/scope";
import { completedWithin } from "./figures";

const COLUMNS = [
	"Complaint",
	"Completed",
	"Branch code",
	"Branch",
	"Customer",
	"Category",
	"Assignee",
	"Payment method",
	"Amount",
	"Currency",
	"Cash taken by",
	"Cash receipt",
] as const;

const ROWS_PER_FETCH = 1000;

const BY_COMPLETION: Ordering<{ completedAt: string | null }> = {
	column: "completedAt",
	idColumn: "complaints.id",
	direction: "asc",
	key: instantKey,
	keyOf: (row) => row.completedAt ?? "",
};

// Page by page, so that a slow download holds no database connection.
async function* exportRows(
	{ db, actor, settings }: Context,
	period: Period,
	branchId?: string,
): AsyncGenerator<Record<(typeof COLUMNS)[number], string | null>> {
	const { timeZone, currency } = settings.company;
	const complaints = db
		.selectFrom("complaints")
		.select([
			"id",
			"completedAt",
			"complaints.number",
			sql<string>`to_char(completed_at at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI')`.as("completed"),
			sql<string>`(select code from branches where id = branch_id)`.as("code"),
			branchName("complaints.branchId").as("branch"),
			"customerName",
			"category",
			userName("complaints.assigneeUserId").as("assignee"),
			"paymentMethod",
			"chargedAmount",
			COLLECTOR_NAME,
			sql<string | null>`(select number from settlements where id = settlement_id)`.as("receipt"),
		])
		.where(completedWithin(period))
		.where(inScope(actor, "complaints.branchId", branchId));

	for await (const row of everyRow(complaints, BY_COMPLETION, ROWS_PER_FETCH)) {
		yield {
			Complaint: row.number,
			Completed: row.completed,
			"Branch code": row.code,
			Branch: row.branch,
			Customer: row.customerName,
			Category: CATEGORY_LABELS[row.category],
			Assignee: row.assignee,
			"Payment method": row.paymentMethod && PAYMENT_METHOD_LABELS[row.paymentMethod],
			Amount: row.chargedAmount,
			Currency: currency,
			"Cash taken by": row.collectedByName,
			"Cash receipt": row.receipt,
		};
	}
}

/** The period's completed complaints, as a spreadsheet opens them: marked UTF-8, with no live formula. */
export const exportRevenue = (context: Context, period: Period, branchId?: string): Readable =>
	pipeline(
		exportRows(context, period, branchId),
		stringify({
			bom: true,
			header: true,
			columns: [...COLUMNS],
			escape_formulas: true,
			record_delimiter: "windows",
			// Where a spreadsheet splits on semicolons, an unquoted one would start a new cell.
			quoted_match: /[;\t\r\n]/,
		}),
		// A failure destroys the returned stream, which ends the download as broken.
		() => undefined,
	);
