import { fold } from "./typedInput";

const MOST_SUGGESTIONS = 8;

export type UsedName = { name: string; folded: string; uses: number };

/** The distinct names on these scans, most used first, each in its commonest spelling. */
export function rankNames(scans: { labels: string[] }[]): UsedName[] {
	const spellings = new Map<string, number>();
	for (const { labels } of scans) {
		for (const name of labels)
			spellings.set(name, (spellings.get(name) ?? 0) + 1);
	}
	const names = new Map<string, UsedName>();
	for (const [name, uses] of [...spellings].sort((a, b) => b[1] - a[1])) {
		const folded = fold(name);
		const known = names.get(folded);
		if (known) known.uses += uses;
		else names.set(folded, { name, folded, uses });
	}
	return [...names.values()].sort((a, b) => b.uses - a.uses);
}

/** Parts the field at its last comma: the names that are finished, and the one being typed. */
export function splitAtLastComma(
	typed: string,
): [finished: string, current: string] {
	const cut = typed.lastIndexOf(",") + 1;
	return [typed.slice(0, cut), typed.slice(cut)];
}

export function suggestNames(
	ranked: UsedName[],
	taken: Set<string>,
	typed: string,
): string[] {
	const part = fold(splitAtLastComma(typed)[1]);
	const names: string[] = [];
	for (const { name, folded } of ranked) {
		if (folded.includes(part) && !taken.has(folded)) names.push(name);
		if (names.length === MOST_SUGGESTIONS) break;
	}
	return names;
}
