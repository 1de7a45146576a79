import type { LabelFinding } from "./findings";
import { wholePercent } from "./percent";
import { type LabelItem, type LabelResult, LENGTH_LIMITS } from "./scan";
import { fold, isBlank, type Parsed, readName, tidySpaces } from "./typedInput";

export const CONFIDENCE_FLOOR = 0.5;
const MOST_RECOGNIZED = 20;

function numbered(order: number): Pick<LabelItem, "id" | "order"> {
	return { id: `label-${order}`, order };
}

function nextOrder({ labels, originalLabels }: LabelResult): number {
	return [...labels, ...originalLabels].reduce(
		(next, { order }) => Math.max(next, order + 1),
		0,
	);
}

function labelNamed(
	labels: LabelItem[],
	name: string,
	exceptId?: string,
): LabelItem | undefined {
	const folded = fold(name);
	return labels.find(
		(label) => label.id !== exceptId && fold(label.name) === folded,
	);
}

export function labelResultOf(findings: LabelFinding[]): LabelResult {
	const labels: LabelItem[] = [];
	const likeliestFirst = findings
		.filter(
			({ name, confidence }) =>
				confidence >= CONFIDENCE_FLOOR && !isBlank(name),
		)
		.sort((a, b) => b.confidence - a.confidence);
	for (const finding of likeliestFirst) {
		const name = tidySpaces(finding.name).replace(/^./, (first) =>
			first.toUpperCase(),
		);
		if (labels.length === MOST_RECOGNIZED || labelNamed(labels, name)) continue;
		labels.push({
			...numbered(labels.length),
			name,
			confidence: Math.min(1, finding.confidence),
			edited: false,
		});
	}
	return { labels, originalLabels: labels, minConfidence: CONFIDENCE_FLOOR };
}

/** Compares whole percentages, so the filter agrees with the figure on the row. */
export function isShown(
	{ confidence, edited }: LabelItem,
	minConfidence: number,
): boolean {
	return (
		confidence === null ||
		edited ||
		wholePercent(confidence) >= wholePercent(minConfidence)
	);
}

export function shownLabels({
	labels,
	minConfidence,
}: LabelResult): LabelItem[] {
	return labels.filter((label) => isShown(label, minConfidence));
}

export function originalName(
	{ originalLabels }: LabelResult,
	id: string,
): string | undefined {
	return originalLabels.find((label) => label.id === id)?.name;
}

export function readLabelName(
	{ labels, minConfidence }: LabelResult,
	typed: string,
	ownId?: string,
): Parsed<string> {
	// Share text parts the names with commas.
	if (typed.includes(",")) return { refusal: { reason: "comma" } };
	const parsed = readName(typed, LENGTH_LIMITS.label);
	const taken = parsed.refusal
		? undefined
		: labelNamed(labels, parsed.value, ownId);
	if (!taken) return parsed;
	const reason = isShown(taken, minConfidence)
		? "duplicate"
		: "hiddenDuplicate";
	return { refusal: { reason, name: taken.name } };
}

export function renameLabel(
	result: LabelResult,
	id: string,
	typed: string,
): LabelResult {
	const { value: name } = readLabelName(result, typed, id);
	if (name === undefined) return result;
	const edited = name !== (originalName(result, id) ?? name);
	return {
		...result,
		labels: result.labels.map((label) =>
			label.id === id ? { ...label, name, edited } : label,
		),
	};
}

export function deleteLabel(result: LabelResult, id: string): LabelResult {
	return {
		...result,
		labels: result.labels.filter((label) => label.id !== id),
	};
}

/** Puts a deleted label back in its place, unless its name has been given to another. */
export function undeleteLabel(
	result: LabelResult,
	deleted: LabelItem,
): LabelResult {
	if (labelNamed(result.labels, deleted.name)) return result;
	const placeTaken = result.labels.some((label) => label.id === deleted.id);
	const label = placeTaken
		? { ...deleted, ...numbered(nextOrder(result)) }
		: deleted;
	return {
		...result,
		labels: [...result.labels, label].sort((a, b) => a.order - b.order),
	};
}

function appendByHand(result: LabelResult, name: string): LabelResult {
	const label = {
		...numbered(nextOrder(result)),
		name,
		confidence: null,
		edited: false,
	};
	return { ...result, labels: [...result.labels, label] };
}

export type Addition = {
	result: LabelResult;
	/** The names that were refused, to be left in the field. */
	leftOver: string;
	refusal: Parsed<string>["refusal"];
};

/** Adds each of the comma-separated names that can be added. */
export function addLabels(start: LabelResult, typed: string): Addition {
	const names = typed.split(/[,\n]/).filter((name) => !isBlank(name));
	const refused: string[] = [];
	let result = start;
	let refusal: Addition["refusal"] =
		names.length === 0 ? { reason: "blank" } : undefined;
	for (const name of names) {
		const parsed = readLabelName(result, name);
		if (parsed.refusal?.reason === "hiddenDuplicate") {
			// The person vouches for it, so it becomes their own and no filter hides it.
			const hidden = parsed.refusal.name;
			const labels = result.labels.filter((label) => label.name !== hidden);
			result = appendByHand({ ...result, labels }, hidden);
		} else if (parsed.refusal) {
			refused.push(name.trim());
			// Save drops a duplicate, but must not drop a name that is too long.
			if (!refusal || parsed.refusal.reason === "tooLong")
				refusal = parsed.refusal;
		} else {
			result = appendByHand(result, parsed.value);
		}
	}
	return { result, leftOver: refused.join(", "), refusal };
}

export function handAddedNames({ labels }: LabelResult): string[] {
	return labels.flatMap(({ name, confidence }) =>
		confidence === null ? name : [],
	);
}

/** A hand-added label wins over a newly recognized one of the same name, so no filter hides it. */
export function keepHandAdded(
	old: LabelResult,
	fresh: LabelResult,
): LabelResult {
	const byHand = old.labels.filter((label) => label.confidence === null);
	const labels = fresh.labels.filter(
		(label) => !labelNamed(byHand, label.name),
	);
	return byHand
		.map((label) => label.name)
		.reduce(appendByHand, {
			...fresh,
			labels,
			minConfidence: old.minConfidence,
		});
}

/** Whether a recognized label was renamed or deleted. */
export function hasCorrections({
	labels,
	originalLabels,
}: LabelResult): boolean {
	return (
		labels.some((label) => label.edited) ||
		originalLabels.some(({ name }) => !labelNamed(labels, name))
	);
}
