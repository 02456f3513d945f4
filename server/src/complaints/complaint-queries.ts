import type { Complaint, ComplaintDetail } from "@branchwell/contract";
import { type SelectQueryBuilder, sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";

import type { Context } from "../platform/context";
import { notFound } from "../platform/errors";
import { branchName, isoInstant, userName } from "../platform/expressions";
import { inScope } from "../platform/scope";
import type { Tables } from "../platform/tables";

export type ComplaintSelection<Row> = SelectQueryBuilder<Tables, "complaints", Row>;

export const COMPLAINT_COLUMNS = [
	"complaints.id",
	"complaints.number",
	"complaints.branchId",
	branchName("complaints.branchId").as("branchName"),
	"assigneeUserId",
	userName<string | null>("complaints.assigneeUserId").as("assigneeName"),
	"customerName",
	"customerPhone",
	"address",
	"category",
	"description",
	"status",
	"cancelReason",
	"chargedAmount",
	"paymentMethod",
	"collectedByUserId",
	"cashSettled",
	"createdAt",
	"assignedAt",
	"completedAt",
	"cancelledAt",
	"updatedAt",
	"version",
] as const;

export const COLLECTOR_NAME = userName<string | null>("complaints.collectedByUserId").as("collectedByName");

export const selectComplaints = ({ db, actor }: Context, branchId?: string): ComplaintSelection<Complaint> =>
	db
		.selectFrom("complaints")
		.select(COMPLAINT_COLUMNS)
		.where(inScope(actor, "complaints.branchId", branchId));

/** Runs a selection of complaints with everything that the detail screen shows. */
export const fetchDetails = (
	{ actor }: Context,
	complaints: ComplaintSelection<Complaint>,
): Promise<ComplaintDetail[]> =>
	complaints
		.leftJoin("settlements", "settlements.id", "complaints.settlementId")
		.select((row) => [
			COLLECTOR_NAME,
			sql<string | null>`(select phone from users where id = complaints.assignee_user_id)`.as(
				"assigneePhone",
			),
			"settlementId",
			"settlements.settledAt",
			"settlements.receivedByUserId as settledBy",
			userName<string | null>("settlements.receivedByUserId").as("settledByName"),
			"settlements.note as settlementNote",
			sql<number>`(
				select count(*) from complaints earlier
				where earlier.phone_digits = complaints.phone_digits and earlier.serial < complaints.serial
					and ${inScope(actor, "earlier.branchId")}
			)`.as("earlierComplaints"),
			jsonArrayFrom(
				row
					.selectFrom("complaintEvents as event")
					.select([
						sql<string>`event.id::text`.as("id"),
						"complaintId",
						"kind",
						"fromStatus",
						"toStatus",
						"byUserId",
						userName("event.byUserId").as("byUserName"),
						"event.note",
						"changes",
						isoInstant("at").as("at"),
					])
					.whereRef("complaintId", "=", "complaints.id")
					.orderBy("event.id"),
			).as("events"),
			jsonArrayFrom(
				row
					.selectFrom("complaintNotes as note")
					.select([
						sql<string>`note.id::text`.as("id"),
						"body",
						"byUserId",
						userName("note.byUserId").as("byUserName"),
						isoInstant("at").as("at"),
					])
					.whereRef("complaintId", "=", "complaints.id")
					.orderBy("note.id"),
			).as("notes"),
		])
		.execute();

export const getComplaint = async (context: Context, id: string): Promise<ComplaintDetail> => {
	const [complaint] = await fetchDetails(context, selectComplaints(context).where("complaints.id", "=", id));
	if (!complaint) throw notFound("Complaint");
	return complaint;
};
