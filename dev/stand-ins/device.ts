import { randomUUID } from "node:crypto";

import type { AppServices } from "../../app/src/services/app-services.model";

const neverChanges = (): (() => void) => () => undefined;

/** A phone's storage, in memory. Hand the same one to a second app to play a restart. */
export const memoryDevice = (): Omit<AppServices, "http" | "openSocket"> => {
	const entries = new Map<string, string>();
	let secret: string | null = null;
	return {
		createId: () => randomUUID(),
		connectivity: { onNetworkChange: neverChanges, onForegroundChange: neverChanges },
		tokenStorage: {
			load: async () => secret,
			save: async (value) => void (secret = value),
			clear: async () => void (secret = null),
		},
		deviceStorage: {
			getAllKeys: async () => [...entries.keys()],
			multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
			setItem: async (key, value) => void entries.set(key, value),
			multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
		},
	};
};
