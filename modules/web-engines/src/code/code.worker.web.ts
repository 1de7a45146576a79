import { prepareZXingModule } from "zxing-wasm/reader";
import { engineFileUrl, exposeEngine } from "../exposeEngine.web";
import { readCodes } from "./readCodes";

exposeEngine(
	prepareZXingModule({
		// The default is a CDN.
		overrides: { locateFile: engineFileUrl },
		fireImmediately: true,
	}),
	(_zxing, photo) => readCodes(photo),
);
