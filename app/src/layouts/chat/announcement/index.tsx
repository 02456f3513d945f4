import { LIMITS, messageBodySchema, plural, type Thread } from "@branchwell/contract";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import * as z from "zod";

import { choicesFrom, toggled } from "../../../components/choice.model";
import { FieldNotes } from "../../../components/field.component";
import { ChoiceField, TextField } from "../../../components/form-fields.component";
import { FormPage } from "../../../components/form-frames.component";
import { Prompt } from "../../../components/load-states.component";
import { ChoiceList } from "../../../components/picker-sheet.component";
import { queueMessage } from "../../../store/chat/outbox";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { useAppDispatch } from "../../../store/store";

const announcementSchema = z
	.object({ body: messageBodySchema, audience: z.enum(["all", "chosen"]), threadIds: z.array(z.string()) })
	.refine(({ audience, threadIds }) => audience === "all" || threadIds.length > 0, {
		path: ["threadIds"],
		message: "Choose at least one branch",
	});

const BLANK: z.infer<typeof announcementSchema> = { body: "", audience: "all", threadIds: [] };

/** One ordinary message to each branch, so it queues offline like any other. */
export const AnnouncementForm = ({
	threads,
	onSent,
}: {
	threads: Thread[];
	onSent: () => void;
}): ReactElement => {
	const dispatch = useAppDispatch();
	const recipientsOf = ({ audience, threadIds }: Partial<typeof BLANK>): Thread[] =>
		threads.filter(({ id }) => audience === "all" || threadIds?.includes(id));
	const form = useDraftForm({
		name: "announcement",
		schema: announcementSchema,
		initial: BLANK,
		save: (values) =>
			Promise.all(recipientsOf(values).map(({ id }) => dispatch(queueMessage(id, values.body)))),
		onSaved: onSent,
	});
	const { control } = form;
	const typed = useWatch({ control });
	const {
		field: { value: chosen, onChange },
		fieldState,
	} = useController({ control, name: "threadIds" });
	const branches = threads
		.map(({ id, title }) => ({ value: id, label: title }))
		.sort((first, second) => first.label.localeCompare(second.label));

	if (threads.length === 0)
		return (
			<Prompt
				icon="megaphone-outline"
				title="No branches to write to yet"
				advice="Add one under Branches first."
			/>
		);
	return (
		<FormPage
			local
			form={form}
			submitLabel={`Send to ${plural(recipientsOf(typed).length, "branch", "branches")}`}
		>
			<TextField control={control} name="body" label="Announcement" multiline autoFocus limit={LIMITS.text} />
			<ChoiceField
				control={control}
				name="audience"
				label="Send to"
				choices={choicesFrom({ all: "All branches", chosen: "Choose" })}
				hint="Each branch gets it in its own chat, and answers there."
			/>
			{typed.audience === "chosen" && (
				<>
					<FieldNotes error={fieldState.error?.message} />
					<ChoiceList
						choices={branches}
						chosen={chosen}
						onChoose={({ value }) => onChange(toggled(chosen, value))}
					/>
				</>
			)}
		</FormPage>
	);
};
