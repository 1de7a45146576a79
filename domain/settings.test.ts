import { settingsSchema } from "./settings";

test("missing settings keep images and share without them", () => {
	expect(settingsSchema.parse(undefined)).toEqual({
		keepImage: true,
		shareIncludesImage: false,
	});
});

test("one damaged setting does not reset the other", () => {
	expect(
		settingsSchema.parse({ keepImage: false, shareIncludesImage: "yes" }),
	).toEqual({ keepImage: false, shareIncludesImage: false });
});
