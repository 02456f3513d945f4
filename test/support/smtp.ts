import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A local relay without a login. Set `mode` to "refuse" or "hang" to make it misbehave. */
export const startRelay = async () => {
	const relay = { mode: "accept", mails: [], held: [] };
	const server = new SMTPServer({
		authOptional: true,
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 1,
		onRcptTo: (_address, _session, answer) => {
			if (relay.mode === "hang") relay.held.push(answer);
			else answer(relay.mode === "refuse" ? new Error("Mailbox unavailable") : undefined);
		},
		onData: async (stream, _session, done) => {
			const { to, subject, text } = await simpleParser(stream);
			relay.mails.push({ to: to.text, subject, text });
			done();
		},
	});
	await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
	return Object.assign(relay, {
		url: `smtp://127.0.0.1:${server.server.address().port}`,
		stop: () => new Promise((resolve) => server.close(resolve)),
	});
};
