import type {
	Filters,
	Identity,
	NewUser,
	Page,
	PasswordChange,
	User,
	UserEdit,
	UserProfile,
	UserQuery,
} from "@branchwell/contract";

import { identityConfirmed } from "../session/session.slice";
import { type Remote, type RemoteList, useRemote, useRemoteList, writeHook } from "./remote.hooks";
import { paged, serverApi, type Write, write, type WriteTo } from "./server.api";
import { showReply } from "./show-reply";

const reads = serverApi.injectEndpoints({
	endpoints: (build) => ({
		users: build.infiniteQuery<Page<User>, Filters<UserQuery>, string>(paged("/users")),
		profile: build.query<UserProfile, string>({ query: (id) => ({ url: `/users/${id}` }) }),
	}),
});

const writes = serverApi.injectEndpoints({
	endpoints: (build) => ({
		addUser: build.mutation<User, Write<NewUser>>({
			query: (input) => write("POST", "/users", input, ["users"]),
		}),
		editUser: build.mutation<UserProfile, WriteTo<UserEdit>>({
			query: (input) => write("PATCH", `/users/${input.id}`, input, ["users"]),
			onQueryStarted: showReply((value: UserProfile) =>
				reads.util.upsertQueryEntries([{ endpointName: "profile", arg: value.id, value }]),
			),
		}),
		sendPassword: build.mutation<User, string>({
			query: (id) => write("POST", `/users/${id}/invite`, { body: {} }, ["users"]),
		}),
		changePassword: build.mutation<Identity, PasswordChange>({
			query: (body) => write("POST", "/auth/change-password", { body }, []),
			onQueryStarted: showReply(identityConfirmed),
		}),
	}),
});

export const useUsers = (filters: Filters<UserQuery>): RemoteList<Page<User>> =>
	useRemoteList(reads.useUsersInfiniteQuery(filters), ["users"]);

export const useProfile = (id: string): Remote<UserProfile> =>
	useRemote(reads.useProfileQuery(id), ["users", "complaints"]);

export const useAddUser = writeHook(writes.useAddUserMutation);
export const useEditUser = writeHook(writes.useEditUserMutation);
export const useSendPassword = writeHook(writes.useSendPasswordMutation);
export const useChangePassword = writeHook(writes.useChangePasswordMutation);
