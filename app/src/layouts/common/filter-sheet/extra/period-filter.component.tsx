import type { PeriodName } from "@branchwell/contract";
import type { ReactElement } from "react";

import { Chips } from "../../../../components/chips.component";
import { type Choice, choicesFrom } from "../../../../components/choice.model";
import { DateField } from "../../../../components/date-field.component";
import { Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useFormat } from "../../../../store/session/session.hooks";
import { type Filtered, PERIOD_LABELS, periodOf, withPeriod } from "../../filters.model";

type Option = PeriodName | "any" | "custom";

interface PeriodFilterProps extends Filtered {
	label: string;
	/** What applies when nothing is chosen. Without one, that is any time. */
	fallback?: PeriodName;
}

export const PeriodFilter = ({ label, fallback, filters, onFilter }: PeriodFilterProps): ReactElement => {
	const { today } = useFormat();
	const { period, from, to } = periodOf(filters, fallback);
	const choices: Choice<Option>[] = [
		...(fallback ? [] : [{ value: "any" as const, label: "Any time" }]),
		...choicesFrom(PERIOD_LABELS),
		{ value: "custom", label: "Custom" },
	];
	const choose = (option: Option): void => {
		if (option === "custom")
			onFilter({ period: undefined, from: from ?? `${today.slice(0, 8)}01`, to: to ?? today });
		else onFilter(withPeriod(option === "any" ? undefined : option));
	};
	return (
		<Stack gap={2}>
			<Text aria-hidden kind="label" colour="hint">
				{label}
			</Text>
			<Chips label={label} choices={choices} value={from ? "custom" : (period ?? "any")} onChange={choose} />
			{from && to ? (
				// Moving one end past the other takes the other along, so the range is always valid.
				<Stack gap={12}>
					<DateField
						label="First day"
						value={from}
						onChange={(day) => onFilter({ from: day, to: day > to ? day : to })}
					/>
					<DateField
						label="Last day"
						value={to}
						onChange={(day) => onFilter({ to: day, from: day < from ? day : from })}
					/>
				</Stack>
			) : null}
		</Stack>
	);
};
