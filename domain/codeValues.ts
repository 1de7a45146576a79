import type { CodeFormat } from "./findings";
import type { CodeItem } from "./scan";

type ValueType = CodeItem["valueType"];

const RETAIL_FORMATS: CodeFormat[] = ["ean13", "ean8", "upca", "upce"];

// Invisible and direction-changing characters could make the confirmation show another address.
const WEB_ADDRESS = /^https?:\/\/[^\s\p{C}/\\?#][^\s\p{C}\\]*$/iu;

// A number, then pauses and waits with their digits, or an extension (RFC 3966).
const TEL_LINK =
	/^tel:(?:\/\/)?\s*(\+?[\d ().-]+)((?:[,;pw]+\d+)*#?|(?:;ext=|,? ?(?:ext\.?|x) ?)\d+)$/i;
// Digits alone are as likely a serial number, so without `tel:` it takes a country code.
const INTERNATIONAL_NUMBER =
	/^\+(?=(?:\D*\d){7})\d(?:[ .-]?\d| ?\(\d+\)[ -]?\d)+$/;
const DECIMALS = /^\+\d+\.\d{1,7}$|\.\d+ \d+\./;

const PATTERNS: [ValueType, RegExp][] = [
	["email", /^(mailto:|matmsg:|[^\s@:/]+@[^\s@:/.]+(\.[^\s@:/.]+)+$)/i],
	["sms", /^(sms|mms)(to)?:/i],
	["wifi", /^wifi:/i],
	["geo", /^geo:/i],
	["contact", /^(begin:vcard|mecard:|bizcard:)/i],
	["calendar", /^begin:v(event|calendar)/i],
];

/** The address to hand to the system for Open: http and https only. */
export function webLink(value: string): string | null {
	const address = value.trim();
	// Android matches schemes by case, and QR codes are often written in capitals.
	return WEB_ADDRESS.test(address)
		? address.replace(/^https?/i, (scheme) => scheme.toLowerCase())
		: null;
}

/** The link to hand to the system for Dial: a number and what follows once it answers, so never a service code such as *#06#. */
export function dialLink(value: string): string | null {
	const plain = value.trim().replace(/%2[0bc]/gi, decodeURIComponent);
	const isBare = INTERNATIONAL_NUMBER.test(plain) && !DECIMALS.test(plain);
	const [, number = "", afterwards = ""] =
		TEL_LINK.exec(isBare ? `tel:${plain}` : plain) ?? [];
	// The bracketed trunk prefix is only for calls from inside the country.
	const digits = number
		.replace(/^((?:\+|00)\d{1,3}[ .-]*)\(0\)/, "$1")
		.replace(/[^\d+]/g, "");
	if (!/^\+?\d{3,15}$/.test(digits) || afterwards === "#") return null;
	// Both platforms' diallers take a comma as a pause and a semicolon as a wait.
	const tones = afterwards
		.replace(/^\D*x\D*|p/gi, ",")
		.replace(/w/gi, ";")
		.replace("#", "%23");
	return `tel:${digits}${tones}`;
}

export function valueTypeOf(format: CodeFormat, value: string): ValueType {
	const plain = value.trim();
	if (plain === "") return "other";
	if (webLink(plain)) return "url";
	if (dialLink(plain)) return "phone";
	if (RETAIL_FORMATS.includes(format) && /^(\d{8}|\d{12,13})$/.test(plain)) {
		// 9790 is printed music.
		return /^(978\d|979[1-9])\d{9}$/.test(plain) ? "isbn" : "product";
	}
	return PATTERNS.find(([, pattern]) => pattern.test(plain))?.[0] ?? "text";
}
