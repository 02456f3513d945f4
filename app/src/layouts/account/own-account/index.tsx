import { plural } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { Button } from "../../../components/button.component";
import { RowsCard } from "../../../components/card.component";
import { ListRow } from "../../../components/list-row.component";
import { Body, Footer } from "../../../components/screen.component";
import { useUnsent } from "../../../store/chat/chat.hooks";
import { useCompany, useSessionKeeper, useUser } from "../../../store/session/session.hooks";
import { ConfirmSheet } from "../../common/confirm-sheet";
import { ContactCard } from "../../users/contact-card";
import { ChangePasswordSheet } from "../change-password";

export const OwnAccount = (): ReactElement => {
	const [user, company, keeper, unsent] = [useUser(), useCompany(), useSessionKeeper(), useUnsent()];
	const [sheet, setSheet] = useState<"password" | "unsent">();
	const close = (): void => setSheet(undefined);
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
					<ListRow icon="key-outline" title="Change password" onPress={() => setSheet("password")} />
				</RowsCard>
			</Body>
			<Footer>
				<Button
					appearance="outline"
					danger
					label="Sign out"
					onPress={() => (unsent.length > 0 ? setSheet("unsent") : void keeper.signOut())}
				/>
			</Footer>
			{sheet === "password" && <ChangePasswordSheet onClose={close} />}
			{sheet === "unsent" && (
				<ConfirmSheet
					local
					danger
					title={`${plural(unsent.length, "message")} not sent`}
					message="Signing out deletes unsent messages and drafts from this device. Stay signed in to send them once you are online."
					submitLabel="Delete and sign out"
					onConfirm={() => keeper.signOut()}
					onClose={close}
				/>
			)}
		</>
	);
};
