import { addEventListener, configure } from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { Connectivity } from "./app-services.model";

// NetInfo would ask another company's host whether the internet works. Only our server's answer counts.
configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
	onNetworkChange: (listener) => {
		let last: string | undefined;
		// NetInfo reports at once, and again for every change of signal strength.
		return addEventListener(({ type, isConnected }) => {
			const network = `${type} ${isConnected}`;
			if (last && last !== network) listener();
			last = network;
		});
	},
	onForegroundChange: (listener) => {
		const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
		return () => subscription.remove();
	},
};
