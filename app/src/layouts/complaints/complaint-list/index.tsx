import type { ComplaintPage } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { FloatingButton } from "../../../components/button.component";
import { ChipStrip } from "../../../components/chips.component";
import { nothingMatches, type PromptProps } from "../../../components/load-states.component";
import { ListControls, PagedList } from "../../../components/paged-list.component";
import { SearchField } from "../../../components/search-field.component";
import { useComplaints } from "../../../store/api/complaints.api";
import type { RemoteList } from "../../../store/api/remote.hooks";
import { useUser } from "../../../store/session/session.hooks";
import { ActiveFilters } from "../../common/active-filters";
import { type Filtered, NO_FILTERS, withPerson } from "../../common/filters.model";
import { ComplaintCard } from "../complaint-card";
import {
	type ComplaintFilters,
	complaintQueryOf,
	type ComplaintView,
	viewChoices,
	viewSummary,
} from "./extra/complaint-views";

export type { ComplaintFilters };

interface ComplaintSearch extends Filtered<ComplaintFilters> {
	complaints: RemoteList<ComplaintPage>;
	view: ComplaintView;
	summary: string;
	search: string;
	onSearch: (text: string) => void;
}

/** The list's state, which its scene also needs for the top bar. */
export const useComplaintSearch = ({ filters, onFilter }: Filtered<ComplaintFilters>): ComplaintSearch => {
	const [search, onSearch] = useState("");
	// Someone who searches is looking for one complaint, whatever its status, until they pick a view.
	const view = filters.view ?? (search ? "all" : "open");
	const complaints = useComplaints({ ...complaintQueryOf(view, filters, useUser()), q: search || undefined });
	// "Mine" and a chosen assignee would contradict each other, so the later choice replaces the other.
	const filter = (change: ComplaintFilters): void =>
		onFilter({
			...change,
			...(change.view === "mine" && withPerson()),
			...(change.personId && view === "mine" && { view: "open" }),
		});
	return {
		filters,
		onFilter: filter,
		complaints,
		view,
		summary: viewSummary(view, complaints.data?.total),
		search,
		onSearch,
	};
};

const emptyPrompt = (
	{ filters: { view, ...others }, onFilter, search }: ComplaintSearch,
	isAdmin: boolean,
): PromptProps => {
	const narrowed = Object.values(others).some(Boolean) || (view && view !== "open" && view !== "all");
	if (narrowed) return nothingMatches(() => onFilter({ ...NO_FILTERS, view: undefined }));
	if (search) return nothingMatches();
	return {
		icon: "construct-outline",
		title: view === "all" ? "No complaints yet" : "No open complaints",
		advice: isAdmin
			? "Tap New when a customer calls or walks in."
			: "New jobs for your branch will appear here.",
	};
};

interface ComplaintListProps {
	list: ComplaintSearch;
	onOpen: (id: string) => void;
	onNew: () => void;
}

export const ComplaintList = ({ list, onOpen, onNew }: ComplaintListProps): ReactElement => {
	const { complaints, filters, onFilter } = list;
	const user = useUser();
	const isAdmin = user.role === "admin";
	return (
		<>
			<ListControls>
				<SearchField placeholder="Name, phone or number" onSearch={list.onSearch} />
				<ChipStrip
					label="Status"
					choices={viewChoices(user)}
					value={list.view}
					onChange={(view) => onFilter({ view })}
				/>
				<ActiveFilters filters={filters} onFilter={onFilter} />
			</ListControls>
			<PagedList
				key={JSON.stringify([filters, list.search])}
				source={complaints}
				items={complaints.items}
				renderItem={(complaint) => <ComplaintCard complaint={complaint} onOpen={onOpen} />}
				empty={emptyPrompt(list, isAdmin)}
			/>
			{isAdmin && <FloatingButton label="New" onPress={onNew} />}
		</>
	);
};
