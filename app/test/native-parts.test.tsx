import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { Linking, Modal, Platform, Share, StyleSheet } from "react-native";

import { memoryDevice } from "../../dev/stand-ins/device";
import { ADMIN, STAFF } from "../../dev/stand-ins/records";
import { connectivity } from "../src/services/connectivity.service";
import { Format } from "../src/services/format.service";
import { tokenStorage } from "../src/services/token-storage.service";
import { find, launch, openTab, settle, tap } from "./launch";

const mockResize = jest.fn();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: async () => ({
		assets: [{ uri: "file:///photo.heic", mimeType: "image/heic", width: 3024, height: 4032 }],
	}),
}));
jest.mock("expo-image-manipulator", () => ({
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
	ImageManipulator: {
		manipulate: () => ({
			resize: mockResize,
			renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `file:///small.${format}` }) }),
		}),
	},
}));
jest.mock("expo-secure-store", () => {
	const keychain = new Map();
	return {
		keychain,
		getItemAsync: async (key) => keychain.get(key) ?? null,
		setItemAsync: async (key, value) => keychain.set(key, value),
		deleteItemAsync: async (key) => keychain.delete(key),
	};
});

const ancestorsOf = (element) => (element ? [element, ...ancestorsOf(element.parent)] : []);

const paddingAround = (element, side) =>
	Math.max(...ancestorsOf(element).map(({ props }) => StyleSheet.flatten(props.style)?.[side] ?? 0));

test("tokens live in the secure store alone, outlast a restart and go on signing out", async () => {
	const { restart } = await launch(STAFF, { ...memoryDevice(), tokenStorage, deviceStorage: AsyncStorage });
	expect([...SecureStore.keychain.values()].join()).toContain("access-0");
	expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
		"access-0",
	);

	restart();
	await tap(/^Account/);
	await tap("Sign out");
	await find("Sign in");
	expect([SecureStore.keychain.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
});

test("a change of network reconnects at once, and only our server's answer counts", async () => {
	const { requestsTo } = await launch(STAFF, { ...memoryDevice(), connectivity });
	const [report] = addEventListener.mock.lastCall;
	await act(async () => {
		report({ type: "cellular", isConnected: true });
		report({ type: "wifi", isConnected: true, isInternetReachable: false });
	});

	expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
	expect(requestsTo("GET /auth/me")).toHaveLength(2);
	expect(await find("Complete")).toBeEnabled();
});

test("a screen clears the notch and the home bar, calls the customer, and Back closes only the sheet", async () => {
	const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
	await launch(STAFF);
	await tap(/C-000002/);
	expect(paddingAround(await find("Back"), "paddingTop")).toBe(47);
	expect(paddingAround(await find("Cancel job"), "paddingBottom")).toBeGreaterThan(34);
	await tap("Call Cora Customer");
	expect(openUrl).toHaveBeenCalledWith("tel:+15550104477");

	await tap("Cancel job");
	const sheet = screen.UNSAFE_getByType(Modal);
	const field = within(sheet).getByLabelText("Reason");
	expect(paddingAround(field, "paddingBottom")).toBeGreaterThan(34);
	expect(ancestorsOf(field).some(({ props }) => props.behavior === "padding")).toBe(true);
	fireEvent(sheet, "requestClose");
	expect(screen.queryByLabelText("Reason")).toBeNull();
	expect(await find("Cancel job")).toBeOnTheScreen();
});

test("on iOS, a menu's action waits until its sheet has gone", async () => {
	await launch(ADMIN);
	await openTab(/^Complaints/);
	await tap(/C-000002/);
	await tap("More actions");
	await tap("Move to another branch");
	if (Platform.OS === "ios") {
		expect(screen.queryByText("Reassign C-000002")).toBeNull();
		act(screen.UNSAFE_getByType(Modal).props.onDismiss);
	}

	expect(await find(/Sam Staff/, "radio")).toBeChecked();
});

test("the system's date picker sets a custom period, and the export goes to the share sheet", async () => {
	const { requestsTo } = await launch(ADMIN);
	const picked = new Date(2026, 11, 24, 23, 59);
	await tap(/^Revenue this month/);
	await tap("Filters");
	await tap("Custom", "radio");
	if (Platform.OS === "android") mockAndroidDialogDateChange(picked);
	await tap("First day: 1 Jan 2027");
	if (Platform.OS === "ios") {
		fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, picked);
		await tap("Use this date");
	}
	await tap("Done");
	expect(requestsTo("GET /revenue").at(-1).params).toMatchObject({ from: "2026-12-24", to: "2027-01-07" });

	await tap("Export CSV");
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());
	const [uri] = shareAsync.mock.lastCall;
	expect(uri).toMatch(/revenue-2027-01-01-to-2027-01-31\.csv$/);
	expect([...(await new File(uri).bytes())]).toEqual([0xef, 0xbb, 0xbf]);
});

test("a receipt goes to the share sheet as text", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({});
	await launch(ADMIN);
	await tap(/^Pending cash/);
	await tap("Select all of Sam Staff", "checkbox");
	await tap(/^Settle 1 entry/);
	await tap("Received $1,000.00");
	await tap("Share");

	expect(share).toHaveBeenCalledWith({
		message: expect.stringMatching(/cash receipt S-000001[^]*Total: \$1,000.00/),
	});
});

test("a HEIC photo is uploaded as a small JPEG", async () => {
	const append = jest.spyOn(FormData.prototype, "append");
	await launch(ADMIN);
	await openTab(/^More/);
	await tap(/^Onboarding/);
	await tap("Add slide");
	await tap("Choose image");
	await find("Replace image");
	await settle();

	expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
	expect(append).toHaveBeenCalledWith("file", {
		uri: "file:///small.jpeg",
		name: "slide.jpeg",
		type: "image/jpeg",
	});
});

test("money and time need only the part of Intl that Hermes has", () => {
	const unsupported = [Intl.DateTimeFormat, Intl.NumberFormat].map(({ prototype }) =>
		jest.spyOn(prototype, "formatToParts"),
	);
	const format = new Format(
		{ currency: "JPY", timeZone: "America/Bogota" },
		Date.parse("2027-04-01T05:00:00Z"),
	);

	expect(format.money("90071992547409.93")).toBe("¥90,071,992,547,409.93");
	expect([format.dateTime("2027-04-01T04:30:00Z"), format.day("2027-04-01T04:30:00Z")]).toEqual([
		"31 Mar, 23:30",
		"Yesterday",
	]);
	expect(format.dateTime("2026-12-31T05:00:00Z")).toBe("31 Dec 2026, 00:00");
	for (const method of unsupported) expect(method).not.toHaveBeenCalled();
});
