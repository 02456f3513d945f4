import { useCallback, useState } from "react";

import { type Problem, toProblem } from "../../services/problem.model";

interface Task {
	/** Resolves with the problem if there was one, and never rejects. */
	run: (work: () => Promise<unknown>) => Promise<Problem | undefined>;
	busy: boolean;
	problem: Problem | undefined;
}

/** The state of something that the user set going with one tap. */
export const useTask = (): Task => {
	const [state, setState] = useState<Omit<Task, "run">>({ busy: false, problem: undefined });
	const run = useCallback<Task["run"]>(async (work) => {
		setState({ busy: true, problem: undefined });
		const problem = await work().then(() => undefined, toProblem);
		setState({ busy: false, problem });
		return problem;
	}, []);
	return { ...state, run };
};
