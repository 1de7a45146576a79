import sharp, { type Sharp } from "sharp";

/** The regular face of one of the installed Google Fonts. */
function fontFile(family: string): string {
	const name = family.toLowerCase().replaceAll(" ", "-");
	return `node_modules/@expo-google-fonts/${name}/400Regular/${family.replaceAll(" ", "")}_400Regular.ttf`;
}

export const FONT = fontFile("Arimo");

type Sheet = {
	width?: number;
	height?: number;
	size?: number;
	ground?: string;
	family?: string;
};

/** Black print in the middle of a sheet, in a packaged font so that every machine draws the same. */
export async function drawText(
	lines: string[],
	{
		width = 1280,
		height = 720,
		size = 56,
		ground = "white",
		family = "Arimo",
	}: Sheet = {},
): Promise<Sharp> {
	const print = await sharp({
		text: {
			text: lines.join("\n").replaceAll("&", "&amp;").replaceAll("<", "&lt;"),
			font: `${family}, ${size}`,
			fontfile: fontFile(family),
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
