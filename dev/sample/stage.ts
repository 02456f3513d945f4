import type { User } from "@branchwell/contract";

import type { Context } from "../../server/src/platform/context";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Team {
	branchId: string;
	staff: User[];
}

/** The sample is played through the server's own functions, so it obeys every rule. */
export interface Stage {
	now: number;
	admin: User;
	teams: Team[];
	as: (user: User, time: number) => Context;
}
