import { setStringAsync } from "expo-clipboard";
import { countScans } from "@/services/saved/repository";
import { files } from "@/test/fakes/fileSystem";
import { launch, pass, shows, tap } from "@/test/runningApp";
import { failRecognition } from "@/test/standInRecognizer";

jest.mock("@/services/deviceCheck/openSample", () => ({
	openSample: async () =>
		require("@/test/fakes/picker").pickedPhoto(640, 320).uri,
}));

async function copiedReport(): Promise<string> {
	await tap("Check this device");
	for (let check = 0; check < 12; check++) await pass(100);
	await tap("Copy");
	return setStringAsync.mock.calls[0][0];
}

beforeEach(async () => {
	await launch();
	await tap("Settings");
});

test("About leads to each licence's text", async () => {
	await tap("Licences", /^Inter Disambiguated/);
	expect(shows(/SIL OPEN FONT LICENSE/)).toBe(true);
});

test("the device check fails a wrong reading, and leaves nothing behind", async () => {
	const report = await copiedReport();
	expect(report).toMatch(/Upright text · Fail · \d+ ms · .*ferry.*quick brown/);
	expect(report).toMatch(/Save, reopen and delete · Pass/);
	expect([await countScans(), files.size]).toEqual([0, 0]);
});

test("the device check gives the cause of a failure", async () => {
	failRecognition(50);
	expect(await copiedReport()).toContain(
		"Label call · Fail · 50 ms · Error: The model did not load",
	);
	expect(shows("0 of 12 passed")).toBe(true);
});
