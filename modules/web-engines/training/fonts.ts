import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { GlobalFonts } from "@napi-rs/canvas";
import { create, type Font } from "fontkit";
import type { Random } from "./random";

/** The folders that fetchSources.sh fills. */
const GROUPS = [
	"common",
	"text",
	"mono",
	"bitmap",
	"display",
	"scripts",
	"icons",
] as const;
export type FontGroup = (typeof GROUPS)[number];

export type Face = {
	/** As registered with the canvas. */
	name: string;
	codePoints: Set<number>;
	capitalsOnly: boolean;
};
export type Fonts = Record<FontGroup, [weight: number, face: Face][]>;

/** Hairline and in-between weights, and outlined or inverted faces. */
const LEFT_OUT = /_(100|200|600|800)|_(300|500|900)\w+Italic|OCRB[LXEF]/;
const CAPITALS_ONLY = /Bebas|Cinzel|Luckiest|PermanentMarker/;

/** Regular upright faces are most of what is printed. */
function weightOf(name: string): number {
	const slant = /italic/i.test(name) ? 0.2 : 1;
	if (/_(300|500|900)/.test(name)) return 0.15;
	return /bold/i.test(name) ? 0.35 * slant : slant;
}

function register(file: string): Face {
	const name = path.parse(file).name.replace(/\W/g, "");
	GlobalFonts.registerFromPath(file, name);
	const font = create(readFileSync(file)) as Font;
	return {
		name,
		codePoints: new Set(
			font.characterSet.filter((code) => font.hasGlyphForCodePoint(code)),
		),
		capitalsOnly: CAPITALS_ONLY.test(name),
	};
}

export function loadFonts(sources: string): Fonts {
	const facesIn = (folder: string) =>
		readdirSync(folder, { recursive: true, withFileTypes: true })
			.filter((entry) => entry.isFile() && /\.[ot]tf$/.test(entry.name))
			.filter(({ name }) => !LEFT_OUT.test(name))
			.map(({ parentPath, name }) => path.join(parentPath, name))
			.sort()
			.map(register)
			.map((face) => [weightOf(face.name), face]);
	return Object.fromEntries(
		GROUPS.map((group) => [group, facesIn(path.join(sources, group))]),
	) as Fonts;
}

/** A face of the group that has all of the text's characters, if there is one. */
export function pickFace(
	random: Random,
	group: Fonts[FontGroup],
	text: string,
): Face | undefined {
	const codes = [...new Set(text)].map((character) => character.charCodeAt(0));
	const able = group.filter(([, { codePoints }]) =>
		codes.every((code) => codePoints.has(code)),
	);
	return able.length > 0 ? random.weighted(able) : undefined;
}
