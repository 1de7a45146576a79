import { drawCameraLabel } from "../../scripts/fakeCamera";
import { serve } from "../../scripts/serve";

/** A plain static server with no special headers, as anyone might host the build. */
export default async function setUp() {
	await drawCameraLabel();
	const site = await serve(process.env.APP_DIR ?? "dist");
	process.env.APP_URL = site.url;
	return site.close;
}
