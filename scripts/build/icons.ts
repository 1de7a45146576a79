import path from "node:path";
import sharp from "sharp";

/** The sizes that public/manifest.webmanifest names. */
const SIZES = [192, 512];

export async function writeIcons(outDir: string): Promise<void> {
	for (const size of SIZES)
		await sharp("assets/images/icon.png")
			.resize(size, size)
			.toFile(path.join(outDir, `icon-${size}.png`));
}
