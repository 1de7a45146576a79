import { system } from "./system";

const SLICE_MS = 16;

/**
 * Gives a function to await at each turn of a long loop, which frees the screen about once a frame.
 * A phone's storage answers at once, so awaiting that alone never does.
 */
export function timeSlicer(): () => Promise<void> {
	let sliceStart = performance.now();
	return async () => {
		if (performance.now() - sliceStart < SLICE_MS) return;
		await system.nextTask();
		sliceStart = performance.now();
	};
}
