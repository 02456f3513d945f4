import type { Page, User, UserQuery } from "@branchwell/contract";
import { type SelectQueryBuilder, sql } from "kysely";

import type { Context } from "../platform/context";
import type { Database } from "../platform/database";
import { notFound } from "../platform/errors";
import { branchName, containsText } from "../platform/expressions";
import { byName, fetchPage } from "../platform/paging";
import { inScope } from "../platform/scope";
import type { Tables } from "../platform/tables";

export const selectUsers = (db: Database, now: Date): SelectQueryBuilder<Tables, "users", User> =>
	db.selectFrom("users").select([
		"users.id",
		// This server is its own sign-in service, so the two ids are one.
		"users.id as authId",
		"users.name",
		"users.email",
		"users.phone",
		"users.role",
		"users.branchId",
		branchName<string | null>("users.branchId").as("branchName"),
		"users.active",
		sql<boolean>`password_hash is null or password_expires_at is not null`.as("mustChangePassword"),
		sql<User["invitation"]>`case
			when password_hash is null then 'not_sent'
			when password_expires_at > ${now} then 'sent'
			when password_expires_at is not null then 'expired'
		end`.as("invitation"),
		"users.createdAt",
	]);

export const getUser = ({ db, clock, actor }: Context, id: string): Promise<User> =>
	selectUsers(db, clock.now())
		.where("users.id", "=", id)
		.where(inScope(actor, "users.branchId"))
		.executeTakeFirstOrThrow(() => notFound("User"));

export const listUsers = ({ db, clock, actor }: Context, query: UserQuery): Promise<Page<User>> => {
	const { role, active, q } = query;
	let users = selectUsers(db, clock.now()).where(inScope(actor, "users.branchId", query.branchId));
	if (role) users = users.where("role", "=", role);
	if (active !== undefined) users = users.where("active", "=", active);
	if (q)
		users = users.where((row) => row.or([containsText("users.name", q), containsText("users.email", q)]));
	return fetchPage(users, byName("users"), query);
};
