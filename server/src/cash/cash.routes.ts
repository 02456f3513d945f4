import {
	handoverSchema,
	idParamsSchema,
	pageOf,
	pendingCashQuerySchema,
	pendingCashSchema,
	receiptSchema,
	settlementPageSchema,
	settlementQuerySchema,
	undoSchema,
} from "@branchwell/contract";

import { writeOnce } from "../platform/idempotency";
import type { Routes } from "../platform/routes";
import { listPendingCash } from "./pending-cash";
import { getReceipt, listSettlements } from "./receipts";
import { settleCash, undoSettlement } from "./settle";

const oneReceipt = { params: idParamsSchema, response: { 200: receiptSchema } };

export const cashRoutes: Routes = (server) => {
	server.get(
		"/pending-cash",
		{
			config: { access: "member" },
			schema: {
				summary: "Cash not yet handed over, by holder",
				querystring: pendingCashQuerySchema,
				response: { 200: pendingCashSchema },
			},
		},
		({ context, query }) => listPendingCash(context, query),
	);

	server.post(
		"/pending-cash/settle",
		{
			schema: {
				summary: "Record a handover",
				body: handoverSchema,
				response: { 200: pageOf(receiptSchema) },
			},
		},
		async (request) => ({
			items: await writeOnce(request, (context) => settleCash(context, request.body)),
			nextCursor: null,
		}),
	);

	server.get(
		"/pending-cash/settlements",
		{
			config: { access: "member" },
			schema: {
				summary: "List settlements",
				querystring: settlementQuerySchema,
				response: { 200: settlementPageSchema },
			},
		},
		({ context, query }) => listSettlements(context, query),
	);

	server.get(
		"/pending-cash/settlements/:id",
		{ config: { access: "member" }, schema: { ...oneReceipt, summary: "A settlement with its entries" } },
		({ context, params }) => getReceipt(context, params.id),
	);

	server.post(
		"/pending-cash/settlements/:id/undo",
		{ schema: { ...oneReceipt, summary: "Undo a settlement", body: undoSchema } },
		(request) =>
			writeOnce(request, (context) => undoSettlement(context, request.params.id, request.body.reason)),
	);
};
