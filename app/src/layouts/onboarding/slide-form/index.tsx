import { LIMITS, newSlideSchema, type Slide } from "@branchwell/contract";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { Button, IconButton } from "../../../components/button.component";
import { Callout } from "../../../components/callout.component";
import { FieldNotes } from "../../../components/field.component";
import { SwitchField, TextField } from "../../../components/form-fields.component";
import { FormPage } from "../../../components/form-frames.component";
import { Row } from "../../../components/stack.component";
import { pickImage } from "../../../services/image-picker.service";
import { useAddSlide, useDeleteSlide, useEditSlide, useUploadImage } from "../../../store/api/slides.api";
import { useDraftForm } from "../../../store/forms/draft-form.hooks";
import { useTask } from "../../../store/forms/task.hooks";
import { ConfirmSheet } from "../../common/confirm-sheet";
import { SlideImage } from "../slide-image";

/** Adds a slide, or edits the one given. */
export const SlideForm = ({ slide, onDone }: { slide?: Slide; onDone: () => void }): ReactElement => {
	const [addSlide, editSlide, uploadImage] = [useAddSlide(), useEditSlide(), useUploadImage()];
	const { title = "", body = "", imageUrl = null, active = true } = slide ?? {};
	const form = useDraftForm({
		name: `slide/${slide?.id ?? "new"}`,
		schema: newSlideSchema,
		initial: { title, body, imageUrl, active },
		save: (values, { key, changes }) =>
			slide ? editSlide({ id: slide.id, body: changes }) : addSlide({ key, body: values }),
		onSaved: onDone,
	});
	const { control, setValue } = form;
	const chosenImage = useWatch({ control, name: "imageUrl" });

	// The upload is a step of its own, so that its failure never stops the slide from being saved.
	const upload = useTask();
	const chooseImage = async (): Promise<void> => {
		const picked = await pickImage();
		if (picked) setValue("imageUrl", (await uploadImage(picked)).url);
	};

	return (
		<FormPage form={{ ...form, busy: form.busy || upload.busy }} submitLabel="Save slide">
			<TextField control={control} name="title" label="Title" limit={LIMITS.slideTitle} />
			<TextField control={control} name="body" label="Text" limit={LIMITS.slideBody} multiline />
			{chosenImage ? <SlideImage url={chosenImage} /> : null}
			<FieldNotes error={form.formState.errors.imageUrl?.message} />
			{upload.problem && (
				<Callout
					tone="warning"
					message={`The image was not uploaded. ${upload.problem.message}. You can still save the slide.`}
				/>
			)}
			<Row>
				<Button
					grow
					writes
					appearance="outline"
					size="medium"
					icon="image-outline"
					label={chosenImage ? "Replace image" : "Choose image"}
					busy={upload.busy}
					onPress={() => void upload.run(chooseImage)}
				/>
				{chosenImage ? (
					<Button
						danger
						appearance="ghost"
						size="medium"
						label="Remove"
						onPress={() => setValue("imageUrl", null)}
					/>
				) : null}
			</Row>
			<SwitchField control={control} name="active" label="Active" hint="Customers see only active slides." />
		</FormPage>
	);
};

export const DeleteSlideButton = ({
	slide,
	onDeleted,
}: {
	slide: Slide;
	onDeleted: () => void;
}): ReactElement => {
	const deleteSlide = useDeleteSlide();
	const [confirming, setConfirming] = useState(false);
	return (
		<>
			<IconButton icon="trash-outline" label="Delete slide" onPress={() => setConfirming(true)} />
			{confirming && (
				<ConfirmSheet
					danger
					title="Delete this slide"
					message={`“${slide.title}” will be gone for good. To only hide it, switch off Active instead.`}
					submitLabel="Delete for good"
					onConfirm={() => deleteSlide(slide.id).then(onDeleted)}
					onClose={() => setConfirming(false)}
				/>
			)}
		</>
	);
};
