import { execFileSync } from "node:child_process";

// In a process of its own, as Jest cannot load the compiler's ES modules.
test("the kernels give the probabilities that onnxruntime gives", () => {
	const printed = execFileSync(
		process.execPath,
		["--import", "tsx", require.resolve("./agreement")],
		{ encoding: "utf8" },
	);
	const { detector, recognizer } = JSON.parse(printed);
	expect(detector).toBeLessThan(0.03);
	expect(recognizer).toBeLessThan(0.03);
}, 120_000);
