import type { ReactElement } from "react";

import { FormSheet } from "../../../components/form-frames.component";
import { Text } from "../../../components/text.component";
import { useTask } from "../../../store/forms/task.hooks";

interface ConfirmSheetProps {
	title: string;
	message: string;
	submitLabel: string;
	danger?: boolean;
	local?: boolean;
	onConfirm: () => Promise<unknown>;
	onClose: () => void;
}

export const ConfirmSheet = ({ message, onConfirm, ...sheet }: ConfirmSheetProps): ReactElement => {
	const task = useTask();
	const submit = (): void => void task.run(() => onConfirm().then(sheet.onClose));
	return (
		<FormSheet {...sheet} form={{ ...task, submit }}>
			<Text>{message}</Text>
		</FormSheet>
	);
};
