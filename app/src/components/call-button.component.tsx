import type { ReactElement } from "react";
import { Linking } from "react-native";

import { IconButton } from "./button.component";
import { notify } from "./notice.component";

const call = (phone: string): void =>
	void Linking.openURL(`tel:${phone.replace(/ /g, "")}`).catch(() =>
		notify(`This device cannot make calls. Dial ${phone}`),
	);

export const CallButton = ({ name, phone }: { name: string; phone: string }): ReactElement => (
	<IconButton icon="call" look="tinted" label={`Call ${name}`} onPress={() => call(phone)} />
);
