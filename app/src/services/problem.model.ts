import { type Complaint, type ErrorReply, errorReplySchema } from "@branchwell/contract";
import { isAxiosError } from "axios";

/** Why something failed, in words for the user. The status is 0 unless our server gave one. */
export type Problem = ErrorReply & { status: number };

const OFFLINE: Problem = {
	status: 0,
	code: "offline",
	message: "The server cannot be reached. Check your connection and try again",
};

export const toProblem = (error: unknown): Problem => {
	if (isAxiosError(error)) {
		// A proxy's or a hotspot's error page is not our server answering.
		const { data: reply } = errorReplySchema.safeParse(error.response?.data);
		return reply && error.response ? { ...reply, status: error.response.status } : OFFLINE;
	}
	const { data: known } = errorReplySchema.safeParse(error);
	return {
		status: 0,
		code: "unexpected",
		message: "Something went wrong on this device. Try again",
		...known,
	};
};

/** The version that a complaint has now, if a colleague's change to it is what the problem reports. */
export const presentVersion = ({ complaint }: Problem): number | undefined =>
	(complaint as Complaint | undefined)?.version;
