import { clientFrameSchema, type ServerFrame } from "@branchwell/contract";

import type { AppServices } from "../../app/src/services/app-services.model";
import { NOW } from "./records";

/** A socket in memory that acknowledges every message. */
export const openEchoSocket: AppServices["openSocket"] = (_url, events) => {
	let seq = 0;
	const reply = (frame: ServerFrame): void => queueMicrotask(() => events.received(JSON.stringify(frame)));
	queueMicrotask(events.opened);
	return {
		close: () => undefined,
		send: (text) => {
			const { event, data } = clientFrameSchema.parse(JSON.parse(text));
			if (event === "ping") reply({ event: "pong", data: {} });
			if (event === "message.send")
				reply({
					event: "message.ack",
					data: { clientId: data.clientId, id: data.clientId, seq: ++seq, sentAt: NOW },
				});
		},
	};
};
