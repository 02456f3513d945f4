import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useRef, useState } from "react";
import {
	type DefaultValues,
	type FieldValues,
	type Path,
	type Resolver,
	useForm,
	type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

import { presentVersion, type Problem, toProblem } from "../../services/problem.model";
import { useAppDispatch } from "../store";
import { keepDraft, openDraft } from "./drafts.slice";

interface FormOptions<Typed, Valid, Attempt = void> {
	/** The schema that the route validates with. */
	schema: ZodType<Valid, FieldValues>;
	initial: Typed;
	save: (values: Valid, attempt: Attempt) => Promise<unknown>;
}

export interface Form<Typed extends FieldValues> extends UseFormReturn<Typed> {
	submit: () => void;
	busy: boolean;
	/** A failure that belongs to no single field. */
	problem: Problem | undefined;
}

/** A form that keeps nothing. It is for passwords; every other form is a draft form. */
export const usePlainForm = <Typed extends FieldValues, Valid>({
	schema,
	initial,
	save,
}: FormOptions<Typed, Valid>): Form<Typed> => {
	const form = useForm<Typed>({
		// What is typed is looser than what the schema accepts, as with a choice not yet made.
		resolver: zodResolver(schema) as unknown as Resolver<Typed>,
		defaultValues: initial as DefaultValues<Typed>,
	});
	const [problem, setProblem] = useState<Problem>();
	const saving = useRef(false);

	const saveOrExplain = async (values: unknown): Promise<void> => {
		setProblem(undefined);
		try {
			await save(values as Valid);
		} catch (error) {
			const refusal = toProblem(error);
			const fields = Object.entries(refusal.fields ?? {}).filter(([name]) => name in initial);
			for (const [name, message] of fields)
				form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
			if (fields.length === 0) setProblem(refusal);
		}
	};
	const submit = (): void => {
		// A second tap can come before the button has been redrawn as busy.
		if (saving.current) return;
		saving.current = true;
		void form
			.handleSubmit(saveOrExplain)()
			.finally(() => (saving.current = false));
	};
	return { ...form, submit, problem, busy: form.formState.isSubmitting };
};

interface Attempt<Valid> {
	key: string;
	/** Only what the user changed, for an edit. */
	changes: Partial<Valid>;
	/** The version that the form was opened with, or the one that a conflict has since shown. */
	version: number | undefined;
}

interface DraftFormOptions<Typed, Valid> extends FormOptions<Typed, Valid, Attempt<Valid>> {
	name: string;
	version?: number;
}

interface DraftForm<Typed extends FieldValues> extends Form<Typed> {
	/** Set when the form opened with earlier, unsaved text. */
	discardDraft: (() => void) | undefined;
}

const pick = <Values extends object>(values: Values, keep: (field: string) => boolean): Partial<Values> =>
	Object.fromEntries(Object.entries(values).filter(([field]) => keep(field))) as Partial<Values>;

/** A form whose text outlives leaving it, an expired sign-in and a restart, and which is safe to send twice. */
export const useDraftForm = <Typed extends FieldValues, Valid extends object>(
	options: DraftFormOptions<Typed, Valid>,
): DraftForm<Typed> => {
	const { name, schema, save } = options;
	const dispatch = useAppDispatch();
	const [{ initial, draft }] = useState(() => ({
		initial: options.initial,
		draft: dispatch(openDraft(name)),
	}));
	const [restored, setRestored] = useState(Object.keys(draft.values).length > 0);
	const attempt = useRef({ key: draft.key, version: options.version });

	const form: Form<Typed> = usePlainForm({
		schema,
		initial: { ...initial, ...draft.values },
		save: async (values) => {
			const typed = form.getValues();
			const changes = pick(values, (field) => typed[field] !== initial[field]);
			try {
				await save(values, { ...attempt.current, changes });
				attempt.current.key = dispatch(openDraft()).key;
				dispatch(keepDraft(name));
			} catch (error) {
				// The user is told what happened, so saving once more is their own choice.
				const refusal = toProblem(error);
				if (refusal.code === "key_reused") attempt.current.key = dispatch(openDraft()).key;
				attempt.current.version = presentVersion(refusal) ?? attempt.current.version;
				throw error;
			}
		},
	});

	const { subscribe, reset } = form;
	useEffect(
		() =>
			subscribe({
				formState: { values: true },
				callback: ({ values: typed }) => {
					const values = pick(typed, (field) => typed[field] !== initial[field]);
					dispatch(
						keepDraft(
							name,
							Object.keys(values).length > 0 ? { values, key: attempt.current.key } : undefined,
						),
					);
				},
			}),
		[subscribe, dispatch, name, initial],
	);

	const discardDraft = (): void => {
		attempt.current.key = dispatch(openDraft()).key;
		reset(initial);
		setRestored(false);
	};
	return { ...form, discardDraft: restored ? discardDraft : undefined };
};
