import type { Tokens } from "@branchwell/contract";
import type { CreateAxiosDefaults } from "axios";

export interface SavedSignIn extends Tokens {
	userId: string;
}

export interface TokenStorage {
	load: () => Promise<string | null>;
	save: (value: string) => Promise<void>;
	clear: () => Promise<void>;
}

export interface DeviceStorage {
	getAllKeys: () => Promise<readonly string[]>;
	multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
	setItem: (key: string, value: string) => Promise<void>;
	multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Each method takes a listener, and gives back the function that removes it. */
export interface Connectivity {
	onNetworkChange: (listener: () => void) => () => void;
	onForegroundChange: (listener: (inForeground: boolean) => void) => () => void;
}

export interface SocketEvents {
	opened: () => void;
	received: (text: string) => void;
	closed: () => void;
}

export interface Socket {
	send: (text: string) => void;
	close: () => void;
}

/** Everything through which the app reaches the server and the device's storage. */
export interface AppServices {
	http: CreateAxiosDefaults & { baseURL: string };
	openSocket: (url: string, events: SocketEvents) => Socket;
	tokenStorage: TokenStorage;
	deviceStorage: DeviceStorage;
	connectivity: Connectivity;
	createId: () => string;
}
