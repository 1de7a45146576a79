import fc from "fast-check";
import {
	joinedShareText,
	readSearchText,
	rowTextOf,
	searchTextOf,
	storedSearchText,
	withMonthHeadings,
} from "./savedRows";
import { matchesIn, termsOf } from "./search";
import { summaryOf } from "./summaries";
import { sampleDraft, sampleText } from "./testing/drafts";

const RECEIPT = "Corner Shop\nVacation offer\nTomato soup   4.20";

const scanOf = (text, title) =>
	sampleDraft("text", sampleText(text), title).scan;

function rowOf(title, query = "", text = RECEIPT) {
	const scan = scanOf(text, title);
	return rowTextOf(summaryOf(scan), termsOf(query), searchTextOf(scan));
}

test.each([
	["Lunch", "", "Lunch", "Corner Shop"],
	["Lunch", "soup tomato", "Lunch", "Tomato soup 4.20"],
	["Corner Shop", "", "Corner Shop", "Vacation offer Tomato soup 4.20"],
	["Corner Shop", "shop", "Corner Shop", "Vacation offer Tomato soup 4.20"],
	["Corner Shop", "soup", "Corner Shop", "Tomato soup 4.20"],
])(
	"titled %j and searched for %j, a row reads %j, %j",
	(title, query, heading, detail) => {
		expect(rowOf(title, query)).toMatchObject({ heading, detail });
	},
);

test("a word found in the title is not also looked for inside the content's words", () => {
	expect(rowOf("Cat", "cat")).toMatchObject({
		detail: "Corner Shop",
		matchesContent: false,
	});
});

test("a match is in sight, however far along its line", () => {
	fc.assert(
		fc.property(
			fc.string({ unit: fc.constantFrom(..."ab é🐕"), size: "large" }),
			(before) => {
				const { detail, terms } = rowOf("Title", "zinc", `${before} Zinc`);
				expect(matchesIn(detail, terms)[0][1]).toBeLessThanOrEqual(20);
				expect(detail.isWellFormed()).toBe(true);
			},
		),
		{ seed: 3 },
	);
});

test("a search text comes back as it was stored", () => {
	const text = searchTextOf(scanOf("a\tb\n\tÉ", "T"));
	expect(readSearchText(storedSearchText(text))).toEqual(text);
});

test("each month of the local calendar gets one heading", () => {
	const at = (...parts) => new Date(...parts).toISOString();
	const scans = [
		at(2025, 1, 9),
		at(2025, 1, 1),
		at(2025, 0, 31, 23, 59),
		at(2024, 0, 5),
	].map((createdAt) => ({ createdAt }));
	expect(withMonthHeadings(scans)).toEqual([
		at(2025, 1),
		scans[0],
		scans[1],
		at(2025, 0),
		scans[2],
		at(2024, 0),
		scans[3],
	]);
});

test("texts are joined oldest first, without the empty ones", () => {
	const page = (day, shareText) => ({
		createdAt: `2025-01-0${day}T00:00:00Z`,
		shareText,
	});
	expect(joinedShareText([page(3, "Two"), page(2, ""), page(1, "One")])).toBe(
		"One\n\nTwo",
	);
});
