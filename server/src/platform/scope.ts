import { type Expression, sql, type SqlBool } from "kysely";

import type { Actor } from "./context";

type Viewer = Pick<Actor, "role" | "branchId">;

const HEAD_OFFICE = "head office";

/**
 * The condition that keeps staff inside their own branch. Every query of branch data goes through it.
 * `requested` narrows it further, as a list's branch filter does.
 */
export const inScope = (viewer: Viewer, branchColumn: string, requested?: string): Expression<SqlBool> => {
	const column = sql.ref(branchColumn);
	const allowed = viewer.role === "admin" ? sql<SqlBool>`true` : sql<SqlBool>`${column} = ${viewer.branchId}`;
	return requested ? sql<SqlBool>`(${allowed} and ${column} = ${requested})` : allowed;
};

/** The same rule for live events: each viewer listens to one audience, and a branch's events go to two. */
export const audienceOf = (viewer: Viewer): string => viewer.branchId ?? HEAD_OFFICE;

export const audiencesFor = (branchId: string | null): string[] =>
	branchId ? [HEAD_OFFICE, branchId] : [HEAD_OFFICE];
