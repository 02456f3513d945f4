import { COMPLAINT_STATUSES, STATUS_LABELS, type User, type UserProfile } from "@branchwell/contract";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Divider, SectionCard } from "../../../components/card.component";
import { Fact } from "../../../components/list-row.component";
import type { PromptProps } from "../../../components/load-states.component";
import { GAP } from "../../../components/look";
import { PagedList } from "../../../components/paged-list.component";
import { Body } from "../../../components/screen.component";
import { Stack } from "../../../components/stack.component";
import { useComplaints } from "../../../store/api/complaints.api";
import { useFormat } from "../../../store/session/session.hooks";
import { ComplaintCard } from "../../complaints/complaint-card";
import { ContactCard } from "../contact-card";
import { AccessCard } from "./extra/access-card.component";

const NO_JOBS: PromptProps = { icon: "construct-outline", title: "No complaints handled yet" };

const WorkloadCard = ({ profile }: { profile: UserProfile }): ReactElement => (
	<SectionCard title="Complaints">
		{COMPLAINT_STATUSES.filter((status) => status !== "new").map((status) => (
			<Fact key={status} label={STATUS_LABELS[status]} value={profile.counts[status]} />
		))}
		<Divider />
		<Fact label="Cash held" value={useFormat().money(profile.pendingCash)} />
	</SectionCard>
);

interface StaffProfileProps {
	profile: UserProfile;
	onOpenComplaint: (id: string) => void;
	onOpenJobs: (user: User) => void;
}

export const StaffProfile = ({ profile, onOpenComplaint, onOpenJobs }: StaffProfileProps): ReactElement => {
	// An admin has complaints only from an earlier time as staff.
	const hasWork = profile.role === "staff" || Object.values(profile.counts).some(Boolean);
	const handled = useComplaints(hasWork ? { assigneeUserId: profile.id } : undefined);
	const cards = (
		<>
			<ContactCard user={profile} />
			<AccessCard user={profile} onOpenJobs={onOpenJobs} />
		</>
	);
	if (!hasWork) return <Body>{cards}</Body>;
	return (
		<PagedList
			source={handled}
			items={handled.items}
			renderItem={(complaint) => <ComplaintCard complaint={complaint} onOpen={onOpenComplaint} />}
			empty={NO_JOBS}
			header={
				<Stack gap={GAP} style={styles.cards}>
					{cards}
					<WorkloadCard profile={profile} />
				</Stack>
			}
		/>
	);
};

const styles = StyleSheet.create({
	cards: { paddingTop: 8 },
});
