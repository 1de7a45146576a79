import { prepareZXingModule } from "zxing-wasm/reader";
import { engineFileUrl, exposeFinder } from "../finder.web";
import { readCodes } from "./readCodes";

exposeFinder(
	prepareZXingModule({
		// The default is a CDN.
		overrides: { locateFile: engineFileUrl },
		fireImmediately: true,
	}),
	(_zxing, photo) => readCodes(photo),
);
