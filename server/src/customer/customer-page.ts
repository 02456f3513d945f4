import { LIMITS, STATUS_LABELS, stepLabel } from "@branchwell/contract";
import { TZDate } from "@date-fns/tz";
import { format } from "date-fns";
import Mustache from "mustache";

import { listSlides } from "../onboarding/slides";
import type { Services } from "../platform/context";
import type { Refusal } from "../platform/errors";
import { randomToken } from "../platform/secrets";
import type { Settings } from "../platform/settings";
import { type LinkedComplaint, linkPath } from "./customer-links";
import { COMPLAINT, CONVERSATION, FRAME, PROBLEM } from "./page-templates";

/** Changes whenever the live part of the page would. */
export const revisionOf = ({ lastSeq, status }: LinkedComplaint): string => `${lastSeq}-${status}`;

const conversationView = async (
	{ db, settings }: Services,
	token: string,
	complaint: LinkedComplaint,
): Promise<object> => {
	const messages = await db
		.selectFrom("messages")
		.select(["senderUserId", "senderName", "body", "sentAt"])
		.where("threadId", "=", complaint.threadId)
		.orderBy("seq")
		.execute();
	return {
		path: linkPath(token),
		revision: revisionOf(complaint),
		number: complaint.number,
		status: complaint.status,
		statusLabel: STATUS_LABELS[complaint.status],
		messages: messages.map(({ senderUserId, senderName, body, sentAt }) => ({
			mine: senderUserId === null,
			sender: senderUserId === null ? "You" : senderName,
			body,
			time: format(new TZDate(sentAt, settings.company.timeZone), "d MMM, HH:mm"),
		})),
	};
};

export const renderConversation = async (
	services: Services,
	token: string,
	complaint: LinkedComplaint,
): Promise<string> => Mustache.render(CONVERSATION, await conversationView(services, token, complaint));

export const renderPage = async (
	services: Services,
	token: string,
	complaint: LinkedComplaint,
): Promise<string> => {
	const [conversation, { items }] = await Promise.all([
		conversationView(services, token, complaint),
		listSlides(services),
	]);
	const slides = items
		.filter((slide) => slide.active)
		.map((slide, index, all) => ({ ...slide, step: stepLabel(index, all.length) }));
	const view = {
		...conversation,
		company: services.settings.company.name,
		slides,
		formId: randomToken(),
		maxLength: LIMITS.text,
	};
	return Mustache.render(FRAME, view, { content: COMPLAINT, conversation: CONVERSATION });
};

export const renderProblem = ({ company }: Settings, refusal: Refusal, unsent?: string): string => {
	const problem =
		refusal.status === 404
			? { heading: "This link is wrong or has expired", advice: `Ask ${company.name} for a new one.` }
			: {
					heading: unsent === undefined ? "This page could not be shown" : "Your message was not sent",
					advice: `${refusal.message}.`,
				};
	return Mustache.render(
		FRAME,
		{ ...problem, company: company.name, unsent, canGoBack: refusal.status !== 404 },
		{ content: PROBLEM },
	);
};
