export interface Choice<Value extends string = string> {
	value: Value;
	label: string;
	detail?: string;
	unread?: number;
}

export interface ChoiceProps<Value extends string> {
	/** Names the whole group. */
	label: string;
	choices: Choice<Value>[];
	value: Value | null | undefined;
	onChange: (value: Value) => void;
}

export const choicesFrom = <Value extends string>(labels: Record<Value, string>): Choice<Value>[] =>
	(Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

const folded = (text: string): string =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036F]/g, "")
		.toLowerCase();

export const matching = <Item extends Choice>(choices: Item[], search: string): Item[] =>
	choices.filter(({ label }) => folded(label).includes(folded(search)));

export const toggled = (chosen: string[], value: string): string[] =>
	chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
