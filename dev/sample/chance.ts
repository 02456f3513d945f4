import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export interface Chance {
	between: (least: number, most: number) => number;
	percent: (likelihood: number) => boolean;
	oneOf: <Item>(items: readonly Item[]) => Item;
}

/** Random choices that are the same for the same seed. */
export const chanceFrom = (seed: number): Chance => {
	const generator = xoroshiro128plus(seed);
	const between = (least: number, most: number): number => uniformInt(generator, least, most);
	return {
		between,
		percent: (likelihood) => between(1, 100) <= likelihood,
		oneOf: <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)] as Item,
	};
};
