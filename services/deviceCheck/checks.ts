import { randomUUID } from "expo-crypto";
import type { Box } from "@/domain/geometry";
import type { ImageView, Picture } from "@/domain/images";
import { draftOf } from "@/domain/openScan";
import type { Results, ScanKind } from "@/domain/scan";
import { deviceCheck } from "@/i18n/en/deviceCheck";
import { measure } from "../images/measure";
import { prepareImage } from "../images/prepareImage";
import { temporaryImages } from "../images/temporaryImages";
import { describeError } from "../logger";
import { Recognizer } from "../recognition/recognizer";
import { imageFiles } from "../saved/imageFiles";
import { deleteScan, loadScan, saveDraft } from "../saved/repository";
import { openSample } from "./openSample";
import { SAMPLE_CODES, SAMPLE_LINES, SAMPLE_SIZE } from "./sampleContent";

type CheckName = keyof typeof deviceCheck.checks;

/** `cause` is there only if the check failed. */
export type CheckOutcome = { name: CheckName; ms: number; cause?: string };

/** Marks a temporary image for release when the check ends. */
type Hold = (uri: string) => string;
type Check = (hold: Hold) => Promise<unknown>;

const UPRIGHT = require("@/assets/device-check/upright.png") as number;
const SIDEWAYS = require("@/assets/device-check/sideways.png") as number;
const EXIF = require("@/assets/device-check/exif.jpg") as number;
const TINY = require("@/assets/device-check/tiny.png") as number;
const DARK_INK = require("@/assets/device-check/dark-ink.png") as number;
const LIGHT_INK = require("@/assets/device-check/light-ink.png") as number;
const CODES = require("@/assets/device-check/codes.png") as number;

const TOP_HALF: Box = [0, 0, 1, 0.5];
/** Engines differ in how much of a code's quiet zone they take in. */
const BOX_TOLERANCE_PX = 40;

function mismatch(expected: unknown, got: unknown): Error {
	return new Error(
		deviceCheck.mismatch(JSON.stringify(expected), JSON.stringify(got)),
	);
}

function assertEqual(got: unknown, expected: unknown): void {
	if (JSON.stringify(got) !== JSON.stringify(expected))
		throw mismatch(expected, got);
}

async function scanSample<Kind extends ScanKind>(
	hold: Hold,
	kind: Kind,
	sample: number,
	view?: ImageView,
): Promise<{ image: Picture; result: Results[Kind] }> {
	const source = await measure(hold(await openSample(sample)));
	const image = await prepareImage(source, kind, view);
	return { image, result: await Recognizer.run(kind, hold(image.uri)) };
}

function readsText(sample: number, lineCount: number, view?: ImageView): Check {
	return async (hold) => {
		const { result } = await scanSample(hold, "text", sample, view);
		assertEqual(result.fullText.split(/\n+/), SAMPLE_LINES.slice(0, lineCount));
	};
}

function readsCode(format: keyof typeof SAMPLE_CODES): Check {
	return async (hold) => {
		const { value, box } = SAMPLE_CODES[format];
		const { result } = await scanSample(hold, "code", CODES);
		const found = result.codes.find((code) => code.format === format);
		if (found?.rawValue !== value)
			throw mismatch(value, found?.rawValue ?? null);
		if (
			found.box.some(
				(got, side) => Math.abs(got - box[side]) > BOX_TOLERANCE_PX,
			)
		)
			throw mismatch(box, found.box);
	};
}

async function storesScan(hold: Hold): Promise<void> {
	const scanned = await scanSample(hold, "text", UPRIGHT);
	const { scan } = draftOf(
		{ kind: "text", source: "gallery", ...scanned },
		{ id: randomUUID(), title: deviceCheck.title, now: new Date() },
	);
	const imagePath = (await saveDraft(scan, scanned.image.uri)).imagePath ?? "";
	try {
		const reopened = await loadScan(scan.id);
		assertEqual(
			typeof reopened === "string" ? reopened : reopened.shareText,
			scan.shareText,
		);
		const uri = await imageFiles.open(imagePath);
		if (!uri) throw mismatch(imagePath, null);
		const { width, height } = await measure(hold(uri));
		assertEqual({ width, height }, SAMPLE_SIZE);
	} finally {
		await deleteScan(scan.id);
	}
	assertEqual(
		[await loadScan(scan.id), await imageFiles.open(imagePath)],
		["missing", null],
	);
}

const CHECKS: Record<CheckName, Check> = {
	upright: readsText(UPRIGHT, 2),
	sideways: readsText(SIDEWAYS, 2),
	// Only an image that was turned upright has its first line in its top half.
	exif: readsText(EXIF, 1, { turn: 0, area: TOP_HALF }),
	tiny: readsText(TINY, 1),
	darkInk: readsText(DARK_INK, 2),
	lightInk: readsText(LIGHT_INK, 2),
	crop: readsText(SIDEWAYS, 1, { turn: 90, area: TOP_HALF }),
	qr: readsCode("qr"),
	ean13: readsCode("ean13"),
	label: (hold) => scanSample(hold, "label", UPRIGHT),
	face: async (hold) =>
		assertEqual((await scanSample(hold, "face", UPRIGHT)).result.faces, []),
	storage: storesScan,
};

export const CHECK_NAMES = Object.keys(CHECKS) as CheckName[];

/** A native call that never answers must not hide the checks after it. */
const TIME_LIMIT_MS = 60_000;

export async function runCheck(name: CheckName): Promise<CheckOutcome> {
	const held: string[] = [];
	const hold: Hold = (uri) => {
		held.push(uri);
		return uri;
	};
	const started = Date.now();
	let timer: ReturnType<typeof setTimeout> | undefined;
	const cause = await new Promise<string | undefined>((resolve) => {
		timer = setTimeout(() => resolve(deviceCheck.noAnswer), TIME_LIMIT_MS);
		CHECKS[name](hold).then(
			() => resolve(undefined),
			(error) => resolve(describeError(error)),
		);
	});
	clearTimeout(timer);
	for (const uri of held) temporaryImages.release(uri);
	return { name, ms: Date.now() - started, cause };
}
