/** A caller of the API. `call` gives status and body; the verbs give the body and fail on a refusal. */
export const apiClient = (getUrl, getToken = async () => undefined) => {
	const send = async (method, path, body?, headers = {}) => {
		const token = await getToken();
		const isJson = body !== undefined && !(body instanceof FormData);
		return fetch(getUrl() + path, {
			method,
			redirect: "manual",
			body: isJson ? JSON.stringify(body) : body,
			headers: {
				...(isJson && { "content-type": "application/json" }),
				...(token && { authorization: `Bearer ${token}` }),
				...headers,
			},
		});
	};
	const call = async (...request) => {
		const response = await send(...request);
		const isJson = response.headers.get("content-type")?.includes("json");
		return { status: response.status, body: await (isJson ? response.json() : response.text()) };
	};
	const verb = (method) => async (path, body?, headers?) => {
		const reply = await call(method, path, body, headers);
		if (reply.status >= 300)
			throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
		return reply.body;
	};
	const get = verb("GET");
	const all = async (path) => {
		const items = [];
		for (let cursor = ""; cursor !== null;) {
			const page = await get(cursor ? `${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}` : path);
			items.push(...page.items);
			cursor = page.nextCursor;
		}
		return items;
	};
	return {
		send,
		call,
		get,
		all,
		post: verb("POST"),
		patch: verb("PATCH"),
		put: verb("PUT"),
		delete: verb("DELETE"),
	};
};

/** Matches a refusal, as in `expect(reply).toMatchObject(refusal(409, "stale_version"))`. */
export const refusal = (status, code, details = {}) => ({ status, body: { code, ...details } });
