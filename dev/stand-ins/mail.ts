import type { Mailer } from "../../server/src/platform/mail";

export const terminalMailer: Mailer = {
	send: async ({ to, subject, text }) => console.log(`\n--- Mail to ${to}: ${subject}\n${text}\n---\n`),
};
