import { useRef } from "react";

/** Drops calls that come while an earlier one is running, so that rapid taps act once. */
export function useOnce<Args extends unknown[]>(
	task: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
	const running = useRef(false);
	return async (...args) => {
		if (running.current) return;
		running.current = true;
		try {
			await task(...args);
		} finally {
			running.current = false;
		}
	};
}
