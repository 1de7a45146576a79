import { unzipSync, zipSync } from "fflate";
import { reasonOf } from "@/domain/failure";
import {
	exportedZip,
	importZip,
	switchToNewDevice,
	unwatched,
} from "@/test/archives";
import { DISK_FULL, failWhen, heal } from "@/test/fakes/faults";
import {
	contentOf,
	filesUnder,
	openHandles,
	Paths,
} from "@/test/fakes/fileSystem";
import { valuesIn } from "@/test/fakes/mmkv";
import { DAY_MS, savedScan, storedImages } from "@/test/scans";
import { loadScan, scanIds } from "../saved/repository";
import { listScans } from "../saved/scanIndex";
import { sweepFiles } from "../saved/upkeep";
import { exportScans } from "./exportScans";
import { importScans } from "./importScans";

/** How many scans the next launch finds, having checked that each is whole and no file is left over. */
async function wholeScans(exported): Promise<number> {
	await sweepFiles(Date.now() + 2 * DAY_MS);
	const { summaries, problems } = await listScans();
	for (const { id } of summaries)
		expect(exported).toContainEqual(await loadScan(id));
	expect(storedImages().map((uri) => contentOf(uri).width)).toEqual(
		summaries.flatMap(() => [800, 168]),
	);
	expect([problems.size, filesUnder(Paths.cache)]).toEqual([0, []]);
	return summaries.length;
}

test.each([
	["one step fails", (at, first) => at === first, undefined],
	[
		"the storage is full from one step onward",
		(at, first) => at >= first,
		DISK_FULL,
	],
])(
	"when %s, each imported scan arrives whole or not at all",
	async (_, fails, message) => {
		const scans = [await savedScan(), await savedScan("label")];
		const zip = await exportedZip();
		let first = 0;
		for (let struck = true; struck; first++) {
			switchToNewDevice();
			failWhen((_step, at) => fails(at, first), message);
			const { counts, remaining, error } = await importZip(zip);
			struck = heal();
			expect(await wholeScans(scans)).toBe(counts.added);
			expect(counts.added + counts.damaged + remaining).toBe(2);
			if (message && counts.added < 2)
				expect(reasonOf(error, "storageFailed")).toBe("storageFull");
			await importZip(zip);
			expect(await wholeScans(scans)).toBe(2);
		}
		expect(first).toBeGreaterThan(16);
	},
);

test("a file that can't be read at any one point says so, and leaves whole scans", async () => {
	const scans = [await savedScan(), await savedScan("label")];
	// Filler parts the entries, so that each takes a read of its own.
	const spread = Object.entries(unzipSync(await exportedZip())).flatMap(
		(entry, at) => [entry, [`filler-${at}`, new Uint8Array(6e5)]],
	);
	const zip = zipSync(Object.fromEntries(spread), { level: 0 });
	let failing = 0;
	for (; ; failing++) {
		switchToNewDevice();
		let reads = 0;
		const read = async (offset, length) => {
			if (reads++ >= failing) throw new Error("I/O error");
			return zip.slice(offset, offset + length);
		};
		const { counts, error } = await importScans(
			{ size: zip.length, read },
			unwatched(),
		).catch((error) => ({ error }));
		expect(await wholeScans(scans)).toBe(counts?.added ?? 0);
		if (reads <= failing) break;
		expect(error).toMatchObject({ problem: "unreadableFile" });
	}
	expect(failing).toBeGreaterThan(4);
});

test("an export that fills the storage at any step says so, and leaves no part of a zip", async () => {
	await savedScan();
	await savedScan("code");
	const before = [new Map(valuesIn("scans")), storedImages()];
	let failing = 0;
	for (; ; failing++) {
		failWhen((_step, at) => at === failing, DISK_FULL);
		const outcome = await exportScans(await scanIds(), unwatched()).catch(
			(error) => reasonOf(error, "storageFailed"),
		);
		if (!heal()) break;
		expect(outcome).toBe("storageFull");
		expect([filesUnder(`${Paths.cache}/Shared`), openHandles.size]).toEqual([
			[],
			0,
		]);
	}
	expect(failing).toBeGreaterThan(16);
	expect([valuesIn("scans"), storedImages()]).toEqual(before);
});
