import { StyleService, useStyleSheet } from "@ui-kitten/components";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { CARD_PADDING, CARD_RADIUS } from "./look";
import { Row } from "./stack.component";
import { Heading } from "./text.component";
import { Touchable } from "./touchable.component";

interface CardProps extends Pick<ViewProps, "style" | "children" | "aria-label" | "role"> {
	gap?: number;
	onPress?: () => void;
}

export const Card = ({ gap = 2, style, ...props }: CardProps): ReactElement => {
	const styles = useStyleSheet(themedStyles);
	const Frame = props.onPress ? Touchable : View;
	return <Frame style={[styles.card, { gap }, style]} {...props} />;
};

export const Divider = (): ReactElement => <View style={useStyleSheet(themedStyles).divider} />;

/** A card of rows with a line between each two. */
export const RowsCard = ({ children, ...props }: Omit<CardProps, "gap" | "style">): ReactElement => (
	<Card gap={0} style={themedStyles.rows} {...props}>
		{Children.toArray(children)
			.filter(isValidElement)
			.map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider />}
					{row}
				</Fragment>
			))}
	</Card>
);

interface SectionProps {
	title: string;
	aside?: ReactNode;
	children?: ReactNode;
}

export const SectionCard = ({ title, aside, children }: SectionProps): ReactElement => (
	<Card gap={10} role="region" aria-label={title}>
		<Row spread wrap>
			<Heading>{title}</Heading>
			{aside}
		</Row>
		{children}
	</Card>
);

const themedStyles = StyleService.create({
	card: {
		paddingHorizontal: CARD_PADDING,
		paddingVertical: 12,
		borderRadius: CARD_RADIUS,
		borderWidth: 1,
		borderColor: "colour-line",
		backgroundColor: "colour-card",
	},
	rows: { paddingVertical: 0 },
	divider: { height: 1, backgroundColor: "colour-line" },
});
