import { suggestTitle } from "./titleSuggestion";

test.each([
	["\n****\n  Corner   Café \nTea", "Corner Café"],
	["seven ".repeat(20), "seven ".repeat(13).trim()],
	["x".repeat(90), "x".repeat(80)],
	["", undefined],
])("%j suggests %j", (shareText, title) => {
	expect(suggestTitle({ kind: "text", shareText })).toBe(title);
});
