import type { Instant } from "./columns";

export interface CustomerTables {
	customerLinks: { tokenHash: Buffer; threadId: string; createdAt: Instant };
}
