import {
	complaintDetailSchema,
	complaintEditSchema,
	complaintPageSchema,
	complaintQuerySchema,
	idParamsSchema,
	newComplaintSchema,
	newNoteSchema,
	paymentCorrectionSchema,
	reassignmentSchema,
	transitionSchema,
} from "@branchwell/contract";

import { writeOnce } from "../platform/idempotency";
import type { Routes } from "../platform/routes";
import { reassignComplaint } from "./assignments";
import { listComplaints } from "./complaint-list";
import { getComplaint } from "./complaint-queries";
import { editComplaint, logComplaint } from "./intake";
import { addNote } from "./notes";
import { correctPayment } from "./payments";
import { transitionComplaint } from "./transitions";

const oneComplaint = { params: idParamsSchema, response: { 200: complaintDetailSchema } };

export const complaintRoutes: Routes = (server) => {
	server.get(
		"/complaints",
		{
			config: { access: "member" },
			schema: {
				summary: "List or search complaints",
				querystring: complaintQuerySchema,
				response: { 200: complaintPageSchema },
			},
		},
		({ context, query }) => listComplaints(context, query),
	);

	server.post(
		"/complaints",
		{
			schema: {
				summary: "Log a complaint",
				body: newComplaintSchema,
				response: { 201: complaintDetailSchema },
			},
		},
		async (request, reply) =>
			reply.status(201).send(await writeOnce(request, (context) => logComplaint(context, request.body))),
	);

	server.get(
		"/complaints/:id",
		{
			config: { access: "member" },
			schema: { ...oneComplaint, summary: "A complaint with its timeline and notes" },
		},
		({ context, params }) => getComplaint(context, params.id),
	);

	server.patch(
		"/complaints/:id",
		{ schema: { ...oneComplaint, summary: "Edit the customer's details", body: complaintEditSchema } },
		(request) => writeOnce(request, (context) => editComplaint(context, request.params.id, request.body)),
	);

	server.post(
		"/complaints/:id/transition",
		{
			config: { access: "member" },
			schema: { ...oneComplaint, summary: "Change the status", body: transitionSchema },
		},
		(request) =>
			writeOnce(request, (context) => transitionComplaint(context, request.params.id, request.body)),
	);

	server.post(
		"/complaints/:id/reassign",
		{ schema: { ...oneComplaint, summary: "Give it to another person or branch", body: reassignmentSchema } },
		(request) => writeOnce(request, (context) => reassignComplaint(context, request.params.id, request.body)),
	);

	server.post(
		"/complaints/:id/payment",
		{ schema: { ...oneComplaint, summary: "Correct a mistyped payment", body: paymentCorrectionSchema } },
		(request) => writeOnce(request, (context) => correctPayment(context, request.params.id, request.body)),
	);

	server.post(
		"/complaints/:id/notes",
		{ config: { access: "member" }, schema: { ...oneComplaint, summary: "Add a note", body: newNoteSchema } },
		(request) => writeOnce(request, (context) => addNote(context, request.params.id, request.body)),
	);
};
