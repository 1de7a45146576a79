// Draws assets/images. Run `npx tsx scripts/drawIcons.ts` after changing the mark.
import path from "node:path";
import sharp from "sharp";

const GROUND = "#020617";
const BRACKETS = "#155dfc";
const FOLDER = path.resolve(__dirname, "../assets/images");

type Icon = {
	name: string;
	pixels: number;
	/** The share of the picture's width that the mark takes. */
	scale: number;
	ground: "square" | "rounded" | "none";
};

const ICONS: Icon[] = [
	{ name: "icon", pixels: 1024, scale: 0.64, ground: "square" },
	// Android masks these two to a circle, so their corners must stay well inside.
	{ name: "adaptive-icon", pixels: 1024, scale: 0.46, ground: "none" },
	{ name: "splash-icon", pixels: 1024, scale: 0.62, ground: "none" },
	{ name: "favicon", pixels: 64, scale: 0.76, ground: "rounded" },
];

function drawing({ pixels, scale, ground }: Icon): string {
	const inset = 50 * (1 - scale);
	const plate = `<rect width="100" height="100" rx="${ground === "rounded" ? 22 : 0}" fill="${GROUND}"/>`;
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
		${ground === "none" ? "" : plate}
		<g transform="translate(${inset} ${inset}) scale(${scale})" fill="none" stroke-width="9" stroke-linecap="round">
			<path stroke="${BRACKETS}" d="M5 29V21A16 16 0 0 1 21 5H29M71 5H79A16 16 0 0 1 95 21V29M95 71V79A16 16 0 0 1 79 95H71M29 95H21A16 16 0 0 1 5 79V71"/>
			<path stroke="#ffffff" d="M29 33H63M29 50H71M29 67H52"/>
		</g>
	</svg>`;
}

async function drawIcons() {
	for (const icon of ICONS) {
		const image = sharp(Buffer.from(drawing(icon)));
		// The App Store refuses an icon with an alpha channel.
		if (icon.ground === "square") image.removeAlpha();
		await image.png().toFile(path.join(FOLDER, `${icon.name}.png`));
	}
}

void drawIcons();
