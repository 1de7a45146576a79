export type Random = ReturnType<typeof seededRandom>;

/** SplitMix32, so that a seed always draws the same lines. */
export function seededRandom(seed: number) {
	let state = Math.imul(seed, 0x2545f491);
	const next = () => {
		state = (state + 0x9e3779b9) | 0;
		const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
		const bits = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
		return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
	};
	const pick = <Item>(items: ArrayLike<Item>) =>
		items[Math.floor(next() * items.length)];
	return {
		pick,
		between: (low: number, high: number) => low + (high - low) * next(),
		/** Both ends are included. */
		integer: (low: number, high: number) =>
			low + Math.floor((high - low + 1) * next()),
		chance: (probability: number) => next() < probability,
		string: (characters: string, length: number) =>
			Array.from({ length }, () => pick(characters)).join(""),
		weighted<Item>(choices: readonly (readonly [number, Item])[]): Item {
			let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
			for (const [weight, item] of choices) {
				left -= weight;
				if (left < 0) return item;
			}
			return choices[0][1];
		},
	};
}
