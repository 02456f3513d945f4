import { type ReactElement, type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";

import { type Choice, matching } from "./choice.model";
import { FieldButton } from "./field.component";
import type { Bound } from "./form-fields.component";
import { Icon } from "./icon.component";
import { ListRow } from "./list-row.component";
import { type Loadable, WhenLoaded } from "./load-states.component";
import { SearchField } from "./search-field.component";
import { Sheet } from "./sheet.component";
import { Text } from "./text.component";
import { CheckMark } from "./toggles.component";

const SEARCH_FROM = 10;
const MAX_ROWS = 50;

interface ChoiceListProps {
	choices: Choice[];
	/** One value, or a list of them where several may be chosen. */
	chosen: string | null | undefined | string[];
	onChoose: (choice: Choice) => void;
	empty?: string;
	disabled?: boolean;
	/** For choices that were already narrowed by a search of their own. */
	searched?: boolean;
}

export const ChoiceList = ({
	choices,
	chosen,
	onChoose,
	empty,
	disabled,
	searched,
}: ChoiceListProps): ReactElement => {
	const [search, setSearch] = useState("");
	const found = matching(choices, search);
	const several = Array.isArray(chosen);
	return (
		<>
			{!searched && choices.length > SEARCH_FROM && (
				<SearchField placeholder="Find by name" onSearch={setSearch} />
			)}
			<View>
				{found.slice(0, MAX_ROWS).map((choice) => {
					const checked = several ? chosen.includes(choice.value) : (chosen ?? "") === choice.value;
					return (
						<ListRow
							key={choice.value}
							strong
							role={several ? "checkbox" : "radio"}
							aria-checked={checked}
							disabled={disabled}
							title={choice.label}
							detail={choice.detail}
							end={
								several ? (
									<CheckMark checked={checked} />
								) : (
									checked && <Icon name="checkmark-circle" size={22} colour="primary" />
								)
							}
							onPress={() => onChoose(choice)}
						/>
					);
				})}
				{found.length === 0 && (
					<Text colour="hint">{(choices.length === 0 && empty) || "Nothing matches."}</Text>
				)}
				{found.length > MAX_ROWS && (
					<Text kind="caption">Search to find the other {found.length - MAX_ROWS}.</Text>
				)}
			</View>
		</>
	);
};

interface PickerFieldProps {
	label: string;
	/** What is chosen now, in words. */
	value: string | null | undefined;
	placeholder?: string;
	error?: string;
	hint?: string;
	children: (close: () => void) => ReactNode;
}

/** A field that opens a sheet to choose in. */
export const PickerField = ({ children, ...field }: PickerFieldProps): ReactElement => {
	const [open, setOpen] = useState(false);
	const close = (): void => setOpen(false);
	return (
		<>
			<FieldButton {...field} onPress={() => setOpen(true)} />
			{open && (
				<Sheet title={field.label} onClose={close}>
					{children(close)}
				</Sheet>
			)}
		</>
	);
};

interface SelectProps
	extends Pick<PickerFieldProps, "label" | "error" | "hint">, Pick<ChoiceListProps, "empty"> {
	source: Loadable<Choice[]>;
	value: string | null | undefined;
	onChange: (choice: Choice | undefined) => void;
	/** What choosing nothing is called, where that is allowed. */
	none?: string;
}

export const Select = ({ source, value, onChange, none, empty, ...field }: SelectProps): ReactElement => (
	<PickerField
		{...field}
		placeholder={none}
		value={source.data?.find((choice) => choice.value === value)?.label}
	>
		{(close) => (
			<WhenLoaded source={source}>
				{(choices) => (
					<ChoiceList
						choices={none ? [{ value: "", label: none }, ...choices] : choices}
						chosen={value}
						empty={empty}
						onChoose={(choice) => {
							onChange(choice.value ? choice : undefined);
							close();
						}}
					/>
				)}
			</WhenLoaded>
		)}
	</PickerField>
);

interface SelectFieldProps<Values extends FieldValues>
	extends Bound<Values>, Omit<SelectProps, "value" | "onChange"> {
	onChanged?: () => void;
}

export const SelectField = <Values extends FieldValues>({
	control,
	name,
	onChanged,
	...select
}: SelectFieldProps<Values>): ReactElement => {
	const {
		field: { value, onChange },
		fieldState,
	} = useController({ control, name });
	const change = (choice: Choice | undefined): void => {
		if (choice?.value === value) return;
		onChange(choice?.value ?? null);
		onChanged?.();
	};
	return <Select {...select} value={value} error={fieldState.error?.message} onChange={change} />;
};
