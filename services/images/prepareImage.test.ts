import { Image } from "expo-image";
import { reasonOf } from "@/domain/failure";
import { DISK_FULL, failSteps } from "@/test/fakes/faults";
import { contentOf, filesUnder, Paths, putFile } from "@/test/fakes/fileSystem";
import { heldNatives } from "@/test/fakes/manipulator";
import { pickedPhoto } from "@/test/fakes/picker";
import { prepareImage } from "./prepareImage";

const workFiles = () => filesUnder(`${Paths.cache}/ImageManipulator`);
const failureOf = (source) =>
	prepareImage(source, "text").catch((error) => reasonOf(error, "scanFailed"));

afterEach(() => expect(heldNatives.size).toBe(0));

test.each([
	["a photo shrinks to 2,048 px", "text", [4000, 3000], [2048, 1536]],
	["a small image is not enlarged", "text", [300, 200], [300, 200]],
	["a long receipt stays legible", "text", [1000, 8000], [1000, 8000]],
	[
		"a long image shrinks for other scanners",
		"label",
		[1000, 8000],
		[256, 2048],
	],
])("%s", async (_, kind, size, expected) => {
	const { uri, width, height } = await prepareImage(pickedPhoto(...size), kind);
	expect([width, height]).toEqual(expected);
	expect(workFiles()).toEqual([uri]);
});

test("a photo that EXIF turns keeps its upright shape", async () => {
	const source = { ...pickedPhoto(3000, 4000), width: 4000, height: 3000 };
	expect(await prepareImage(source, "text")).toMatchObject({
		width: 1536,
		height: 2048,
	});
});

test("a very large photo is loaded downsampled, and the loader keeps no copy", async () => {
	expect(await prepareImage(pickedPhoto(16000, 12000), "face")).toMatchObject({
		width: 2048,
		height: 1536,
	});
	expect(Image.loadAsync).toHaveBeenCalledTimes(1);
	expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test.each([
	["dark ink gets a white", [0, 0, 0, 51], 204],
	["light ink gets a black", [255, 255, 255, 51], 51],
])("transparent %s ground", async (_, colour, grey) => {
	const { uri } = await prepareImage(pickedPhoto(31, 20, colour), "text");
	expect(contentOf(uri)).toEqual({
		width: 31,
		height: 20,
		colour: [grey, grey, grey, 255],
	});
	expect(workFiles()).toEqual([uri]);
});

test.each([
	["fileTooLarge", { bytes: 100_000_001 }],
	["tooManyPixels", { width: 20_000, height: 12_000 }],
])("%s is refused before decoding", async (reason, fields) => {
	expect(await failureOf({ ...pickedPhoto(), ...fields })).toBe(reason);
	expect(workFiles()).toEqual([]);
});

test.each([
	["not an image", "unreadableImage"],
	["", "unreadableImage"],
	["%PDF-1.7", "pdfFile"],
	["II*\0", "tiffFile"],
])(
	"a file that holds %j is refused as %s, with the decoder's error",
	async (content, reason) => {
		// Android's picker gives -1 for the sides of a file that it can't decode.
		const source = { ...pickedPhoto(), width: -1, height: -1 };
		putFile(source.uri, Uint8Array.from(Buffer.from(content)));
		await expect(prepareImage(source, "text")).rejects.toMatchObject({
			reason,
			cause: { message: "Could not load the image" },
		});
	},
);

test("full storage is not blamed on the image", async () => {
	failSteps(/^write/, DISK_FULL);
	expect(await failureOf(pickedPhoto())).toBe("storageFull");
});

test.each([
	[
		"keeps the source's detail",
		[4000, 3000],
		0,
		[0.25, 0.25, 0.5, 0.5],
		[2000, 1500],
	],
	[
		"is an area of the turned image",
		[4000, 3000],
		90,
		[0, 0, 0.5, 0.25],
		[1500, 1000],
	],
	["shrinks to the limit", [4000, 3000], 0, [0, 0, 0.75, 1], [2048, 2048]],
	[
		"that is a strip keeps its length",
		[4000, 3000],
		0,
		[0, 0, 1, 0.1],
		[4000, 300],
	],
	[
		"of a huge photo comes from 25 megapixels",
		[10_000, 10_000],
		0,
		[0, 0, 0.2, 0.2],
		[1000, 1000],
	],
])("a cut %s", async (_, size, turn, area, expected) => {
	const source = pickedPhoto(...size);
	const { uri, width, height } = await prepareImage(source, "text", {
		turn,
		area,
	});
	expect([width, height]).toEqual(expected);
	expect(workFiles()).toEqual([uri]);
	expect(contentOf(source.uri).width).toBe(size[0]);
});

test("timers are served while a transparent image is flattened", async () => {
	// On this clock every row takes 5 ms.
	let now = 0;
	const clock = jest
		.spyOn(performance, "now")
		.mockImplementation(() => (now += 5));
	const served = [0];
	const timer = setInterval(() => served.push(now), 0);
	await prepareImage(pickedPhoto(300, 300, [0, 0, 0, 51]), "text");
	clearInterval(timer);
	clock.mockRestore();
	const waits = [...served.slice(1), now].map(
		(at, index) => at - served[index],
	);
	expect(waits.length).toBeGreaterThan(30);
	expect(Math.max(...waits)).toBeLessThan(100);
});
