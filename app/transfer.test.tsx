import { fireEvent, screen } from "@testing-library/react-native";
import { strToU8, unzipSync } from "fflate";
import { Modal } from "react-native";
import Share from "react-native-share";
import { exportedZip, offerFile, switchToNewDevice } from "@/test/archives";
import { DISK_FULL, failSteps } from "@/test/fakes/faults";
import { contentOf } from "@/test/fakes/fileSystem";
import { launch, pass, shows, tap } from "@/test/runningApp";
import { savedScan } from "@/test/scans";

const NEVER = /^Last export: never/;

const sharedTexts = () =>
	Object.keys(unzipSync(contentOf(Share.open.mock.calls[0][0].url))).filter(
		(name) => name.endsWith(".txt"),
	);

async function openSettings() {
	await launch();
	await tap("Settings");
}

/** The work starts when the system reports that its dialog is up. */
async function run(name) {
	await tap(name);
	expect(screen.getByRole("progressbar")).toBeOnTheScreen();
	fireEvent(screen.UNSAFE_getByType(Modal), "show");
	await pass();
}

test("Export hands one zip to the share sheet, and Settings says when", async () => {
	jest.setSystemTime(new Date(2027, 0, 6, 15, 26));
	await savedScan();
	await savedScan("face");
	await openSettings();
	expect(shows(NEVER)).toBe(true);
	await run("Export");
	expect(sharedTexts()).toHaveLength(2);
	expect(shows(/^2 scans are in scans-2027-01-06-1526\d\d\.zip/)).toBe(true);
	await tap("Close");
	screen.unmount();
	await openSettings();
	expect(shows("Last export: 6 Jan 2027, 15:26")).toBe(true);
});

test("an export whose share sheet was closed is not the last export", async () => {
	await savedScan();
	await openSettings();
	Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
	await run("Export");
	expect([shows("Export ready"), shows(NEVER)]).toEqual([false, true]);
});

test("a cancelled export shares nothing", async () => {
	await savedScan();
	await openSettings();
	await tap("Export", "Cancel");
	expect([shows("Cancelled"), shows(NEVER)]).toEqual([true, true]);
	expect(Share.open).not.toHaveBeenCalled();
});

test("picked rows are exported alone, which is not the last export", async () => {
	const { id } = await savedScan("text", "Wanted");
	await savedScan();
	await launch();
	await tap("Saved", "Select");
	fireEvent.press(screen.getByRole("checkbox", { name: "Wanted" }));
	await run("Export");
	expect(sharedTexts()).toEqual([expect.stringContaining(id)]);
	await tap("Close", "Cancel", "Back", "Settings");
	expect(shows(NEVER)).toBe(true);
});

test("Import reports what it added and skipped, and the list shows it", async () => {
	await savedScan("text", "Carried over");
	const zip = await exportedZip();
	switchToNewDevice();
	await openSettings();
	offerFile(zip);
	await run("Import");
	expect(shows("1 scan added.")).toBe(true);
	await tap("Close");
	offerFile(zip);
	await run("Import");
	expect([shows("No scans added."), shows(/^1 scan skipped/)]).toEqual([
		true,
		true,
	]);
	await tap("Close", "Back", "Saved");
	expect(shows("Carried over")).toBe(true);
});

test("Import names a wrong file and full storage", async () => {
	await savedScan();
	const zip = await exportedZip();
	switchToNewDevice();
	await openSettings();
	offerFile(strToU8("A letter"));
	await run("Import");
	expect(shows(/not an export from this app/)).toBe(true);
	await tap("Close");
	offerFile(zip);
	failSteps(/^copy/, DISK_FULL);
	await run("Import");
	expect([shows(/storage is full/), shows(/^1 scan is left/)]).toEqual([
		true,
		true,
	]);
});
