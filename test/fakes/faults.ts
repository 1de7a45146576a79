export const DISK_FULL = "write failed: ENOSPC (No space left on device)";

type Rule = (step: string, position: number) => boolean;

let rule: Rule = () => false;
let message = "";
let position = 0;
let struck = false;

/** Every fake calls this before it changes anything, so a test can make any one step fail. */
export function step(name: string): void {
	if (!rule(name, position++)) return;
	struck = true;
	throw new Error(message);
}

export function failWhen(when: Rule, withMessage = "I/O error"): void {
	rule = when;
	message = withMessage;
	position = 0;
	struck = false;
}

export function failSteps(pattern: RegExp, withMessage?: string): void {
	failWhen((name) => pattern.test(name), withMessage);
}

/** Stops failing, and tells whether any step did fail. */
export function heal(): boolean {
	rule = () => false;
	return struck;
}
