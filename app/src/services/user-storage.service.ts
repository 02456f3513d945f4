import type { AppServices } from "./app-services.model";

const FORMAT_VERSION = 1;

/** Each draft and queued message has a key of its own, so that no other write can overwrite it. */
type Shelf = "identity" | "cache" | "draft" | "outbox";

/** What the device keeps for one user of one server. */
export class UserStorage {
	private readonly prefix: string;

	constructor(
		private readonly services: Pick<AppServices, "deviceStorage" | "http">,
		userId: string,
	) {
		this.prefix = `branchwell/${FORMAT_VERSION}/${services.http.baseURL}/${userId}/`;
	}

	async readShelf<Value>(shelf: Shelf): Promise<Record<string, Value>> {
		const start = this.keyOf(shelf, "");
		const entries = await this.services.deviceStorage.multiGet(await this.keysFrom(start));
		return Object.fromEntries(
			entries.flatMap(([key, json]) => (json ? [[key.slice(start.length), JSON.parse(json) as Value]] : [])),
		);
	}

	/** On a full device, the cache gives way to what the user has written. */
	async write(shelf: Shelf, name: string, value: unknown): Promise<void> {
		const put = (): Promise<void> =>
			this.services.deviceStorage.setItem(this.keyOf(shelf, name), JSON.stringify(value));
		await put().catch(() => this.clear("cache").then(put));
	}

	remove(shelf: Shelf, name: string): Promise<void> {
		return this.services.deviceStorage.multiRemove([this.keyOf(shelf, name)]);
	}

	async clear(shelf?: Shelf): Promise<void> {
		await this.services.deviceStorage.multiRemove(
			await this.keysFrom(shelf ? this.keyOf(shelf, "") : this.prefix),
		);
	}

	private keyOf(shelf: Shelf, name: string): string {
		return `${this.prefix}${shelf}/${name}`;
	}

	private async keysFrom(start: string): Promise<string[]> {
		return (await this.services.deviceStorage.getAllKeys()).filter((key) => key.startsWith(start));
	}
}
