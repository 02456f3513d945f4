import Ionicons from "@expo/vector-icons/Ionicons";
import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import { OpenSans_600SemiBold } from "@expo-google-fonts/open-sans/600SemiBold";
import { OpenSans_700Bold } from "@expo-google-fonts/open-sans/700Bold";
import { ApplicationProvider } from "@ui-kitten/components";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { NoticeHost } from "../components/notice.component";
import { SessionGate } from "../navigation/session-gate.component";
import type { AppServices } from "../services/app-services.model";
import { SessionKeeper, SessionKeeperContext } from "../store/session/session-keeper";
import evaStyles from "./styles.generated.json";
import { THEMES } from "./themes";

void SplashScreen.preventAutoHideAsync();

export const App = ({ services }: { services: AppServices }): ReactNode => {
	const [keeper] = useState(() => new SessionKeeper(services));
	const session = useSyncExternalStore(keeper.subscribe, keeper.getState);
	const scheme = useColorScheme() === "dark" ? "dark" : "light";
	const [fontsLoaded, fontError] = useFonts({
		OpenSans_400Regular,
		OpenSans_600SemiBold,
		OpenSans_700Bold,
		...Ionicons.font,
	});
	const ready = (fontsLoaded || fontError !== null) && session !== undefined;

	useEffect(() => {
		void keeper.restore();
		return () => keeper.stop();
	}, [keeper]);

	useEffect(() => {
		if (ready) SplashScreen.hide();
	}, [ready]);

	if (!ready) return null;
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ApplicationProvider styles={evaStyles} theme={THEMES[scheme]}>
						<SessionKeeperContext value={keeper}>
							<StatusBar style="auto" />
							<SessionGate session={session} />
							<NoticeHost />
						</SessionKeeperContext>
					</ApplicationProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
};
