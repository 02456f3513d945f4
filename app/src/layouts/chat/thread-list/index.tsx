import type { ThreadType } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { Chips } from "../../../components/chips.component";
import { type Choice, choicesFrom } from "../../../components/choice.model";
import { nothingMatches, type PromptProps } from "../../../components/load-states.component";
import { ListControls, PagedList } from "../../../components/paged-list.component";
import { SearchField } from "../../../components/search-field.component";
import { Segmented } from "../../../components/segmented.component";
import { useThreads, useUnreadThreads } from "../../../store/api/threads.api";
import type { Filtered } from "../../common/filters.model";
import { ThreadCard } from "./extra/thread-card.component";

export interface ThreadFilters {
	type?: ThreadType;
	show?: "open" | "unread" | "resolved";
}

const VIEWS: Record<ThreadType, Choice<NonNullable<ThreadFilters["show"]>>[]> = {
	branch: choicesFrom({ open: "All", unread: "Unread" }),
	support: choicesFrom({ open: "Open", unread: "Unread", resolved: "Resolved" }),
};

const EMPTY: Record<ThreadType | "unread" | "resolved", PromptProps> = {
	branch: {
		icon: "chatbubbles-outline",
		title: "No branch chats yet",
		advice: "Each branch gets its chat when you add it.",
	},
	support: {
		icon: "chatbubbles-outline",
		title: "No open support conversations",
		advice: "Start one with Message customer on a complaint.",
	},
	unread: { icon: "checkmark-done-outline", title: "Nothing unread here" },
	resolved: { icon: "checkmark-done-outline", title: "No resolved conversations yet" },
};

interface ThreadListProps extends Filtered<ThreadFilters> {
	searching: boolean;
	onOpen: (id: string) => void;
}

export const ThreadList = ({
	filters: { type = "branch", show = "open" },
	onFilter,
	searching,
	onOpen,
}: ThreadListProps): ReactElement => {
	const [search, setSearch] = useState("");
	const unread = useUnreadThreads();
	const threads = useThreads({
		type,
		q: search || undefined,
		...(show === "unread" ? { unread: true } : { status: show }),
	});
	const segments: Choice<ThreadType>[] = [
		{ value: "branch", label: "Branches", unread: unread?.branch },
		{ value: "support", label: "Support", unread: unread?.support },
	];
	return (
		<>
			<ListControls>
				<Segmented
					label="Kind of chat"
					choices={segments}
					value={type}
					onChange={(chosen) => onFilter({ type: chosen, show: show === "unread" ? show : undefined })}
				/>
				{searching && (
					<SearchField
						autoFocus
						placeholder={type === "branch" ? "Branch name" : "Customer, number or branch"}
						onSearch={setSearch}
					/>
				)}
				<Chips
					label="Show"
					choices={VIEWS[type]}
					value={show}
					onChange={(chosen) => onFilter({ show: chosen })}
				/>
			</ListControls>
			<PagedList
				key={`${type} ${show}`}
				source={threads}
				items={threads.items}
				renderItem={(thread) => <ThreadCard thread={thread} onOpen={onOpen} />}
				empty={search ? nothingMatches() : EMPTY[show === "open" ? type : show]}
			/>
		</>
	);
};
