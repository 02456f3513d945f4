import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Avatar, initialsOf } from "../../components/avatar.component";
import { Screen } from "../../components/screen.component";
import { Touchable } from "../../components/touchable.component";
import { type DashboardLinks, Overview } from "../../layouts/dashboard/overview";
import type { TabProps } from "../../navigation/routes.model";
import { useUser } from "../../store/session/session.hooks";
import { useLinks } from "../links.hooks";

const FIRST_STEP_ROUTES = { branch: "NewBranch", staff: "NewUser", complaint: "NewComplaint" } as const;

export const DashboardScene = ({ navigation }: TabProps<"Dashboard">): ReactElement => {
	const { name, branchName } = useUser();
	const { complaint, complaints } = useLinks();
	const open: DashboardLinks = {
		complaint,
		complaints,
		cash: (filters) => navigation.navigate("PendingCash", filters),
		revenue: () => navigation.navigate("Revenue"),
		unreadChats: ({ branch, support }) =>
			navigation.navigate("Chats", {
				show: "unread",
				type: branch === 0 && support > 0 ? "support" : "branch",
			}),
		firstStep: (step) => navigation.navigate(FIRST_STEP_ROUTES[step]),
	};
	const account = (
		<Touchable
			aria-label={`Account (${initialsOf(name)})`}
			style={styles.account}
			onPress={() => navigation.navigate("Account")}
		>
			<Avatar name={name} />
		</Touchable>
	);
	return (
		<Screen title="Dashboard" subtitle={`${branchName ?? "All branches"} · ${name}`} actions={account}>
			<Overview open={open} />
		</Screen>
	);
};

const styles = StyleSheet.create({
	account: { marginRight: 10 },
});
