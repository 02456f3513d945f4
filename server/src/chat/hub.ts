import type { ServerFrame } from "@branchwell/contract";
import type { FastifyBaseLogger } from "fastify";

import { confirmActor } from "../auth/sessions";
import type { Announcement } from "../platform/announce";
import type { Services } from "../platform/context";
import { audienceOf, audiencesFor } from "../platform/scope";
import type { Member } from "./member";
import { MESSAGE_COLUMNS, THREAD_STATE } from "./thread-queries";

/**
 * Passes announcements to this process's sockets, strictly one after another. That keeps messages in
 * order, and closes the socket of someone who was moved or disabled before any later event is sent.
 */
export class Hub {
	private readonly audiences = new Map<string, Set<Member>>();
	private queue = Promise.resolve();

	constructor(
		private readonly services: Services,
		private readonly log: FastifyBaseLogger,
	) {}

	join(member: Member): void {
		this.inTurn(async () => {
			if (!member.isOpen) return;
			const audience = audienceOf(member.actor);
			this.audiences.set(audience, (this.audiences.get(audience) ?? new Set()).add(member));
			// Their rights may have changed between the handshake and this turn.
			await this.confirm(member);
		});
	}

	leave(member: Member): void {
		this.audiences.get(audienceOf(member.actor))?.delete(member);
	}

	deliver(announcement: Announcement): void {
		this.inTurn(async () => {
			switch (announcement.kind) {
				case "access":
					for (const member of this.members()) {
						if (member.actor.id === announcement.userId) await this.confirm(member);
					}
					return;
				case "data":
					return this.broadcast(announcement.branchId, { event: "data.changed", data: announcement.change });
				case "thread": {
					const { branchId, update, onlyUserId } = announcement;
					return this.broadcast(branchId, { event: "thread.updated", data: update }, onlyUserId);
				}
				case "message":
					return this.deliverMessage(announcement.clientId);
			}
		});
	}

	/** For when an event may have been missed: every device fetches what is new as it reconnects. */
	reconnectAll(): void {
		for (const member of this.members()) member.askToReconnect();
		this.audiences.clear();
	}

	private inTurn(job: () => Promise<void>): void {
		this.queue = this.queue.then(job).catch((error: Error) => {
			this.log.warn(`A live event was not delivered: ${error.message}`);
			this.reconnectAll();
		});
	}

	private members(): Member[] {
		return [...this.audiences.values()].flatMap((members) => [...members]);
	}

	private async confirm(member: Member): Promise<void> {
		if (!(await confirmActor(this.services, member.actor))) member.dismiss();
	}

	private async deliverMessage(clientId: string): Promise<void> {
		if (this.audiences.size === 0) return;
		const { branchId, status, lastSeq, adminReadSeq, staffReadSeq, ...message } = await this.services.db
			.selectFrom("messages")
			.innerJoin("threads", "threads.id", "messages.threadId")
			.select([...MESSAGE_COLUMNS, ...THREAD_STATE, "branchId"])
			.where("clientId", "=", clientId)
			.executeTakeFirstOrThrow();
		this.broadcast(branchId, { event: "message.new", data: message });
		const update = { threadId: message.threadId, status, lastSeq, adminReadSeq, staffReadSeq };
		this.broadcast(branchId, { event: "thread.updated", data: update });
	}

	private broadcast(branchId: string | null, frame: ServerFrame, onlyUserId?: string): void {
		const text = JSON.stringify(frame);
		for (const audience of audiencesFor(branchId)) {
			for (const member of this.audiences.get(audience) ?? []) {
				if (!onlyUserId || member.actor.id === onlyUserId) member.sendText(text);
			}
		}
	}
}
