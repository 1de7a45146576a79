import { type FailureReason, reasonOf } from "@/domain/failure";
import type { Scan } from "@/domain/scan";
import { logError } from "../logger";
import { forgetParkedEdit, parkEdit } from "./parkedEdits";
import { loadScan, saveEdit } from "./repository";

const IDLE_MS = 1000;
/** Leaves the write time to finish within two seconds of the key. */
const MAX_WAIT_MS = 1600;

export type SaveState = "saved" | "waiting" | FailureReason;

export type Autosaver = {
	/** The id under which the scan is stored now. */
	id(): string;
	isIdle(): boolean;
	change(scan: Scan): void;
	/** Writes a waiting edit now. A failure is returned, not thrown. */
	flush(): Promise<FailureReason | undefined>;
	/** Writes a whole new result, and image if given. If it throws, or answers false because the scan was changed elsewhere, nothing is written. */
	replace(scan: Scan, newImageUri?: string): Promise<boolean>;
	/** Drops a waiting edit for good. */
	cancel(): Promise<void>;
};

type Reports = { onState(state: SaveState): void; onCopied(): void };

export function createAutosaver(
	opened: Scan,
	{ onState, onCopied }: Reports,
): Autosaver {
	let stored = opened;
	let known = [opened.updatedAt];
	let lastStamp = Date.parse(opened.updatedAt);
	let waiting: Scan | undefined;
	let timer: ReturnType<typeof setTimeout> | undefined;
	let deadline: ReturnType<typeof setTimeout> | undefined;
	let failing = false;
	let queue: Promise<unknown> = Promise.resolve();

	// `updatedAt` tells revisions apart, so it must rise even if the clock does not.
	function stamped(scan: Scan): Scan {
		lastStamp = Math.max(Date.now(), lastStamp + 1);
		return { ...scan, updatedAt: new Date(lastStamp).toISOString() };
	}

	function stopTimers(): void {
		clearTimeout(timer);
		clearTimeout(deadline);
		deadline = undefined;
	}

	function addressed(scan: Scan): Scan {
		return { ...scan, id: stored.id, imagePath: stored.imagePath };
	}

	function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
		const outcome = queue.then(task);
		queue = outcome.catch(() => {});
		return outcome;
	}

	async function write(scan: Scan, newImageUri?: string): Promise<void> {
		const { id } = stored;
		stored = await saveEdit(addressed(scan), known, newImageUri);
		failing = false;
		known = [
			stored.updatedAt,
			...known.filter((stamp) => stamp > stored.updatedAt),
		];
		if (waiting && waiting.updatedAt <= scan.updatedAt) waiting = undefined;
		if (!waiting || stored.id !== id) await forgetParkedEdit(id);
		if (stored.id !== id) onCopied();
		onState(waiting ? "waiting" : "saved");
	}

	function flush(): Promise<FailureReason | undefined> {
		stopTimers();
		// Whoever closes the tab under "Not saved" has been asked, and gives the edit up.
		if (waiting && !failing) {
			known = [...known, waiting.updatedAt];
			parkEdit({ scan: addressed(waiting), known });
		}
		const flushed = waiting;
		return inTurn(async () => {
			if (!flushed || !waiting || flushed.updatedAt <= stored.updatedAt) return;
			try {
				await write(flushed);
			} catch (error) {
				logError("autosave", error);
				failing = true;
				await forgetParkedEdit(stored.id);
				const reason = reasonOf(error, "storageFailed");
				onState(reason);
				return reason;
			}
		});
	}

	return {
		id: () => stored.id,
		isIdle: () => !waiting,
		change(scan) {
			waiting = stamped(scan);
			clearTimeout(timer);
			timer = setTimeout(flush, IDLE_MS);
			deadline ??= setTimeout(flush, MAX_WAIT_MS);
			if (!failing) onState("waiting");
		},
		flush,
		replace(scan, newImageUri) {
			const replacement = stamped(scan);
			return inTurn(async () => {
				const current = await loadScan(stored.id);
				if (typeof current === "string" || !known.includes(current.updatedAt))
					return false;
				await write(replacement, newImageUri);
				return true;
			});
		},
		cancel() {
			stopTimers();
			waiting = undefined;
			return inTurn(() => forgetParkedEdit(stored.id));
		},
	};
}
