import type { ExpoConfig } from "expo/config";

import dark from "./src/app/dark.json";
import light from "./src/app/light.json";

const IDENTIFIER = "app.branchwell.mobile";

const config: ExpoConfig = {
	name: "Branchwell",
	slug: "branchwell",
	version: "1.0.0",
	scheme: "branchwell",
	icon: "./src/assets/icon.png",
	userInterfaceStyle: "automatic",
	ios: { bundleIdentifier: IDENTIFIER, supportsTablet: true, config: { usesNonExemptEncryption: false } },
	android: {
		package: IDENTIFIER,
		// Cached customer details must not be copied to a personal cloud backup.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./src/assets/adaptive-icon.png",
			backgroundColor: light["colour-primary"],
		},
		// Libraries and Expo's template ask for these. The system's photo picker and share sheet need none.
		blockedPermissions: [
			"READ_EXTERNAL_STORAGE",
			"WRITE_EXTERNAL_STORAGE",
			"SYSTEM_ALERT_WINDOW",
			"VIBRATE",
		].map((name) => `android.permission.${name}`),
	},
	web: { output: "single", favicon: "./src/assets/logo.png" },
	experiments: { baseUrl: process.env.WEB_BASE_PATH },
	plugins: [
		[
			"expo-splash-screen",
			{
				image: "./src/assets/logo.png",
				imageWidth: 120,
				backgroundColor: light["colour-card"],
				dark: { backgroundColor: dark["colour-card"] },
			},
		],
		[
			"expo-image-picker",
			{
				photosPermission: "Branchwell uses the photo that you choose as the image of an onboarding slide.",
				cameraPermission: false,
				microphonePermission: false,
			},
		],
		["expo-secure-store", { faceIDPermission: false }],
		"@react-native-community/datetimepicker",
	],
};

export default config;
