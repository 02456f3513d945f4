import type { Credentials, ErrorReply, Page, Tokens } from "@branchwell/contract";
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

import { SAMPLE_COMPANY } from "../sample/cast";
import {
	ADMIN,
	BRANCH,
	COMPLAINT,
	DASHBOARD,
	NOW,
	PENDING_CASH,
	RECEIPT,
	REVENUE,
	SLIDE,
	STAFF,
	THREAD,
} from "./records";

type Answer = [status: number, body: unknown];

const page = <Item>(...items: Item[]): Page<Item> => ({ items, nextCursor: null });

const refusal = (status: number, code: string, message: string): Answer => [
	status,
	{ code, message } satisfies ErrorReply,
];

const REPLIES: Record<string, unknown> = {
	"POST /auth/logout": {},
	"GET /branches": page(BRANCH),
	"GET /branches/cities": page(BRANCH.city),
	[`GET /branches/${BRANCH.id}/assignees`]: page({ id: STAFF.id, name: STAFF.name, openJobs: 1 }),
	"GET /complaints": page(COMPLAINT),
	[`GET /complaints/${COMPLAINT.id}`]: COMPLAINT,
	[`POST /complaints/${COMPLAINT.id}/transition`]: COMPLAINT,
	"GET /users": page(ADMIN, STAFF),
	"GET /threads": page(THREAD),
	"GET /threads/unread": DASHBOARD.unreadByType,
	[`GET /threads/${THREAD.id}`]: THREAD,
	[`GET /threads/${THREAD.id}/messages`]: page(),
	"GET /onboarding-slides": page(SLIDE),
	"POST /uploads": { url: "https://stand-in.example/uploads/image" },
	"GET /dashboard": DASHBOARD,
	"GET /revenue": REVENUE,
	"GET /revenue/export": Uint8Array.of(0xef, 0xbb, 0xbf).buffer,
	"GET /pending-cash": PENDING_CASH,
	"POST /pending-cash/settle": page(RECEIPT),
	[`GET /pending-cash/settlements/${RECEIPT.id}`]: RECEIPT,
};

/** The API in memory, for component tests. It answers from fixed records, and has none of the server's rules. */
export class MemoryApi {
	readonly calls: { route: string; request: InternalAxiosRequestConfig }[] = [];
	/** Routes, such as "GET /dashboard", that answer 503. */
	readonly failing = new Set<string>();
	refusesRefresh = false;
	private user = ADMIN;
	private generation = 0;
	private delay: Promise<void> | undefined;

	/** Answers nothing until the function that it gives is called. */
	answerSlowly(): () => void {
		let release = (): void => undefined;
		this.delay = new Promise((resolve) => (release = resolve));
		return release;
	}

	/** Calls answer 401 until the token is renewed. */
	expireToken(): void {
		this.generation += 1;
	}

	readonly adapter: AxiosAdapter = async (request) => {
		const route = `${request.method?.toUpperCase()} ${request.url}`;
		this.calls.push({ route, request });
		await this.delay;
		const [status, data] = this.answer(route, request);
		const response = { status, data, statusText: "", headers: { date: NOW }, config: request };
		if (status >= 400) throw new AxiosError(route, undefined, request, undefined, response);
		return response;
	};

	private answer(route: string, request: InternalAxiosRequestConfig<string>): Answer {
		if (this.failing.has(route)) return refusal(503, "unavailable", "The server cannot reach its database");
		const tokens: Tokens = { accessToken: `access-${this.generation}`, refreshToken: "refresh" };
		const ended = refusal(401, "not_signed_in", "Your sign-in has ended");
		if (route === "POST /auth/refresh") return this.refusesRefresh ? ended : [200, tokens];
		if (route === "POST /auth/login") {
			const user = [ADMIN, STAFF].find(
				({ email }) => email === (JSON.parse(request.data ?? "") as Credentials).email,
			);
			if (!user) return refusal(401, "invalid_credentials", "Incorrect email or password");
			this.user = user;
			return [200, { ...tokens, user, company: SAMPLE_COMPANY }];
		}
		if (request.headers.Authorization !== `Bearer ${tokens.accessToken}`) return ended;
		if (route in REPLIES) return [200, REPLIES[route]];
		return route.includes("/auth/")
			? [200, { user: this.user, company: SAMPLE_COMPANY }]
			: refusal(404, "not_found", "Address not found");
	}
}
