import type { Slide } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { IconButton } from "../../../../components/button.component";
import { RowsCard } from "../../../../components/card.component";
import { Icon } from "../../../../components/icon.component";
import { TOUCH_TARGET } from "../../../../components/look";
import { notifyProblem } from "../../../../components/notice.component";
import { useIsOffline } from "../../../../components/offline.component";
import { Row, Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { Switch } from "../../../../components/toggles.component";
import { Touchable } from "../../../../components/touchable.component";
import { useEditSlide } from "../../../../store/api/slides.api";
import { SlideImage } from "../../slide-image";

interface SlideCardProps {
	slide: Slide;
	onEdit: () => void;
	/** Unset at the ends of the list. */
	onMoveUp?: () => void;
	onMoveDown?: () => void;
}

export const SlideCard = ({
	slide: { id, title, body, imageUrl, active },
	onEdit,
	onMoveUp,
	onMoveDown,
}: SlideCardProps): ReactElement => {
	const editSlide = useEditSlide();
	const offline = useIsOffline();
	const move = (direction: "up" | "down", onMove?: () => void): ReactElement => (
		<IconButton
			icon={`arrow-${direction}`}
			label={`Move ${title} ${direction}`}
			disabled={offline || !onMove}
			onPress={() => onMove?.()}
		/>
	);
	return (
		<RowsCard role="group" aria-label={title}>
			<Row gap={0}>
				<Touchable style={styles.summary} onPress={onEdit}>
					<SlideImage url={imageUrl} width={72} />
					<Stack grow>
						<Text kind="heading" numberOfLines={1}>
							{title}
						</Text>
						<Text kind="caption" numberOfLines={2}>
							{body}
						</Text>
					</Stack>
				</Touchable>
				<Sortable.Handle>
					<View role="img" aria-label={`Drag ${title}`} style={styles.handle}>
						<Icon name="reorder-three" size={26} colour="hint" />
					</View>
				</Sortable.Handle>
			</Row>
			<Row gap={4} style={styles.controls}>
				<Switch
					label={`${title} is active`}
					checked={active}
					disabled={offline}
					onChange={(next) => void editSlide({ id, body: { active: next } }).catch(notifyProblem)}
				/>
				<Text grow kind="caption" style={styles.state}>
					{active ? "Active" : "Hidden"}
				</Text>
				{move("up", onMoveUp)}
				{move("down", onMoveDown)}
			</Row>
		</RowsCard>
	);
};

const styles = StyleSheet.create({
	summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
	handle: {
		width: TOUCH_TARGET,
		height: 64,
		marginRight: -10,
		alignItems: "center",
		justifyContent: "center",
	},
	controls: { marginRight: -10 },
	state: { marginLeft: 6 },
});
