import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import {
	type DefaultValues,
	type FieldValues,
	type Path,
	type Resolver,
	useForm,
	type UseFormReturn,
} from "react-hook-form";
import type { ZodType } from "zod";

import { type Problem, toProblem } from "../../services/problem.model";

export interface FormOptions<Typed, Valid> {
	/** The schema that the route validates with. */
	schema: ZodType<Valid, FieldValues>;
	initial: Typed;
	save: (values: Valid) => Promise<unknown>;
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
