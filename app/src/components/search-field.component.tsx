import { LIMITS } from "@branchwell/contract";
import { Input, StyleService, useStyleSheet } from "@ui-kitten/components";
import debounce from "lodash.debounce";
import { type ReactElement, useEffect, useMemo, useState } from "react";

import { Accessory } from "./accessory.component";
import { IconButton } from "./button.component";
import { NO_FOCUS_RING } from "./field.component";
import { Icon } from "./icon.component";

const TYPING_PAUSE_MS = 250;

interface SearchFieldProps {
	placeholder: string;
	/** Must not change between renders, as a state setter does not. */
	onSearch: (text: string) => void;
	autoFocus?: boolean;
}

/** Holds its own text, so that a keystroke redraws nothing else. */
export const SearchField = ({ onSearch, ...props }: SearchFieldProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const [text, setText] = useState("");
	const [focused, setFocused] = useState(false);
	const search = useMemo(() => debounce(onSearch, TYPING_PAUSE_MS), [onSearch]);
	// A search that is no longer shown must not go on filtering.
	useEffect(
		() => () => {
			search.cancel();
			onSearch("");
		},
		[search, onSearch],
	);

	const change = (typed: string): void => {
		setText(typed);
		search(typed.trim());
		if (!typed) search.flush();
	};
	return (
		<Input
			role="searchbox"
			aria-label="Search"
			inputMode="search"
			autoCapitalize="none"
			autoCorrect={false}
			maxLength={LIMITS.name}
			value={text}
			onChangeText={change}
			onFocus={() => setFocused(true)}
			onBlur={() => setFocused(false)}
			style={!focused && styles.resting}
			textStyle={NO_FOCUS_RING}
			accessoryLeft={
				<Accessory>
					<Icon name="search" colour="hint" />
				</Accessory>
			}
			accessoryRight={
				<Accessory>
					{text ? (
						<IconButton icon="close" label="Clear search" style={styles.clear} onPress={() => change("")} />
					) : null}
				</Accessory>
			}
			{...props}
		/>
	);
};

/** The top bar's button for lists whose search field is not always shown. */
export const SearchToggle = ({
	open,
	onChange,
}: {
	open: boolean;
	onChange: (open: boolean) => void;
}): ReactElement => (
	<IconButton
		icon={open ? "close" : "search"}
		label={open ? "Close search" : "Search"}
		onPress={() => onChange(!open)}
	/>
);

const themedStyles = StyleService.create({
	resting: { borderColor: "colour-line" },
	clear: { marginVertical: -8, marginRight: -8 },
});
