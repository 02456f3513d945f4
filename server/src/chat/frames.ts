import { type ClientFrame, clientFrameSchema } from "@branchwell/contract";
import type { FastifyError } from "fastify";
import * as z from "zod";

import { confirmActor } from "../auth/sessions";
import type { Context } from "../platform/context";
import { toRefusal } from "../platform/error-handler";
import { Refusal } from "../platform/errors";
import type { Member } from "./member";
import { sendMessage } from "./messages";
import { markRead } from "./read-markers";

const MAX_WAITING_FRAMES = 1000;

const namesMessageSchema = z.object({ data: z.object({ clientId: z.string() }) });

const parseJson = (text: string): unknown => {
	try {
		return JSON.parse(text);
	} catch {
		return undefined;
	}
};

const refuse = (member: Member, frame: unknown, refusal: Refusal): void => {
	const message = namesMessageSchema.safeParse(frame).data?.data;
	const reply = refusal.toReply();
	member.send(
		message ? { event: "message.refused", data: { ...message, ...reply } } : { event: "error", data: reply },
	);
};

const act = async (context: Context, member: Member, frame: ClientFrame): Promise<void> => {
	if (frame.event === "ping") return member.send({ event: "pong", data: {} });
	const actor = await confirmActor(context, context.actor);
	if (!actor) return member.dismiss();
	if (frame.event === "thread.read")
		return markRead({ ...context, actor }, frame.data.threadId, frame.data.seq);
	const stored = await sendMessage({ ...context, actor }, frame.data);
	member.send({ event: "message.ack", data: { clientId: frame.data.clientId, ...stored } });
};

const answer = async (context: Context, member: Member, frame: ClientFrame): Promise<void> => {
	try {
		await act(context, member, frame);
	} catch (error) {
		const refusal = toRefusal(error as FastifyError);
		if (refusal.status === 500) context.log.error((error as Error).stack);
		// Without the database the message is not refused, only delayed: the device sends it again.
		if (refusal.status === 503) member.askToReconnect();
		else refuse(member, frame, refusal);
	}
};

/** Gives a function that takes a socket's frames and acts on them in the order they came. */
export const frameReader = (context: Context, member: Member): ((text: string) => void) => {
	let queue = Promise.resolve();
	let waiting = 0;
	return (text) => {
		const input = parseJson(text);
		const { data: frame, error } = clientFrameSchema.safeParse(input);
		if (!frame) {
			const problem =
				input === undefined ? "A frame must be JSON" : error.issues.map(({ message }) => message).join("; ");
			return refuse(member, input, new Refusal(400, "invalid_input", problem));
		}
		if (waiting >= MAX_WAITING_FRAMES) {
			return refuse(member, frame, new Refusal(429, "too_fast", "Too many messages at once. Try again"));
		}
		waiting += 1;
		queue = queue.then(async () => {
			// What a closed socket left waiting is sent again, and must not overtake anything meanwhile.
			if (member.isOpen || frame.event === "thread.read") await answer(context, member, frame);
			waiting -= 1;
		});
	};
};
