import { t } from "@/config/i18n";
import { codeLine, revertCodes } from "./codes";
import { faceLine } from "./faces";
import {
	addLabels,
	CONFIDENCE_FLOOR,
	hasCorrections,
	keepHandAdded,
	shownLabels,
} from "./labels";
import type { Results, ScanKind } from "./scan";
import { revertText } from "./text/edits";
import { isBlank, type Refusal } from "./typedInput";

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
	/** Whether a rescan would lose an edit. Without it, any edit is lost. */
	rescanLoses?(result: Result): boolean;
	/** Takes in what is still in the editor's field for adding items. */
	takeUnadded?(
		result: Result,
		typed: string,
	): { result: Result; refusal?: Refusal };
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
		afterRescan: (_, fresh) => fresh,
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
			hasCorrections(result) ||
			result.labels.some(({ confidence }) => confidence === null),
		revert: ({ originalLabels }) => ({
			labels: originalLabels,
			originalLabels,
			minConfidence: CONFIDENCE_FLOOR,
		}),
		afterRescan: keepHandAdded,
		rescanLoses: hasCorrections,
		takeUnadded: addLabels,
		labelNames: ({ labels }) => labels.map(({ name }) => name),
	},
	face: {
		shareText: ({ faces }) => faces.map(faceLine).join("\n"),
		searchText: ({ faces }) =>
			faces.map((face) => `${faceLine(face)} ${face.note}`).join("\n"),
		isEmpty: ({ faces }) => faces.length === 0,
		savesEmpty: false,
		isEdited: ({ faces }) => faces.some(({ edited }) => edited),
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
					`${t(`code.format.${code.format}`)} · ${t(`code.type.${code.valueType}`)}: ${code.rawValue}`,
				])
				.join("\n"),
		isEmpty: ({ codes }) => codes.length === 0,
		savesEmpty: false,
		isEdited: ({ codes }) => codes.some(({ edited }) => edited),
		revert: revertCodes,
		afterRescan: (_, fresh) => fresh,
	},
};
