import fc from "fast-check";
import { dialLink, valueTypeOf, webLink } from "./codeValues";

test.each([
	["qr", " https://example.com/a?b=c ", "url"],
	["qr", "mailto:ada@example.com", "email"],
	["qr", "ada@example.com", "email"],
	["qr", "TEL:+1 555 0100", "phone"],
	["qr", "+44 (20) 7946-0958", "phone"],
	["qr", "SMSTO:5550100:Hi", "sms"],
	["qr", "WIFI:S:Home;T:WPA;P:secret;;", "wifi"],
	["qr", "geo:51.5,-0.1", "geo"],
	["qr", "BEGIN:VCARD\nFN:Ada", "contact"],
	["qr", "MECARD:N:Ada;;", "contact"],
	["qr", "BEGIN:VEVENT\nSUMMARY:Tea", "calendar"],
	["ean13", "9780306406157", "isbn"],
	["ean13", "9790260000438", "product"],
	["upca", "036000291452", "product"],
	["ean8", "96385074", "product"],
	["ean13", "edited", "text"],
	["code128", "9780306406157", "text"],
	["qr", "+12", "text"],
	["qr", " ", "other"],
])("a %s code holding %j is of type %s", (format, value, type) => {
	expect(valueTypeOf(format, value)).toBe(type);
});

test.each([
	"javascript:alert(1)",
	" JavaScript://example.com/%0Aalert(1)",
	"file:///notes.txt",
	"intent://scan/#Intent;scheme=https;end",
	"data:text/html,https://example.com",
	"https://",
	"https:///example.com",
	"https://example.com\\@example.org",
	"https://example.com/\u202egnp.exe",
	"https://example.com\nmore",
	"tel:*#06#",
	"tel:5550100#",
	"+40.7128 -74.0060",
	"+40.7128 74.0060",
	"+40.712800",
	"5550100123",
])("%j is plain text, with nothing to open or dial", (value) => {
	expect([valueTypeOf("qr", value), webLink(value), dialLink(value)]).toEqual([
		"text",
		null,
		null,
	]);
});

test("only the scheme of a link is lowered", () => {
	expect(webLink("HTTPS://EXAMPLE.COM/A")).toBe("https://EXAMPLE.COM/A");
});

test.each([
	["tel:%2B1 (555) 010-0100", "+15550100100"],
	["+1.555.010.0100", "+15550100100"],
	["tel:+44 (0)20 7946 0958", "+442079460958"],
	["+44 (0) 20 7946 0958", "+442079460958"],
	["tel:+44%2020%207946%200958", "+442079460958"],
	["tel:(020) 7946 0958", "02079460958"],
	["tel:+1-555-010-0100;ext=12", "+15550100100,12"],
	["tel:5550100 ext. 12", "5550100,12"],
	["tel:5550100x12", "5550100,12"],
	["tel:5550100,,1234#", "5550100,,1234%23"],
	["tel:5550100p12w34", "5550100,12;34"],
])("%j dials %s", (value, dialled) => {
	expect(dialLink(value)).toBe(`tel:${dialled}`);
});

test("whatever a code holds, Open gets only a web address and Dial only digits", () => {
	const pieces = fc.constantFrom(
		"http",
		"s",
		"://",
		"tel:",
		"javascript:",
		"+",
		"5550",
		"#",
		"*",
		" ",
		"\n",
		"example.com",
		"%2b",
	);
	fc.assert(
		fc.property(
			fc.constantFrom("", "https://", "tel:", "+"),
			fc.string({ unit: pieces, maxLength: 5 }),
			(start, rest) => {
				expect(webLink(start + rest) ?? "none").toMatch(
					/^(none|https?:\/\/\S+)$/,
				);
				expect(dialLink(start + rest) ?? "none").toMatch(
					/^(none|tel:\+?\d{3,15})$/,
				);
			},
		),
		{ seed: 5, numRuns: 1000 },
	);
});
