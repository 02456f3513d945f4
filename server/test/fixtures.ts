import { onTestFinished } from "vitest";

import { startCompany } from "../../test/support/company";
import { withStaff } from "../../test/support/records";

export { apiClient, refusal } from "../../test/support/api";
export { DAY, HOUR } from "../../test/support/company";
export { BRANCH, CUSTOMER, FIRST_ADMIN, PASSWORD, temporaryPasswordIn } from "../../test/support/records";
export { openSocket } from "../../test/support/socket";

export const emptyCompany = async (options?) => {
	const company = await startCompany(options);
	onTestFinished(company.stop);
	return company;
};

export const staffedCompany = async (options?) => withStaff(await emptyCompany(options));

export const idsOf = (records) => records.map(({ id }) => id);

export const statusesOf = (replies) => replies.map(({ status }) => status).sort();

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
