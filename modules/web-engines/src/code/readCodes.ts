import { type ReaderOptions, readBarcodes } from "zxing-wasm/reader";
import type { CodeFinding } from "@/domain/findings";
import { boxAround } from "@/domain/geometry";
import { type Photo, pointInPhoto, type RgbaImage } from "../photo";
import { codeContent } from "./codeContent";
import { type Detection, mergeDetections } from "./detections";
import { decodePasses, type Pass } from "./passes";

type Formats = NonNullable<ReaderOptions["formats"]>;

// ML Kit's formats and no others. Code 39 is the plain kind, since ZXing rewrites the values that
// it takes for an extended or a pharmaceutical one.
const LINEAR_FORMATS: Formats = [
	"EAN13",
	"EAN8",
	"UPCA",
	"UPCE",
	"Code128",
	"Code39Std",
	"Code93",
	"Codabar",
	"ITF",
	"PDF417",
];
const ALL_FORMATS: Formats = [
	...LINEAR_FORMATS,
	"QRCode",
	"AztecCode",
	"DataMatrix",
];

function invert({ data }: RgbaImage): void {
	for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] ^= 255;
}

async function readPass(photo: Photo, pass: Pass): Promise<Detection[]> {
	const view = photo.view(pass.region, pass.size, "white");
	if (pass.inverted) invert(view);
	const results = await readBarcodes(view as ImageData, {
		formats: pass.linearOnly ? LINEAR_FORMATS : ALL_FORMATS,
		tryInvert: !pass.linearOnly,
		textMode: "Plain",
	});
	return results
		.filter((result) => result.isValid)
		.map((result) => ({
			...codeContent(result),
			box: boxAround(
				Object.values(result.position).map((corner) =>
					pointInPhoto(corner, pass.size, pass.region),
				),
			),
			scanLines: result.lineCount,
		}));
}

export async function readCodes(photo: Photo): Promise<CodeFinding[]> {
	const detections: Detection[] = [];
	for (const pass of decodePasses(photo))
		detections.push(...(await readPass(photo, pass)));
	return mergeDetections(detections);
}
