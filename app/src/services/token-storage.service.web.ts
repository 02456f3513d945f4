import type { TokenStorage } from "./app-services.model";

const KEY = "branchwell.sign-in";

// Session storage ends with the tab, and lets two tabs be two people.
export const tokenStorage: TokenStorage = {
	load: async () => sessionStorage.getItem(KEY),
	save: async (value) => sessionStorage.setItem(KEY, value),
	clear: async () => sessionStorage.removeItem(KEY),
};
