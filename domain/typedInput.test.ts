import { fold, readTitle, readWithin } from "./typedInput";

test("folding evens out case, accents, ligatures and spacing", () => {
	expect(fold("  Straße\n ŁÓDŹ ﬁn İz ")).toBe("strasse lodz fin iz");
});

test("a title is trimmed, and has 1 to 80 characters", () => {
	expect(readTitle(` ${"x".repeat(80)} `)).toEqual({ value: "x".repeat(80) });
	expect(readTitle("x".repeat(81)).refusal).toEqual({
		reason: "tooLong",
		limit: 80,
	});
	expect(readTitle(" \n").refusal).toEqual({ reason: "blank" });
});

test("an emoji counts as one character", () => {
	expect(readWithin("🐕🐕🐕", 3).value).toBe("🐕🐕🐕");
	expect(readWithin("🐕🐕🐕x", 3).refusal).toEqual({
		reason: "tooLong",
		limit: 3,
	});
});
