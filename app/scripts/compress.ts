// Compresses the built web app once, so that the server sends it small without working per request.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { brotliCompressSync, gzipSync } from "node:zlib";

const ROOT = "dist/web";

for (const name of readdirSync(ROOT, { recursive: true, encoding: "utf8" })) {
	if (!/\.(js|ttf)$/.test(name)) continue;
	const bytes = readFileSync(`${ROOT}/${name}`);
	writeFileSync(`${ROOT}/${name}.gz`, gzipSync(bytes, { level: 9 }));
	writeFileSync(`${ROOT}/${name}.br`, brotliCompressSync(bytes));
}
