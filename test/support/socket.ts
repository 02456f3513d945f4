import { once } from "node:events";

import WebSocket from "ws";

const socketUrl = (url, token) => `${url.replace("http", "ws")}/ws?token=${token}`;

/** A raw socket that keeps every frame it receives. */
export const openSocket = async (url, person) => {
	const socket = new WebSocket(socketUrl(url, await person.token()));
	const frames = [];
	socket.on("message", (text) => frames.push(JSON.parse(text)));
	const closed = new Promise((resolve) => socket.on("close", resolve));
	await once(socket, "open");

	const received = (event) => frames.filter((frame) => frame.event === event).map((frame) => frame.data);
	const waitFor = async (matches, from = 0) => {
		while (!frames.slice(from).some(matches)) await once(socket, "message");
		return frames.slice(from).find(matches);
	};
	const emit = (event, data) => socket.send(JSON.stringify({ event, data }));
	const ask = (event, data, matches) => {
		emit(event, data);
		return waitFor(matches, frames.length);
	};
	return {
		raw: socket,
		closed,
		received,
		emit,
		next: async (event, matches = () => true) =>
			(await waitFor((frame) => frame.event === event && matches(frame.data))).data,
		/** Sends a message and gives the ack or the refusal. */
		say: (threadId, body, clientId = crypto.randomUUID()) =>
			ask(
				"message.send",
				{ threadId, clientId, body },
				({ event, data }) => event !== "message.new" && data.clientId === clientId,
			),
		read: (threadId, seq?) => {
			emit("thread.read", { threadId, seq });
			return ask("ping", {}, ({ event }) => event === "pong");
		},
	};
};
