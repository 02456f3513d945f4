import { reasonSchema } from "@branchwell/contract";
import type { ReactElement } from "react";
import * as z from "zod";

import { TextField } from "../../../components/form-fields.component";
import { FormSheet } from "../../../components/form-frames.component";
import type { SheetProps } from "../../../components/sheet.component";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonSheetProps extends Omit<SheetProps, "children"> {
	draftName: string;
	version?: number;
	hint: string;
	submitLabel: string;
	onSave: (reason: string, attempt: { key: string; version: number | undefined }) => Promise<unknown>;
}

/** Asks why, before a step that cannot be taken back. */
export const ReasonSheet = ({
	draftName,
	version,
	hint,
	onSave,
	...sheet
}: ReasonSheetProps): ReactElement => {
	const form = useDraftForm({
		name: draftName,
		version,
		schema: reasonFormSchema,
		initial: { reason: "" },
		save: ({ reason }, attempt) => onSave(reason, attempt),
		onSaved: sheet.onClose,
	});
	return (
		<FormSheet {...sheet} danger form={form}>
			<TextField control={form.control} name="reason" label="Reason" hint={hint} multiline autoFocus />
		</FormSheet>
	);
};
