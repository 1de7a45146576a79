import { t } from "@/config/i18n";
import { KIND_RULES } from "@/domain/kinds";
import type { OpenScan } from "@/domain/openScan";
import type { Results, ScanKind } from "@/domain/scan";
import { isBlank } from "@/domain/typedInput";

/** Sentences that name what the person loses, and keeps, if `next` replaces the result. */
export function describeLosses<Kind extends ScanKind>(
	{ scan: { kind, result }, pendingText, refusedFields }: OpenScan<Kind>,
	next: Results[Kind],
): string[] {
	const {
		isEdited,
		hasCorrections = isEdited,
		additions,
		shareText,
	} = KIND_RULES[kind];
	const { handAdded = [], notedFaces = [] } = additions?.(result) ?? {};
	const staying = shareText(next).split(", ");
	const going = handAdded.filter((name) => !staying.includes(name));
	const lost = [
		(hasCorrections(result) ||
			refusedFields.length > 0 ||
			!isBlank(pendingText)) &&
			t("losses.edits"),
		notedFaces.length > 0 &&
			t("losses.notes", {
				count: notedFaces.length,
				faces: notedFaces.join(", "),
			}),
		going.length > 0 &&
			t("losses.labels", { count: going.length, names: going.join(", ") }),
	].filter((sentence) => sentence !== false);
	const kept =
		going.length === 0 && handAdded.length > 0
			? [t("losses.labelsKept", { count: handAdded.length })]
			: [];
	return [...(lost.length > 0 ? lost : [t("losses.none")]), ...kept];
}
