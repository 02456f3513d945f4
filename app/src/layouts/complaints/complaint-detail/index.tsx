import { type ComplaintDetail, isAllowed, isOpen } from "@branchwell/contract";
import type { ReactElement } from "react";

import { Button } from "../../../components/button.component";
import type { Loadable } from "../../../components/load-states.component";
import { Body, Footer } from "../../../components/screen.component";
import { Row } from "../../../components/stack.component";
import { useChangeComplaint } from "../../../store/api/complaints.api";
import { useUser } from "../../../store/session/session.hooks";
import { ReasonSheet } from "../../common/reason-sheet";
import { AssignSheet } from "../assign-sheet";
import { NextStep } from "../next-step";
import { CompleteSheet, CorrectPaymentSheet } from "../payment-sheets";
import { AssigneeCard } from "./extra/assignee-card.component";
import { CustomerCard } from "./extra/customer-card.component";
import { NotesCard } from "./extra/notes.component";
import { PaymentCard } from "./extra/payment-card.component";
import { Timeline } from "./extra/timeline.component";

export type ComplaintSheet = "assign" | "complete" | "cancel" | "correct";

interface ComplaintDetailsProps {
	complaint: ComplaintDetail;
	source: Loadable<unknown>;
	/** Kept apart from the buttons, so that a colleague's change cannot close a sheet that is being filled in. */
	sheet: ComplaintSheet | undefined;
	onSheet: (sheet: ComplaintSheet | undefined) => void;
	onOpenThread: (id: string) => void;
	onOpenReceipt: (id: string) => void;
	onOpenHistory: () => void;
}

export const ComplaintDetails = ({
	complaint,
	source,
	sheet,
	onSheet,
	onOpenReceipt,
	...links
}: ComplaintDetailsProps): ReactElement => {
	const { id, number, status } = complaint;
	const { role } = useUser();
	const changeComplaint = useChangeComplaint();
	const close = (): void => onSheet(undefined);
	return (
		<>
			<Body source={source}>
				<CustomerCard complaint={complaint} {...links} />
				<PaymentCard complaint={complaint} onOpenReceipt={onOpenReceipt} />
				<AssigneeCard complaint={complaint} onAssign={() => onSheet("assign")} />
				<Timeline complaint={complaint} />
				<NotesCard complaint={complaint} />
			</Body>
			{isOpen(status) && (
				<Footer writes>
					<Row>
						{isAllowed("cancelled", status, role) && (
							<Button
								writes
								danger
								appearance="outline"
								label="Cancel job"
								onPress={() => onSheet("cancel")}
							/>
						)}
						<NextStep
							complaint={complaint}
							onAssign={() => onSheet("assign")}
							onComplete={() => onSheet("complete")}
						/>
					</Row>
				</Footer>
			)}
			{sheet === "assign" && <AssignSheet complaint={complaint} onClose={close} />}
			{sheet === "complete" && <CompleteSheet complaint={complaint} onClose={close} />}
			{sheet === "correct" && <CorrectPaymentSheet complaint={complaint} onClose={close} />}
			{sheet === "cancel" && (
				<ReasonSheet
					title={`Cancel ${number}`}
					subtitle={complaint.customerName}
					hint="A cancelled complaint cannot be reopened."
					submitLabel="Cancel this job"
					draftName={`cancel/${id}`}
					version={complaint.version}
					onSave={(reason, { key, version }) =>
						changeComplaint({ action: "transition", id, key, body: { status: "cancelled", reason, version } })
					}
					onClose={close}
				/>
			)}
		</>
	);
};
