import { wordSet } from "./cues";

/**
 * For each letter, the letters that often follow it in English, then those that sometimes do.
 * "_" is the edge of a word. Upside-down text is full of the pairs that are missing here.
 */
const FOLLOWERS = `
	_:abcdefghilmnoprstuvw:jkqy a:bcdgilmnprsty:_fkuvwx b:aelu:_ijorsy c:aehiklortu:_csy
	d:_aeio:dlsurvy e:_acdeflmnprstvx:giqwybko f:_aeio:flrtuy g:_ei:aghlnorsu h:_aeio:rtu
	i:abcdefglmnorstv:pxzk j::eou k:_e:isn l:_adeilouy:stvfk m:_aeiop:bmsuy n:_acdegiost:fklnuvy
	o:_cdlmnprstuvw:abfgikoxy p:aeiloprt:_suyh q:u: r:_aeimnorsty:cdfgkluvp s:_acehiopstu:fklym
	t:_aehiorstuy:clw u:elmnprst:_abcdgif v:aei:o w:ahi:_enors x::_aceipt y:_:inopse z::eai
`;
const PAIR_SCORES = new Map<string, number>();
for (const entry of wordSet(FOLLOWERS)) {
	const [letter, often, sometimes] = entry.split(":");
	for (const next of often) PAIR_SCORES.set(letter + next, 1);
	for (const next of sometimes) PAIR_SCORES.set(letter + next, 0);
}
const RARE_PAIR = -2;

/** Words too short for their letter pairs to vouch for them. */
const SHORT_WORDS = wordSet(`
	a i am an as at be by do go he if in is it me my no of ok on or so to up us we mr st all and any
	are bar box bus but buy can car day did due end for get had has her him his how its key let ltd
	may men net new not now off old one our out own pay per qty red ref sat say see set she sun tax
	tea tel the too top two use vat was way who why yes you
`);
const PUNCTUATION = /^["'“‘(*#]{1,2}|["'”’).,:;!?*]{1,3}$/g;
const ONE_CASE = /^(?:[A-Z]?[a-z]+|[A-Z]+)$/;
const FIGURE =
	/^(?:[-+]?[$£€]?(?:0|[1-9]\d{0,2}(?:,\d{3})*|[1-9]\d*)[.,]\d\d|[$£€][1-9][\d,]*|[1-9]\d{0,2}(?:,\d{3})+|\d+(?:\.\d)?%|[012]?\d:[0-5]\d(?::[0-5]\d)?|\d{1,4}[/.-]\d\d?[/.-]\d{2,4})$/;
/** Upside-down digits are often read as other digits, so a bare number proves little. */
const BARE_NUMBER = /^[\d.-]*\d$/;

function isWord(word: string): boolean {
	if (!ONE_CASE.test(word)) return false;
	const letters = word.toLowerCase();
	if (letters.length <= 3) return SHORT_WORDS.has(letters);
	const edged = `_${letters}_`;
	let score = 0;
	for (let index = 0; index <= letters.length; index++)
		score += PAIR_SCORES.get(edged.slice(index, index + 2)) ?? RARE_PAIR;
	return /[aeiouy]/.test(letters) && score >= 0.5 * (letters.length + 1);
}

function soundCharacters(token: string): number {
	const bare = token.replace(PUNCTUATION, "");
	if (FIGURE.test(bare)) return token.length;
	if (BARE_NUMBER.test(bare)) return token.length / 2;
	const parts = bare.replace(/['’](?:s|t|d|m|ll|re|ve)$/i, "").split(/[-/—]/);
	return (
		(token.length * parts.filter(isWord).join("").length) /
		(parts.join("").length || 1)
	);
}

/** How many of the text's characters are in plausible words and figures, and their share of all. */
export function wordLikeness(text: string): {
	characters: number;
	share: number;
} {
	const tokens = text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.split(/\s+/);
	const characters = tokens.reduce(
		(sum, token) => sum + soundCharacters(token),
		0,
	);
	return { characters, share: characters / (tokens.join("").length || 1) };
}
