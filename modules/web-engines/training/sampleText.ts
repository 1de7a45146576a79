import { ACCENTED_LETTERS, UNREADABLE } from "../src/text/alphabet";
import type { Corpus } from "./corpus";
import type { FontGroup } from "./fonts";
import type { Random } from "./random";
import * as tokens from "./tokens";

/** Part of a line: what is drawn and what should be read. `fonts` overrides the line's face. */
export type Span = { drawn: string; label: string; fonts?: FontGroup };
/** Decides a line's fonts, its wear and what it says. */
export type Medium = "page" | "screen" | "receipt" | "sign";

type Token = tokens.Token;
type Mix = [weight: number, token: Token][];

const LATIN_LANGUAGES = (
	"french french french german german german spanish spanish spanish portuguese portuguese italian " +
	"dutch swedish danish norwegian finnish polish czech turkish hungarian indonesian catalan"
).split(" ");
const OTHER_ALPHABETS = "russian russian ukrainian bulgarian greek".split(" ");
const OTHER_SCRIPTS =
	"japanese japanese chinese chinese korean arabic hebrew hindi thai".split(
		" ",
	);
/** Typographic forms that are read as their plain ones. */
const PLAIN_FORMS: Record<string, string> = {
	"‘": "'",
	"’": "'",
	"“": '"',
	"”": '"',
	"–": "-",
	"−": "-",
};

const UNDERLYING_LETTERS: Record<string, string> = {
	ø: "o",
	œ: "o",
	æ: "a",
	ß: "s",
	ł: "l",
	ı: "i",
};

const punctuated = (random: Random, word: string) =>
	random.chance(0.8)
		? word
		: random
				.pick('_, _, _, _, _. _. _. _; _: _: _! _? (_) "_" _- _\'s'.split(" "))
				.replace("_", () => word);

const prose: Token = (random, corpus) =>
	corpus.prose(random.integer(2, 6)).join(" ");
const word: Token = (random, corpus) => punctuated(random, corpus.word());
const title: Token = (_, corpus) => tokens.capitalized(corpus.word());

const ligatureWord: Token = (random, corpus) => {
	const found = corpus.word();
	return (random.chance(0.5) ? /f[fil]|f$/ : /ff[il]/).test(found)
		? punctuated(random, found)
		: ligatureWord(random, corpus);
};

/** Narrow letters and marks in a row, which leave CTC the fewest steps. */
const speech: Token = (random, corpus) => {
	const subject = random.pick("I I we you he she it they that who".split(" "));
	const verb = random.pick("do did is was could would had ca wo".split(" "));
	const ending = random.pick("'ll 'll 'll 've 'd 's 're".split(" "));
	const said = random.chance(0.7) ? subject + ending : `${verb}n't`;
	return random
		.pick(["_ *", "* _", '*; "_', '*, "_', '_ *,"', '_ *."', "_ *;", "'_ *"])
		.replace("_", random.chance(0.2) ? tokens.capitalized(said) : said)
		.replace("*", corpus.word());
};

/** Any letter may carry an accent in a name, whatever the language around it. */
const name: Token = (random, corpus) => {
	let spelled = corpus.word(random.pick(LATIN_LANGUAGES)).slice(0, 7);
	const letters = random
		.pick([ACCENTED_LETTERS, "éèêëïöüäñçøåáãíóúß"])
		.toLowerCase();
	for (let tries = random.integer(3, 8); tries > 0; tries--) {
		const letter = random.pick(letters);
		spelled = spelled.replace(
			UNDERLYING_LETTERS[letter] ?? letter.normalize("NFD")[0],
			letter,
		);
	}
	if (random.chance(0.3)) spelled = spelled.replace(/(?<=[aeiou])s$/, "ß");
	return punctuated(random, tokens.capitalized(spelled));
};

const foreignPhrase: Token = (random, corpus) => {
	const language = random.pick(LATIN_LANGUAGES);
	const phrase = [0, 1, 2].map(() => corpus.word(language)).join(" ");
	const frames = {
		french: "«_»|« _ »|l'_|l'_|d'_|L'_|_ ?|_ :",
		spanish: "¿_?|¡_!",
	}[language];
	return frames && random.chance(0.6)
		? random.pick(frames.split("|")).replace("_", phrase)
		: punctuated(random, phrase);
};

const abbreviation: Token = (random, corpus) =>
	corpus
		.word()
		.replace(/(?<=.)[aeiou]/g, (vowel) => (random.chance(0.7) ? "" : vowel))
		.slice(0, 6)
		.toUpperCase();

const caption: Token = (random, corpus) =>
	tokens.receiptWord(random, corpus) + random.pick(["", "", ":", ":", " :"]);

const MIXES: Record<Medium, Mix> = {
	page: [
		[36, prose],
		[18, word],
		[12, ligatureWord],
		[5, speech],
		[4, title],
		[4, name],
		[7, foreignPhrase],
		[5, tokens.amount],
		[5, tokens.number],
		[9, tokens.quantity],
		[1.5, tokens.address],
		[2, tokens.serial],
		[2, tokens.password],
	],
	screen: [
		[10, prose],
		[3, speech],
		[6, word],
		[6, title],
		[4, name],
		[4, foreignPhrase],
		[7, tokens.amount],
		[7, tokens.number],
		[9, tokens.quantity],
		[11, tokens.address],
		[11, tokens.serial],
		[11, tokens.password],
		[14, tokens.sourceCode],
	],
	receipt: [
		[5, prose],
		[18, title],
		[4, foreignPhrase],
		[12, abbreviation],
		[18, caption],
		[24, tokens.amount],
		[12, tokens.number],
		[4, tokens.serial],
		[1, tokens.address],
	],
	sign: [
		[15, prose],
		[15, word],
		[50, title],
		[3, name],
		[4, foreignPhrase],
		[4, tokens.amount],
		[6, tokens.number],
		[3, tokens.quantity],
	],
};
const CAPITALS_SHARE = { page: 0.07, screen: 0.03, receipt: 0.55, sign: 0.45 };

function latinSpan(random: Random, text: string): Span {
	const drawn = random.chance(0.5)
		? text
		: text
				.replace(/(?<=^| )"(?=\w)/g, "“")
				.replace(/(?<=^| )'(?=\w)/g, "‘")
				.replace(/(?<=[\w.,!?])"(?= |$)/g, "”")
				.replace(/(?<=\w)'(?=[a-z ]|$)/g, "’");
	const label = drawn.replace(/./g, (form) => PLAIN_FORMS[form] ?? form);
	// Old books leave a gap before a semicolon.
	const gap = random.chance(0.2) ? " " : "";
	return { drawn: drawn.replace(/(?<=[a-z]{3})(?=;)/g, gap), label };
}

function otherScript(random: Random, corpus: Corpus, length: number): Span {
	const isAlphabet = length > 5 && random.chance(0.55);
	const language = random.pick(isAlphabet ? OTHER_ALPHABETS : OTHER_SCRIPTS);
	const isWide = /japanese|chinese/.test(language);
	const separators = isWide
		? ["", "", "", "", "、", "。"]
		: [" ", " ", " ", ", "];
	if (random.chance(0.3)) separators.push(` ${random.integer(1, 60)} `);
	let drawn = corpus.word(language);
	while (drawn.length < (isWide ? length / 2 : length))
		drawn += random.pick(separators) + corpus.word(language);
	if (isAlphabet && random.chance(0.3)) drawn += ".";
	return {
		drawn: random.chance(0.15)
			? drawn.toUpperCase()
			: tokens.capitalized(drawn),
		label: UNREADABLE,
		fonts: isAlphabet ? undefined : "scripts",
	};
}

/** One line's content. Icons, rules and dot leaders are drawn but are not to be read. */
export function sampleText(
	random: Random,
	corpus: Corpus,
	medium: Medium,
): Span[] {
	const span = (token: Token) => latinSpan(random, token(random, corpus));
	const text = (length: number) => {
		let line = "";
		while (line.length < length)
			line += `${random.weighted(MIXES[medium])(random, corpus)} `;
		line = line.trim();
		if (medium === "page" && random.chance(0.12))
			line = line.replace(/(?<=[a-z]{2})[a-z]{2,3}$/, "-");
		const inCapitals = random.chance(CAPITALS_SHARE[medium]);
		return latinSpan(random, inCapitals ? line.toUpperCase() : line);
	};
	const length =
		medium === "sign"
			? random.integer(2, 14)
			: random.integer(3, random.chance(0.08) ? 64 : 24);
	const space = { drawn: " ", label: " " };
	const icon = (): Span => ({
		drawn: String.fromCharCode(0xf000 + random.integer(0x3d, 0x1b0)),
		label: "",
		fonts: "icons",
	});
	const repeated = (marks: string[], label: string) => ({
		drawn: random.pick(marks).repeat(random.integer(6, 30)),
		label,
	});
	const leader = () => repeated([".", " .", " ."], " ");
	const page = () => span(tokens.pageNumber);
	return random.weighted<() => Span[]>([
		[72, () => [text(length)]],
		[11, () => [span(tokens.tableCell)]],
		[medium === "screen" ? 8 : 2, () => [span(tokens.identifier)]],
		[medium === "receipt" ? 0 : 4, () => [span(tokens.fraction)]],
		[medium === "receipt" ? 0 : 2, () => [span(name)]],
		[4, () => [span(tokens.amount)]],
		[4, () => [span(tokens.listMarker), space, span(title), space, text(3)]],
		[3.5, () => [otherScript(random, corpus, length)]],
		[0.5, () => [text(5), space, otherScript(random, corpus, length / 2)]],
		[0.5, () => [otherScript(random, corpus, length / 2), space, text(5)]],
		[1, () => [span(title), leader(), space, page()]],
		[0.6, () => [text(5), leader()]],
		[0.6, () => [leader(), space, page()]],
		[0.6, () => [page()]],
		[2, () => [span(title)]],
		[1, () => [repeated([..."-=*_.", "- ", ". ", "* "], "")]],
		[1.5, () => [icon()]],
		[0.8, () => [icon(), space, text(5)]],
	])();
}
