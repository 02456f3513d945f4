import type { ServerFrame } from "@branchwell/contract";
import type { WebSocket } from "@fastify/websocket";

import type { Actor } from "../platform/context";

const HEARTBEAT_MS = 30_000;
const MAX_UNSENT_BYTES = 1_000_000;

/** One signed-in device's socket. It closes when its token expires, or when the device stops answering. */
export class Member {
	constructor(
		private readonly socket: WebSocket,
		readonly actor: Actor,
		now: Date,
	) {
		let answered = true;
		const heartbeat = setInterval(() => {
			if (!answered) return socket.terminate();
			answered = false;
			socket.ping();
		}, HEARTBEAT_MS);
		const expiry = setTimeout(() => this.dismiss(), Date.parse(actor.accessExpiresAt) - now.getTime());
		socket.on("pong", () => (answered = true));
		socket.on("close", () => {
			clearInterval(heartbeat);
			clearTimeout(expiry);
		});
	}

	get isOpen(): boolean {
		return this.socket.readyState === this.socket.OPEN;
	}

	send(frame: ServerFrame): void {
		this.sendText(JSON.stringify(frame));
	}

	sendText(frame: string): void {
		// A device this far behind catches up faster by reconnecting, and must not hold our memory.
		if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
		else if (this.isOpen) this.socket.send(frame);
	}

	dismiss(): void {
		this.socket.close(4401, "The sign-in or its rights have changed");
	}

	askToReconnect(): void {
		this.socket.close(1013, "Reconnect and catch up");
	}
}
