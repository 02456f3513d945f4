import type { FastifyRequest } from "fastify";

import { type Context, inTransaction } from "./context";
import { conflict, invalidField } from "./errors";
import { sha256 } from "./secrets";

const MAX_KEY_LENGTH = 200;

/**
 * Runs a write in a transaction that also remembers its answer under the request's Idempotency-Key,
 * so that a repeat gets the same answer and writes nothing.
 */
export const writeOnce = <Reply>(
	request: Pick<FastifyRequest, "context" | "headers" | "url" | "body">,
	write: (context: Context) => Promise<Reply>,
): Promise<Reply> =>
	inTransaction(request.context, async (context) => {
		const key = request.headers["idempotency-key"]?.toString();
		if (!key) return write(context);
		if (key.length > MAX_KEY_LENGTH) {
			throw invalidField("Idempotency-Key", `Use at most ${MAX_KEY_LENGTH} characters`);
		}

		const { db, actor, clock } = context;
		const owner = { userId: actor.id, key };
		const fingerprint = sha256(JSON.stringify([request.url, request.body]));
		// A repeat that overlaps the first try waits here until that one commits or fails.
		const claim = await db
			.insertInto("idempotencyKeys")
			.values({ ...owner, fingerprint, createdAt: clock.now() })
			.onConflict((existing) => existing.columns(["userId", "key"]).doUpdateSet({ key }))
			.returning(["fingerprint", "reply"])
			.executeTakeFirstOrThrow();
		if (!claim.fingerprint.equals(fingerprint)) {
			throw conflict(
				"key_reused",
				"An earlier try was saved before you changed this. Check it before saving again",
			);
		}
		if (claim.reply !== null) return JSON.parse(claim.reply) as Reply;

		const reply = await write(context);
		await db
			.updateTable("idempotencyKeys")
			.set({ reply: JSON.stringify(reply) })
			.where((row) => row.and(owner))
			.execute();
		return reply;
	});
