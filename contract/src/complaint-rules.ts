import type { Role } from "./user.model";

export const OPEN_STATUSES = ["new", "assigned", "in_progress"] as const;
export const COMPLAINT_STATUSES = [...OPEN_STATUSES, "completed", "cancelled"] as const;
export type ComplaintStatus = (typeof COMPLAINT_STATUSES)[number];

/** A transition, named by the status that it leads to, or a change that keeps the status. */
export type ComplaintAction = ComplaintStatus | "reassign" | "edit" | "correct";

const EVERYONE: readonly Role[] = ["admin", "staff"];
const ADMINS: readonly Role[] = ["admin"];

const ACTIONS: Record<ComplaintAction, { from: readonly ComplaintStatus[]; by: readonly Role[] }> = {
	new: { from: [], by: EVERYONE },
	assigned: { from: ["new"], by: EVERYONE },
	in_progress: { from: ["assigned"], by: EVERYONE },
	completed: { from: ["in_progress"], by: EVERYONE },
	cancelled: { from: OPEN_STATUSES, by: EVERYONE },
	reassign: { from: OPEN_STATUSES, by: ADMINS },
	edit: { from: COMPLAINT_STATUSES, by: ADMINS },
	correct: { from: ["completed"], by: ADMINS },
};

/** Decides both which buttons a complaint shows and which changes the server accepts. */
export const isAllowed = (action: ComplaintAction, status: ComplaintStatus, role: Role): boolean =>
	ACTIONS[action].from.includes(status) && ACTIONS[action].by.includes(role);

export const isOpen = (status: ComplaintStatus): boolean => OPEN_STATUSES.some((open) => open === status);

export const OVERDUE_HOURS = 48;

/** An open complaint logged before this instant is overdue. */
export const overdueCutoff = (now: Date): Date => new Date(now.getTime() - OVERDUE_HOURS * 3_600_000);

export const isOverdue = (complaint: { status: ComplaintStatus; createdAt: string }, now: Date): boolean =>
	isOpen(complaint.status) && new Date(complaint.createdAt) < overdueCutoff(now);
