const SHIPPED_UNCOMPILED =
	"react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@ui-kitten|@shopify|@gorhom|@reduxjs|immer|react-redux|uuid";

module.exports = {
	testTimeout: 120_000,
	maxWorkers: 2,
	projects: ["ios", "android"].map((platform) => ({
		preset: `jest-expo/${platform}`,
		roots: ["<rootDir>/test"],
		setupFilesAfterEnv: ["<rootDir>/test/native-mocks.ts"],
		transformIgnorePatterns: [
			`/node_modules/(?!${SHIPPED_UNCOMPILED})`,
			"/node_modules/@react-native/babel-preset/",
		],
	})),
};
