import { type ImageView, type Picture, WHOLE_IMAGE } from "./images";
import { KIND_RULES } from "./kinds";
import {
	FORMAT_VERSION,
	type Results,
	type Scan,
	type ScanKind,
	type ScanSource,
} from "./scan";
import { isBlank } from "./typedInput";

export type RefusedField = { id: string; label: string };

/** A scan on screen, a draft or a saved one, with what has been typed but not yet taken in. */
export type OpenScan<Kind extends ScanKind = ScanKind> = {
	scan: Scan<Kind>;
	imageUri: string | null;
	/** What is in the field for adding items. */
	pendingText: string;
	refusedFields: RefusedField[];
	/** The refused field that a blocked action last pointed to. */
	pointedTo?: RefusedField;
	/** A draft's full-size photo and the part of it that is shown, so that a crop gains detail and can be widened. */
	original?: { photo: Picture; view: ImageView };
	/** Counts the times that the whole result was replaced, which empties every field's own state. */
	generation: number;
};

export function openScan<Kind extends ScanKind>(
	scan: Scan<Kind>,
	imageUri: string | null,
): OpenScan<Kind> {
	return { scan, imageUri, pendingText: "", refusedFields: [], generation: 0 };
}

export type NewDraft<Kind extends ScanKind> = {
	kind: Kind;
	source: ScanSource;
	image: Picture;
	/** The file that `image` was prepared from. */
	original?: Picture;
	result: Results[Kind];
};

export function draftOf<Kind extends ScanKind>(
	{ kind, source, image, original = image, result }: NewDraft<Kind>,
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
	return {
		...openScan(scan, image.uri),
		original: { photo: original, view: WHOLE_IMAGE },
	};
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
		original: open.original,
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

/** Adds what is in the field for adding items, as Save does. A name that is there already is dropped. */
export function withPendingText<Kind extends ScanKind>(
	open: OpenScan<Kind>,
): OpenScan<Kind> {
	const { scan, pendingText } = open;
	const added = KIND_RULES[scan.kind].addTyped?.(scan.result, pendingText);
	return added
		? { ...open, scan: withResult(scan, added.result), pendingText: "" }
		: open;
}

/** Whether there is nothing in it that makes a scan of its kind. */
export function lacksContent<Kind extends ScanKind>({
	kind,
	result,
}: Scan<Kind>): boolean {
	return !KIND_RULES[kind].savesEmpty && KIND_RULES[kind].isEmpty(result);
}

export function hasEdits<Kind extends ScanKind>({
	scan,
	pendingText,
	refusedFields,
}: OpenScan<Kind>): boolean {
	return (
		refusedFields.length > 0 ||
		!isBlank(pendingText) ||
		KIND_RULES[scan.kind].isEdited(scan.result)
	);
}
