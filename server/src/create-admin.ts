import { text } from "node:stream/consumers";
import { parseArgs } from "node:util";

import { newPasswordSchema, userFieldsSchema } from "@branchwell/contract";
import askPassword from "@inquirer/password";
import * as z from "zod";

import { saveAdmin } from "./auth/first-admin";
import { systemClock } from "./platform/clock";
import { openDatabase } from "./platform/database";
import { migrate } from "./platform/migrations";
import { runCommand } from "./platform/run-command";
import { loadEnvironment, readDatabaseUrl } from "./platform/settings";

const USAGE = 'Usage: npm run admin:create -- --name "Full Name" --email name@example.com';

const checked = <Value>(schema: z.ZodType<Value>, input: unknown, advice: string): Value => {
	const result = schema.safeParse(input);
	if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${advice}`);
	return result.data;
};

const readPassword = async (): Promise<string> =>
	process.stdin.isTTY
		? askPassword({ message: "Password", mask: true })
		: (await text(process.stdin)).replace(/\r?\n$/, "");

runCommand(async () => {
	const { values } = parseArgs({ options: { name: { type: "string" }, email: { type: "string" } } });
	const person = checked(userFieldsSchema.pick({ name: true, email: true }), values, USAGE);
	const db = openDatabase(readDatabaseUrl(loadEnvironment()));
	const password = checked(newPasswordSchema, await readPassword(), "The password was not accepted.");

	await migrate(db);
	await saveAdmin({ db, clock: systemClock }, { ...person, password });
	await db.destroy();
	console.log(`${person.email} can now sign in as an administrator.`);
});
