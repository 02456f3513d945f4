import {
	combineSlices,
	configureStore,
	type EnhancedStore,
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction,
} from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";

import type { ApiClient } from "../services/api.service";
import type { AppServices } from "../services/app-services.model";
import type { ChatSocket } from "../services/chat-socket.service";
import type { UserStorage } from "../services/user-storage.service";
import { serverApi } from "./api/server.api";
import { messagesSlice } from "./chat/messages.slice";
import { outboxSlice } from "./chat/outbox.slice";
import { draftsSlice } from "./forms/drafts.slice";
import { connectionSlice } from "./live/connection.slice";
import { sessionSlice } from "./session/session.slice";

/** What a sign-in's thunks work with. */
export interface Tools extends Pick<AppServices, "createId"> {
	api: ApiClient;
	socket: ChatSocket;
	storage: UserStorage;
}

const reducer = combineSlices(
	serverApi,
	sessionSlice,
	connectionSlice,
	draftsSlice,
	outboxSlice,
	messagesSlice,
);

export type State = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<Result, State, Tools, UnknownAction>;
export type AppDispatch = ThunkDispatch<State, Tools, UnknownAction>;
export type Store = EnhancedStore<State> & { dispatch: AppDispatch };

export const createStore = (tools: Tools, preloadedState: Partial<State>): Store =>
	configureStore({
		reducer,
		preloadedState,
		devTools: false,
		middleware: (defaults) =>
			// Both checks walk the whole cache on every keystroke.
			defaults({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false }).concat(
				serverApi.middleware,
			),
	});

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<State>();
