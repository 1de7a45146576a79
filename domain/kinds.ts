import { en } from "@/i18n/en";
import { codeLine, revertCodes } from "./codes";
import { faceLine, hasCorrectedValues } from "./faces";
import {
	addLabels,
	CONFIDENCE_FLOOR,
	handAddedNames,
	hasCorrections,
	keepHandAdded,
	shownLabels,
} from "./labels";
import type { Results, ScanKind } from "./scan";
import { editText, revertText } from "./text/edits";
import { isBlank } from "./typedInput";

type KindRules<Result> = {
	shareText(result: Result): string;
	/** Everything that Saved List's search should find, shown or not. */
	searchText(result: Result): string;
	isEmpty(result: Result): boolean;
	/** Whether an empty result may be saved. */
	savesEmpty: boolean;
	isEdited(result: Result): boolean;
	revert(result: Result): Result;
	/** A new reading of the image, with whatever is kept of the old result. */
	afterRescan(old: Result, fresh: Result): Result;
	/** Whether anything recognized was changed. Without it, any edit counts. */
	hasCorrections?(result: Result): boolean;
	/** What the person wrote beside the findings, for a question to name. */
	additions?(result: Result): { handAdded?: string[]; notedFaces?: number[] };
	/** Takes in what is still in the editor's field for adding items. */
	addTyped?(result: Result, typed: string): { result: Result };
	/** Names to suggest on other scans. */
	labelNames?(result: Result): string[];
};

export const KIND_RULES: { [Kind in ScanKind]: KindRules<Results[Kind]> } = {
	text: {
		shareText: ({ fullText }) => (isBlank(fullText) ? "" : fullText),
		searchText: ({ fullText }) => fullText,
		isEmpty: ({ fullText }) => isBlank(fullText),
		savesEmpty: true,
		isEdited: ({ fullText, originalText }) => fullText !== originalText,
		revert: revertText,
		// With no print to replace it, what was typed stays.
		afterRescan: (old, fresh) =>
			isBlank(fresh.fullText) ? editText(fresh, old.fullText) : fresh,
	},
	label: {
		shareText: (result) =>
			shownLabels(result)
				.map(({ name }) => name)
				.join(", "),
		searchText: ({ labels }) => labels.map(({ name }) => name).join(", "),
		isEmpty: ({ labels }) => labels.length === 0,
		savesEmpty: false,
		isEdited: (result) =>
			hasCorrections(result) || handAddedNames(result).length > 0,
		revert: ({ originalLabels }) => ({
			labels: originalLabels,
			originalLabels,
			minConfidence: CONFIDENCE_FLOOR,
		}),
		afterRescan: keepHandAdded,
		hasCorrections,
		additions: (result) => ({ handAdded: handAddedNames(result) }),
		addTyped: addLabels,
		labelNames: ({ labels }) => labels.map(({ name }) => name),
	},
	face: {
		shareText: ({ faces }) => faces.map(faceLine).join("\n"),
		searchText: ({ faces }) =>
			faces.map((face) => `${faceLine(face)} ${face.note}`).join("\n"),
		isEmpty: ({ faces }) => faces.length === 0,
		savesEmpty: false,
		isEdited: ({ faces }) => faces.some(({ edited }) => edited),
		hasCorrections: hasCorrectedValues,
		additions: ({ faces }) => ({
			notedFaces: faces.flatMap(({ index, note }) =>
				isBlank(note) ? [] : index,
			),
		}),
		revert: (result) => ({ ...result, faces: result.originalFaces }),
		afterRescan: (_, fresh) => fresh,
	},
	code: {
		shareText: ({ codes }) => codes.map(codeLine).join("\n"),
		searchText: ({ codes }) =>
			codes
				.flatMap((code) => [
					codeLine(code),
					// As the screen names them: "EAN-13", "Wi-Fi".
					`${en.code.format[code.format]} · ${en.code.type[code.valueType]}: ${code.rawValue}`,
				])
				.join("\n"),
		isEmpty: ({ codes }) => codes.length === 0,
		savesEmpty: false,
		isEdited: ({ codes }) => codes.some(({ edited }) => edited),
		revert: revertCodes,
		afterRescan: (_, fresh) => fresh,
	},
};
