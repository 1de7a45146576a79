import { z } from "zod";
import { CODE_FORMATS } from "./findings";

// zod otherwise compiles with `new Function`, which the browser app's security policy forbids.
z.config({ jitless: true });

export const FORMAT_VERSION = 2;

export const SCAN_KINDS = ["text", "face", "label", "code"] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];

/** These bind edits, never stored records: nothing recognized is cut. */
export const LENGTH_LIMITS = {
	title: 80,
	text: 100_000,
	label: 60,
	note: 500,
	code: 4_000,
} as const;

const box = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const probability = z.number().min(0).max(1);
const angle = z.number().min(-180).max(180);

const point = z.object({ x: z.number(), y: z.number() });
const corners = z.tuple([point, point, point, point]);
const range = z.tuple([z.int().min(0), z.int().min(0)]);

// A `range` lies in `fullText` and moves with every edit. An `originalRange` lies in `originalText`.
const lineItem = z.object({
	block: z.int().min(0),
	corners,
	/** Null once the line's text has been removed. */
	range: range.nullable(),
	originalRange: range,
});

/** A place that deserves a look, until it is edited or passed. */
const mark = z.object({ range, originalRange: range, checked: z.boolean() });

/** Where Join lines put `now` in place of `was`. */
const join = z.object({ at: z.int(), now: z.string(), was: z.string() });

export const textFields = z.object({
	fullText: z.string(),
	originalText: z.string(),
	blocks: z.array(z.object({ text: z.string(), box })),
	lines: z.array(lineItem),
	doubts: z.array(mark),
	/** Print that was seen but not read. Its range is empty, where its text would belong. */
	unread: z.array(mark.extend({ corners })),
	/** Null while Join lines is off. */
	joins: z.array(join).nullable(),
});

const textResult = textFields.refine(({ blocks, lines }) =>
	lines.every(({ block }) => block < blocks.length),
);

const labelItem = z.object({
	id: z.string(),
	name: z.string().min(1),
	/** Null for a label added by hand. */
	confidence: probability.nullable(),
	edited: z.boolean(),
	order: z.int(),
});

const labelResult = z.object({
	labels: z.array(labelItem),
	originalLabels: z.array(labelItem),
	minConfidence: probability,
});

const faceItem = z.object({
	id: z.string(),
	index: z.int().min(1),
	box,
	leftEyeOpenProb: probability.nullable(),
	rightEyeOpenProb: probability.nullable(),
	smilingProb: probability.nullable(),
	headEulerY: angle.nullable(),
	headEulerZ: angle.nullable(),
	note: z.string(),
	edited: z.boolean(),
});

const faceResult = z.object({
	faces: z.array(faceItem),
	originalFaces: z.array(faceItem),
});

const codeItem = z.object({
	id: z.string(),
	format: z.enum(CODE_FORMATS),
	valueType: z.enum([
		"text",
		"url",
		"email",
		"phone",
		"sms",
		"wifi",
		"geo",
		"contact",
		"calendar",
		"isbn",
		"product",
		"other",
	]),
	rawValue: z.string(),
	originalValue: z.string(),
	/** The code holds bytes that are not text, so its original value is empty. */
	binary: z.boolean(),
	box,
	edited: z.boolean(),
});

const codeResult = z.object({
	codes: z.array(codeItem),
	mayHaveMore: z.boolean(),
});

const scanHead = z.object({
	version: z.literal(FORMAT_VERSION),
	id: z.uuid(),
	source: z.enum(["camera", "gallery", "live"]),
	title: z.string().min(1),
	/** A file name alone, because iOS moves the app's folder on every update. */
	imagePath: z
		.string()
		.regex(/^[\w-]+(\.\w+)+$/)
		.nullable(),
	imageWidth: z.int().positive(),
	imageHeight: z.int().positive(),
	status: z.enum(["draft", "saved"]),
	createdAt: z.iso.datetime(),
	updatedAt: z.iso.datetime(),
	shareText: z.string(),
});

export const scanSchema = z.discriminatedUnion("kind", [
	scanHead.extend({ kind: z.literal("text"), result: textResult }),
	scanHead.extend({ kind: z.literal("label"), result: labelResult }),
	scanHead.extend({ kind: z.literal("face"), result: faceResult }),
	scanHead.extend({ kind: z.literal("code"), result: codeResult }),
]);

export type TextResult = z.infer<typeof textResult>;
export type LineItem = z.infer<typeof lineItem>;
export type Mark = z.infer<typeof mark>;
export type Join = z.infer<typeof join>;
export type LabelItem = z.infer<typeof labelItem>;
export type LabelResult = z.infer<typeof labelResult>;
export type FaceItem = z.infer<typeof faceItem>;
export type FaceResult = z.infer<typeof faceResult>;
export type CodeItem = z.infer<typeof codeItem>;
export type CodeResult = z.infer<typeof codeResult>;

export type Results = {
	text: TextResult;
	label: LabelResult;
	face: FaceResult;
	code: CodeResult;
};

/** Indexed by kind, so that a table lookup with `scan.kind` accepts `scan.result`. */
export type Scan<Kind extends ScanKind = ScanKind> = {
	[Each in Kind]: z.infer<typeof scanHead> & {
		kind: Each;
		result: Results[Each];
	};
}[Kind];

export type ScanSource = Scan["source"];
