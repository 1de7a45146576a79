import {
	strFromU8,
	strToU8,
	unzipSync,
	Zip,
	ZipDeflate,
	zipSync,
} from "fflate";
import { MANIFEST_NAME, stemOf } from "@/domain/archive";
import { FORMAT_VERSION, SCAN_KINDS } from "@/domain/scan";
import {
	cancelledAfter,
	exportedZip,
	importZip,
	NO_OUTCOMES,
	switchToNewDevice,
} from "@/test/archives";
import {
	contentOf,
	files,
	filesUnder,
	openHandles,
	Paths,
} from "@/test/fakes/fileSystem";
import { valuesIn } from "@/test/fakes/mmkv";
import {
	IMAGE_FOLDER,
	newDraft,
	savedScan,
	storedImages,
	withText,
} from "@/test/scans";
import { loadScan, saveDraft, saveEdit, scanIds } from "../saved/repository";
import { listScans } from "../saved/scanIndex";
import { exportScans } from "./exportScans";

const records = valuesIn("scans");
const nameOf = ({ id, createdAt }, extension) =>
	`${stemOf(id, createdAt)}.${extension}`;
const json = (value) => strToU8(JSON.stringify(value));
const previews = async () =>
	(await listScans()).summaries.map(({ preview }) => preview).sort();

async function expectImport(zip, counts) {
	expect(await importZip(zip)).toEqual({
		counts: { ...NO_OUTCOMES, ...counts },
		remaining: 0,
	});
}

/** One scan of each kind, exported by another device. */
async function fromOtherDevice() {
	const scans = [];
	for (const kind of SCAN_KINDS)
		scans.push(await savedScan(kind, `../Café ${kind} 🐕`));
	const zip = await exportedZip();
	switchToNewDevice();
	return { scans, zip, entries: unzipSync(zip) };
}

describe("an export", () => {
	test("holds each scan's record, image and text, named by date and id", async () => {
		const { scans, entries } = await fromOtherDevice();
		expect(Object.keys(entries)).toEqual([
			MANIFEST_NAME,
			...scans.flatMap((scan) =>
				["json", "jpg", "txt"].map((each) => nameOf(scan, each)),
			),
		]);
		for (const scan of scans)
			expect(strFromU8(entries[nameOf(scan, "txt")])).toBe(scan.shareText);
	});

	test("has the same flags in an entry's header as in the directory", async () => {
		const zip = Buffer.from((await fromOtherDevice()).zip);
		expect(zip.readUInt16LE(zip.indexOf("PK\x01\x02") + 8)).toBe(
			zip.readUInt16LE(6),
		);
	});

	test("takes damaged and newer records along as they are, with their images", async () => {
		const { id } = await savedScan();
		records.set(`scan:${id}`, '{"version":99}');
		records.set("scan:broken", "{");
		const zip = await exportedZip();
		const entries = unzipSync(zip);
		expect(strFromU8(entries[`undated_${id}.json`])).toBe('{"version":99}');
		expect(Object.keys(entries)).toContain(`undated_${id}.jpg`);
		await expectImport(zip, { damaged: 1, newer: 1 });
	});

	test("leaves no file when it is cancelled", async () => {
		await savedScan();
		await savedScan();
		expect(await exportScans(await scanIds(), cancelledAfter(1))).toBeNull();
		expect([filesUnder(`${Paths.cache}/Shared`), openHandles.size]).toEqual([
			[],
			0,
		]);
	});
});

describe("an import", () => {
	test("brings every kind back whole, and leaves no temporary file", async () => {
		const { scans, zip } = await fromOtherDevice();
		await expectImport(zip, { added: 4 });
		for (const scan of scans) {
			expect(await loadScan(scan.id)).toEqual(scan);
			expect(contentOf(`${IMAGE_FOLDER}/${scan.imagePath}`).width).toBe(800);
		}
		expect(storedImages()).toHaveLength(8);
		expect([filesUnder(Paths.cache), openHandles.size]).toEqual([[], 0]);
	});

	test("takes scans that were saved without an image, or have lost it", async () => {
		await saveDraft(withText(newDraft().scan, ""), null);
		await savedScan();
		files.clear();
		const zip = await exportedZip();
		await expectImport(zip, { skipped: 2 });
		switchToNewDevice();
		await expectImport(zip, { added: 2 });
	});

	test("keeps both when a scan differs, and a second time changes nothing", async () => {
		const scan = await savedScan();
		const zip = await exportedZip();
		await expectImport(zip, { skipped: 1 });
		await saveEdit(withText(scan, "Edited"), [scan.updatedAt]);
		await expectImport(zip, { keptBoth: 1 });
		expect((await loadScan(scan.id)).shareText).toBe("Edited");
		expect(await previews()).toEqual(["Edited", scan.shareText]);
		const before = [new Map(records), storedImages()];
		await expectImport(zip, { skipped: 1 });
		expect([records, storedImages()]).toEqual(before);
	});

	test("makes no third scan when both versions travel back", async () => {
		const scan = await savedScan();
		const first = await exportedZip();
		await saveEdit(withText(scan, "Edited"), [scan.updatedAt]);
		await importZip(first);
		const both = await exportedZip();
		switchToNewDevice();
		await importZip(first);
		await expectImport(both, { keptBoth: 1, skipped: 1 });
		expect(await previews()).toEqual(["Edited", scan.shareText]);
	});

	test.each([
		["its record is damaged", ({ id }) => records.set(`scan:${id}`, "{")],
		["its image is lost", () => files.clear()],
	])("gives a whole copy of a scan when %s here", async (_, harm) => {
		const scan = await savedScan();
		const zip = await exportedZip();
		harm(scan);
		const stored = records.get(`scan:${scan.id}`);
		await expectImport(zip, { keptBoth: 1 });
		await expectImport(zip, { skipped: 1 });
		expect(records.get(`scan:${scan.id}`)).toBe(stored);
	});

	test.each(SCAN_KINDS)("takes a %s record of format 1", async (kind) => {
		const sample = {
			...require(`@/test/fixtures/format-1/${kind}.json`),
			imagePath: null,
		};
		const zip = zipSync({ [nameOf(sample, "json")]: json(sample) });
		await expectImport(zip, { added: 1 });
		expect(await loadScan(sample.id)).toMatchObject({
			...sample,
			version: FORMAT_VERSION,
		});
		await expectImport(zip, { skipped: 1 });
	});

	test("stops between scans when cancelled, and carries on the next time", async () => {
		const { zip } = await fromOtherDevice();
		expect(await importZip(zip, cancelledAfter(1))).toMatchObject({
			counts: { added: 1 },
			remaining: 3,
		});
		await expectImport(zip, { added: 3, skipped: 1 });
	});
});

describe("an export that was zipped again", () => {
	test("imports in Finder's manner: a folder, deflate with data descriptors, and resource forks", async () => {
		const { entries } = await fromOtherDevice();
		const chunks = [];
		const zip = new Zip((_, chunk) => chunks.push(chunk));
		const add = (name, bytes) => {
			const entry = new ZipDeflate(name);
			zip.add(entry);
			entry.push(bytes, true);
		};
		add("Reçus/", new Uint8Array());
		add("Reçus/.DS_Store", strToU8("Bud1"));
		for (const [name, bytes] of Object.entries(entries).reverse()) {
			add(`Reçus/${name}`, bytes);
			add(`__MACOSX/Reçus/._${name}`, strToU8("Mac OS X"));
		}
		zip.end();
		await expectImport(Buffer.concat(chunks), { added: 4 });
	});

	test("imports in Windows' manner: backslashes, and the files sorted by type", async () => {
		const { entries } = await fromOtherDevice();
		const byType = Object.entries({ ...entries, "Thumbs.db": strToU8("x") })
			.sort(([a], [b]) => a.slice(-3).localeCompare(b.slice(-3)))
			.map(([name, bytes]) => [`scans\\${name}`, bytes]);
		await expectImport(zipSync(Object.fromEntries(byType)), { added: 4 });
	});
});

describe("a scan that can't be read is counted, and the others arrive", () => {
	test.each([
		["a record cut short", "json", strToU8('{"version":2,'), "damaged"],
		["a newer record", "json", json({ version: 99 }), "newer"],
		["an image that is none", "jpg", strToU8("text"), "damaged"],
		["a missing image", "jpg", null, "damaged"],
	])("%s", async (_, extension, bytes, outcome) => {
		const { scans, entries } = await fromOtherDevice();
		const name = nameOf(scans[1], extension);
		if (bytes) entries[name] = bytes;
		else delete entries[name];
		await expectImport(zipSync(entries), { added: 3, [outcome]: 1 });
		expect(storedImages()).toHaveLength(6);
	});

	test("one changed letter, which only the checksum shows", async () => {
		const zip = Buffer.from((await fromOtherDevice()).zip);
		zip.write("quack", zip.indexOf("quick"));
		await expectImport(zip, { added: 3, damaged: 1 });
	});

	test("a record that unpacks to more than it declares", async () => {
		const { scans } = await fromOtherDevice();
		const record = JSON.stringify({ ...scans[0], imagePath: null });
		const zip = Buffer.from(
			zipSync({ [nameOf(scans[0], "json")]: strToU8(record.padEnd(1e6)) }),
		);
		zip.writeUInt32LE(record.length, 22);
		zip.writeUInt32LE(record.length, zip.indexOf("PK\x01\x02") + 24);
		await expectImport(zip, { damaged: 1 });
	});
});

function withPasswordFlag({ zip }) {
	const flagged = Buffer.from(zip);
	flagged[flagged.indexOf("PK\x01\x02") + 8] |= 1;
	return flagged;
}

const withEntry =
	(name, bytes) =>
	({ entries }) =>
		zipSync({ ...entries, [name]: bytes });

test.each([
	["an empty file", "notAnExport", () => new Uint8Array()],
	["a text file", "notAnExport", () => strToU8("Dear reader, ".repeat(99))],
	["another zip", "notAnExport", () => zipSync({ "package.json": json({}) })],
	["half an export", "cutShort", ({ zip }) => zip.slice(0, zip.length / 2)],
	["an export less its last byte", "cutShort", ({ zip }) => zip.slice(0, -1)],
	["a later layout", "newer", withEntry(MANIFEST_NAME, json({ version: 2 }))],
	[
		"a name that points elsewhere",
		"unsafeName",
		withEntry("../note.txt", json(1)),
	],
	[
		"an 11 MB record",
		"tooLarge",
		withEntry("undated_a.json", new Uint8Array(11e6)),
	],
	["a zip with a password", "encrypted", withPasswordFlag],
])("%s is refused as %s, with nothing stored", async (_, problem, make) => {
	await expect(importZip(make(await fromOtherDevice()))).rejects.toMatchObject({
		problem,
	});
	expect([records.size, files.size]).toEqual([0, 0]);
});
