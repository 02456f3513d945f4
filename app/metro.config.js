const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

// On two cores, Metro would leave one idle.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// The address is written into the bundle, so one built for another server must not be reused.
config.cacheVersion = apiUrl;

// Metro asks for these once for each bundle, whichever tool started the build.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryPoints, bundle, ...rest) => {
	if (!bundle.dev && bundle.platform !== "web" && !/^https:\/\/[^\s/]+\/?$/.test(apiUrl)) {
		throw new Error(
			"A release build needs the server's HTTPS address: set EXPO_PUBLIC_API_URL=https://your.server",
		);
	}
	return getTransformOptions(entryPoints, bundle, ...rest);
};

module.exports = config;
