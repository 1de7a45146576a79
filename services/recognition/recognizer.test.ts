import { NativeModules, Platform } from "react-native";
import { filesUnder, Paths } from "@/test/fakes/fileSystem";
import { pickedPhoto } from "@/test/fakes/picker";
import { engines } from "./engines";
import { Recognizer } from "./recognizer";

const { TextRecognition, ImageLabeling, FaceDetection, BarcodeScanning } =
	NativeModules;

const frame = (left, top, width, height) => ({ left, top, width, height });
const scan = (kind, options?) =>
	Recognizer.run(kind, pickedPhoto().uri, options);

function line(text: string, top: number) {
	return {
		text,
		elements: [],
		recognizedLanguages: [{ languageCode: "en" }],
		frame: frame(20, top, 400, 30),
		cornerPoints: [
			{ x: 20, y: top },
			{ x: 420, y: top },
			{ x: 420, y: top + 30 },
			{ x: 20, y: top + 30 },
		],
	};
}

const page = (...blocks) => ({ text: "", blocks });
const block = (...lines) => ({ ...lines[0], lines });
const FIRST = "Please keep this receipt";
const SECOND = "Thank you for your visit";

describe("text", () => {
	test("blocks are put in reading order", async () => {
		TextRecognition.recognize.mockResolvedValue(
			page(block(line(SECOND, 300)), block(line(FIRST, 20))),
		);
		const { blocks, fullText } = await scan("text");
		expect(blocks.map(({ text }) => text)).toEqual([FIRST, SECOND]);
		expect(fullText).toBe(`${FIRST}\n\n${SECOND}`);
		expect(TextRecognition.recognize).toHaveBeenCalledTimes(1);
	});

	test.each([
		["corner points", ["cornerPoints"]],
		["a frame", ["frame"]],
		["any geometry", ["cornerPoints", "frame"]],
	])("lines that Android gives without %s are kept", async (_, absent) => {
		const lines = [line(FIRST, 20), line(SECOND, 50)];
		for (const each of lines) for (const key of absent) delete each[key];
		TextRecognition.recognize.mockResolvedValue(
			page({ frame: frame(20, 20, 400, 60), lines }),
		);
		const { fullText, blocks } = await scan("text");
		expect(fullText).toBe(`${FIRST}\n${SECOND}`);
		expect(blocks[0].box).toEqual([20, 20, 400, 60]);
	});

	test("a blank image is tried every way up, gives an empty result and leaves no copies", async () => {
		TextRecognition.recognize.mockResolvedValue(page());
		expect(await scan("text")).toMatchObject({ fullText: "", blocks: [] });
		expect(TextRecognition.recognize).toHaveBeenCalledTimes(4);
		expect(filesUnder(`${Paths.cache}/ImageManipulator`)).toEqual([]);
	});

	test("a Live Read frame is read once", async () => {
		TextRecognition.recognize.mockResolvedValue(page());
		await scan("text", { live: true });
		expect(TextRecognition.recognize).toHaveBeenCalledTimes(1);
	});

	test("a cancelled scan tries no further turn", async () => {
		const running = new AbortController();
		TextRecognition.recognize.mockImplementation(async () => {
			running.abort();
			return page();
		});
		await expect(scan("text", { signal: running.signal })).rejects.toThrow();
		expect(TextRecognition.recognize).toHaveBeenCalledTimes(1);
	});
});

test("labels come sorted, capitalised and without weak ones", async () => {
	ImageLabeling.label.mockResolvedValue([
		{ text: "grass", confidence: 0.6, index: 3 },
		{ text: "Sky", confidence: 0.49, index: 4 },
		{ text: "Dog", confidence: 0.9, index: 5 },
	]);
	const { labels } = await scan("label");
	expect(labels.map(({ name }) => name)).toEqual(["Dog", "Grass"]);
});

test("faces are numbered from the left, and absent values are unknown", async () => {
	const rotations = Platform.select({
		android: { rotationY: 0, rotationZ: 0 },
		ios: {},
	});
	FaceDetection.detect.mockResolvedValue([
		{ frame: frame(700, -10, 200, 110), ...rotations },
		{
			frame: frame(10, 10, 90, 90),
			rotationY: 4.2,
			rotationZ: -1.5,
			smilingProbability: 0,
			leftEyeOpenProbability: 0.9,
			rightEyeOpenProbability: 0.8,
		},
	]);
	expect((await scan("face")).faces).toMatchObject([
		{
			index: 1,
			smilingProb: 0,
			leftEyeOpenProb: 0.9,
			rightEyeOpenProb: 0.8,
			headEulerY: 4.2,
			headEulerZ: -1.5,
		},
		{
			index: 2,
			box: [700, 0, 100, 100],
			smilingProb: null,
			leftEyeOpenProb: null,
			headEulerY: rotations.rotationY ?? null,
		},
	]);
	expect(FaceDetection.detect.mock.calls[0][1]).toMatchObject({
		classificationMode: "all",
	});
});

describe("codes", () => {
	test.each(
		Object.entries({
			code128: 1,
			code39: 2,
			code93: 4,
			codabar: 8,
			datamatrix: 16,
			ean13: 32,
			ean8: 64,
			itf: 128,
			qr: 256,
			upca: 512,
			upce: 1024,
			pdf417: 2048,
			aztec: 4096,
			unknown: -1,
		}),
	)("%s is format number %d", async (name, format) => {
		BarcodeScanning.scan.mockResolvedValue([
			{ format, value: "1234", frame: frame(1, 2, 30, 40) },
		]);
		expect((await scan("code")).codes).toMatchObject([
			{ format: name, rawValue: "1234", box: [1, 2, 30, 40] },
		]);
	});

	test.each([[{ value: null }], [{}]])(
		"a code with no text and no frame keeps its row: %j",
		async (fields) => {
			BarcodeScanning.scan.mockResolvedValue([{ format: 256, ...fields }]);
			expect((await scan("code")).codes).toMatchObject([
				{ binary: true, rawValue: "", box: [0, 0, 0, 0] },
			]);
		},
	);

	test("ten codes say that there may be more, even when duplicates merge", async () => {
		BarcodeScanning.scan.mockResolvedValue(
			Array(10).fill({ format: 8, value: "A123B" }),
		);
		expect(await scan("code")).toMatchObject({
			mayHaveMore: true,
			codes: [{ rawValue: "123" }],
		});
	});
});

test("a native failure is passed on", async () => {
	ImageLabeling.label.mockRejectedValue(new Error("Image labeling failed"));
	await expect(scan("label")).rejects.toThrow("Image labeling failed");
});

test.each(["https://example.com/a.jpg", "file:///a/http://b.jpg"])(
	"%s never reaches ML Kit",
	async (uri) => {
		await expect(engines.label.find(uri, {})).rejects.toThrow("local files");
		expect(ImageLabeling.label).not.toHaveBeenCalled();
	},
);
