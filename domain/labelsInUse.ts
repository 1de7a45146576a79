import { fold } from "./typedInput";

type Labelled = { labels: string[] };

export type UsedName = { name: string; folded: string; uses: number };

/** The distinct names on these scans, most used first, each in its commonest spelling. */
export function rankNames(scans: Labelled[]): UsedName[] {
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
	return [...names.values()].sort(
		(a, b) => b.uses - a.uses || (a.folded < b.folded ? -1 : 1),
	);
}

/** The scans that have every one of these names, in any spelling. */
export function withAllLabels<Each extends Labelled>(
	scans: Each[],
	names: string[],
): Each[] {
	if (names.length === 0) return scans;
	const wanted = names.map(fold);
	// Thousands of scans share a few hundred spellings.
	const folded = new Map<string, string>();
	for (const { labels } of scans)
		for (const name of labels)
			if (!folded.has(name)) folded.set(name, fold(name));
	return scans.filter(({ labels }) =>
		wanted.every((each) => labels.some((name) => folded.get(name) === each)),
	);
}

/** The chosen names, which stay even if no scan has them any more, and then those that narrow the scans further. */
export function labelChoices(
	narrowed: Labelled[],
	chosen: string[],
): UsedName[] {
	const first = chosen.map((name) => ({
		name,
		folded: fold(name),
		uses: narrowed.length,
	}));
	const others = rankNames(narrowed).filter(
		(other) => !first.some(({ folded }) => folded === other.folded),
	);
	return [...first, ...others];
}
