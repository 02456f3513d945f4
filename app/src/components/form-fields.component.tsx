import { tidyPhone } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./button.component";
import { Chips } from "./chips.component";
import type { Choice } from "./choice.model";
import { Field, FieldNotes, type FieldProps } from "./field.component";
import { ListRow } from "./list-row.component";
import { Segmented } from "./segmented.component";
import { Text } from "./text.component";
import { Switch } from "./toggles.component";

const MAX_SEGMENTS = 3;

export interface Bound<Values extends FieldValues> {
	control: Control<Values>;
	name: Path<Values>;
}

interface TextFieldProps<Values extends FieldValues> extends Bound<Values>, FieldProps {
	tidy?: (typed: string) => string;
	/** Show a counter. Longer text is not cut off, only refused on saving. */
	limit?: number;
}

export const TextField = <Values extends FieldValues>({
	control,
	name,
	tidy,
	limit,
	...props
}: TextFieldProps<Values>): ReactElement => {
	const {
		field: { ref, value, onChange },
		fieldState,
		formState: { isSubmitting },
	} = useController({ control, name });
	const text: string = value;
	return (
		<Field
			ref={ref}
			value={text}
			// What is being saved holds still, or the rest would vanish when the form closes.
			onChangeText={(typed) => isSubmitting || onChange(tidy ? tidy(typed) : typed)}
			error={fieldState.error?.message}
			counter={limit ? `${text.length}/${limit}` : undefined}
			autoComplete="off"
			{...props}
		/>
	);
};

export const PhoneField = <Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement => (
	<TextField inputMode="tel" tidy={tidyPhone} {...props} />
);

export const EmailField = <Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement => (
	<TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />
);

export const PasswordField = <Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement => {
	const [shown, setShown] = useState(false);
	const toggle = (
		<IconButton
			icon={shown ? "eye-off-outline" : "eye-outline"}
			label={`${shown ? "Hide" : "Show"} ${props.label.toLowerCase()}`}
			style={styles.reveal}
			onPress={() => setShown(!shown)}
		/>
	);
	return (
		<TextField secureTextEntry={!shown} autoCapitalize="none" autoCorrect={false} end={toggle} {...props} />
	);
};

interface ChoiceFieldProps<Values extends FieldValues> extends Bound<Values> {
	label: string;
	choices: Choice[];
	hint?: string;
}

/** A few choices, all in view. */
export const ChoiceField = <Values extends FieldValues>({
	control,
	name,
	hint,
	...group
}: ChoiceFieldProps<Values>): ReactElement => {
	const {
		field: { value, onChange },
		fieldState,
	} = useController({ control, name });
	return (
		<View>
			{group.choices.length > MAX_SEGMENTS ? (
				<>
					<Text aria-hidden kind="label" colour="hint" style={styles.groupLabel}>
						{group.label}
					</Text>
					<Chips {...group} value={value} onChange={onChange} />
				</>
			) : (
				<Segmented {...group} value={value} onChange={onChange} />
			)}
			<FieldNotes error={fieldState.error?.message} hint={hint} />
		</View>
	);
};

export const SwitchField = <Values extends FieldValues>({
	control,
	name,
	label,
	hint,
}: Omit<ChoiceFieldProps<Values>, "choices">): ReactElement => {
	const { value, onChange } = useController({ control, name }).field;
	return (
		<ListRow
			strong
			title={label}
			detail={hint}
			end={<Switch label={label} checked={value} onChange={onChange} />}
		/>
	);
};

const styles = StyleSheet.create({
	reveal: { marginRight: -12 },
	groupLabel: { paddingHorizontal: 4 },
});
