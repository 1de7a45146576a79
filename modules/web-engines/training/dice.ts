export type Dice = ReturnType<typeof diceFrom>;

/** Seeded, so that every build learns the same weights. */
export function diceFrom(seed: number) {
	let state = Math.imul(seed, 0x2545f491);
	const roll = () => {
		state = (state + 0x9e3779b9) | 0;
		const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
		const bits = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
		return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
	};
	return {
		between: (low: number, high: number) => low + (high - low) * roll(),
		happens: (chance: number) => roll() < chance,
		pick: <Item>(items: ArrayLike<Item>) =>
			items[Math.floor(roll() * items.length)],
	};
}
