import { failWhen, heal } from "@/test/fakes/faults";
import { contentOf, resetFiles } from "@/test/fakes/fileSystem";
import { resetMmkv } from "@/test/fakes/mmkv";
import { pickedPhoto } from "@/test/fakes/picker";
import {
	DAY_MS,
	IMAGE_FOLDER,
	newDraft,
	savedScan,
	storedImages,
	withText,
} from "@/test/scans";
import { clearScans, deleteScan, saveDraft, saveEdit } from "./repository";
import { thumbnailName } from "./scanImages";
import { listScans, readScan, readSearchTexts } from "./scanIndex";
import { sweepFiles } from "./upkeep";

const OLD = "The quick brown fox, 800 px";

/** What the next launch finds, having checked that list, search, records and files agree. */
async function stateAtNextLaunch(): Promise<string[]> {
	await sweepFiles(Date.now() + 2 * DAY_MS);
	const { summaries, problems } = await listScans();
	const searchTexts = await readSearchTexts();
	const state = [];
	const claimed = [];
	for (const { id, preview, imagePath } of summaries) {
		const scan = await readScan(id);
		expect(scan).toMatchObject({ shareText: preview, imagePath });
		expect(searchTexts.get(id).folded).toContain(preview.toLowerCase());
		const [image, thumbnail] = [imagePath, thumbnailName(imagePath)].map(
			(name) => `${IMAGE_FOLDER}/${name}`,
		);
		expect(contentOf(thumbnail).width).toBe(168);
		claimed.push(image, thumbnail);
		state.push(`${preview}, ${contentOf(image).width} px`);
	}
	expect(problems.size).toBe(0);
	expect(storedImages()).toEqual(claimed.sort());
	return state.sort();
}

function saveAnother() {
	const { scan, imageUri } = newDraft();
	return saveDraft(withText(scan, "Zebra"), imageUri);
}

const OPERATIONS = [
	["save", saveAnother, [OLD, "Zebra, 800 px"]],
	[
		"edit",
		(scan) => saveEdit(withText(scan, "New"), [scan.updatedAt]),
		["New, 800 px"],
	],
	[
		"replace",
		(scan) =>
			saveEdit(
				{ ...withText(scan, "New"), imageWidth: 600, imageHeight: 800 },
				[scan.updatedAt],
				pickedPhoto(600, 800).uri,
			),
		["New, 600 px"],
	],
	["delete", (scan) => deleteScan(scan.id), []],
	["clear", clearScans, []],
];

describe.each([
	["one step fails", (at, first) => at === first],
	["every step from one onward fails", (at, first) => at >= first],
])("when %s", (_, fails) => {
	test.each(OPERATIONS)(
		"%s ends in the old state or the new one, with no orphan",
		async (name, operate, after) => {
			let first = 0;
			for (let struck = true; struck; first++) {
				resetFiles();
				resetMmkv();
				const scan = await savedScan();
				failWhen((_step, at) => fails(at, first));
				const done = await operate(scan).then(
					() => true,
					() => false,
				);
				struck = heal();
				const state = await stateAtNextLaunch();
				// Clear all also reports files that it could not remove after the records went.
				if (name === "clear" && !done)
					expect([[OLD], after]).toContainEqual(state);
				else expect(state).toEqual(done ? after : [OLD]);
			}
			expect(first).toBeGreaterThan(2);
		},
	);
});
