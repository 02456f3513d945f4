import type { ComplaintDetail, NewNote } from "@branchwell/contract";

import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { notFound } from "../platform/errors";
import { getComplaint, selectComplaints } from "./complaint-queries";

/** A note neither checks nor raises the complaint's version, so it never conflicts. */
export const addNote = (outer: Context, complaintId: string, { body }: NewNote): Promise<ComplaintDetail> =>
	inTransaction(outer, async (context) => {
		const { db, actor, clock } = context;
		const { branchId } = await selectComplaints(context)
			.where("id", "=", complaintId)
			.executeTakeFirstOrThrow(() => notFound("Complaint"));
		await db
			.insertInto("complaintNotes")
			.values({ complaintId, byUserId: actor.id, body, at: clock.now() })
			.execute();
		await announceChange(db, branchId, { topics: ["complaints"] });
		return getComplaint(context, complaintId);
	});
