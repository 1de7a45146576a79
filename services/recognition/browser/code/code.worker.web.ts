import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { boxAround } from "@/domain/geometry";
import { engineFileUrl, exposeFinder } from "../finder.web";
import { wholeOf } from "../photo";
import { codeContent } from "./codeContent";

exposeFinder(
	prepareZXingModule({
		// The default is a CDN.
		overrides: { locateFile: engineFileUrl },
		fireImmediately: true,
	}),
	async (_, photo) => {
		const pixels = photo.view(wholeOf(photo), photo) as ImageData;
		const results = await readBarcodes(pixels, { textMode: "Plain" });
		return results.map((result) => ({
			...codeContent(result),
			box: boxAround(Object.values(result.position)),
		}));
	},
);
