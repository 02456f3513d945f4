import { messageBodySchema } from "@branchwell/contract";
import { sql } from "kysely";
import * as z from "zod";

import { storeMessage } from "../chat/messages";
import type { Services } from "../platform/context";
import { invalidField } from "../platform/errors";
import { randomToken, sha256 } from "../platform/secrets";
import type { LinkedComplaint } from "./customer-links";

export const customerMessageSchema = z.object({
	// A browser counts a line break as one character but sends it as two.
	body: z.string().overwrite((body) => body.replaceAll("\r\n", "\n")),
	/** Differs with each page that is shown. */
	formId: z.string().default(randomToken),
});

export const storeCustomerMessage = async (
	services: Services,
	{ threadId, customerName }: Pick<LinkedComplaint, "threadId" | "customerName">,
	form: z.infer<typeof customerMessageSchema>,
): Promise<void> => {
	const { data: body, error } = messageBodySchema.safeParse(form.body);
	if (error) throw invalidField("body", error.issues.map(({ message }) => message).join(". "));
	// Sending the same form twice stores one message; sending it with other text stores another.
	const clientId = sha256(JSON.stringify([threadId, form.formId, body])).toString("hex", 0, 16);
	await storeMessage(
		services,
		{ userId: null, name: customerName, mayWrite: sql`true` },
		{ threadId, clientId, body },
	);
};
