import { type ReactElement, useState } from "react";
import { Platform, View } from "react-native";

import { IconButton } from "./button.component";
import type { IconName } from "./icon.component";
import { ListRow } from "./list-row.component";
import { OfflineReason, useIsOffline } from "./offline.component";
import { Sheet, type SheetProps } from "./sheet.component";

interface Action {
	label: string;
	icon: IconName;
	onPress: () => void;
	danger?: boolean;
	/** It needs the server, so it is disabled while offline. */
	writes?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, "children"> {
	/** `false` stands for an action that does not apply now. */
	actions: (Action | false)[];
}

export const ActionSheet = ({ actions, ...sheet }: ActionSheetProps): ReactElement => {
	const offline = useIsOffline();
	const offered = actions.filter((action) => action !== false);
	const [chosen, setChosen] = useState<Action>();
	const carryOut = (action: Action): void => {
		sheet.onClose();
		action.onPress();
	};
	// iOS cannot present the next sheet until this one has gone.
	const choose = Platform.OS === "ios" ? setChosen : carryOut;
	return (
		<Sheet {...sheet} visible={!chosen} onDismiss={() => chosen && carryOut(chosen)}>
			<View>
				{offered.map((action) => (
					<ListRow
						key={action.label}
						strong
						title={action.label}
						icon={action.icon}
						colour={action.danger ? "danger" : "text"}
						disabled={action.writes && offline}
						end={null}
						onPress={() => choose(action)}
					/>
				))}
			</View>
			{offered.some((action) => action.writes) && <OfflineReason />}
		</Sheet>
	);
};

/** The top bar's button for a screen's less common actions. */
export const ActionMenu = (props: Omit<ActionSheetProps, "onClose">): ReactElement => {
	const [open, setOpen] = useState(false);
	return (
		<>
			<IconButton icon="ellipsis-vertical" label="More actions" onPress={() => setOpen(true)} />
			{open && <ActionSheet {...props} onClose={() => setOpen(false)} />}
		</>
	);
};
