import { type Company, plural } from "@branchwell/contract";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

// Older phones know these zones only by their former names, which work everywhere.
const FORMER_ZONE_NAMES: Record<string, string> = {
	"Europe/Kyiv": "Europe/Kiev",
	"America/Nuuk": "America/Godthab",
	"Pacific/Kanton": "Pacific/Enderbury",
};

type Instant = string | number;

export const monthLabel = (date: string): string =>
	`${MONTHS[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;

/** A company date such as 2027-01-05, as "5 Jan 2027". */
export const fullDateLabel = (date: string): string => `${Number(date.slice(8))} ${monthLabel(date)}`;

/** Money and time as the company sees them, at the server's `now`. */
export class Format {
	private readonly currency: Intl.NumberFormat;
	private readonly calendar: Intl.DateTimeFormat;
	private readonly clock: Intl.DateTimeFormat;
	readonly today: string;

	constructor(
		{ currency, timeZone: zoneName }: Company,
		readonly now: number,
	) {
		const timeZone = FORMER_ZONE_NAMES[zoneName] ?? zoneName;
		this.currency = new Intl.NumberFormat("en", {
			style: "currency",
			currency,
			minimumFractionDigits: 2,
			maximumFractionDigits: 2,
		});
		this.calendar = new Intl.DateTimeFormat("en-GB", {
			timeZone,
			day: "2-digit",
			month: "2-digit",
			year: "numeric",
		});
		this.clock = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "2-digit", minute: "2-digit" });
		this.today = this.companyDate(now);
	}

	/** Only the whole part becomes a number, so that no cent passes through a float. */
	money(amount: string): string {
		return this.currency.format(Number(amount.slice(0, -3))).replace(".00", amount.slice(-3));
	}

	get currencySign(): string {
		return this.currency.format(0).replace("0.00", "").trim();
	}

	// Read from plain text, since Hermes's formatToParts differs from a browser's.
	companyDate(instant: Instant): string {
		return this.calendar.format(new Date(instant)).split("/").reverse().join("-");
	}

	date(date: string): string {
		return fullDateLabel(date).replace(` ${this.today.slice(0, 4)}`, "");
	}

	dateRange(from: string, to: string): string {
		if (from === to) return this.date(to);
		return from.slice(0, 7) === to.slice(0, 7)
			? `${Number(from.slice(8))}–${this.date(to)}`
			: `${this.date(from)} – ${this.date(to)}`;
	}

	time(instant: Instant): string {
		return this.clock.format(new Date(instant));
	}

	dateTime(instant: Instant): string {
		return `${this.date(this.companyDate(instant))}, ${this.time(instant)}`;
	}

	day(instant: Instant): string {
		const date = this.companyDate(instant);
		return ["Today", "Yesterday"][(Date.parse(this.today) - Date.parse(date)) / DAY] ?? this.date(date);
	}

	isToday(instant: Instant): boolean {
		return this.companyDate(instant) === this.today;
	}

	/** "12 min", "6 h", "2 d", or when precise "2 d 5 h". */
	age(instant: string, precise = false): string {
		const elapsed = this.now - Date.parse(instant);
		if (elapsed < MINUTE) return "just now";
		if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)} min`;
		const hours = `${Math.floor((elapsed % DAY) / HOUR)} h`;
		if (elapsed < DAY) return hours;
		return `${Math.floor(elapsed / DAY)} d${precise ? ` ${hours}` : ""}`;
	}

	daysSince(instant: string): string {
		return plural(Math.floor((this.now - Date.parse(instant)) / DAY), "day");
	}
}
