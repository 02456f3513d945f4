import type { User } from "@branchwell/contract";

import type { Tone } from "../../components/look";

export const INVITATION_STATES: Record<
	NonNullable<User["invitation"]>,
	{ label: string; tone: Tone; advice: string }
> = {
	not_sent: { label: "Invitation not sent", tone: "danger", advice: "They cannot sign in until it is." },
	sent: { label: "Invitation sent", tone: "new", advice: "They have not chosen a password yet." },
	expired: { label: "Invitation expired", tone: "warning", advice: "They need a new one to sign in." },
};
