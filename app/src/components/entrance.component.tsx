import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import logo from "../assets/logo.png";
import { Stack } from "./stack.component";
import { Text } from "./text.component";

interface EntranceProps {
	title: string;
	subtitle: string;
	children: ReactNode;
}

/** The logo over a short form, for the screens that come before the app itself. */
export const Entrance = ({ title, subtitle, children }: EntranceProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<SafeAreaView role="main" style={styles.page}>
			<KeyboardAwareScrollView
				bottomOffset={100}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			>
				<Stack style={styles.brand}>
					<Image source={logo} accessibilityLabel="Branchwell logo" style={themedStyles.logo} />
					<Text kind="figure" role="heading" aria-level={1} centred>
						{title}
					</Text>
					<Text colour="hint" centred>
						{subtitle}
					</Text>
				</Stack>
				{children}
			</KeyboardAwareScrollView>
		</SafeAreaView>
	);
};

const themedStyles = StyleService.create({
	page: { flex: 1, backgroundColor: "colour-card" },
	content: {
		flexGrow: 1,
		justifyContent: "center",
		alignSelf: "center",
		width: "100%",
		maxWidth: 440,
		gap: 14,
		padding: 24,
		paddingBottom: 96,
	},
	brand: { alignItems: "center", marginBottom: 18 },
	logo: { width: 84, height: 84, marginBottom: 8 },
});
