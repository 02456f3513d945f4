import { type ClientFrame, type ServerFrame, serverFrameSchema } from "@branchwell/contract";

import type { AppServices, Socket } from "./app-services.model";

const HEARTBEAT_MS = 20_000;
const ANSWER_MS = 8000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

interface ChatSocketEvents {
	/** Gives the address with a token that works now, or fails if the server cannot be reached. */
	address: () => Promise<string>;
	opened: () => void;
	received: (frame: ServerFrame) => void;
	closed: () => void;
}

type Timer = ReturnType<typeof setTimeout> | undefined;

/** A socket that notices when it is dead, and keeps coming back until it is stopped. */
export class ChatSocket {
	private state: "waiting" | "connecting" | "open" | "stopped" = "waiting";
	private socket: Socket | undefined;
	/** Stands for the present connection. The callbacks of an abandoned one find another here. */
	private attempt: object | undefined;
	private failures = 0;
	private nextStep: Timer;
	private deadline: Timer;

	constructor(
		private readonly openSocket: AppServices["openSocket"],
		private readonly events: ChatSocketEvents,
	) {}

	/** Connects at once if it was waiting to, and makes an open socket prove that it is alive. */
	wake(): void {
		if (this.state === "waiting") void this.connect();
		else if (this.state === "open" && !this.deadline) {
			this.expectAnswer();
			this.send({ event: "ping", data: {} });
		}
	}

	/** For a change of network, which leaves a socket dead without closing it. */
	restart(): void {
		this.drop();
		this.wake();
	}

	send(frame: ClientFrame): void {
		if (this.state === "open") this.socket?.send(JSON.stringify(frame));
	}

	stop(): void {
		this.drop();
		clearTimeout(this.nextStep);
		this.state = "stopped";
	}

	private async connect(): Promise<void> {
		clearTimeout(this.nextStep);
		this.state = "connecting";
		const attempt = (this.attempt = {});
		const ifCurrent = (step: () => void): void => {
			if (this.attempt === attempt) step();
		};
		try {
			const url = await this.events.address();
			ifCurrent(() => {
				this.expectAnswer();
				this.socket = this.openSocket(url, {
					opened: () => ifCurrent(() => this.open()),
					received: (text) => ifCurrent(() => this.receive(text)),
					closed: () => ifCurrent(() => this.drop()),
				});
			});
		} catch {
			ifCurrent(() => this.drop());
		}
	}

	private open(): void {
		this.state = "open";
		this.clearTimers();
		// Only an answer resets the backoff: a server may accept sockets just to close them.
		this.wake();
		this.events.opened();
	}

	private receive(text: string): void {
		this.failures = 0;
		this.clearTimers();
		this.nextStep = setTimeout(() => this.wake(), HEARTBEAT_MS);
		// A later server may send events that this app does not know.
		const { data: frame } = serverFrameSchema.safeParse(JSON.parse(text));
		if (frame) this.events.received(frame);
	}

	private drop(): void {
		if (this.state === "stopped") return;
		const wasOpen = this.state === "open";
		this.state = "waiting";
		this.attempt = undefined;
		this.socket?.close();
		this.socket = undefined;
		this.clearTimers();
		// The jitter keeps a restarted server from meeting every phone in the same instant.
		const ceiling = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
		this.nextStep = setTimeout(() => this.wake(), ceiling * Math.random());
		if (wasOpen) this.events.closed();
	}

	private expectAnswer(): void {
		this.deadline = setTimeout(() => this.drop(), ANSWER_MS);
	}

	private clearTimers(): void {
		clearTimeout(this.nextStep);
		clearTimeout(this.deadline);
		this.deadline = undefined;
	}
}
