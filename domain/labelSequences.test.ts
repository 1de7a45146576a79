import fc from "fast-check";
import { KIND_RULES } from "./kinds";
import {
	addLabels,
	deleteLabel,
	labelResultOf,
	renameLabel,
	undeleteLabel,
} from "./labels";
import { withPendingText, withResult } from "./openScan";
import { readRecord } from "./records";
import { searchTextOf } from "./savedRows";
import { sampleDraft } from "./testing/drafts";
import { fold } from "./typedInput";

// Few names, so that steps collide often.
const NAMES = ["Dog", "dog", "Café", "CAFE", "Tree", "Sky", "Rex", "🐕"];
const typed = fc.constantFrom(...NAMES, "", "  ", " Hot  dog ", "x".repeat(61));
const findings = fc.array(
	fc.record({
		name: fc.constantFrom(...NAMES),
		confidence: fc.integer({ min: 30, max: 100 }).map((n) => n / 100),
	}),
	{ maxLength: 8 },
);
const steps = fc.array(
	fc.record({
		action: fc.constantFrom(
			"rename",
			"delete",
			"undo",
			"add",
			"filter",
			"revert",
			"rescan",
			"save",
		),
		row: fc.nat(20),
		names: fc.array(typed, { minLength: 1, maxLength: 3 }),
		percent: fc.integer({ min: 50, max: 100 }),
		fresh: findings,
	}),
	{ maxLength: 40, size: "max" },
);

const tidy = (name) => name.trim().replace(/ +/g, " ");
const sorted = (rows) =>
	rows.map(({ name, confidence }) => `${name} ${confidence}`).sort();

/** The same rules on a plain list, with no ids or order. */
function expectedRows(rows, step, { target, deleted, originals, hidden }) {
	const isFree = (name, among) =>
		name !== "" &&
		name.length <= 60 &&
		among.every((row) => fold(row.name) !== fold(name));
	const others = rows.filter(({ name }) => name !== target?.name);
	const byHand = rows.filter(({ confidence }) => confidence === null);
	const name = tidy(step.names[0]);
	switch (step.action) {
		case "rename":
			return target && isFree(name, others)
				? [...others, { ...target, name }]
				: rows;
		case "delete":
			return others;
		case "undo":
			return deleted && isFree(deleted.name, rows) ? [...rows, deleted] : rows;
		case "add":
		case "save":
			return step.names.map(tidy).reduce((all, name) => {
				const vouched = all.find(
					(row) => hidden.includes(row.name) && fold(row.name) === fold(name),
				);
				if (vouched)
					return all.map((row) =>
						row === vouched ? { ...row, confidence: null } : row,
					);
				return isFree(name, all) ? all.concat({ name, confidence: null }) : all;
			}, rows);
		case "revert":
			return originals;
		case "rescan":
			return [
				...originals.filter((row) => isFree(row.name, byHand)),
				...byHand,
			];
		default:
			return rows;
	}
}

function apply(open, step, { target, deleted }) {
	const { result } = open.scan;
	const pendingText = step.names.join(",");
	if (step.action === "save") {
		const { scan } = withPendingText({ ...open, pendingText });
		const reloaded = readRecord(scan.id, JSON.stringify(scan));
		expect(reloaded).toEqual(scan);
		return reloaded;
	}
	const next = {
		rename: () => renameLabel(result, target?.id, step.names[0]),
		delete: () => deleteLabel(result, target?.id),
		undo: () => (deleted ? undeleteLabel(result, deleted) : result),
		add: () => addLabels(result, pendingText).result,
		filter: () => ({ ...result, minConfidence: step.percent / 100 }),
		revert: () => KIND_RULES.label.revert(result),
		rescan: () =>
			KIND_RULES.label.afterRescan(result, labelResultOf(step.fresh)),
	}[step.action]();
	return withResult(open.scan, next);
}

function expectConsistent(scan, originals) {
	const { labels, originalLabels, minConfidence } = scan.result;
	expect(originalLabels).toEqual(originals);
	expect(new Set(labels.map(({ id }) => id)).size).toBe(labels.length);
	const orders = labels.map(({ order }) => order);
	expect(orders).toEqual([...orders].sort((a, b) => a - b));
	const shown = labels.filter(({ id, name, confidence, edited }) => {
		const original = originals.find((label) => label.id === id);
		expect(confidence).toBe(original?.confidence ?? null);
		expect(edited).toBe(original !== undefined && original.name !== name);
		expect(searchTextOf(scan).folded).toContain(fold(name));
		return confidence === null || edited || confidence >= minConfidence;
	});
	expect(scan.shareText).toBe(shown.map(({ name }) => name).join(", "));
}

test("any sequence of edits loses no label, doubles none and survives a reload", () => {
	fc.assert(
		fc.property(findings, steps, (found, sequence) => {
			let open = sampleDraft("label", labelResultOf(found));
			let originals = open.scan.result.labels;
			let rows = originals;
			let undoable = [];
			for (const step of sequence) {
				const { labels } = open.scan.result;
				const target = labels[step.row % labels.length];
				const deleted = step.action === "undo" ? undoable.pop() : undefined;
				if (step.action === "delete" && target) undoable.push(target);
				if (step.action === "rescan")
					originals = labelResultOf(step.fresh).labels;
				// Replacing the whole result also ends the offer to undo.
				if (["revert", "rescan"].includes(step.action)) undoable = [];
				const hidden = labels
					.map(({ name }) => name)
					.filter((name) => !open.scan.shareText.split(", ").includes(name));
				rows = expectedRows(rows, step, { target, deleted, originals, hidden });
				open = { ...open, scan: apply(open, step, { target, deleted }) };
				expect(sorted(open.scan.result.labels)).toEqual(sorted(rows));
				expectConsistent(open.scan, originals);
			}
			expect(readRecord(open.scan.id, JSON.stringify(open.scan))).toEqual(
				open.scan,
			);
		}),
		{ seed: 4, numRuns: 200 },
	);
});
