/** Rounded down, so that 50% is never shown for a value that misses a 0.5 threshold. */
export function wholePercent(probability: number): number {
	// 0.57 * 100 is 56.99999999999999.
	return Math.floor(probability * 100 + 1e-12);
}
