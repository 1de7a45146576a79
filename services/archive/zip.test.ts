import fc from "fast-check";
import { strFromU8, zipSync } from "fflate";
import { ArchiveError } from "@/domain/archive";
import { forEachEntry } from "./zipDirectory";
import { buffered, readEntry } from "./zipReader";
import { createZipWriter } from "./zipWriter";

async function opened(zip) {
	const read = async (offset, length) => zip.subarray(offset, offset + length);
	const file = buffered({ size: zip.length, read });
	const entries = [];
	await forEachEntry(file, new AbortController().signal, (entry) =>
		entries.push(entry),
	);
	return { file, entries };
}

async function written(contents) {
	const chunks = [];
	const zip = createZipWriter({ write: (bytes) => chunks.push(bytes) });
	for (const [at, content] of contents.entries())
		await zip.add(String(at), content);
	await zip.finish();
	return Buffer.concat(chunks);
}

const unevenBytes = (length) =>
	Uint8Array.from({ length }, (_, at) => Math.imul(at, at) % 251);

test.each([0, 1, 65_536, 1_200_001])(
	"%d bytes come back, stored or deflated",
	async (length) => {
		const bytes = unevenBytes(length);
		for (const zip of [await written([bytes]), zipSync({ bytes })]) {
			const { file, entries } = await opened(zip);
			expect(Buffer.from(await readEntry(file, entries[0])).equals(bytes)).toBe(
				true,
			);
		}
	},
);

test("more than 65,535 entries come back", async () => {
	const { file, entries } = await opened(
		await written(Array.from({ length: 65_540 }, (_, at) => String(at))),
	);
	expect(entries).toHaveLength(65_540);
	expect(strFromU8(await readEntry(file, entries.at(-1)))).toBe("65539");
});

test("a zip with any one byte changed is refused, or gives the right bytes or none", async () => {
	const bytes = unevenBytes(60);
	const zips = [await written([bytes]), zipSync({ bytes })];
	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom(...zips),
			fc.nat(),
			fc.nat(255),
			async (whole, place, value) => {
				const zip = Uint8Array.from(whole);
				zip[place % zip.length] = value;
				const { file, entries } = await opened(zip).catch((error) => {
					expect(error).toBeInstanceOf(ArchiveError);
					return { entries: [] };
				});
				// Import refuses larger ones unread.
				for (const entry of entries.filter(({ size }) => size <= 100e6))
					expect([bytes, null]).toContainEqual(await readEntry(file, entry));
			},
		),
		{ seed: 4, numRuns: 1500 },
	);
});
