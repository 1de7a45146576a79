import { NativeModules } from "react-native";
import { filesUnder, Paths } from "@/test/fakes/fileSystem";
import { decode, heldNatives } from "@/test/fakes/manipulator";
import { pickedPhoto } from "@/test/fakes/picker";
import { engines } from "./engines";

const { TextRecognition, ImageLabeling, FaceDetection, BarcodeScanning } =
	NativeModules;

const frame = { left: 4, top: 2, width: 400, height: 18 };

function pageOf(...lines) {
	const lineOf = (words) => ({
		frame,
		text: Object.keys(words).join(" "),
		elements: Object.entries(words).map(([text, confidence]) => ({
			text,
			confidence,
		})),
	});
	return { blocks: [{ frame, lines: lines.map(lineOf) }] };
}

test.each([
	["text", TextRecognition.recognize, pageOf({ Hello: 0.9 })],
	["label", ImageLabeling.label, [{ text: "Paper", confidence: 0.9 }]],
	["face", FaceDetection.detect, [{ frame }]],
	["code", BarcodeScanning.scan, [{ frame, format: 1, value: "A1" }]],
])(
	"the %s engine reads an image that is too low for ML Kit",
	async (kind, native, found) => {
		const sizes = [];
		native.mockImplementation(async (uri) => {
			const { width, height } = decode(uri);
			if (Math.min(width, height) < 32)
				throw new Error("InputImage width and height should be at least 32!");
			sizes.push([width, height]);
			return found;
		});
		const { uri } = pickedPhoto(2048, 22);
		expect(await engines[kind].find(uri, {})).toHaveLength(1);
		expect(sizes).toEqual([[2048, 32]]);
		expect([filesUnder(Paths.cache), heldNatives.size]).toEqual([[uri], 0]);
	},
);

test("word confidence becomes doubts and unreadable lines", async () => {
	TextRecognition.recognize.mockResolvedValue(
		pageOf({ Total: 0.9, "1O.5O": 0.4 }, { IIl: 0.2, rnm: 0.3 }),
	);
	expect(await engines.text.find(pickedPhoto().uri, {})).toMatchObject([
		{ text: "Total 1O.5O", doubts: [[6, 11]] },
		{ text: "", corners: [{ x: 4, y: 2 }, {}, {}, {}] },
	]);
});
