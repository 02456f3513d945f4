import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import importSort from "eslint-plugin-simple-import-sort";
import typescript from "typescript-eslint";

const SOURCE = ["{app,contract,server}/src/**/*.{ts,tsx}"];
const TOOLING = ["{dev,bench,app/scripts}/**/*.ts"];

/** What each layer of the app may import besides itself. */
const LAYERS = {
	app: ["navigation", "components", "store", "services"],
	navigation: ["scenes", "layouts", "components", "store"],
	scenes: ["layouts", "components", "store"],
	layouts: ["components", "store", "services"],
	components: [],
	store: ["services"],
	services: [],
};

const restrictImports = (...patterns) => ({
	"@typescript-eslint/no-restricted-imports": [
		"error",
		{
			paths: [
				{
					name: "@ui-kitten/components",
					importNames: [
						"Select",
						"Datepicker",
						"Popover",
						"Modal",
						"Tooltip",
						"OverflowMenu",
						"Autocomplete",
						"MenuGroup",
					],
					message: "UI Kitten's overlays fail in a browser. Use a bottom sheet.",
				},
			],
			patterns: [
				{ regex: "^(\\.\\./)+(dev|test|bench)/", message: "The product must work with the tooling deleted." },
				{ regex: "\\.web$", message: "Leave out .web: the bundler picks the form for each platform." },
				...patterns,
			],
		},
	],
});

export default defineConfig(
	globalIgnores(["**/dist", "**/.expo", "test-results"]),
	{ files: ["app/**"], extends: [expo], rules: { "import/namespace": "off", "import/no-unresolved": "off" } },
	typescript.configs.recommended,
	{ plugins: { "import-sort": importSort }, rules: { "import-sort/imports": "error", eqeqeq: "error" } },
	{ files: ["app/*.config.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
	{
		files: [...SOURCE, ...TOOLING],
		rules: {
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			"@typescript-eslint/consistent-type-imports": "error",
			"@typescript-eslint/no-non-null-assertion": "error",
		},
	},
	{ files: SOURCE, rules: restrictImports() },
	Object.entries(LAYERS).map(([layer, allowed]) => ({
		files: [`app/src/${layer}/**/*.{ts,tsx}`],
		rules: restrictImports(
			...Object.keys(LAYERS)
				.filter((other) => other !== layer && !allowed.includes(other))
				.map((other) => ({
					regex: `^(\\.\\./)+${other}/`,
					message: "Imports run one way: navigation, scenes, layouts, store, services.",
					// A scene needs the types of its route's parameters.
					allowTypeImports: layer === "scenes" && other === "navigation",
				})),
		),
	})),
);
