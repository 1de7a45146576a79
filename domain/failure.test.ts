import { Failure, reasonOf } from "./failure";

test.each([
	[new Failure("fileTooLarge"), "fileTooLarge"],
	[new Error("ENOSPC (No space left on device)"), "storageFull"],
	["QuotaExceededError", "storageFull"],
	[undefined, "storageFailed"],
])("%p is reported as %s", (error, reason) => {
	expect(reasonOf(error, "storageFailed")).toBe(reason);
});
