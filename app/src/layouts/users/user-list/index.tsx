import type { Role, User } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "../../../components/avatar.component";
import { FloatingButton } from "../../../components/button.component";
import { RowsCard } from "../../../components/card.component";
import { Chips } from "../../../components/chips.component";
import { choicesFrom } from "../../../components/choice.model";
import { nothingMatches, type PromptProps } from "../../../components/load-states.component";
import { GAP } from "../../../components/look";
import { ListControls, PagedList } from "../../../components/paged-list.component";
import { Pill } from "../../../components/pill.component";
import { SearchField } from "../../../components/search-field.component";
import { Row, Stack } from "../../../components/stack.component";
import { Text } from "../../../components/text.component";
import { Touchable } from "../../../components/touchable.component";
import { useUsers } from "../../../store/api/users.api";
import { ActiveFilters } from "../../common/active-filters";
import type { Filtered } from "../../common/filters.model";
import { ActiveSwitch } from "../active-switch";
import { placeOf } from "../contact-card";
import { INVITATION_STATES } from "../invitation-states";

const ROLE_CHOICES = choicesFrom({ all: "Everyone", admin: "Admins", staff: "Staff" });

interface UserLinks {
	onOpen: (id: string) => void;
	onOpenJobs: (user: User) => void;
}

const UserCard = ({ user, onOpen, onOpenJobs }: UserLinks & { user: User }): ReactElement => (
	<RowsCard>
		<Row>
			<Touchable style={styles.person} onPress={() => onOpen(user.id)}>
				<Avatar name={user.name} />
				<Stack grow gap={1}>
					<Text kind="heading" numberOfLines={1}>
						{user.name}
					</Text>
					<Text kind="caption" numberOfLines={1}>
						{placeOf(user)}
					</Text>
					<Row>
						{user.active ? (
							user.invitation && <Pill {...INVITATION_STATES[user.invitation]} />
						) : (
							<Pill tone="neutral" label="Disabled" />
						)}
					</Row>
				</Stack>
			</Touchable>
			<ActiveSwitch user={user} onOpenJobs={onOpenJobs} />
		</Row>
	</RowsCard>
);

export const UserList = ({
	filters,
	onFilter,
	onNew,
	...links
}: Filtered & UserLinks & { onNew: () => void }): ReactElement => {
	const [search, setSearch] = useState("");
	const [role, setRole] = useState<Role | "all">("all");
	const users = useUsers({
		role: role === "all" ? undefined : role,
		branchId: filters.branchId,
		q: search || undefined,
	});
	const noStaff: PromptProps = {
		icon: "people-outline",
		title: "No staff yet – add the first one",
		advice: "They get an invitation by mail.",
	};
	return (
		<>
			<ListControls>
				<SearchField placeholder="Name or email" onSearch={setSearch} />
				<Chips label="Role" choices={ROLE_CHOICES} value={role} onChange={setRole} />
				<ActiveFilters filters={filters} onFilter={onFilter} />
			</ListControls>
			<PagedList
				source={users}
				items={users.items}
				renderItem={(user) => <UserCard user={user} {...links} />}
				empty={search || filters.branchId ? nothingMatches() : noStaff}
			/>
			<FloatingButton label="Add user" onPress={onNew} />
		</>
	);
};

const styles = StyleSheet.create({
	person: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: 12 },
});
