import fc from "fast-check";
import { z } from "zod";
import { contentKey, copyIdOf, isPastLimit, roleOf, stemOf } from "./archive";
import { sampleDraft, sampleId, sampleText } from "./testing/drafts";

const STEM = stemOf(sampleId(1), new Date(2025, 0, 2, 3, 4, 5).toISOString());

test("a scan's files are named by its date and id", () => {
	expect(STEM).toBe(`2025-01-02-030405_${sampleId(1)}`);
});

test("whatever a damaged record's key, its name is a plain one that Import knows", () => {
	fc.assert(
		fc.property(fc.string({ minLength: 1 }), (key) => {
			expect(stemOf(key)).toMatch(/^[\w-]+$/);
			expect(roleOf(`${stemOf(key)}.json`).role).toBe("record");
		}),
		{ seed: 1 },
	);
});

test.each([
	[`My scans.v2/${STEM}.json`, "record"],
	[`scans\\${STEM}.jpg`, "image"],
	["a..b/multi-mode-scanner.json", "manifest"],
	[`${STEM}.txt`, "other"],
	[`__MACOSX/scans/._${STEM}.json`, "other"],
	[`._${STEM}.json`, "other"],
	["notes.json", "other"],
	[`../${STEM}.json`, "unsafe"],
	["a\\..\\..\\b", "unsafe"],
	["/a", "unsafe"],
	["C:\\a", "unsafe"],
])("%s is taken as %s", (name, role) => {
	expect(roleOf(name).role).toBe(role);
});

test.each([
	["record", 10e6, 10e6, 1e3, false],
	["record", 10e6 + 1, 11e6, 11e6, true],
	["image", 100e6 + 1, 101e6, 101e6, true],
	["image", 1e6, 9e9, 9e9, false],
	["image", 1e6, 101e6, 1e6, true],
])(
	"a %s of %d bytes, in %d from a zip of %d, is past the limit: %s",
	(role, entry, unpacked, zip, past) => {
		expect(isPastLimit(role, { entry, unpacked, zip })).toBe(past);
	},
);

test("scans differ by what they hold, not by where or when they were stored", () => {
	const { scan } = sampleDraft("text", sampleText("One"));
	const moved = {
		...scan,
		id: sampleId(9),
		imagePath: "a.b.jpg",
		updatedAt: "2030-01-01T00:00:00Z",
	};
	expect(contentKey(moved)).toBe(contentKey(scan));
	expect(contentKey({ ...scan, title: "Other" })).not.toBe(contentKey(scan));
});

test("a copy's id is another valid id, which leads back to the first", () => {
	fc.assert(
		fc.property(fc.uuid({ version: 4 }), fc.string(), (id, content) => {
			const copyId = z.uuid().parse(copyIdOf(id, content));
			expect(copyId).not.toBe(id);
			expect(copyIdOf(copyId, content)).toBe(id);
		}),
		{ seed: 2 },
	);
});
