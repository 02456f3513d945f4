import type { ThreadUpdate } from "@branchwell/contract";

import type { Context } from "../platform/context";
import { notFound } from "../platform/errors";
import { inScope } from "../platform/scope";
import { THREAD_STATE } from "./thread-queries";

/** Holds back new messages until the transaction ends. */
export const lockThread = (
	{ db, actor }: Context,
	id: string,
): Promise<ThreadUpdate & { branchId: string }> =>
	db
		.selectFrom("threads")
		.select(["id as threadId", "branchId", ...THREAD_STATE])
		.where("id", "=", id)
		.where(inScope(actor, "branchId"))
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow(() => notFound("Conversation"));
