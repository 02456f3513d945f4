import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./app-services.model";

const KEY = "branchwell.sign-in";

// A renewal can finish just after the phone locks, and a sign-in must not travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
	load: () => SecureStore.getItemAsync(KEY, OPTIONS),
	save: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
