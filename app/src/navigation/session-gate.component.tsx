import { DefaultTheme, type InitialState, NavigationContainer, type Theme } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { Provider } from "react-redux";

import { useColours } from "../components/look";
import { OfflineContext } from "../components/offline.component";
import { FirstPasswordScene } from "../scenes/account/first-password.component";
import { SignInScene } from "../scenes/account/sign-in.component";
import { CrashScene } from "../scenes/crash.component";
import { useOfflineNotice } from "../store/live/live.hooks";
import { rightsOf } from "../store/session/saved-cache";
import { useUser } from "../store/session/session.hooks";
import type { Session } from "../store/session/session-keeper";
import { LINKING } from "./linking";
import { StackNavigator } from "./stack.navigator";

const HOME: InitialState = { routes: [{ name: "Tabs" }] };
const TITLE = { formatter: (): string => "Branchwell" };

interface LastVisit {
	/** The user and their rights. */
	visitor: string;
	state: InitialState | undefined;
}

const NOWHERE: LastVisit = { visitor: "", state: undefined };

const useNavigationTheme = (): Theme => {
	const colourOf = useColours();
	const colors = {
		primary: colourOf("primary"),
		background: colourOf("ground"),
		card: colourOf("card"),
		text: colourOf("text"),
		border: colourOf("line"),
		notification: colourOf("danger"),
	};
	return { ...DefaultTheme, colors, dark: useColorScheme() === "dark" };
};

interface SignedInProps {
	startFor: (visitor: string) => InitialState | undefined;
	onVisit: (visit: LastVisit) => void;
}

const SignedIn = ({ startFor, onVisit }: SignedInProps): ReactElement => {
	const user = useUser();
	const theme = useNavigationTheme();
	const visitor = `${user.id} ${rightsOf(user)}`;
	const [initialState] = useState(() => startFor(visitor));
	return (
		<OfflineContext value={useOfflineNotice()}>
			{user.mustChangePassword ? (
				<FirstPasswordScene />
			) : (
				<NavigationContainer
					theme={theme}
					linking={LINKING}
					documentTitle={TITLE}
					initialState={initialState}
					onReady={() => onVisit({ visitor, state: initialState })}
					onStateChange={(state) => onVisit({ visitor, state })}
				>
					<StackNavigator />
				</NavigationContainer>
			)}
		</OfflineContext>
	);
};

/** Sign-in stands outside the navigator, so a link that was opened while signed out still leads there after. */
export const SessionGate = ({ session }: { session: Session }): ReactElement => {
	const lastVisit = useRef<LastVisit>(undefined);
	const signedOutByChoice = !session.workspace && session.byChoice;
	useEffect(() => {
		if (signedOutByChoice) lastVisit.current = NOWHERE;
	}, [signedOutByChoice]);

	if (!session.workspace) return <SignInScene reason={session.reason} />;
	// Someone whose sign-in expired returns to where they were. Anyone else starts at the dashboard.
	const startFor = (visitor: string): InitialState | undefined =>
		lastVisit.current && (lastVisit.current.visitor === visitor ? lastVisit.current.state : HOME);
	return (
		<Provider key={session.workspace.id} store={session.workspace.store}>
			<ErrorBoundary FallbackComponent={CrashScene} onReset={() => (lastVisit.current = NOWHERE)}>
				<SignedIn startFor={startFor} onVisit={(visit) => (lastVisit.current = visit)} />
			</ErrorBoundary>
		</Provider>
	);
};
