// Between them, the tours show every screen and sheet of the sample company. `look` is called at each.

const sheetLooker =
	(phone, look) =>
	async (name, ...taps) => {
		await phone.tap(...taps);
		await look(name);
		await phone.tap("Close");
	};

const complaints = async (phone, look) => {
	const lookAtSheet = sheetLooker(phone, look);
	await look("dashboard");
	await phone.open("Complaints");
	await look("complaints");
	await phone.tap("Filters");
	await phone.choose("Custom");
	await look("filters");
	await lookAtSheet("person picker", /^Assignee/);
	await phone.tap("Clear all", "Done");
	await phone.choose("In progress");
	await phone.complaints().last().click();
	await look("complaint");
	await phone.tap("Complete");
	await phone.fill({ "Charged amount": "200" });
	await phone.choose("Cash");
	await lookAtSheet("complete");
	await lookAtSheet("reassign", "Reassign");
	await lookAtSheet("cancel", "Cancel job");
	await lookAtSheet("note", "Add note");
	await phone.tap("More actions");
	await look("complaint actions");
	await phone.tap("Edit details");
	await look("edit complaint");
	await phone.tap("Back", "Back", "New", "Log complaint");
	await look("new complaint");
};

const money = async (phone, look) => {
	const lookAtSheet = sheetLooker(phone, look);
	await phone.tap(/^Pending cash/);
	await phone
		.checkbox(/^Select all/)
		.first()
		.click();
	await look("pending cash");
	await lookAtSheet("settle", /^Settle/);
	await phone.choose("Settled");
	await phone.choose("30 days");
	await look("settled");
	await phone.button(/^S-\d/).first().click();
	await look("receipt");
	await lookAtSheet("undo", "More actions", "Undo settlement");
	await phone
		.button(/C-\d{6}/)
		.first()
		.click();
	await look("completed complaint");
	await lookAtSheet("correct payment", "More actions", "Correct payment");
	await phone.tap("Back", "Back", "Back", /^Revenue this month/);
	await look("revenue");
};

const chats = async (phone, look) => {
	await phone.open("Chats");
	await look("chats");
	await phone.tap(/^North/);
	await look("thread");
	await phone.tap("Back", "New announcement");
	await phone.choose("Choose");
	await look("announcement");
	await phone.tap("Back");
	await phone.choose(/^Support/);
	await look("support");
	await phone
		.button(/C-\d{6}/)
		.first()
		.click();
	await look("support thread");
	await phone.tap("More actions");
	await look("support actions");
	await phone.tap("Share link");
	const link = await phone.text(/\/c\//).textContent();
	await look("customer link");
	await phone.page.goto(link);
	await look("customer page");
};

const branches = async (phone, look) => {
	await phone.open("Branches");
	await look("branches");
	await phone.tap(/^North/);
	await look("branch");
	await sheetLooker(phone, look)("deactivate", "Deactivate");
	await phone.tap("Edit");
	await look("branch form");
	await phone.tap("Back", "Compare", /^Branches:/);
	for (const name of [/^Harbour/, /^Old Town/, /^Airport/]) await phone.checkbox(name).click();
	await look("branch picker");
	await phone.tap("Compare 4 branches");
	await look("compare");
};

const more = async (phone, look) => {
	await phone.open("More");
	await look("more");
	await phone.tap(/^Users/);
	await look("users");
	await phone.tap(/^Bea/);
	await look("profile");
	await sheetLooker(phone, look)("send password", "Send new password");
	await phone.tap("Edit");
	await look("user form");
	await phone.tap("Back", "Back", "Back", /^Onboarding/);
	await look("slides");
	await phone.tap(/We log your complaint You/);
	await look("slide form");
	await phone.tap("Back", "Preview");
	await look("preview");
	await phone.tap("Back", "Back", /^Account/);
	await look("account");
	await sheetLooker(phone, look)("change password", "Change password");
	await phone.tap("Sign out");
	await look("sign-in");
};

const technician = async (phone, look) => {
	await look("staff dashboard");
	await phone.tap(/Pending cash$/);
	await look("staff cash");
	await phone.tap("Back");
	await phone.open("Complaints");
	await phone.choose("Mine");
	await look("staff complaints");
	await phone.complaints().first().click();
	await look("staff complaint");
	await phone.tap("Back");
	await phone.open("Chats");
	await look("staff chats");
};

export const TOURS = { complaints, money, chats, branches, more, technician };

export const touristOf = (name) => (name === "technician" ? "tomas@example.com" : "priya@example.com");
