import type { Picture } from "./images";
import { KIND_RULES } from "./kinds";
import {
	FORMAT_VERSION,
	type Results,
	type Scan,
	type ScanKind,
	type ScanSource,
} from "./scan";
import { isBlank, type Refusal } from "./typedInput";

/** A scan on screen, a draft or a saved one, with what has been typed but not yet taken in. */
export type OpenScan<Kind extends ScanKind = ScanKind> = {
	scan: Scan<Kind>;
	imageUri: string | null;
	/** What is in the field for adding items. */
	unadded: string;
	/** The ids of fields whose text is refused. */
	invalidFields: string[];
	/** Counts the times that the whole result was replaced, which empties every field's own state. */
	generation: number;
};

export function openScan<Kind extends ScanKind>(
	scan: Scan<Kind>,
	imageUri: string | null,
): OpenScan<Kind> {
	return { scan, imageUri, unadded: "", invalidFields: [], generation: 0 };
}

export type NewDraft<Kind extends ScanKind> = {
	kind: Kind;
	source: ScanSource;
	image: Picture;
	result: Results[Kind];
};

export function draftOf<Kind extends ScanKind>(
	{ kind, source, image, result }: NewDraft<Kind>,
	{ id, title, now }: { id: string; title: string; now: Date },
): OpenScan<Kind> {
	const scan: Scan<Kind> = {
		version: FORMAT_VERSION,
		id,
		kind,
		source,
		title,
		imagePath: null,
		imageWidth: image.width,
		imageHeight: image.height,
		status: "draft",
		createdAt: now.toISOString(),
		updatedAt: now.toISOString(),
		shareText: KIND_RULES[kind].shareText(result),
		result,
	};
	return openScan(scan, image.uri);
}

export function withResult<Kind extends ScanKind>(
	scan: Scan<Kind>,
	result: Results[Kind],
): Scan<Kind> {
	if (result === scan.result) return scan;
	return {
		...scan,
		result,
		shareText: KIND_RULES[scan.kind].shareText(result),
	};
}

export function replaceResult<Kind extends ScanKind>(
	open: OpenScan<Kind>,
	result: Results[Kind],
): OpenScan<Kind> {
	return {
		...openScan(withResult(open.scan, result), open.imageUri),
		generation: open.generation + 1,
	};
}

export function withImage<Kind extends ScanKind>(
	open: OpenScan<Kind>,
	{ uri, width, height }: Picture,
): OpenScan<Kind> {
	return {
		...open,
		imageUri: uri,
		scan: { ...open.scan, imageWidth: width, imageHeight: height },
	};
}

/** The scan as it is stored and shared, with unadded text taken in, and why any of that was not. */
export function settle<Kind extends ScanKind>({
	scan,
	unadded,
}: OpenScan<Kind>): { scan: Scan<Kind>; refusal?: Refusal } {
	const taken = isBlank(unadded)
		? undefined
		: KIND_RULES[scan.kind].takeUnadded?.(scan.result, unadded);
	return taken
		? { scan: withResult(scan, taken.result), refusal: taken.refusal }
		: { scan };
}

export function hasEdits<Kind extends ScanKind>({
	scan,
	unadded,
	invalidFields,
}: OpenScan<Kind>): boolean {
	return (
		invalidFields.length > 0 ||
		!isBlank(unadded) ||
		KIND_RULES[scan.kind].isEdited(scan.result)
	);
}

export function canSave<Kind extends ScanKind>(open: OpenScan<Kind>): boolean {
	const { scan } = settle(open);
	const { savesEmpty, isEmpty } = KIND_RULES[scan.kind];
	return (
		open.invalidFields.length === 0 && (savesEmpty || !isEmpty(scan.result))
	);
}
