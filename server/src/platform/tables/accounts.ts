import type { Branch, Role } from "@branchwell/contract";
import type { Generated } from "kysely";

import type { Instant } from "./columns";

export interface AccountTables {
	branches: {
		id: Generated<string>;
		code: string;
		name: string;
		city: string;
		address: string;
		phone: string;
		managerUserId: string | null;
		status: Generated<Branch["status"]>;
		createdAt: Instant;
		updatedAt: Instant;
	};
	branchShares: { branchId: string; fromMonth: string; percent: string };
	users: {
		id: Generated<string>;
		name: string;
		email: string;
		phone: string | null;
		role: Role;
		branchId: string | null;
		active: Generated<boolean>;
		passwordHash: string | null;
		passwordExpiresAt: Instant | null;
		createdAt: Instant;
	};
	sessions: { id: Generated<string>; userId: string; expiresAt: Instant };
	tokenPairs: {
		accessHash: Buffer;
		accessExpiresAt: Instant;
		refreshHash: Buffer;
		sessionId: string;
		used: Generated<boolean>;
	};
	passwordGuesses: { email: string; source: string; count: number; expiresAt: Instant };
	idempotencyKeys: {
		userId: string;
		key: string;
		fingerprint: Buffer;
		reply: string | null;
		createdAt: Instant;
	};
}
