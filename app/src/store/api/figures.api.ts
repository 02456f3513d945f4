import {
	type ComplaintDetail,
	type Dashboard,
	isOpen,
	type Page,
	type Performance,
	type PeriodQuery,
	type Revenue,
	type RevenueQuery,
} from "@branchwell/contract";
import { skipToken } from "@reduxjs/toolkit/query";

import { shareCsv } from "../../services/share.service";
import type { Thunk } from "../store";
import { type Copy, type Remote, useRemote } from "./remote.hooks";
import { serverApi } from "./server.api";

const EXPORT_TIMEOUT_MS = 300_000;

const figures = serverApi.injectEndpoints({
	endpoints: (build) => ({
		dashboard: build.query<Dashboard, void>({ query: () => ({ url: "/dashboard" }) }),
		revenue: build.query<Revenue, RevenueQuery>({ query: (params) => ({ url: "/revenue", params }) }),
		performance: build.query<Page<Performance>, PeriodQuery & { ids: string }>({
			query: (params) => ({ url: "/branches/performance", params }),
		}),
	}),
});

export const useDashboard = (): Remote<Dashboard> =>
	useRemote(figures.useDashboardQuery(), ["complaints", "cash", "threads", "branches", "users"]);

export const useSavedJob = (id: string): Copy<ComplaintDetail> =>
	figures.endpoints.dashboard.useQueryState(undefined, {
		selectFromResult: ({ data, fulfilledTimeStamp }) => ({
			currentData: data?.myJobs.find((job) => job.id === id),
			fulfilledTimeStamp,
		}),
	});

/** Shows the user's own change under "My jobs", even if the signal goes before the dashboard is fetched again. */
export const updateSavedJob = (job: ComplaintDetail): Thunk<unknown> =>
	figures.util.updateQueryData("dashboard", undefined, (dashboard) => {
		const place = dashboard.myJobs.findIndex(({ id, version }) => id === job.id && version <= job.version);
		if (place < 0) return;
		dashboard.myJobs.splice(place, 1, ...(isOpen(job.status) ? [job] : []));
		if (!isOpen(job.status)) dashboard.myJobCount -= 1;
	});

export const useRevenue = (query: RevenueQuery): Remote<Revenue> =>
	useRemote(figures.useRevenueQuery(query), ["complaints", "branches"]);

export const usePerformance = (ids: string[], period: PeriodQuery): Remote<Page<Performance>> =>
	useRemote(figures.usePerformanceQuery(ids.length > 0 ? { ...period, ids: ids.join() } : skipToken), [
		"complaints",
	]);

export const exportRevenue =
	(params: Pick<Revenue, "from" | "to"> & { branchId?: string }): Thunk<Promise<void>> =>
	async (_dispatch, _getState, { api }) => {
		// As bytes, because decoding would strip the mark that tells a spreadsheet the text is UTF-8.
		const bytes = await api.request<ArrayBuffer>({
			url: "/revenue/export",
			params,
			responseType: "arraybuffer",
			timeout: EXPORT_TIMEOUT_MS,
		});
		await shareCsv(`revenue-${params.from}-to-${params.to}.csv`, bytes);
	};
