import type { Company } from "@branchwell/contract";
import { config as loadDotEnv } from "dotenv";
import * as z from "zod";

export interface Settings {
	databaseUrl: string;
	/** The API's address as people reach it, without a trailing slash. */
	publicUrl: string;
	/** Where people sign in with a browser. */
	webAppUrl: string;
	/** Other origins whose pages may call the API. The served web app needs none. */
	allowedOrigins: string[];
	trustedProxies: string[];
	company: Company;
}

interface ProcessSettings extends Settings {
	host: string;
	port: number;
	smtpUrl: string;
	mailFrom: string;
}

const isTimeZone = (timeZone: string): boolean => {
	try {
		new Intl.DateTimeFormat("en", { timeZone });
		// PostgreSQL reads offsets and abbreviations differently from JavaScript.
		return timeZone === "UTC" || timeZone.includes("/");
	} catch {
		return false;
	}
};

const required = z.string("is not set").trim();

const databaseSchema = z.object({
	DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, "must look like postgresql://user:password@host/name"),
});

const serverSchema = databaseSchema
	.extend({
		PUBLIC_URL: required.refine(
			(url) => /^https?:\/\/[^/?#]+\/?$/.test(url) && URL.canParse(url),
			"must be an address without a path, such as https://service.example.com",
		),
		SMTP_URL: required.pipe(z.url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })),
		MAIL_FROM: required.regex(/[^\s@]+@[^\s@]+/, "must hold an email address"),
		COMPANY_NAME: required,
		COMPANY_TIME_ZONE: required.refine(isTimeZone, "must be a zone name such as America/Bogota"),
		COMPANY_CURRENCY: required
			.toUpperCase()
			.refine((code) => Intl.supportedValuesOf("currency").includes(code), "must be a code such as USD"),
		HOST: required.default("127.0.0.1"),
		PORT: required
			.refine((port) => /^\d+$/.test(port) && Number(port) <= 65535, "must be a number up to 65535")
			.default("4000"),
		TRUST_PROXY: required
			.transform((list) => list.split(/\s*,\s*/))
			.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be the proxy's IP address")))
			.default([]),
	})
	.refine((values) => !values.PUBLIC_URL.startsWith("https:") || values.TRUST_PROXY.length > 0, {
		path: ["TRUST_PROXY"],
		message: "must name the proxy's address when PUBLIC_URL is https",
	});

const parse = <Values>(schema: z.ZodType<Values>, environment: NodeJS.ProcessEnv): Values => {
	const filled = Object.entries(environment).filter(([, value]) => value?.trim());
	const result = schema.safeParse(Object.fromEntries(filled));
	if (result.success) return result.data;
	throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join("\n"));
};

/** The process's environment, with `.env` filling in what it lacks. */
export const loadEnvironment = (): NodeJS.ProcessEnv => {
	loadDotEnv({ quiet: true });
	return process.env;
};

export const readDatabaseUrl = (environment: NodeJS.ProcessEnv): string =>
	parse(databaseSchema, environment).DATABASE_URL;

export const readSettings = (environment: NodeJS.ProcessEnv): ProcessSettings => {
	const values = parse(serverSchema, environment);
	const publicUrl = new URL(values.PUBLIC_URL).origin;
	return {
		databaseUrl: values.DATABASE_URL,
		publicUrl,
		webAppUrl: `${publicUrl}/app/`,
		allowedOrigins: [],
		trustedProxies: values.TRUST_PROXY,
		company: {
			name: values.COMPANY_NAME,
			timeZone: values.COMPANY_TIME_ZONE,
			currency: values.COMPANY_CURRENCY,
		},
		host: values.HOST,
		port: Number(values.PORT),
		smtpUrl: values.SMTP_URL,
		mailFrom: values.MAIL_FROM,
	};
};
