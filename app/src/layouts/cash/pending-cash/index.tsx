import { CASH_GRACE_DAYS, type CashEntry, type Receipt, toCents } from "@branchwell/contract";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";

import { Button } from "../../../components/button.component";
import { nothingMatches, type PromptProps } from "../../../components/load-states.component";
import { ListControls, PagedList } from "../../../components/paged-list.component";
import { Pill } from "../../../components/pill.component";
import { StickyFooter } from "../../../components/screen.component";
import { SearchField } from "../../../components/search-field.component";
import { usePendingCash } from "../../../store/api/cash.api";
import { useFormat, useIsAdmin } from "../../../store/session/session.hooks";
import { ActiveFilters } from "../../common/active-filters";
import type { Filtered } from "../../common/filters.model";
import { TotalCard } from "../../common/total-card";
import { describeEntries, SettleSheet } from "../settle-sheet";
import { CashRowView, toCashRows } from "./extra/cash-rows.component";

const ALL_HANDED_OVER: PromptProps = {
	icon: "cash-outline",
	title: "No cash is pending",
	advice: "Cash appears here when a job is completed with a cash payment.",
};

interface PendingCashListProps extends Filtered {
	/** Whether the search field is open. */
	searching: boolean;
	segments: ReactNode;
	onOpenComplaint: (id: string) => void;
	onSettled: (receipts: Receipt[]) => void;
}

export const PendingCashList = ({
	filters,
	onFilter,
	searching,
	segments,
	onOpenComplaint,
	onSettled,
}: PendingCashListProps): ReactElement => {
	const { branchId, branchName, age } = filters;
	const format = useFormat();
	const isAdmin = useIsAdmin();
	const [search, setSearch] = useState("");
	const cash = usePendingCash({ branchId, old: age && true, q: search || undefined });
	const rows = useMemo(() => toCashRows(cash.items), [cash.items]);

	const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
	const [settling, setSettling] = useState(false);
	const change = (entries: CashEntry[], selected: boolean): void => {
		const next = new Set(ids);
		for (const { complaintId } of entries) next[selected ? "add" : "delete"](complaintId);
		setIds(next);
	};
	// Only what is listed counts as selected, so a filter never hides part of what is being settled.
	const selectedHolders = cash.items
		.map((holder) => ({
			...holder,
			entries: holder.entries.filter(({ complaintId }) => ids.has(complaintId)),
		}))
		.filter(({ entries }) => entries.length > 0);
	const selected = selectedHolders.flatMap(({ entries }) => entries);
	const finish = (receipts: Receipt[]): void => {
		setSettling(false);
		setIds(new Set());
		onSettled(receipts);
	};

	return (
		<>
			<ListControls>
				{segments}
				{searching && <SearchField autoFocus placeholder="Staff member's name" onSearch={setSearch} />}
				<ActiveFilters filters={{ branchId, branchName, age }} onFilter={onFilter} />
			</ListControls>
			<PagedList
				flush
				source={cash}
				items={rows}
				getItemType={({ entry }) => (entry ? "entry" : "holder")}
				renderItem={(row) => (
					<CashRowView row={row} selection={isAdmin ? { ids, change } : undefined} onOpen={onOpenComplaint} />
				)}
				empty={search || branchId || age ? nothingMatches() : ALL_HANDED_OVER}
				header={
					cash.data && (
						<TotalCard label="Not yet handed over" amount={cash.data.total}>
							{toCents(cash.data.oldTotal) > 0n && (
								<Pill
									tone="warning"
									icon="warning"
									label={`${format.money(cash.data.oldTotal)} over ${CASH_GRACE_DAYS} days`}
								/>
							)}
						</TotalCard>
					)
				}
			/>
			{selected.length > 0 && (
				<StickyFooter writes>
					<Button
						writes
						label={`Settle ${describeEntries(selected, format)}`}
						onPress={() => setSettling(true)}
					/>
				</StickyFooter>
			)}
			{settling && (
				<SettleSheet holders={selectedHolders} onSettled={finish} onClose={() => setSettling(false)} />
			)}
		</>
	);
};
