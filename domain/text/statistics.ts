export type Weighted = { value: number; weight: number };

/** The value that `share` of the values lie below, or 0 when there are none. */
export function quantile(values: number[], share: number): number {
	const sorted = Float64Array.from(values).sort();
	return sorted[Math.floor(share * (sorted.length - 1))] ?? 0;
}

export function median(values: number[]): number {
	return quantile(values, 0.5);
}

export function weightedMedian(samples: Weighted[]): number {
	let remaining = samples.reduce((sum, { weight }) => sum + weight, 0) / 2;
	for (const { value, weight } of [...samples].sort(
		(a, b) => a.value - b.value,
	)) {
		remaining -= weight;
		if (remaining <= 0) return value;
	}
	return 0;
}

export function count<Item>(
	items: Item[],
	test: (item: Item, index: number) => unknown,
): number {
	return items.filter(test).length;
}

/** The share of the items that pass the test, or 0 when there are none. */
export function shareOf<Item>(
	items: Item[],
	test: (item: Item) => unknown,
): number {
	return count(items, test) / (items.length || 1);
}

/** Whether at least half of the items pass the test. */
export function most<Item>(
	items: Item[],
	test: (item: Item) => unknown,
): boolean {
	return shareOf(items, test) >= 0.5;
}
