import { StyleService, useStyleSheet } from "@ui-kitten/components";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon.component";
import { TOUCH_TARGET } from "./look";
import { Touchable } from "./touchable.component";

interface ToggleProps<Checked = boolean> {
	label: string;
	checked: Checked;
	disabled?: boolean;
	onChange: (checked: boolean) => void;
}

export const CheckMark = ({ checked }: { checked: boolean | "mixed" }): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<View style={[styles.box, checked && styles.filled]}>
			{checked && <Icon name={checked === "mixed" ? "remove" : "checkmark"} size={16} colour="on-primary" />}
		</View>
	);
};

export const Checkbox = ({ label, checked, onChange }: ToggleProps<boolean | "mixed">): ReactElement => (
	<Touchable
		role="checkbox"
		aria-label={label}
		aria-checked={checked}
		style={themedStyles.target}
		onPress={() => onChange(checked !== true)}
	>
		<CheckMark checked={checked} />
	</Touchable>
);

export const Switch = ({ label, checked, disabled, onChange }: ToggleProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	return (
		<Touchable
			role="switch"
			aria-label={label}
			aria-checked={checked}
			disabled={disabled}
			style={styles.target}
			onPress={() => onChange(!checked)}
		>
			<View style={[styles.track, checked && [styles.filled, styles.trackOn]]}>
				<View style={[styles.thumb, checked && styles.thumbOn]} />
			</View>
		</Touchable>
	);
};

const themedStyles = StyleService.create({
	target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
	box: {
		width: 21,
		height: 21,
		borderRadius: 4,
		borderWidth: 2,
		borderColor: "colour-outline",
		alignItems: "center",
		justifyContent: "center",
	},
	filled: { borderColor: "colour-primary", backgroundColor: "colour-primary" },
	track: { width: TOUCH_TARGET, padding: 2, borderRadius: 14, borderWidth: 2, borderColor: "colour-outline" },
	trackOn: { alignItems: "flex-end" },
	thumb: { width: 18, height: 18, borderRadius: 9, backgroundColor: "colour-outline" },
	thumbOn: { backgroundColor: "colour-on-primary" },
});
