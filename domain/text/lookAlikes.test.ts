import { lookAlikeRanges } from "./lookAlikes";

const marked = (text) =>
	lookAlikeRanges(text).map((range) => text.slice(...range));

test.each([
	"SN-40O7B",
	"0e0f",
	"1O5",
	"XKOIL-PQWOI-ZZOIL",
	"(Kq7lPz!)",
	"xQlIpRw",
	"GB29NWBK6016",
])("%s is marked", (word) => {
	expect(marked(`Use ${word} here`)).toEqual([word]);
});

test("prose, numbers, quantities and serials without look-alikes are not marked", () => {
	expect(
		marked(
			"I'll call On 10/01/2021 at 10:30am, the 21st, for 100ml 1.5kg 10x10 1990s EUR10.50 £10.01 10-year PayPal AB73-K9",
		),
	).toEqual([]);
});
