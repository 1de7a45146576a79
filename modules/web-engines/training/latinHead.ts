import { fork } from "node:child_process";
import { availableParallelism } from "node:os";
import type { FloatLayer } from "../build/onnx/foldLayers";
import { fitHead } from "./fitHead";
import type { Course, Lesson } from "./lessons";

const LINES = 1000;
const MAX_PROCESSES = 8;

/** Teaches two small layers the accents, signs and spaces that the reader misses, on lines drawn here. */
export async function learnLatinHead(course: Course): Promise<FloatLayer[]> {
	const processes = Math.min(MAX_PROCESSES, availableParallelism());
	const share = Math.ceil(LINES / processes);
	const lines = [...Array(LINES).keys()];
	const lessons = await Promise.all(
		Array.from({ length: processes }, (_, at) =>
			drawLessons(course, lines.slice(at * share, (at + 1) * share)),
		),
	);
	return fitHead(lessons.flat());
}

function drawLessons(course: Course, lines: number[]): Promise<Lesson[]> {
	const child = fork("modules/web-engines/training/lessons.ts", {
		execArgv: ["--import", "tsx"],
		serialization: "advanced",
	});
	child.send([course, lines]);
	return new Promise<Lesson[]>((resolve, reject) => {
		child.once("message", resolve);
		child.once("close", () =>
			reject(new Error("The Latin head's lines could not be drawn")),
		);
	}).finally(() => child.kill());
}
