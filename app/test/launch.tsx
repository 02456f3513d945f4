import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { MemoryApi } from "../../dev/stand-ins/api";
import { memoryDevice } from "../../dev/stand-ins/device";
import { openEchoSocket } from "../../dev/stand-ins/echo-socket";
import { App } from "../src/app/app.component";

jest.useFakeTimers();

export const find = (name, role = "button") => screen.findByRole(role, { name });

export const tap = async (name, role = "button") => userEvent.press(await find(name, role));

export const openTab = (name) => tap(name, Platform.OS === "ios" ? "button" : "tab");

export const type = async (label, text) => {
	const field = await screen.findByLabelText(label);
	await act(async () => fireEvent.changeText(field, text));
};

export const signIn = async ({ email }) => {
	await type("Email", email);
	await type("Password", "any password");
	await tap("Sign in");
};

export const openBranchThread = async () => {
	await openTab(/^Chats/);
	await tap(/Head office/);
	fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", {
		nativeEvent: { layout: { width: 390, height: 700 } },
	});
};

/** Lets the refetch that follows each connection run its course. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Starts the whole app on the stand-ins, and signs `user` in. */
export const launch = async (user, device = memoryDevice()) => {
	const api = new MemoryApi();
	const framesSent = [];
	const openSocket = (url, events) => {
		const echo = openEchoSocket(url, events);
		return { ...echo, send: (text) => framesSent.push(text) && echo.send(text) };
	};
	const services = {
		...device,
		http: { baseURL: "https://stand-in.example", adapter: api.adapter },
		openSocket,
	};
	render(<App services={services} />);
	await signIn(user);
	await screen.findByText(/overdue past/);
	await settle();
	return {
		api,
		framesSent,
		requestsTo: (route) => api.calls.filter((call) => call.route === route).map((call) => call.request),
		restart: () => {
			screen.unmount();
			render(<App services={services} />);
		},
	};
};
