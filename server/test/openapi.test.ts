import { resolve } from "node:path";

import { expect, test } from "vitest";

import { describeRoutes } from "../../dev/openapi";
import { emptyCompany } from "./fixtures";

test("docs/openapi.json describes the routes as they are; `npm run docs:api` rewrites it", async () => {
	const document = await describeRoutes((await emptyCompany()).routes);
	await expect(`${JSON.stringify(document, null, "\t")}\n`).toMatchFileSnapshot(resolve("docs/openapi.json"));
});
