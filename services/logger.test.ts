import { Failure } from "@/domain/failure";

const { logError } = jest.requireActual<typeof import("./logger")>("./logger");

function logged(error: unknown): string {
	const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
	logError("scan", error);
	const lines = warn.mock.calls.flat().join("\n");
	warn.mockRestore();
	return lines;
}

function parseError(json: string): unknown {
	try {
		return JSON.parse(json);
	} catch (error) {
		return error;
	}
}

test("a failure is logged with its native cause and code", () => {
	const cause = Object.assign(new Error("Out of memory"), { code: "E_LOAD" });
	expect(logged(new Failure("unreadableImage", { cause }))).toBe(
		"[scan] Error: unreadableImage, caused by Error: E_LOAD: Out of memory",
	);
});

test.each([
	parseError('{"fullText": secret}'),
	new Error("Could not open URL 'https://example.com/a secret': no activity"),
	"Unable to open URL: tel:secret",
	{ fullText: "secret" },
])("scanned content is left out of %p", (cause) => {
	const line = logged(new Failure("scanFailed", { cause }));
	expect(line).toContain("scanFailed");
	expect(line).not.toContain("secret");
});

test("an error that is its own cause is still logged", () => {
	const error = new Error("Loop");
	error.cause = error;
	expect(logged(error)).toContain("Loop");
});

test("a release build logs nothing", () => {
	const release = jest.replaceProperty(
		globalThis as unknown as { __DEV__: boolean },
		"__DEV__",
		false,
	);
	expect(logged(new Error("Broken"))).toBe("");
	release.restore();
});
