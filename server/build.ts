import { build } from "esbuild";

import manifest from "./package.json";

await build({
	entryPoints: ["src/main.ts"],
	outdir: "dist",
	bundle: true,
	platform: "node",
	format: "esm",
	target: "node20",
	// The contract is TypeScript source, so it is the one dependency that Node cannot load by itself.
	external: Object.keys(manifest.dependencies).filter((name) => name !== "@branchwell/contract"),
});
