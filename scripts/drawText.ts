import sharp, { type Sharp } from "sharp";

export const FONT =
	"node_modules/@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf";

type Sheet = {
	width?: number;
	height?: number;
	size?: number;
	ground?: string;
};

/** Black print in the middle of a sheet, in a packaged font so that every machine draws the same. */
export async function drawText(
	lines: string[],
	{ width = 1280, height = 720, size = 56, ground = "white" }: Sheet = {},
): Promise<Sharp> {
	const print = await sharp({
		text: {
			text: lines.join("\n"),
			font: `Arimo ${size}`,
			fontfile: FONT,
			spacing: Math.round(size / 3),
			rgba: true,
		},
	})
		.png()
		.toBuffer();
	const sheet = await sharp({
		create: { width, height, channels: 4, background: ground },
	})
		.composite([{ input: print }])
		.png()
		.toBuffer();
	return sharp(sheet);
}
