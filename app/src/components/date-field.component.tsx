import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { Button } from "./button.component";
import type { DateFieldProps } from "./date-field.model";
import { FieldButton } from "./field.component";
import { useColours } from "./look";
import { Sheet } from "./sheet.component";

const LABEL = new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "short", year: "numeric" });

// The pickers work in the phone's zone, so a date goes in and comes out by the phone's calendar.
const toCalendarDate = (date: Date): string =>
	[date.getFullYear(), date.getMonth() + 1, date.getDate()]
		.map((part) => String(part).padStart(2, "0"))
		.join("-");

export const DateField = ({ label, value, onChange }: DateFieldProps): ReactElement => {
	const accentColor = useColours()("primary");
	const [sheetOpen, setSheetOpen] = useState(false);
	const picker = {
		mode: "date",
		value: new Date(`${value}T12:00:00`),
		onValueChange: (_event: unknown, date: Date): void => onChange(toCalendarDate(date)),
	} as const;
	const open = (): void =>
		Platform.OS === "android" ? DateTimePickerAndroid.open(picker) : setSheetOpen(true);

	return (
		<>
			<FieldButton label={label} value={LABEL.format(picker.value)} icon="calendar-outline" onPress={open} />
			{sheetOpen && (
				<Sheet title={label} onClose={() => setSheetOpen(false)}>
					<DateTimePicker {...picker} display="inline" accentColor={accentColor} />
					<Button label="Use this date" onPress={() => setSheetOpen(false)} />
				</Sheet>
			)}
		</>
	);
};
