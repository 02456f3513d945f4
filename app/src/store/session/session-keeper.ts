import type { Credentials } from "@branchwell/contract";
import { createContext } from "react";

import { requestSignIn } from "../../services/api.service";
import type { AppServices, SavedSignIn } from "../../services/app-services.model";
import { UserStorage } from "../../services/user-storage.service";
import type { SessionState } from "./session.slice";
import { openWorkspace, type Workspace } from "./workspace";

/** Signed in, or signed out and perhaps with a reason to show. */
export type Session =
	{ workspace: Workspace } | { workspace?: undefined; reason?: string; byChoice?: boolean };

/** Signs people in and out. Each sign-in gets a store of its own, so nothing passes from one to the next. */
export class SessionKeeper {
	private session: Session | undefined;
	private readonly listeners = new Set<() => void>();

	constructor(private readonly services: AppServices) {}

	readonly getState = (): Session | undefined => this.session;

	readonly subscribe = (listener: () => void): (() => void) => {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	};

	/** Picks up the sign-in that the device holds, without waiting for the server. */
	async restore(): Promise<void> {
		try {
			const saved = JSON.parse((await this.services.tokenStorage.load()) ?? "null") as SavedSignIn | null;
			const known =
				saved &&
				(await new UserStorage(this.services, saved.userId).readShelf<SessionState>("identity")).current;
			if (known) await this.open(saved, known);
			else this.publish({});
		} catch {
			this.publish({ reason: "Your sign-in could not be read from this device. Sign in again" });
		}
	}

	async signIn(credentials: Credentials): Promise<void> {
		const { user, company, ...tokens } = await requestSignIn(this.services, credentials);
		const saved = { ...tokens, userId: user.id };
		await this.services.tokenStorage.save(JSON.stringify(saved));
		await this.open(saved, { user, company, clockOffset: 0 });
	}

	/** Counted on the device, since another browser tab may have queued some. */
	async countUnsent(): Promise<number> {
		return Object.keys((await this.session?.workspace?.tools.storage.readShelf("outbox")) ?? {}).length;
	}

	/** Clears all that the device holds of the user, whether or not the server can be told. */
	async signOut(): Promise<void> {
		const workspace = this.session?.workspace;
		if (!workspace) return;
		workspace.stop();
		workspace.tools.api.signOut().catch(() => undefined);
		await Promise.all([this.services.tokenStorage.clear(), workspace.tools.storage.clear()]);
		this.publish({ byChoice: true });
	}

	stop(): void {
		this.session?.workspace?.stop();
	}

	private async open(firstSignIn: SavedSignIn, identity: SessionState): Promise<void> {
		const { tokenStorage } = this.services;
		let saved = firstSignIn;
		const workspace = await openWorkspace(this.services, saved, identity, {
			renewed: (tokens) => tokenStorage.save(JSON.stringify((saved = { ...saved, ...tokens }))),
			rightsChanged: (changed) => {
				workspace.stop();
				void this.open(saved, changed);
			},
			// Drafts and queued messages stay, for when the same person signs in again.
			ended: ({ code, message }) => {
				workspace.stop();
				void tokenStorage.clear();
				if (code === "disabled") void workspace.tools.storage.clear("cache");
				this.publish({ reason: message });
			},
		});
		this.publish({ workspace });
	}

	private publish(session: Session): void {
		this.session = session;
		for (const listener of this.listeners) listener();
	}
}

export const SessionKeeperContext = createContext<SessionKeeper | null>(null);
