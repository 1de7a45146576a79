import type { DecodeProblem } from "./fileFormats";
import type { ImageProblem } from "./images";

export type FailureReason =
	| ImageProblem
	| DecodeProblem
	| "pickerFailed"
	| "scanFailed"
	| "storageFull"
	| "storageFailed";

/** A failure that the person is told about. It never carries scanned content. */
export class Failure extends Error {
	readonly reason: FailureReason;

	constructor(reason: FailureReason, options?: ErrorOptions) {
		super(reason, options);
		this.reason = reason;
	}
}

/** Native modules report a full disk only in free text. */
export function reasonOf(
	error: unknown,
	otherwise: FailureReason,
): FailureReason {
	if (error instanceof Failure) return error.reason;
	return /quota|ENOSPC|no space|enough space|out of space/i.test(String(error))
		? "storageFull"
		: otherwise;
}
