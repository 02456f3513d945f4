import { subDays } from "date-fns";
import { sql } from "kysely";

import type { Services } from "./context";
import type { Server } from "./routes";

const EVERY_MS = 3_600_000;

// As long as a phone can stay away and still come back, with a draft that holds a key or an image.
const KEPT_DAYS = 30;

const clearExpired = async ({ db, clock }: Services): Promise<void> => {
	const now = clock.now();
	const longAgo = subDays(now, KEPT_DAYS);
	await sql`
		with
			guesses as (delete from password_guesses where expires_at < ${now}),
			keys as (delete from idempotency_keys where created_at < ${longAgo}),
			unused_images as (
				delete from images
				where created_at < ${longAgo} and not exists (select from slides where image_id = images.id)
			)
		-- A disabled person's sign-ins stay a while, so that their phone can learn why it is refused.
		delete from sessions using users
		where users.id = user_id and expires_at < ${now} and (active or expires_at < ${longAgo})
	`.execute(db);
};

/** Clears away what has expired, at start and then every hour. */
export const keepHouse = (server: Server, services: Services): void => {
	const sweep = (): Promise<void> =>
		clearExpired(services).catch((error: Error) => server.log.warn(`Housekeeping failed: ${error.message}`));
	let timer: NodeJS.Timeout;
	server.addHook("onListen", async () => {
		timer = setInterval(() => void sweep(), EVERY_MS);
		await sweep();
	});
	server.addHook("onClose", (_server, done) => {
		clearInterval(timer);
		done();
	});
};
