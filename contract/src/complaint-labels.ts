import type { Category, ComplaintEvent, PaymentMethod } from "./complaint.model";
import type { ComplaintStatus } from "./complaint-rules";

export const STATUS_LABELS: Record<ComplaintStatus, string> = {
	new: "New",
	assigned: "Assigned",
	in_progress: "In progress",
	completed: "Completed",
	cancelled: "Cancelled",
};

export const CATEGORY_LABELS: Record<Category, string> = {
	repair: "Repair",
	installation: "Installation",
	maintenance: "Maintenance",
	gas_refill: "Gas refill",
	other: "Other",
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
	cash: "Cash",
	card: "Card",
	transfer: "Transfer",
};

const describeReassignment = ({ assigneeName, branchName }: ComplaintEvent["changes"]): string => {
	const move = branchName && `Moved from ${branchName.from} to ${branchName.to}`;
	const handover =
		assigneeName &&
		(assigneeName.from
			? `Reassigned from ${assigneeName.from} to ${assigneeName.to}`
			: `Assigned to ${assigneeName.to}`);
	return [move, handover].filter(Boolean).join(" · ") || "Reassigned";
};

/** The headline of an event, for the timeline and for telling the loser of a race what happened. */
export const describeEvent = (event: Pick<ComplaintEvent, "kind" | "toStatus" | "changes">): string => {
	if (event.kind === "edited") return "Details edited";
	if (event.kind === "corrected") return "Payment corrected";
	if (event.kind === "reassigned" || event.toStatus === "assigned")
		return describeReassignment(event.changes);
	return event.toStatus === "in_progress" ? "Work started" : STATUS_LABELS[event.toStatus];
};
