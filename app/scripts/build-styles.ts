// Processes Eva's mapping ahead of time, which would otherwise take a fifth of the app's start.
import { writeFileSync } from "node:fs";

import { mapping as eva } from "@eva-design/eva";
import { SchemaProcessor } from "@eva-design/processor";
import merge from "lodash.merge";

import ours from "../src/app/mapping.json";

const UNUSED_VARIANT = /\b(success|info|warning|control|alternative|tiny|small)\b/;

const components = Object.fromEntries(
	Object.entries(eva.components).filter(([name]) => name in ours.components),
);
const styles = new SchemaProcessor().process(merge({ ...eva, components }, ours));

writeFileSync(
	"src/app/styles.generated.json",
	JSON.stringify(styles, (key, value: unknown) => (UNUSED_VARIANT.test(key) ? undefined : value)),
);
