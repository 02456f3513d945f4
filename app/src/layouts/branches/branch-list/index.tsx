import type { Branch } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { Avatar } from "../../../components/avatar.component";
import { FloatingButton } from "../../../components/button.component";
import { Card } from "../../../components/card.component";
import { ChipStrip } from "../../../components/chips.component";
import { nothingMatches, type PromptProps } from "../../../components/load-states.component";
import { ListControls, PagedList } from "../../../components/paged-list.component";
import { Pill } from "../../../components/pill.component";
import { SearchField } from "../../../components/search-field.component";
import { Row, Stack } from "../../../components/stack.component";
import { Text } from "../../../components/text.component";
import { useBranches, useCities } from "../../../store/api/branches.api";
import { useFormat } from "../../../store/session/session.hooks";

const BranchCard = ({ branch, onPress }: { branch: Branch; onPress: () => void }): ReactElement => (
	<Card onPress={onPress}>
		<Row>
			<Avatar name={branch.name} />
			<Stack grow>
				<Row>
					<Text grow kind="heading" numberOfLines={1}>
						{branch.name}
					</Text>
					{branch.status === "active" ? (
						<Pill tone="primary" label={`${branch.openComplaints} open`} />
					) : (
						<Pill tone="neutral" label="Inactive" />
					)}
				</Row>
				<Row spread wrap>
					<Text kind="caption" numberOfLines={1}>
						{branch.city}
					</Text>
					<Text kind="caption">
						<Text kind="label">{useFormat().money(branch.revenueThisMonth)}</Text> this month
					</Text>
				</Row>
			</Stack>
		</Row>
	</Card>
);

const NO_BRANCHES: PromptProps = {
	icon: "business-outline",
	title: "No branches yet – add the first one",
	advice: "Tap New to begin.",
};

export const BranchList = ({
	onOpen,
	onNew,
}: {
	onOpen: (id: string) => void;
	onNew: () => void;
}): ReactElement => {
	const [search, setSearch] = useState("");
	const [city, setCity] = useState("");
	const cities = useCities().data ?? [];
	const branches = useBranches({ q: search || undefined, city: city || undefined });
	const cityChoices = ["", ...cities].map((name) => ({ value: name, label: name || "All cities" }));
	return (
		<>
			<ListControls>
				<SearchField placeholder="Name, code or city" onSearch={setSearch} />
				{cities.length > 0 && (
					<ChipStrip label="City" choices={cityChoices} value={city} onChange={setCity} />
				)}
			</ListControls>
			<PagedList
				source={branches}
				items={branches.items}
				renderItem={(branch) => <BranchCard branch={branch} onPress={() => onOpen(branch.id)} />}
				empty={search || city ? nothingMatches() : NO_BRANCHES}
			/>
			<FloatingButton label="New" onPress={onNew} />
		</>
	);
};
