// Every name, address and number here is made up.
import type { Category, Company } from "@branchwell/contract";

export const SAMPLE_PASSWORD = "sample-password";

export const SAMPLE_COMPANY: Company = {
	name: "Example Cooling Co.",
	timeZone: "America/New_York",
	currency: "USD",
};

export const emailOf = (name: string): string => `${name.split(" ")[0]?.toLowerCase()}@example.com`;

export const SAMPLE_ADMIN = { name: "Priya Sample", email: "priya@example.com", password: SAMPLE_PASSWORD };

export const SECOND_ADMIN = "Owen Example";

export const BRANCHES = [
	{
		name: "North",
		code: "NOR",
		city: "Exampleton",
		share: "30.00",
		staff: ["Tomas Tester", "Lena Mockford", "Ravi Demoson", "Bea Fabler"],
	},
	{
		name: "Harbour",
		code: "HAR",
		city: "Port Sample",
		share: "35.00",
		staff: ["Ivan Fakeley", "Grace Standin", "Yusuf Madeup", "Cleo Proxy"],
	},
	{
		name: "Old Town",
		code: "OLD",
		city: "Exampleton",
		share: "30.00",
		staff: ["Mina Figment", "Dario Dummett", "Tess Notreal", "Kofi Sketch"],
	},
	{
		name: "Airport Road",
		code: "AIR",
		city: "Mockbury",
		share: "32.50",
		staff: ["Hana Pretend", "Luis Template", "Wren Filler"],
	},
	{
		name: "Lakeside",
		code: "LAK",
		city: "Port Sample",
		share: "28.00",
		staff: ["Noor Specimen", "Felix Draft", "Ida Invented"],
	},
];

export const FIRST_NAMES = [
	"Leila",
	"Zoë",
	"Marco",
	"Samuel",
	"Nora",
	"Omar",
	"Hugo",
	"Aiko",
	"José",
	"Amara",
	"Chen",
	"Freya",
	"Dmitri",
	"Sofía",
	"Idris",
	"Maeve",
	"Anil",
	"Greta",
];

export const LAST_NAMES = [
	"Storybook",
	"Fable",
	"Exemplo",
	"Muster",
	"Fulano",
	"Doe",
	"Roe",
	"Nemo",
	"Anyone",
	"Mockton",
	"O'Sample",
	"Fictión",
	"Bloggs",
	"Untel",
];

export const STREETS = [
	"Orchard Lane",
	"Canal Street",
	"Sample Avenue",
	"Nowhere Road",
	"Paper Street",
	"Fable Close",
];

export const PROBLEMS: { category: Category; description: string; price: number }[] = [
	{
		category: "repair",
		description: "Bedroom split unit drips indoors and stops cooling after ten minutes.",
		price: 140,
	},
	{ category: "repair", description: "Compressor trips the breaker as soon as it starts.", price: 260 },
	{ category: "repair", description: "Outdoor fan rattles loudly at night.", price: 90 },
	{ category: "installation", description: "Two split units, second floor. Units are on site.", price: 420 },
	{ category: "maintenance", description: "Quarterly service for four ceiling cassettes.", price: 180 },
	{ category: "maintenance", description: "Musty smell; filters and coil need cleaning.", price: 60 },
	{ category: "gas_refill", description: "Office unit blows warm air.", price: 110 },
	{ category: "other", description: "Remote control lost; wants a replacement paired.", price: 25 },
];

export const NOTES = [
	"Drain pump ordered, due Thursday.",
	"Customer is home after 14:00 only.",
	"Bring the long ladder.",
];

export const CANCEL_REASONS = [
	"Customer fixed it themselves.",
	"Covered by the maker's warranty.",
	"Nobody home after three visits.",
];

/** Head office and the branch take turns, head office first. `#` becomes one of the branch's open complaints. */
export const BRANCH_CHATS = [
	[
		"What is holding up #?",
		"We were waiting on a part.",
		"Any news on it?",
		"The pump for # has arrived. Going there after lunch.",
	],
	["There is cash from last week still to come in.", "Bringing the cash in at five."],
	["Did the new gauges reach you?", "Yes, and we handed in the cash too.", "Thanks, all settled."],
	["New gas prices start on Monday."],
	["Can anyone take #?", "I can, once this installation is done.", "Perfect, thank you."],
];

export const SUPPORT_CHAT = {
	greeting: "Hello, I am your technician. Does tomorrow at 10 suit you?",
	answer: "Could you come after 2 instead? Ring the top bell.",
};

export const SLIDES = [
	{
		title: "We log your complaint",
		body: "You get a number and this page, where you can follow the job and write to us at any time.",
		drawing: "M27 12h26v36H27zM33 22h14M33 30h14M33 38h8",
	},
	{
		title: "A technician calls you",
		body: "Someone from your nearest branch agrees a time with you, usually within two days.",
		drawing: "M31 11h18v38H31zM38 43h4M25 24q-3 6 0 12M55 24q3 6 0 12",
	},
	{
		title: "Pay when the job is done",
		body: "Pay by cash, card or transfer once everything works. Nothing is due before that.",
		drawing: "M21 18h38v25H21zM21 25h38M27 36h9M46 35l3 3 5-6",
	},
];
