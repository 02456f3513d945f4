import { createTransport } from "nodemailer";

export interface Mail {
	to: string;
	subject: string;
	text: string;
}

export interface Mailer {
	/** Resolves once the relay has accepted the mail. */
	send: (mail: Mail) => Promise<void>;
}

// An admin waits on the answer, so a silent relay must fail well before the app gives up on the call.
const PATIENCE_MS = 8000;

export const createSmtpMailer = (url: string, from: string): Mailer => {
	const transport = createTransport({
		url,
		connectionTimeout: PATIENCE_MS,
		greetingTimeout: PATIENCE_MS,
		socketTimeout: PATIENCE_MS,
	});
	return {
		send: async (mail) => {
			await transport.sendMail({ ...mail, from });
		},
	};
};
