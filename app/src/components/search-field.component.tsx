import { LIMITS } from "@branchwell/contract";
import { StyleService, useStyleSheet } from "@ui-kitten/components";
import debounce from "lodash.debounce";
import { type ReactElement, useEffect, useMemo, useState } from "react";

import { IconButton } from "./button.component";
import { Icon } from "./icon.component";
import { InputBox } from "./input-box.component";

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
		<InputBox
			role="searchbox"
			aria-label="Search"
			inputMode="search"
			autoCapitalize="none"
			autoCorrect={false}
			maxLength={LIMITS.name}
			value={text}
			onChangeText={change}
			boxStyle={styles.box}
			start={<Icon name="search" colour="hint" />}
			end={
				text ? (
					<IconButton icon="close" label="Clear search" style={styles.clear} onPress={() => change("")} />
				) : null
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
	box: { borderColor: "colour-line" },
	clear: { marginVertical: -1, marginRight: -14 },
});
