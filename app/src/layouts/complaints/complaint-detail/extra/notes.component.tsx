import { type Complaint, type ComplaintDetail, newNoteSchema } from "@branchwell/contract";
import { type ReactElement, useState } from "react";

import { LinkButton } from "../../../../components/button.component";
import { SectionCard } from "../../../../components/card.component";
import { TextField } from "../../../../components/form-fields.component";
import { FormSheet } from "../../../../components/form-frames.component";
import { Stack } from "../../../../components/stack.component";
import { Text } from "../../../../components/text.component";
import { useChangeComplaint } from "../../../../store/api/complaints.api";
import { useDraftForm } from "../../../../store/forms/draft-form.hooks";
import { useFormat } from "../../../../store/session/session.hooks";

const NoteSheet = ({
	complaint: { id, number },
	onClose,
}: {
	complaint: Complaint;
	onClose: () => void;
}): ReactElement => {
	const changeComplaint = useChangeComplaint();
	const form = useDraftForm({
		name: `note/${id}`,
		schema: newNoteSchema,
		initial: { body: "" },
		save: (body, { key }) => changeComplaint({ action: "notes", id, body, key }),
		onSaved: onClose,
	});
	return (
		<FormSheet
			title={`Note on ${number}`}
			subtitle="Colleagues see notes; the customer does not."
			submitLabel="Save note"
			form={form}
			onClose={onClose}
		>
			<TextField control={form.control} name="body" label="Note" multiline autoFocus />
		</FormSheet>
	);
};

export const NotesCard = ({ complaint }: { complaint: ComplaintDetail }): ReactElement => {
	const format = useFormat();
	const [writing, setWriting] = useState(false);
	return (
		<>
			<SectionCard title="Notes" aside={<LinkButton label="Add note" onPress={() => setWriting(true)} />}>
				{complaint.notes.map((note) => (
					<Stack key={note.id}>
						<Text selectable>{note.body}</Text>
						<Text kind="caption">
							{note.byUserName} · {format.dateTime(note.at)}
						</Text>
					</Stack>
				))}
			</SectionCard>
			{writing && <NoteSheet complaint={complaint} onClose={() => setWriting(false)} />}
		</>
	);
};
