import type { Company, User } from "@branchwell/contract";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { use } from "react";

import { Format } from "../../services/format.service";
import { type State, useAppSelector } from "../store";
import { type SessionKeeper, SessionKeeperContext } from "./session-keeper";

const selectFormat = createSelector(
	[
		(state: State) => state.session.company,
		(state: State) => state.connection.deviceTime + state.session.clockOffset,
	],
	(company, now) => new Format(company, now),
	{ memoize: lruMemoize },
);

export const useFormat = (): Format => useAppSelector(selectFormat);

export const useUser = (): User => useAppSelector((state) => state.session.user);

export const useIsAdmin = (): boolean => useUser().role === "admin";

export const useCompany = (): Company => useAppSelector((state) => state.session.company);

export const useSessionKeeper = (): SessionKeeper => {
	const keeper = use(SessionKeeperContext);
	if (!keeper) throw new Error("The app's root provides the session keeper");
	return keeper;
};
