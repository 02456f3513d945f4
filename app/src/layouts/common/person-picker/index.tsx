import type { Filters, UserQuery } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import type { Choice } from "../../../components/choice.model";
import { WhenLoaded } from "../../../components/load-states.component";
import { ChoiceList, PickerField } from "../../../components/picker-sheet.component";
import { SearchField } from "../../../components/search-field.component";
import { Text } from "../../../components/text.component";
import { useUsers } from "../../../store/api/users.api";
import { useIsAdmin, useUser } from "../../../store/session/session.hooks";
import { useStaffChoices } from "../choices.hooks";

interface PeopleProps {
	among: Filters<UserQuery>;
	chosen: string | null | undefined;
	none: string;
	onChoose: (choice: Choice) => void;
}

const AnyUser = ({ among, none, ...list }: PeopleProps): ReactElement => {
	const [search, setSearch] = useState("");
	const users = useUsers({ ...among, q: search || undefined });
	const people = users.items.map(({ id, name, branchName, active }) => ({
		value: id,
		label: name,
		detail: `${branchName ?? "Head office"}${active ? "" : " · Disabled"}`,
	}));
	return (
		<>
			<SearchField placeholder="Find by name" onSearch={setSearch} />
			<WhenLoaded source={users}>
				{() => (
					<ChoiceList
						{...list}
						searched
						choices={search ? people : [{ value: "", label: none }, ...people]}
					/>
				)}
			</WhenLoaded>
			{users.hasMore && <Text kind="caption">Search to find the others.</Text>}
		</>
	);
};

const Colleague = ({ none, chosen, onChoose }: PeopleProps): ReactElement => (
	<WhenLoaded source={useStaffChoices(useUser().branchId)}>
		{(people) => (
			<ChoiceList chosen={chosen} onChoose={onChoose} choices={[{ value: "", label: none }, ...people]} />
		)}
	</WhenLoaded>
);

interface PersonPickerProps extends Omit<PeopleProps, "onChoose"> {
	label: string;
	chosenName: string | null | undefined;
	error?: string;
	onChange: (choice: Choice | undefined) => void;
}

/** Admins search the whole company on the server; staff choose among their colleagues. */
export const PersonPicker = ({
	label,
	chosenName,
	error,
	onChange,
	...people
}: PersonPickerProps): ReactElement => {
	const People = useIsAdmin() ? AnyUser : Colleague;
	return (
		<PickerField label={label} value={chosenName} placeholder={people.none} error={error}>
			{(close) => (
				<People
					{...people}
					onChoose={(choice) => {
						onChange(choice.value ? choice : undefined);
						close();
					}}
				/>
			)}
		</PickerField>
	);
};
