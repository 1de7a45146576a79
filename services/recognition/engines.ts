import BarcodeScanning, {
	type Barcode,
} from "@react-native-ml-kit/barcode-scanning";
import FaceDetection, { type Face } from "@react-native-ml-kit/face-detection";
import ImageLabeling from "@react-native-ml-kit/image-labeling";
import TextRecognition, {
	type Frame,
	type TextBlock,
} from "@react-native-ml-kit/text-recognition";
import type {
	CodeFinding,
	CodeFormat,
	FaceFinding,
	TextLine,
} from "@/domain/findings";
import { type Box, boxAround, cornersOf, type Quad } from "@/domain/geometry";
import { judgeLine } from "@/domain/wordConfidence";
import { savePadded } from "../images/flatten";
import { measure } from "../images/measure";
import { temporaryImages } from "../images/temporaryImages";
import type { Engines } from "./engine";

const FORMATS_BY_NUMBER: Record<number, CodeFormat | undefined> = {
	1: "code128",
	2: "code39",
	4: "code93",
	8: "codabar",
	16: "datamatrix",
	32: "ean13",
	64: "ean8",
	128: "itf",
	256: "qr",
	512: "upca",
	1024: "upce",
	2048: "pdf417",
	4096: "aztec",
};

/** Android's ML Kit rejects an image with a shorter side. */
const MIN_SIDE = 32;

async function withInput<Result>(
	uri: string,
	recognize: (file: string) => Promise<Result>,
): Promise<Result> {
	// The Android wrappers download any address that holds "http://".
	if (!uri.startsWith("file://") || /https?:\/\//.test(uri))
		throw new Error("ML Kit is given local files only");
	const { width, height } = await measure(uri);
	if (Math.min(width, height) >= MIN_SIDE) return recognize(uri);
	const padded = await savePadded(uri, MIN_SIDE);
	return recognize(padded.uri).finally(() =>
		temporaryImages.release(padded.uri),
	);
}

function boxOf(frame: Frame | undefined): Box {
	return frame
		? [frame.left, frame.top, frame.width, frame.height]
		: [0, 0, 0, 0];
}

function quadOf({
	cornerPoints,
	frame,
}: Pick<TextBlock, "cornerPoints" | "frame">): Quad | undefined {
	return cornerPoints?.length === 4
		? [...cornerPoints]
		: frame && cornersOf(boxOf(frame));
}

/** Android may leave out a line's geometry; the line then gets its share of the block. */
function linesOf(block: TextBlock): TextLine[] {
	const [left, top, width, height] = boxAround(
		quadOf(block) ?? cornersOf(boxOf(undefined)),
	);
	const share = Math.max(1, height / block.lines.length);
	return block.lines.map((line, row) => ({
		...judgeLine(line.text, line.elements),
		corners:
			quadOf(line) ??
			cornersOf([left, top + row * share, Math.max(1, width), share]),
	}));
}

function faceOf(face: Partial<Face>): FaceFinding {
	return {
		box: boxOf(face.frame),
		leftEyeOpenProb: face.leftEyeOpenProbability ?? null,
		rightEyeOpenProb: face.rightEyeOpenProbability ?? null,
		smilingProb: face.smilingProbability ?? null,
		headEulerY: face.rotationY ?? null,
		headEulerZ: face.rotationZ ?? null,
	};
}

function codeOf({ format: number, value, frame }: Barcode): CodeFinding {
	const format = FORMATS_BY_NUMBER[number] ?? "unknown";
	// Codabar's start and stop letters are not part of its value.
	const text =
		format === "codabar" ? value?.replace(/^[A-D](.*)[A-D]$/i, "$1") : value;
	return { format, value: text || null, box: boxOf(frame) };
}

export const engines: Engines = {
	text: {
		readsAnyWayUp: false,
		find: async (uri) =>
			(await withInput(uri, TextRecognition.recognize)).blocks.flatMap(linesOf),
	},
	label: {
		find: async (uri) =>
			(await withInput(uri, ImageLabeling.label)).map(
				({ text, confidence }) => ({ name: text, confidence }),
			),
	},
	face: {
		async find(uri) {
			const faces = await withInput(uri, (file) =>
				FaceDetection.detect(file, {
					performanceMode: "accurate",
					landmarkMode: "all",
					classificationMode: "all",
					contourMode: "none",
					// The default, a tenth of the image's width, misses people in groups.
					minFaceSize: 0.05,
				}),
			);
			return faces.map(faceOf);
		},
	},
	code: {
		limit: 10,
		find: async (uri) =>
			(await withInput(uri, BarcodeScanning.scan)).map(codeOf),
	},
};
