import { openSocket } from "../support/socket";
import { clipboardOf, expect, NO_SIGNAL, test } from "./fixtures";

const northChat = async ({ url, admin, north, threadOf }) => {
	const [{ id }, office] = await Promise.all([threadOf(north), openSocket(url, admin)]);
	return { path: `/app/chats/${id}`, say: (body) => office.say(id, body) };
};

test("300 messages that came while the socket was down are all reachable once, in order", async ({
	company,
	phoneFor,
}) => {
	const { path, say } = await northChat(company);
	await say("#0#");
	const phone = await phoneFor(company.sam, { ...NO_SIGNAL, path });
	await expect(phone.bubble("#0#")).toBeVisible();
	await phone.signal.lose();
	for (let number = 1; number <= 300; number++) await say(`#${number}#`);
	phone.signal.regain();
	await expect(phone.bubble("#300#")).toBeVisible();

	const seen = new Set();
	await phone.page.mouse.move(200, 400);
	const readAndScroll = async () => {
		const numbers = (await phone.bubble().allTextContents()).map((text) => Number(text.split("#")[1]));
		expect(numbers).toEqual([...new Set(numbers)].sort((first, second) => second - first));
		for (const number of numbers) seen.add(number);
		await phone.page.mouse.wheel(0, -500);
		return seen.size;
	};
	await expect.poll(readAndScroll, { intervals: [50], timeout: 90_000 }).toBe(301);
});

test("a message whose ack is lost fails, and a retry stores it once, at the server's time", async ({
	company,
	phoneFor,
}) => {
	company.clock.set("2127-03-10T09:03:00-05:00");
	const prepare = (page) => page.clock.install({ time: "2127-03-10T09:00:00-05:00" });
	const phone = await phoneFor(company.sam, { ...NO_SIGNAL, ...(await northChat(company)), prepare });
	const heard = [];
	phone.signal.drops = ({ event }) => heard.push(event) && event.startsWith("message.");
	await phone.fill({ Message: "Did this arrive?" });
	await phone.tap("Send");
	await expect(phone.bubble()).toContainText("Sending");
	await expect.poll(() => heard.join()).toMatch(/message\.ack.*pong/);
	await phone.page.clock.fastForward(10_000);
	await expect(phone.button(/^Failed/)).toBeVisible();

	phone.signal.drops = () => false;
	await phone.tap(/^Failed/);
	await expect(phone.bubble()).toHaveText([/Did this arrive\?09:03 · Sent/]);
	await expect(phone.button(/^Failed/)).toHaveCount(0);
	expect((await company.threadOf(company.north)).lastSeq).toBe(1);
});

test("a complaint is discussed by number, with a kept draft, a counter and copy", async ({
	company,
	phoneFor,
}) => {
	const job = await company.assignedJob(company.sam);
	const phone = await phoneFor(company.admin, { path: `/app/complaints/${job.id}` });
	await phone.tap("More actions", "Discuss with branch");
	await expect(phone.field("Message")).toHaveValue("C-000001 ");

	await phone.fill({ Message: "x".repeat(2001) });
	await expect(phone.text("2001/2000")).toBeVisible();
	await expect(phone.button("Send")).toBeDisabled();
	await phone.fill({ Message: "What holds up c-1?" });
	await phone.page.reload();
	await expect(phone.field("Message")).toHaveValue("What holds up c-1?");
	await phone.tap("Send");

	await phone.bubble().getByText("Sent").hover();
	await phone.page.mouse.down();
	await phone.sheet("Message").waitFor();
	await phone.page.mouse.up();
	await phone.tap("Copy text");
	await expect.poll(() => clipboardOf(phone)).toBe("What holds up c-1?");
	await phone.page.getByRole("link", { name: "c-1" }).click();
	await expect(phone.heading("C-000001")).toBeVisible();
});

test("an announcement is one message to each chosen branch, and its notice opens the thread", async ({
	company,
	phoneFor,
}) => {
	await company.addBranch("Lakeside");
	const [office, sam] = await Promise.all([phoneFor(company.admin), phoneFor(company.sam)]);
	await office.open("Chats", "New announcement");
	await office.fill({ Announcement: "New prices on Monday" });
	await office.choose("Choose");
	for (const name of ["North", "Harbour"]) await office.checkbox(name).click();
	await office.tap("Send to 2 branches");

	await sam.tap(/^Message from Ada Admin/);
	await expect(sam.bubble()).toHaveText([/New prices on Monday/]);
	await expect(office.button(/You: New prices on Monday/)).toHaveCount(2);
	await office.tap("Search");
	await office.search("lake");
	await expect(office.button(/You:|No messages yet/)).toHaveText([/LakesideNo messages yet/]);
});

test("screens follow colleagues' changes, refetching once for a burst and only what is shown", async ({
	company,
	phoneFor,
}) => {
	const phone = await phoneFor(company.sam, { patchySignal: true, prepare: (page) => page.clock.install() });
	const { page } = phone;
	await phone.open("Complaints");
	await expect(phone.text("No open complaints")).toBeVisible();
	await company.assignedJob(company.sam);
	await phone.tap(/^C-000001 was assigned to you/);
	await expect(phone.heading("C-000001")).toBeVisible();
	await phone.tap("Back");
	await company.logComplaint(company.north.id);
	await expect(phone.complaints()).toHaveCount(2);

	// With the page's clock held, the changes fall in one burst however slow this computer is.
	await page.clock.pauseAt(Date.now() + 2000);
	const [fetched, heard] = [[], []];
	phone.signal.drops = ({ event }) => void (event === "data.changed" && heard.push(event));
	for (let count = 0; count < 3; count++) await company.logComplaint(company.north.id);
	await expect.poll(() => heard).toHaveLength(3);
	page.on("request", (request) => fetched.push(new URL(request.url()).pathname));
	await page.clock.resume();
	await expect(phone.complaints()).toHaveCount(5);
	await expect(phone.button(/^C-000005/)).toBeInViewport();
	expect(fetched).toEqual(["/complaints"]);

	await phone.open("Dashboard");
	await expect(phone.button("4 New")).toBeVisible();
});
