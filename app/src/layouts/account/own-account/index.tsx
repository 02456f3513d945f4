import { plural } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { Button } from "../../../components/button.component";
import { RowsCard } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { Body, Footer } from "../../../components/screen.component";
import { useCompany, useSessionKeeper, useUser } from "../../../store/session/session.hooks";
import { ConfirmSheet } from "../../common/confirm-sheet";
import { ContactCard } from "../../users/contact-card";
import { ChangePasswordSheet } from "../change-password";

export const OwnAccount = (): ReactElement => {
	const [user, company, keeper] = [useUser(), useCompany(), useSessionKeeper()];
	const [changingPassword, setChangingPassword] = useState(false);
	const [unsentCount, setUnsentCount] = useState(0);
	const signOutOrWarn = async (): Promise<void> => {
		const count = await keeper.countUnsent();
		if (count > 0) setUnsentCount(count);
		else await keeper.signOut();
	};
	return (
		<>
			<Body>
				<ContactCard user={user} />
				<RowsCard>
					<ListRow
						icon="business-outline"
						title={company.name}
						detail={`Times in ${company.timeZone.replace(/_/g, " ")} · Amounts in ${company.currency}`}
					/>
					<ListRow icon="key-outline" title="Change password" onPress={() => setChangingPassword(true)} />
				</RowsCard>
			</Body>
			<Footer>
				<Button appearance="outline" danger label="Sign out" onPress={() => void signOutOrWarn()} />
			</Footer>
			{changingPassword && <ChangePasswordSheet onClose={() => setChangingPassword(false)} />}
			{unsentCount > 0 && (
				<ConfirmSheet
					local
					danger
					title={`${plural(unsentCount, "message")} not sent`}
					message="Signing out deletes unsent messages and drafts from this device. Stay signed in to send them once you are online."
					submitLabel="Delete and sign out"
					onConfirm={() => keeper.signOut()}
					onClose={() => setUnsentCount(0)}
				/>
			)}
		</>
	);
};
