import type { Credentials, SignIn, Tokens } from "@branchwell/contract";
import { type AxiosInstance, type AxiosRequestConfig, create, isAxiosError } from "axios";

import type { AppServices } from "./app-services.model";
import { type Problem, toProblem } from "./problem.model";

// Long enough for a weak signal; a write that takes longer is safe to repeat.
const TIMEOUT_MS = 20_000;

export type ApiRequest = Pick<
	AxiosRequestConfig,
	"url" | "method" | "params" | "data" | "headers" | "responseType" | "timeout"
>;

/** The server, as one sign-in reaches it. It can never carry another sign-in's tokens. */
export interface ApiClient {
	request: <Reply>(request: ApiRequest) => Promise<Reply>;
	socketUrl: () => string;
	signOut: () => Promise<unknown>;
}

interface ApiEvents {
	renewed: (tokens: Tokens) => Promise<void>;
	ended: (refusal: Problem) => void;
	answered: (serverTime?: number) => void;
	unreachable: () => void;
}

const createHttp = ({ http }: AppServices): AxiosInstance =>
	// A maintenance page that comes with status 200 must fail, not pass for data.
	create({ timeout: TIMEOUT_MS, responseType: "json", transitional: { silentJSONParsing: false }, ...http });

export const requestSignIn = async (services: AppServices, credentials: Credentials): Promise<SignIn> =>
	(await createHttp(services).post<SignIn>("/auth/login", credentials)).data;

export const createApiClient = (services: AppServices, firstTokens: Tokens, events: ApiEvents): ApiClient => {
	const [http, plainHttp] = [createHttp(services), createHttp(services)];
	let tokens = firstTokens;
	let renewal: Promise<void> | undefined;
	const bearer = (): string => `Bearer ${tokens.accessToken}`;

	const renew = async (): Promise<void> => {
		try {
			const { data } = await plainHttp.post<Tokens>("/auth/refresh", { refreshToken: tokens.refreshToken });
			// Saved before use, because their first use ends the pair that the device still holds.
			await events.renewed(data);
			tokens = data;
		} catch (error) {
			const problem = toProblem(error);
			if (problem.status === 401) events.ended(problem);
			throw error;
		} finally {
			renewal = undefined;
		}
	};

	http.interceptors.request.use((config) => {
		config.headers.Authorization = bearer();
		return config;
	});
	http.interceptors.response.use(undefined, async (error: unknown) => {
		if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
		// A call that was refused late finds the tokens already renewed.
		if (error.config.headers.Authorization === bearer()) await (renewal ??= renew());
		error.config.headers.Authorization = bearer();
		return plainHttp.request(error.config);
	});

	return {
		request: async <Reply>(request: ApiRequest): Promise<Reply> => {
			try {
				const { data, headers } = await http.request<Reply>(request);
				events.answered(Date.parse(String(headers.date)) || undefined);
				return data;
			} catch (error) {
				const problem = toProblem(error);
				if (problem.code === "offline") events.unreachable();
				else if (problem.status) events.answered();
				throw problem;
			}
		},
		socketUrl: () => `${services.http.baseURL.replace(/^http/, "ws")}/ws?token=${tokens.accessToken}`,
		signOut: () => plainHttp.post("/auth/logout", {}, { headers: { Authorization: bearer() } }),
	};
};
