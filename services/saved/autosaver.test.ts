import type { Scan } from "@/domain/scan";
import { DISK_FULL, failSteps, heal } from "@/test/fakes/faults";
import { valuesIn } from "@/test/fakes/mmkv";
import { savedScan, withText } from "@/test/scans";
import { type Autosaver, createAutosaver } from "./autosaver";
import { parkedIds } from "./parkedEdits";
import { countScans, deleteScan, loadScan } from "./repository";
import { saveParkedEdits } from "./upkeep";

jest.useFakeTimers();

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const reports = { onState: jest.fn(), onCopied: jest.fn() };
const storedText = async () => (await loadScan(saver.id())).shareText;
const type = (text: string) => saver.change(withText(scan, text));

let scan: Scan;
let saver: Autosaver;

beforeEach(async () => {
	scan = await savedScan();
	saver = createAutosaver(scan, reports);
});

test("an edit is stored a second after typing stops", async () => {
	type("One");
	await pass(500);
	type("Two");
	await pass(900);
	expect(await storedText()).toBe(scan.shareText);
	await pass(100);
	expect(await storedText()).toBe("Two");
	expect(reports.onState).toHaveBeenLastCalledWith("saved");
	expect(parkedIds()).toEqual([]);
});

test("overlapping flushes store the last edit and make no copy", async () => {
	await Promise.all(
		["One", "Two", "Three"].map((text) => {
			type(text);
			return saver.flush();
		}),
	);
	expect([await storedText(), await countScans()]).toEqual(["Three", 1]);
	expect(saver.isIdle()).toBe(true);
});

describe("an edit that full storage refused", () => {
	beforeEach(async () => {
		failSteps(/^set scans/, DISK_FULL);
		type("Kept");
		await saver.flush();
		heal();
	});

	test("is reported, and stored by the next flush", async () => {
		expect(reports.onState).toHaveBeenLastCalledWith("storageFull");
		expect(await storedText()).toBe(scan.shareText);
		await saver.flush();
		expect(await storedText()).toBe("Kept");
	});

	test("is gone for good once abandoned", async () => {
		await saver.cancel();
		await saver.flush();
		await saveParkedEdits();
		expect(await storedText()).toBe(scan.shareText);
	});
});

describe("an edit that was parked when the app closed", () => {
	beforeEach(() => {
		const edit = { scan: withText(scan, "Kept"), known: [scan.updatedAt] };
		valuesIn("preferences").set(`parked:${scan.id}`, JSON.stringify(edit));
	});

	test("is stored at the next launch, and only once", async () => {
		failSteps(/^remove preferences/);
		await saveParkedEdits();
		heal();
		await saveParkedEdits();
		expect([await storedText(), await countScans()]).toEqual(["Kept", 1]);
		expect(parkedIds()).toEqual([]);
	});

	test("does not bring a deleted scan back", async () => {
		await deleteScan(scan.id);
		await saveParkedEdits();
		expect(await countScans()).toBe(0);
	});

	test("is stored if it is of format 1", async () => {
		const old = require("@/test/fixtures/format-1/text.json");
		valuesIn("scans").set(`scan:${old.id}`, JSON.stringify(old));
		const edit = {
			scan: { ...old, title: "Renamed", updatedAt: "2027-01-05T11:00:00.000Z" },
			known: [old.updatedAt],
		};
		valuesIn("preferences").set(`parked:${old.id}`, JSON.stringify(edit));
		await saveParkedEdits();
		expect((await loadScan(old.id)).title).toBe("Renamed");
	});
});

test("a phone writes an edit once, without parking it", async () => {
	failSteps(/^set preferences/);
	type("Once");
	await saver.flush();
	expect([heal(), await storedText()]).toEqual([false, "Once"]);
});

test("steady typing is never more than two seconds ahead of the store", async () => {
	for (let key = 1; key <= 75; key++) {
		type(String(key));
		await pass(200);
		if (key >= 10) expect(Number(await storedText())).toBeGreaterThan(key - 10);
	}
});

test("cancelling drops a waiting edit", async () => {
	type("Dropped");
	await saver.cancel();
	await pass(5000);
	expect(await storedText()).toBe(scan.shareText);
});

test("a replacement wins over an older waiting edit", async () => {
	type("Typed");
	await saver.replace(withText(scan, "Rescanned"));
	await pass(5000);
	expect(await storedText()).toBe("Rescanned");
});

test("an edit to a scan deleted elsewhere goes on in one copy", async () => {
	await deleteScan(scan.id);
	for (const text of ["One", "Two"]) {
		type(text);
		await saver.flush();
	}
	expect(saver.id()).not.toBe(scan.id);
	expect([await storedText(), await countScans()]).toEqual(["Two", 1]);
	expect(reports.onCopied).toHaveBeenCalledTimes(1);
});
