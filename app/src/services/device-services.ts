import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { v4 as uuid } from "uuid";

import type { AppServices } from "./app-services.model";
import { connectivity } from "./connectivity.service";
import { tokenStorage } from "./token-storage.service";
import { openWebSocket } from "./web-socket.service";

export const deviceServices: AppServices = {
	// A phone build must name its server. The web app is served by it.
	http: { baseURL: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, "") ?? location.origin },
	openSocket: openWebSocket,
	tokenStorage,
	deviceStorage: AsyncStorage,
	connectivity,
	// A browser offers randomUUID only over HTTPS, which an office network may lack.
	createId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
};
