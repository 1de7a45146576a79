import { faceResultOf } from "@/domain/faces";
import type { Picture } from "@/domain/images";
import { labelResultOf } from "@/domain/labels";
import type { Results, ScanKind } from "@/domain/scan";
import { textResultOf } from "@/domain/text/edits";
import { measure } from "../images/measure";
import { engines } from "./engines";
import { readCodes } from "./readCodes";
import { readLines } from "./readLines";
import type { ReadOptions } from "./readPieces";

const READERS: {
	[Kind in ScanKind]: (
		image: Picture,
		options: ReadOptions,
	) => Promise<Results[Kind]>;
} = {
	text: async (image, options) =>
		textResultOf(await readLines(image, options), image),
	label: async ({ uri }, { signal }) =>
		labelResultOf(await engines.label.find(uri, { signal })),
	face: async (image, { signal }) =>
		faceResultOf(await engines.face.find(image.uri, { signal }), image),
	code: readCodes,
};

export const Recognizer = {
	/** Takes a prepared image. Finding nothing gives an empty result, not an error. */
	async run<Kind extends ScanKind>(
		kind: Kind,
		imageUri: string,
		options: ReadOptions = {},
	): Promise<Results[Kind]> {
		return READERS[kind](await measure(imageUri), options);
	},
	warmUp(kind: ScanKind): void {
		engines[kind].warmUp?.();
	},
};
