import { type FailureReason, reasonOf } from "@/domain/failure";
import type { Scan } from "@/domain/scan";
import { forgetParkedEdit, parkEdit } from "./parkedEdits";
import { saveEdit } from "./repository";

const IDLE_MS = 1000;

export type SaveState = "saved" | "waiting" | FailureReason;

export type Autosaver = {
	/** The id under which the scan is stored now. */
	id(): string;
	isIdle(): boolean;
	change(scan: Scan): void;
	/** Writes a waiting edit now. A failure is reported, not thrown. */
	flush(): Promise<void>;
	/** Writes a whole new result, and image if given. If it throws, nothing has changed. */
	replace(scan: Scan, newImageUri?: string): Promise<void>;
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
	let queue: Promise<unknown> = Promise.resolve();

	// `updatedAt` tells revisions apart, so it must rise even if the clock does not.
	function stamped(scan: Scan): Scan {
		lastStamp = Math.max(Date.now(), lastStamp + 1);
		return { ...scan, updatedAt: new Date(lastStamp).toISOString() };
	}

	function addressed(scan: Scan): Scan {
		return { ...scan, id: stored.id, imagePath: stored.imagePath };
	}

	function inTurn(task: () => Promise<void>): Promise<void> {
		const outcome = queue.then(task);
		queue = outcome.catch(() => {});
		return outcome;
	}

	async function write(scan: Scan, newImageUri?: string): Promise<void> {
		const { id } = stored;
		stored = await saveEdit(addressed(scan), known, newImageUri);
		known = [
			stored.updatedAt,
			...known.filter((stamp) => stamp > stored.updatedAt),
		];
		if (waiting && waiting.updatedAt <= scan.updatedAt) waiting = undefined;
		if (!waiting || stored.id !== id) await forgetParkedEdit(id);
		if (stored.id !== id) onCopied();
		onState(waiting ? "waiting" : "saved");
	}

	function flush(): Promise<void> {
		clearTimeout(timer);
		if (waiting) {
			known = [...known, waiting.updatedAt];
			parkEdit({ scan: addressed(waiting), known });
		}
		const flushed = waiting;
		return inTurn(async () => {
			if (!flushed || !waiting || flushed.updatedAt <= stored.updatedAt) return;
			await write(flushed).catch((error) =>
				onState(reasonOf(error, "storageFailed")),
			);
		});
	}

	return {
		id: () => stored.id,
		isIdle: () => !waiting,
		change(scan) {
			waiting = stamped(scan);
			clearTimeout(timer);
			timer = setTimeout(flush, IDLE_MS);
			onState("waiting");
		},
		flush,
		replace(scan, newImageUri) {
			const replacement = stamped(scan);
			return inTurn(() => write(replacement, newImageUri));
		},
		cancel() {
			clearTimeout(timer);
			waiting = undefined;
			return inTurn(() => forgetParkedEdit(stored.id));
		},
	};
}
