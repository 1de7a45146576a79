import type { CodeFormat } from "./findings";
import type { CodeItem } from "./scan";

type ValueType = CodeItem["valueType"];

const RETAIL_FORMATS: CodeFormat[] = ["ean13", "ean8", "upca", "upce"];

// Invisible and direction-changing characters could make the confirmation show another address.
const WEB_ADDRESS = /^https?:\/\/[^\s\p{C}/\\?#][^\s\p{C}\\]*$/iu;

// Digits alone are as likely a serial number, so a phone number needs `tel:` or a country code.
const PHONE_NUMBER = /^(?:tel:\s*(?:\+|%2b)?|\+(?=(?:\D*\d){7}))[\d ().-]+$/i;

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

/** The link to hand to the system for Dial: digits only, so never a service code such as *#06#. */
export function dialLink(value: string): string | null {
	const number = value.trim();
	if (!PHONE_NUMBER.test(number)) return null;
	const digits = number.replace(/%2b/i, "+").replace(/[^\d+]/g, "");
	return /^\+?\d{3,15}$/.test(digits) ? `tel:${digits}` : null;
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
