import { reasonOf } from "@/domain/failure";
import { FORMAT_VERSION, SCAN_KINDS } from "@/domain/scan";
import { DISK_FULL, failSteps, heal } from "@/test/fakes/faults";
import { files, filesUnder, Paths, putFile } from "@/test/fakes/fileSystem";
import { valuesIn } from "@/test/fakes/mmkv";
import {
	DAY_MS,
	IMAGE_FOLDER,
	newDraft,
	savedScan,
	storedImages,
	withText,
} from "@/test/scans";
import { temporaryImages } from "../images/temporaryImages";
import { imageFiles } from "./imageFiles";
import { recordStore } from "./recordStore";
import {
	clearScans,
	countScans,
	deleteScan,
	loadScan,
	saveDraft,
	saveEdit,
} from "./repository";
import { listScans } from "./scanIndex";
import { sweepFiles } from "./upkeep";

const records = valuesIn("scans");
const previews = async () =>
	(await listScans()).summaries.map(({ preview }) => preview).sort();

test.each(SCAN_KINDS)(
	"a %s scan stored in format 1 opens whole",
	async (kind) => {
		const sample = require(`@/test/fixtures/format-1/${kind}.json`);
		records.set(`scan:${sample.id}`, JSON.stringify(sample));
		expect(await loadScan(sample.id)).toMatchObject({
			...sample,
			version: FORMAT_VERSION,
		});
		expect((await listScans()).summaries).toMatchObject([
			{ kind, title: sample.title },
		]);
	},
);

test("a scan names its image by id, without a path", async () => {
	const { id } = await savedScan();
	expect(await loadScan(id)).toMatchObject({
		status: "saved",
		imagePath: `${id}.jpg`,
	});
	expect(await imageFiles.open(`${id}.jpg`)).toBe(`${IMAGE_FOLDER}/${id}.jpg`);
});

test("a scan saved without its image writes no file", async () => {
	expect((await saveDraft(newDraft().scan, null)).imagePath).toBeNull();
	expect(await imageFiles.names()).toEqual([]);
});

test("releasing a stored image leaves its file", async () => {
	const { imagePath } = await savedScan();
	temporaryImages.release(await imageFiles.open(imagePath));
	expect(storedImages()).toHaveLength(2);
});

test.each([/^copy/, /^set scans scan:/])(
	"full storage at %s is named, and the draft can be saved later",
	async (step) => {
		const { scan, imageUri } = newDraft();
		failSteps(step, DISK_FULL);
		expect(
			await saveDraft(scan, imageUri).catch((error) =>
				reasonOf(error, "storageFailed"),
			),
		).toBe("storageFull");
		expect(storedImages()).toEqual([]);
		heal();
		await saveDraft(scan, imageUri);
		expect(await countScans()).toBe(1);
	},
);

test.each([
	["damaged", '{"version":1,"id":'],
	["newer", '{"version":99,"shape":"unknown"}'],
])(
	"a %s record is reported, kept with its image, and hides no other",
	async (problem, stored) => {
		const scan = await savedScan();
		await savedScan("label");
		records.set(`scan:${scan.id}`, stored);
		if (problem === "newer") records.set(`summary:${scan.id}`, stored);
		expect(await loadScan(scan.id)).toBe(problem);
		expect([...(await listScans()).problems]).toEqual([[scan.id, problem]]);
		await saveEdit(withText(scan, "Edited"), [scan.updatedAt]);
		await sweepFiles(Date.now() + 2 * DAY_MS);
		expect(await previews()).toEqual(["Dog, Grass, Ball", "Edited"]);
		expect(records.get(`scan:${scan.id}`)).toBe(stored);
		expect(await imageFiles.open(scan.imagePath)).not.toBeNull();
	},
);

test("a scan whose image is missing can be edited and deleted", async () => {
	const scan = await savedScan();
	files.clear();
	expect(await imageFiles.open(scan.imagePath)).toBeNull();
	await saveEdit(withText(scan, "Edited"), [scan.updatedAt]);
	expect(await previews()).toEqual(["Edited"]);
	await deleteScan(scan.id);
	expect(records.size).toBe(0);
});

test("of two conflicting edits neither is lost", async () => {
	const scan = await savedScan();
	await saveEdit(withText(withText(scan, ""), "First"), [scan.updatedAt]);
	await saveEdit(withText(scan, "Second"), [scan.updatedAt]);
	expect(await previews()).toEqual(["First", "Second"]);
	expect(storedImages()).toHaveLength(4);
});

test("Clear all removes records, images and temporary files, and keeps settings", async () => {
	valuesIn("preferences").set("settings", "{}");
	await savedScan();
	await clearScans();
	expect([records.size, files.size]).toEqual([0, 0]);
	expect(valuesIn("preferences").get("settings")).toBe("{}");
});

describe("the sweep", () => {
	const longAgo = Date.now() - 2 * DAY_MS;

	test("removes only unclaimed files over a day old", async () => {
		records.set("scan:claimed", "damaged");
		const kept = [
			putFile(`${Paths.cache}/Camera/fresh.jpg`, ""),
			putFile(`${IMAGE_FOLDER}/claimed.jpg`, "", longAgo),
			putFile(`${IMAGE_FOLDER}/fresh.jpg`, ""),
		];
		putFile(`${Paths.cache}/Camera/old.jpg`, "", longAgo);
		putFile(`${IMAGE_FOLDER}/old.jpg`, "", longAgo);
		await sweepFiles();
		expect(filesUnder("file://")).toEqual(kept);
	});

	test("removes nothing if the store won't open", async () => {
		putFile(`${IMAGE_FOLDER}/old.jpg`, "", longAgo);
		jest.spyOn(recordStore, "get").mockRejectedValueOnce(new Error("Locked"));
		await expect(sweepFiles()).rejects.toThrow("Locked");
		expect(storedImages()).toHaveLength(1);
	});
});
