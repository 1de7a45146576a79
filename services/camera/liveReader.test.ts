import { filesUnder, Paths } from "@/test/fakes/fileSystem";
import { pickedPhoto } from "@/test/fakes/picker";
import {
	failRecognition,
	Recognizer,
	recognizeAs,
	textReading,
} from "@/test/standInRecognizer";
import { startLiveReader } from "./liveReader";

jest.mock("../recognition/recognizer", () =>
	require("@/test/standInRecognizer"),
);
jest.useFakeTimers();

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const frames = () => filesUnder(Paths.cache);
const captureTaking = (ms: number) => () =>
	new Promise((done) => setTimeout(() => done(pickedPhoto()), ms));

function start(capture = async () => pickedPhoto()) {
	const calls = {
		capture: jest.fn(capture),
		onReading: jest.fn(),
		onHang: jest.fn(),
		onFailure: jest.fn(),
	};
	const readings = () => calls.onReading.mock.calls.map(([reading]) => reading);
	return { ...calls, readings, stop: startLiveReader(calls) };
}

beforeEach(() => recognizeAs());
afterEach(() => jest.clearAllTimers());

test("it reads twice a second until stopped", async () => {
	const { onReading, stop } = start(captureTaking(100));
	await pass(1999);
	stop();
	await pass(5000);
	expect(onReading).toHaveBeenCalledTimes(4);
});

test("slow captures and recognitions never overlap or queue", async () => {
	recognizeAs({}, 600);
	const { capture, onReading } = start(captureTaking(900));
	await pass(1499);
	expect(capture).toHaveBeenCalledTimes(1);
	await pass(2000);
	expect(capture).toHaveBeenCalledTimes(3);
	expect(onReading).toHaveBeenCalledTimes(2);
});

test("a hung capture is reported, and its late frame removed unread", async () => {
	const { capture, onHang } = start(captureTaking(9000));
	await pass(10_000);
	expect(onHang).toHaveBeenCalledTimes(1);
	expect(capture).toHaveBeenCalledTimes(1);
	expect(Recognizer.run).not.toHaveBeenCalled();
	expect(frames()).toEqual([]);
});

test.each([
	["capture", 100],
	["recognition", 400],
])("stopping during %s drops the frame", async (_, stopAt) => {
	recognizeAs({}, 300);
	const { capture, onReading, stop } = start(captureTaking(300));
	await pass(stopAt);
	stop();
	await pass(5000);
	expect(capture).toHaveBeenCalledTimes(1);
	expect(onReading).not.toHaveBeenCalled();
	expect(frames()).toEqual([]);
});

test("failed captures between good ones are skipped", async () => {
	let taken = 0;
	const { onReading, onFailure } = start(async () => {
		if (++taken % 3) throw new Error("Capture failed");
		return pickedPhoto();
	});
	await pass(4400);
	expect(onReading).toHaveBeenCalledTimes(3);
	expect(onFailure).not.toHaveBeenCalled();
});

test("repeated failures end the loop and leave no frame", async () => {
	failRecognition(50);
	const { capture, onFailure } = start();
	await pass(10_000);
	expect(onFailure).toHaveBeenCalledTimes(1);
	expect(capture).toHaveBeenCalledTimes(4);
	expect(frames()).toEqual([]);
});

test("one empty frame keeps the text, and a lasting blank clears it", async () => {
	const { readings } = start();
	await pass(100);
	recognizeAs({ text: textReading("") });
	await pass(500);
	expect(readings()).toHaveLength(1);
	await pass(1000);
	expect(readings().map(({ result }) => result.fullText)).toEqual([
		"The quick brown fox",
		"",
	]);
	expect(frames()).toEqual(
		readings()
			.map(({ image }) => image.uri)
			.sort(),
	);
});
