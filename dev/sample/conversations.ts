import { randomUUID } from "node:crypto";

import { OPEN_STATUSES, type User } from "@branchwell/contract";

import { sendMessage } from "../../server/src/chat/messages";
import { markRead } from "../../server/src/chat/read-markers";
import { setThreadStatus } from "../../server/src/chat/support-threads";
import { listThreads } from "../../server/src/chat/thread-queries";
import { listComplaints } from "../../server/src/complaints/complaint-list";
import { createCustomerLink } from "../../server/src/customer/customer-links";
import { storeCustomerMessage } from "../../server/src/customer/customer-messages";
import { BRANCH_CHATS, SUPPORT_CHAT } from "./cast";
import { HOUR, MINUTE, type Stage } from "./stage";

export const playConversations = async ({ now, admin, teams, as }: Stage): Promise<void> => {
	for (const [
		place,
		{
			branchId,
			staff: [technician = admin],
		},
	] of teams.entries()) {
		let time = now - (1 + place * place * 4) * HOUR;
		const say = async (speaker: User, threadId: string, body: string): Promise<void> => {
			const context = as(speaker, (time += 7 * MINUTE));
			await markRead(context, threadId);
			await sendMessage(context, { threadId, body, clientId: randomUUID() });
		};
		const [thread] = (await listThreads(as(admin, now), { branchId, limit: 1 })).items;
		const [job] = (
			await listComplaints(as(admin, now), {
				branchId,
				status: [...OPEN_STATUSES],
				order: "oldest",
				limit: 1,
			})
		).items;
		if (!thread || !job) continue;

		for (const [turn, body] of (BRANCH_CHATS[place] ?? []).entries()) {
			await say(turn % 2 === 0 ? admin : technician, thread.id, body.replace("#", job.number));
		}
		if (place > 2) continue;

		const { threadId } = await createCustomerLink(as(technician, time), job.id);
		await say(technician, threadId, SUPPORT_CHAT.greeting);
		const later = as(technician, time + 9 * MINUTE);
		await storeCustomerMessage(later, { ...job, threadId }, { body: SUPPORT_CHAT.answer, formId: job.id });
		if (place === 2) {
			await markRead(later, threadId);
			await setThreadStatus(later, threadId, { status: "resolved" });
		}
	}
};
