import fc from "fast-check";
import { codeResultOf } from "./codes";
import { editFace, faceResultOf } from "./faces";
import { labelResultOf } from "./labels";
import { readRecord } from "./records";
import { findScans, searchTextOf } from "./savedRows";
import { FORMAT_VERSION } from "./scan";
import { termsOf } from "./search";
import { newestFirst, readSummary, summaryOf } from "./summaries";
import {
	SAMPLE_IMAGE,
	sampleDraft,
	sampleId,
	sampleText,
} from "./testing/drafts";

const box = [0, 0, 10, 10];
const face = {
	box,
	smilingProb: 0.9,
	leftEyeOpenProb: null,
	rightEyeOpenProb: null,
	headEulerY: 0,
	headEulerZ: 0,
};
const labels = labelResultOf([
	{ name: "Dog", confidence: 0.9 },
	{ name: "Grass", confidence: 0.6 },
]);
const scans = [
	["text", sampleText("\n Crème brûlée (2)\nIt’s £5.40"), "Menu"],
	["label", { ...labels, minConfidence: 0.8 }, "Park"],
	[
		"face",
		editFace(faceResultOf([face], SAMPLE_IMAGE), "face-1", { note: "Søren" }),
		"Party",
	],
	[
		"code",
		codeResultOf(
			[{ format: "qr", value: "https://example.com/menu", box }],
			SAMPLE_IMAGE,
		),
		"Poster",
	],
].map(
	([kind, result, title], serial) =>
		sampleDraft(kind, result, title, serial).scan,
);
const [menu, park] = scans;
const reload = (change) =>
	readRecord(menu.id, JSON.stringify({ ...menu, ...change }));

describe("a stored record", () => {
	test.each(scans)("of kind $kind comes back as it was", (scan) => {
		expect(readRecord(scan.id, JSON.stringify(scan))).toEqual(scan);
	});

	test("is damaged if cut short anywhere", () => {
		const stored = JSON.stringify(menu);
		for (let length = 0; length < stored.length; length++)
			expect(readRecord(menu.id, stored.slice(0, length))).toBe("damaged");
	});

	test("is damaged if it is any other JSON", () => {
		fc.assert(
			fc.property(fc.json(), (stored) => {
				expect(readRecord(menu.id, stored)).toBe("damaged");
			}),
			{ seed: 7 },
		);
	});

	test.each([
		{ id: sampleId(99) },
		{ kind: "label" },
		{ imagePath: "../other.jpg" },
		{ createdAt: "yesterday" },
	])("is damaged with %j", (change) => {
		expect(reload(change)).toBe("damaged");
	});

	test("from a later version is newer, whatever its shape", () => {
		expect(reload({ version: FORMAT_VERSION + 1, result: null })).toBe("newer");
	});

	test("may be longer than an edit may be", () => {
		expect(
			reload({ result: sampleText("x".repeat(100_001)) }).result.fullText,
		).toHaveLength(100_001);
	});
});

describe("a summary", () => {
	const previewOf = (text) =>
		summaryOf(sampleDraft("text", sampleText(text)).scan).preview;

	test("previews the first line with text", () => {
		expect(summaryOf(menu).preview).toBe("Crème brûlée (2)");
	});

	test("is cut short, but never inside an emoji", () => {
		expect(previewOf("x".repeat(500))).toHaveLength(120);
		expect(previewOf(`${"x".repeat(119)}🐕`)).toBe("x".repeat(119));
	});

	test("previews the shown labels and lists them all", () => {
		expect(summaryOf(park)).toMatchObject({
			preview: "Dog",
			labels: ["Dog", "Grass"],
		});
	});

	test("is read back only when whole and of this version", () => {
		const summary = summaryOf(park);
		expect(readSummary(JSON.stringify(summary))).toEqual(summary);
		for (const stored of ["", "{", "null"])
			expect(readSummary(stored)).toBeUndefined();
		for (const key of [
			"version",
			"id",
			"kind",
			"title",
			"createdAt",
			"preview",
			"labels",
			"ownLabels",
			"continuation",
			"imagePath",
		])
			expect(
				readSummary(JSON.stringify({ ...summary, [key]: 99 })),
			).toBeUndefined();
	});

	test.each([
		{ createdAt: "yesterday" },
		{ createdAt: "2025-13-45T00:00:00.000Z" },
		{ labels: [null] },
	])("is not read back with %j", (change) => {
		expect(
			readSummary(JSON.stringify({ ...summaryOf(park), ...change })),
		).toBeUndefined();
	});
});

describe("search", () => {
	const summaries = scans.map(summaryOf).sort(newestFirst);
	const texts = new Map(scans.map((scan) => [scan.id, searchTextOf(scan)]));
	const titles = (query) =>
		findScans(summaries, texts, termsOf(query)).map(({ title }) => title);

	test("lists every scan, newest first, for a blank query", () => {
		expect(titles("  ")).toEqual(["Poster", "Party", "Park", "Menu"]);
	});

	test.each([
		["ignores case and accents", "CREME BRULEE", ["Menu"]],
		["takes brackets as text", "(2", ["Menu"]],
		["takes no pattern", ".*", []],
		["crosses line breaks and curled quotes", "(2) it's", ["Menu"]],
		["finds a hidden label", "grass", ["Park"]],
		["finds a face's note", "soren", ["Party"]],
		["finds titles and code values", "menu", ["Poster", "Menu"]],
		[
			"finds one word in the title and one in the content",
			"dog park",
			["Park"],
		],
		["finds a code by what the screen calls it", "url", ["Poster"]],
	])("%s", (_, query, found) => {
		expect(titles(query)).toEqual(found);
	});
});
