import { ROLE_LABELS, type User } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "../../../components/avatar.component";
import { CallButton } from "../../../components/call-button.component";
import { RowsCard } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { Row, Stack } from "../../../components/stack.component";
import { Text } from "../../../components/text.component";
import { useUser } from "../../../store/session/session.hooks";

export const placeOf = ({ role, branchName }: User): string =>
	[ROLE_LABELS[role], branchName].filter(Boolean).join(" · ");

export const ContactCard = ({ user }: { user: User }): ReactElement => {
	const { name, email, phone } = user;
	const isMe = useUser().id === user.id;
	return (
		<RowsCard>
			<Row style={styles.head}>
				<Avatar name={name} />
				<Stack grow>
					<Text kind="title">{name}</Text>
					<Text colour="hint">{placeOf(user)}</Text>
				</Stack>
				{phone && !isMe ? <CallButton name={name} phone={phone} /> : null}
			</Row>
			<ListRow icon="mail-outline" title={email} />
			{phone ? <ListRow icon="call-outline" title={phone} /> : null}
		</RowsCard>
	);
};

const styles = StyleSheet.create({
	head: { paddingVertical: 12 },
});
