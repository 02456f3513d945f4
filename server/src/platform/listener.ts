import pg from "pg";

import { type Announcement, LIVE_CHANNEL } from "./announce";

const RETRY_MS = 500;
const PROBE_MS = 10_000;

interface ListenerEvents {
	heard: (announcement: Announcement) => void;
	/** Announcements are being missed from now until `isListening` is true again. */
	lost: () => void;
}

/** Keeps one PostgreSQL connection listening for the announcements of every server process. */
export class Listener {
	isListening = false;
	private client: pg.Client | undefined;
	private timer: NodeJS.Timeout | undefined;

	constructor(
		private readonly connectionString: string,
		private readonly events: ListenerEvents,
	) {}

	async start(): Promise<void> {
		const client = new pg.Client({
			connectionString: this.connectionString,
			application_name: LIVE_CHANNEL,
			connectionTimeoutMillis: PROBE_MS,
			query_timeout: PROBE_MS,
		});
		this.client = client;
		const restart = (): void => {
			if (this.client !== client) return;
			void this.stop();
			this.events.lost();
			this.timer = setTimeout(() => void this.start(), RETRY_MS);
		};
		client.on("error", restart);
		client.on("notification", ({ payload = "" }) => this.events.heard(JSON.parse(payload) as Announcement));
		try {
			await client.connect();
			await client.query(`listen ${LIVE_CHANNEL}`);
		} catch {
			restart();
		}
		if (this.client !== client) return;
		this.isListening = true;
		// A connection that a firewall has dropped says nothing until it is used.
		this.timer = setInterval(() => void client.query("select 1").catch(restart), PROBE_MS);
	}

	async stop(): Promise<void> {
		const { client } = this;
		this.client = undefined;
		this.isListening = false;
		clearTimeout(this.timer);
		await client?.end();
	}
}
