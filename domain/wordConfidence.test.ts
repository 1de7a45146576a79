import { judgeLine } from "./wordConfidence";

const text = "to go to town";

test.each([
	[
		"a repeated word is doubted in its own place",
		[0.9, 0.9, 0.4, 0.9],
		{ text, doubts: [[6, 8]] },
	],
	["a sure line has no doubts", [0.9, 0.8, 0.7, 0.9], { text, doubts: [] }],
	["a line of guesses is unreadable", [0.2, 0.5, 0.3, 0.25], { text: "" }],
	[
		"one sure word keeps its line",
		[0.9, 0.1, 0.1, 0.1],
		{
			text,
			doubts: [
				[3, 5],
				[6, 8],
				[9, 13],
			],
		},
	],
	["no confidence gives no doubts", [], { text }],
	["a confidence of 0 is unknown", [0, 0, 0, 0], { text }],
])("%s", (_, confidences, expected) => {
	const words = text
		.split(" ")
		.map((text, index) => ({ text, confidence: confidences[index] }));
	expect(judgeLine(text, words)).toStrictEqual(expected);
});
