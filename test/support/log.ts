import assert from "node:assert";

import { PASSWORD, temporaryPasswordIn } from "./records";

// Access tokens, refresh tokens and customer links are all 32 random bytes in base64url.
const TOKEN = /(?<![\w-])[\w-]{43}(?![\w-])/;

/** Every server that a test starts has its whole log checked by this when it stops. */
export const assertNoSecrets = (log, mails) => {
	assert.doesNotMatch(log, TOKEN, "A token or customer link reached the log");
	for (const password of [PASSWORD, ...mails.map(temporaryPasswordIn)]) {
		assert(!log.includes(password), "A password reached the log");
	}
};
