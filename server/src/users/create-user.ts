import type { NewUser, User } from "@branchwell/contract";

import { holdActiveBranch } from "../branches/branch-holds";
import { joinThreads } from "../chat/membership";
import { announceChange } from "../platform/announce";
import { type Context, inTransaction } from "../platform/context";
import { refuseBreach } from "../platform/database";
import { alreadyTaken } from "../platform/errors";
import { getUser } from "./user-queries";

export const refuseTakenEmail = refuseBreach("users_email_unique", () =>
	alreadyTaken("email", "Another user has this email address"),
);

export const createUser = (outer: Context, input: NewUser): Promise<User> =>
	inTransaction(outer, async (context) => {
		const { db, clock } = context;
		const branchId = input.role === "staff" ? (input.branchId ?? null) : null;
		if (branchId) await holdActiveBranch(db, branchId);
		const created = await db
			.insertInto("users")
			.values({ ...input, branchId, createdAt: clock.now() })
			.returning(["id", "role", "branchId"])
			.executeTakeFirstOrThrow()
			.catch(refuseTakenEmail);
		await joinThreads(context, created);
		await announceChange(db, branchId, { topics: ["users"] });
		return getUser(context, created.id);
	});
