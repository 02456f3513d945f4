import { PASSWORD } from "./records";

/** A page as its user meets it: controls by role and name, in the topmost sheet if one is open. */
export const phoneOf = (page) => {
	const byRole = (role) => (name?) =>
		page
			.locator("body:not(:has([aria-modal]))")
			.or(page.getByRole("dialog"))
			.getByRole(role, { name, exact: true });
	const [button, field, radio] = [byRole("button"), byRole("textbox"), byRole("radio")];
	const tap = async (...names) => {
		for (const name of names) await button(name).click();
	};
	const fill = async (values) => {
		for (const [name, value] of Object.entries(values)) await field(name).fill(value);
	};
	const tab = (name) => page.getByRole("tab", { name });

	return {
		page,
		button,
		field,
		radio,
		tab,
		tap,
		fill,
		alert: byRole("alert"),
		checkbox: byRole("checkbox"),
		group: byRole("group"),
		heading: byRole("heading"),
		region: byRole("region"),
		toggle: byRole("switch"),
		sheet: (name?) => page.getByRole("dialog", { name }),
		text: (text) => page.getByText(text).filter({ visible: true }),
		bubble: (text?) => page.getByRole("article").filter({ hasText: text }),
		/** A dashboard card, whichever of its label and its figure comes first. */
		card: (label, value) => {
			const figure = String(value).replace("$", "\\$");
			return button(new RegExp(`^${figure} ${label}|${label} ${figure} `, "i"));
		},
		complaints: () => button(/^C-\d{6} (?!was|completed)/),
		search: (text) => byRole("searchbox")().fill(text),
		choose: (name) => radio(name).click(),
		pick: async (label, choice) => {
			await tap(new RegExp(`^${label}.*:`));
			await radio(new RegExp(`^${choice}`)).click();
		},
		open: async (tabName, ...taps) => {
			await tab(tabName).click();
			await tap(...taps);
		},
		signIn: async (email, password = PASSWORD) => {
			await fill({ Email: email, Password: password });
			await tap("Sign in");
		},
	};
};
