import type { Transition } from "@branchwell/contract";
import { TZDate } from "@date-fns/tz";

import { listPendingCash } from "../../server/src/cash/pending-cash";
import { settleCash } from "../../server/src/cash/settle";
import { logComplaint } from "../../server/src/complaints/intake";
import { addNote } from "../../server/src/complaints/notes";
import { transitionComplaint } from "../../server/src/complaints/transitions";
import { CANCEL_REASONS, FIRST_NAMES, LAST_NAMES, NOTES, PROBLEMS, SAMPLE_COMPANY, STREETS } from "./cast";
import { chanceFrom } from "./chance";
import { DAY, HOUR, MINUTE, type Stage } from "./stage";

const { between, oneOf, percent } = chanceFrom(7);

const CUSTOMERS = Array.from({ length: 700 }, (_, index) => ({
	customerName: `${oneOf(FIRST_NAMES)} ${oneOf(LAST_NAMES)}`,
	customerPhone: `+1 555 010 ${4000 + index}`,
	address: `${between(1, 240)} ${oneOf(STREETS)}`,
}));

/** Moves a time in the night to the working day that follows. */
const inWorkingHours = (time: number): number => {
	const hour = new TZDate(time, SAMPLE_COMPANY.timeZone).getHours();
	return hour >= 7 && hour < 19 ? time : time + 12 * HOUR;
};

/** Plays ninety days of complaints and handovers, up to the present. */
export const playHistory = async ({ now, admin, teams, as }: Stage): Promise<void> => {
	const agenda: { time: number; step: () => Promise<unknown> }[] = [];
	const schedule = (time: number, step: (time: number) => Promise<unknown>): void => {
		if (time < now) agenda.push({ time, step: () => step(time) });
	};

	const planComplaint = (
		logged: number,
		stepsTaken: number,
		team = oneOf(teams),
		technician = oneOf(team.staff),
	): void => {
		const { price, ...problem } = oneOf(PROBLEMS);
		const ending: Transition = percent(8)
			? { status: "cancelled", reason: oneOf(CANCEL_REASONS) }
			: {
					status: "completed",
					chargedAmount: `${price + 5 * between(0, 12)}.${oneOf(["00", "00", "50"])}`,
					paymentMethod: oneOf(["cash", "cash", "card", "transfer"] as const),
				};
		const steps: Transition[] = [
			{ status: "assigned", assigneeUserId: technician.id },
			{ status: "in_progress" },
			ending,
		];

		let id = "";
		schedule(
			logged,
			async (time) =>
				({ id } = await logComplaint(as(admin, time), {
					...oneOf(CUSTOMERS),
					...problem,
					branchId: team.branchId,
				})),
		);
		let due = logged;
		for (const step of steps.slice(0, stepsTaken)) {
			const isAssigning = step.status === "assigned";
			due = inWorkingHours(due + between(8, isAssigning ? 90 : 600) * MINUTE);
			schedule(due, (time) => transitionComplaint(as(isAssigning ? admin : technician, time), id, step));
			if (step.status === "in_progress" && percent(40))
				schedule(due + 5 * MINUTE, (time) => addNote(as(technician, time), id, { body: oneOf(NOTES) }));
		}
	};

	for (let logged = now - 12 * MINUTE; logged > now - 90 * DAY; logged -= between(20, 320) * MINUTE) {
		const isStuck = logged > now - 6 * DAY && percent(logged > now - 2 * DAY ? 70 : 15);
		planComplaint(inWorkingHours(logged), isStuck ? between(0, 2) : 3);
	}
	// The technician whose login is printed always has work waiting.
	const [team] = teams;
	planComplaint(now - 53 * HOUR, 2, team, team?.staff[0]);
	planComplaint(inWorkingHours(now - 4 * DAY), 3, team, team?.staff[0]);
	planComplaint(now - 6 * HOUR, 1, team, team?.staff[0]);

	for (let round = now - 6 * DAY; round > now - 90 * DAY; round -= 7 * DAY) {
		schedule(round, async (time) => {
			const { items } = await listPendingCash(as(admin, time), { limit: 100 });
			const complaintIds = items.flatMap(({ entries }) => entries.map(({ complaintId }) => complaintId));
			if (complaintIds.length > 0)
				await settleCash(as(admin, time), { complaintIds, note: "Weekly cash round" });
		});
	}

	for (const { step } of agenda.sort((first, second) => first.time - second.time)) await step();
};
