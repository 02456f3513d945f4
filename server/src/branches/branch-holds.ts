import type { Database } from "../platform/database";
import { conflict, invalidField } from "../platform/errors";

// Each check takes a shared lock, so what it found stays true until the transaction ends.

export const holdActiveBranch = async (db: Database, branchId: string): Promise<void> => {
	const { status } = await db
		.selectFrom("branches")
		.select("status")
		.where("id", "=", branchId)
		.forShare()
		.executeTakeFirstOrThrow(() => invalidField("branchId", "There is no such branch"));
	if (status === "inactive") {
		const message = "This branch is inactive. Choose another, or reactivate it";
		throw conflict("branch_inactive", message, { fields: { branchId: message } });
	}
};

/** `field` is the input that named the person. */
export const holdStaff = async (
	db: Database,
	branchId: string,
	userId: string,
	field: string,
	{ evenIfDisabled = false } = {},
): Promise<void> => {
	await db
		.selectFrom("users")
		.select("id")
		.where((row) => row.and({ id: userId, branchId, ...(!evenIfDisabled && { active: true }) }))
		.forShare()
		.executeTakeFirstOrThrow(() => invalidField(field, "Choose an active staff member of this branch"));
};
