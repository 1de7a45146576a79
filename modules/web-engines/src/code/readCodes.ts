import { type ReaderOptions, readBarcodes } from "zxing-wasm/reader";
import type { CodeFinding } from "@/domain/findings";
import { boxAround } from "@/domain/geometry";
import { type Photo, type Pixels, pointInPhoto } from "../photo";
import { codeContent } from "./codeContent";
import { type Pass, passesOver } from "./passes";
import { type Reading, settleReadings } from "./readings";

type Formats = NonNullable<ReaderOptions["formats"]>;

// ML Kit's formats and no others. Code 39 is the plain kind, since ZXing rewrites the values that
// it takes for an extended or a pharmaceutical one.
const BAR_FORMATS: Formats = [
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
	...BAR_FORMATS,
	"QRCode",
	"AztecCode",
	"DataMatrix",
];

function invert({ data }: Pixels): void {
	for (let at = 0; at < data.length; at++) if (at % 4 < 3) data[at] ^= 255;
}

async function readPass(photo: Photo, pass: Pass): Promise<Reading[]> {
	const view = photo.view(pass.region, pass.size, "white");
	if (pass.inverted) invert(view);
	const results = await readBarcodes(view as ImageData, {
		formats: pass.barsOnly ? BAR_FORMATS : ALL_FORMATS,
		tryInvert: !pass.barsOnly,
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
	const readings: Reading[] = [];
	for (const pass of passesOver(photo))
		readings.push(...(await readPass(photo, pass)));
	return settleReadings(readings);
}
