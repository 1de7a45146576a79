import { NativeModules } from "react-native";
import { planCodePieces } from "@/domain/codePieces";
import { filesUnder, Paths } from "@/test/fakes/fileSystem";
import { pickedPhoto } from "@/test/fakes/picker";
import { Recognizer } from "./recognizer";

const { BarcodeScanning } = NativeModules;
const PIECES = planCodePieces({ width: 1080, height: 8000 });

const code128 = (value: string, top: number) => ({
	format: 1,
	value,
	frame: { left: 100, top, width: 300, height: 80 },
});
const scanScreenshot = (options?) =>
	Recognizer.run("code", pickedPhoto(1080, 8000).uri, options);

beforeEach(() => BarcodeScanning.scan.mockResolvedValue([]));

test("a long screenshot's codes are found piece by piece, and placed in the whole image", async () => {
	for (const index of PIECES.keys())
		BarcodeScanning.scan.mockResolvedValueOnce([
			code128(`A${index}`, 0),
			code128(`B${index}`, 200),
		]);
	const { codes, mayHaveMore } = await scanScreenshot();
	expect(codes.map(({ box }) => box[1])).toEqual(
		PIECES.flatMap(([, top]) => [top, top + 200]),
	);
	expect(codes.length).toBeGreaterThan(10);
	expect(mayHaveMore).toBe(false);
	expect(filesUnder(`${Paths.cache}/ImageManipulator`)).toEqual([]);
});

test("a barcode longer than any piece is found in the shrunk image", async () => {
	for (const _ of PIECES) BarcodeScanning.scan.mockResolvedValueOnce([]);
	BarcodeScanning.scan.mockResolvedValueOnce([
		{
			format: 1,
			value: "LONG",
			frame: { left: 0, top: 256, width: 256, height: 1536 },
		},
	]);
	expect((await scanScreenshot()).codes).toMatchObject([
		{ rawValue: "LONG", box: [0, 1000, 1000, 6000] },
	]);
});

test("a cancelled scan reads no further piece", async () => {
	const running = new AbortController();
	BarcodeScanning.scan.mockImplementation(async () => {
		running.abort();
		return [];
	});
	await expect(scanScreenshot({ signal: running.signal })).rejects.toThrow();
	expect(BarcodeScanning.scan).toHaveBeenCalledTimes(1);
});
