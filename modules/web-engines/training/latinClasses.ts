import type { FloatLayer } from "../build/onnx/foldLayers";

const LATIN = /^[\x20-\x7e\u00a1-\u017f—•™…≤≥]+$/;
/** Characters of the Chinese dictionary that the reader gives for Latin ones. */
const LOOK_ALIKES: Record<string, string> = {
	// Quotes are all straight: the reader mixes the kinds, and apart each would lose to the blank.
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
	"。": ".",
	"、": ",",
	"∶": ":",
	"【": "[",
	"〔": "(",
	"】": "]",
	"〕": ")",
	"《": "«",
	"》": "»",
	"〈": "<",
	"〉": ">",
	"′": "'",
	"″": '"',
	"●": "•",
	"‧": "·",
	μ: "µ",
	Ο: "O",
	ɡ: "g",
};

/** Cuts the reader's 6,625 classes down to the Latin ones, and names those that are left. */
export function keepLatinClasses(output: FloatLayer, dictionary: string) {
	const names = ["", ...dictionary.split("\n"), " "].map((name) =>
		LATIN.test(name) ? name : (LOOK_ALIKES[name] ?? name.normalize("NFKC")),
	);
	const isKept = (_: unknown, at: number) =>
		at === 0 || (LATIN.test(names[at]) && names[at].length === 1);
	const alphabet = names.filter(isKept);
	const layer: FloatLayer = {
		...output,
		outputs: alphabet.length,
		filters: output.filters.filter(isKept),
		biases: output.biases.filter(isKept),
	};
	return { layer, alphabet };
}
