import type { ReactElement, ReactNode } from "react";

import { Card } from "../../../components/card.component";
import { Row, Stack } from "../../../components/stack.component";
import { Text } from "../../../components/text.component";
import { useFormat } from "../../../store/session/session.hooks";

interface TotalCardProps {
	label: string;
	amount: string;
	children?: ReactNode;
}

export const TotalCard = ({ label, amount, children }: TotalCardProps): ReactElement => (
	<Card role="region" aria-label={label}>
		<Row spread wrap>
			<Stack>
				<Text kind="caption">{label}</Text>
				<Text kind="figure">{useFormat().money(amount)}</Text>
			</Stack>
			{children}
		</Row>
	</Card>
);
