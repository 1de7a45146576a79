import { rankNames, type UsedName } from "./labelsInUse";
import { fold } from "./typedInput";

const MOST_SUGGESTIONS = 8;

/** The names that the person added or renamed come before those that were only recognized. */
export function rankOwnFirst(
	scans: { labels: string[]; ownLabels: string[] }[],
): UsedName[] {
	const own = rankNames([{ labels: scans.flatMap((scan) => scan.ownLabels) }]);
	const owned = new Set(own.map(({ folded }) => folded));
	return [
		...own,
		...rankNames(scans).filter(({ folded }) => !owned.has(folded)),
	];
}

/** Parts the field at its last comma: the names that are finished, and the one being typed. */
export function splitAtLastComma(
	typed: string,
): [finished: string, current: string] {
	const cut = typed.lastIndexOf(",") + 1;
	return [typed.slice(0, cut), typed.slice(cut)];
}

/** Leaves out the names that are on the scan or already typed in full. */
export function suggestNames(
	ranked: UsedName[],
	onScan: Iterable<string>,
	typed: string,
): string[] {
	const [finished, current] = splitAtLastComma(typed);
	const part = fold(current);
	const taken = new Set([...onScan, ...finished.split(","), current].map(fold));
	const names: string[] = [];
	for (const { name, folded } of ranked) {
		if (folded.includes(part) && !taken.has(folded)) names.push(name);
		if (names.length === MOST_SUGGESTIONS) break;
	}
	return names;
}
