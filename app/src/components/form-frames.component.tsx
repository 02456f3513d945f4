import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "./button.component";
import { Callout, ProblemCallout } from "./callout.component";
import { Card } from "./card.component";
import { GAP, GUTTER } from "./look";
import { OfflineReason } from "./offline.component";
import { StickyFooter } from "./screen.component";
import { Sheet, type SheetProps } from "./sheet.component";

interface FormProps {
	form: {
		submit: () => void;
		busy: boolean;
		problem: { message: string } | undefined;
		discardDraft?: () => void;
	};
	submitLabel: string;
	danger?: boolean;
	/** It needs no connection, so it stays enabled while offline. */
	local?: boolean;
	children?: ReactNode;
}

const Submit = ({ form, submitLabel, danger, local }: FormProps): ReactElement => (
	<>
		<ProblemCallout problem={form.problem} />
		<Button writes={!local} label={submitLabel} danger={danger} busy={form.busy} onPress={form.submit} />
	</>
);

const DraftNotice = ({ form }: Pick<FormProps, "form">): ReactNode =>
	form.discardDraft && (
		<Callout
			tone="primary"
			message="Your unsaved text was kept."
			action={{ label: "Discard", onPress: form.discardDraft }}
		/>
	);

/** A form that fills a screen. The focused field and the button both stay above the keyboard. */
export const FormPage = ({ children, ...props }: FormProps): ReactElement => {
	const [footerHeight, setFooterHeight] = useState(0);

	return (
		<>
			<KeyboardAwareScrollView
				bottomOffset={footerHeight + GUTTER}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.page}
			>
				<DraftNotice form={props.form} />
				<Card gap={12}>{children}</Card>
			</KeyboardAwareScrollView>
			<StickyFooter
				writes={!props.local}
				onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
			>
				<Submit {...props} />
			</StickyFooter>
		</>
	);
};

export const FormSheet = ({
	form,
	submitLabel,
	danger,
	local,
	children,
	...sheet
}: FormProps & SheetProps): ReactElement => (
	<Sheet {...sheet}>
		<DraftNotice form={form} />
		{children}
		<Submit form={form} submitLabel={submitLabel} danger={danger} local={local} />
		{!local && <OfflineReason />}
	</Sheet>
);

const styles = StyleSheet.create({
	page: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
