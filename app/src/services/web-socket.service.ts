import type { Socket, SocketEvents } from "./app-services.model";

export const openWebSocket = (url: string, events: SocketEvents): Socket => {
	const socket = new WebSocket(url);
	socket.addEventListener("open", events.opened);
	socket.addEventListener("message", ({ data }) => events.received(String(data)));
	socket.addEventListener("error", events.closed);
	socket.addEventListener("close", events.closed);
	return socket;
};
