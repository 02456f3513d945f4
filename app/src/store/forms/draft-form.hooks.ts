import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { FieldValues, Path } from "react-hook-form";
import { shallowEqual } from "react-redux";

import { presentVersion, toProblem } from "../../services/problem.model";
import { newsArrived } from "../live/connection.slice";
import { useAppDispatch } from "../store";
import { type Draft, keepDraft, newDraftKey, readDraft } from "./drafts.slice";
import { type Form, type FormOptions, usePlainForm } from "./form.hooks";

interface Attempt<Valid> {
	key: string;
	/** Only what the user changed, for an edit. */
	changes: Partial<Valid>;
	/** The version that the form was opened with, or the one that a conflict has since shown. */
	version: number | undefined;
}

interface DraftFormOptions<Typed, Valid, Reply> extends Omit<FormOptions<Typed, Valid>, "save"> {
	name: string;
	/** The version of the record that `initial` is from. */
	version?: number;
	save: (values: Valid, attempt: Attempt<Valid>) => Promise<Reply>;
	/** Not called if the user has left the form meanwhile. They get a notice instead. */
	onSaved: (reply: Reply) => void;
}

interface DraftForm<Typed extends FieldValues> extends Form<Typed> {
	/** Set when the form opened with earlier, unsaved text. */
	discardDraft: (() => void) | undefined;
}

const pick = <Values extends object>(values: Values, keep: (field: string) => boolean): Partial<Values> =>
	Object.fromEntries(Object.entries(values).filter(([field]) => keep(field))) as Partial<Values>;

/**
 * A form whose text outlives leaving it, an expired sign-in and a restart, and which is safe to send twice.
 * The fields that the user has not changed follow `initial`, so what the form shows is what a save leaves.
 */
export const useDraftForm = <Typed extends FieldValues, Valid extends object, Reply>({
	name,
	schema,
	initial,
	version,
	save,
	onSaved,
}: DraftFormOptions<Typed, Valid, Reply>): DraftForm<Typed> => {
	const dispatch = useAppDispatch();
	const blank = (): Draft & { key: string } => ({
		values: {},
		key: dispatch(newDraftKey()),
		version,
		tried: false,
	});
	const [opened] = useState(() => ({ ...blank(), ...dispatch(readDraft(name)) }));
	const [restored, setRestored] = useState(Object.keys(opened.values).length > 0);
	const draft = useRef(opened);
	const isOpen = useRef(true);

	const revise = (change: Partial<typeof opened>): void => {
		draft.current = { ...draft.current, ...change };
		dispatch(keepDraft(name, Object.keys(draft.current.values).length > 0 ? draft.current : undefined));
	};

	const send = async (values: Valid): Promise<void> => {
		revise({ tried: true });
		const { key, values: sent, version: accepted } = draft.current;
		try {
			const reply = await save(values, {
				key,
				changes: pick(values, (field) => field in sent),
				// A conflict's version counts only once the form shows that version.
				version: version && accepted && Math.min(version, accepted),
			});
			// The form may have been opened again, and written in, while this was on its way.
			if (shallowEqual(dispatch(readDraft(name))?.values, sent)) revise(blank());
			if (isOpen.current) onSaved(reply);
			else dispatch(newsArrived({ notice: "Saved" }));
		} catch (error) {
			// The user is told what happened, so saving once more is their own choice.
			const refusal = toProblem(error);
			if (!isOpen.current) dispatch(newsArrived({ notice: `Not saved. ${refusal.message}` }));
			else if (refusal.code === "key_reused") revise({ key: dispatch(newDraftKey()) });
			else revise({ version: presentVersion(refusal) ?? accepted });
			throw error;
		}
	};
	const form = usePlainForm<Typed, Valid>({ schema, initial: { ...initial, ...opened.values }, save: send });
	const { subscribe, getValues, setValue } = form;

	const noteChange = useEffectEvent((field: string, value: unknown) => {
		const { values, tried } = draft.current;
		const isChanged = value !== initial[field] || (tried && field in values);
		if (isChanged) revise({ values: { ...values, [field]: value } });
		else if (field in values) revise({ values: pick(values, (other) => other !== field) });
	});
	useEffect(
		() =>
			subscribe({
				formState: { values: true },
				callback: ({ name: field, values }) => field && noteChange(field, values[field]),
			}),
		[subscribe],
	);

	const followRecord = useEffectEvent(() => {
		for (const field of Object.keys(initial) as Path<Typed>[]) {
			if (!(field in draft.current.values) && getValues(field) !== initial[field])
				setValue(field, initial[field]);
		}
	});
	const record = JSON.stringify(initial);
	useEffect(() => followRecord(), [record]);

	useEffect(() => {
		isOpen.current = true;
		return () => void (isOpen.current = false);
	}, []);

	const discardDraft = (): void => {
		revise(blank());
		form.reset(initial);
		setRestored(false);
	};
	return { ...form, discardDraft: restored ? discardDraft : undefined };
};
