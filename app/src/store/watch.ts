import type { State, Store } from "./store";

/** Calls `react` with the selected value now, and again whenever it changes. Gives the way to stop. */
export const watch = <Value>(
	store: Store,
	select: (state: State) => Value,
	react: (value: Value) => void,
): (() => void) => {
	let last = select(store.getState());
	const unsubscribe = store.subscribe(() => {
		const value = select(store.getState());
		if (value === last) return;
		last = value;
		react(value);
	});
	react(last);
	return unsubscribe;
};

export const stopAll =
	(...stops: (() => void)[]) =>
	(): void => {
		for (const stop of stops) stop();
	};
