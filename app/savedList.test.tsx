import {
	act,
	fireEvent,
	renderHook,
	screen,
} from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import Share from "react-native-share";
import { labelResultOf } from "@/domain/labels";
import { withResult } from "@/domain/openScan";
import { SUMMARY_VERSION } from "@/domain/summaries";
import { useLabelSuggestions } from "@/hooks/useLabelSuggestions";
import { countScans, deleteScan, saveDraft } from "@/services/saved/repository";
import { valuesIn } from "@/test/fakes/mmkv";
import {
	action,
	launch,
	pass,
	scanFromGallery,
	shows,
	tap,
	type,
} from "@/test/runningApp";
import { newDraft, savedScan, storedImages, withText } from "@/test/scans";
import { SavedDetail } from "./SavedDetail";

const records = valuesIn("scans");
const showing = (...texts) => texts.filter(shows);
const marked = () =>
	screen.queryAllByTestId("match").map(({ props }) => props.children);

async function savedText(title, text) {
	jest.advanceTimersByTime(1000);
	return saveDraft(withText(newDraft("text", title).scan, text), null);
}

function savedLabels(title, ...names) {
	const result = labelResultOf(
		names.map((name) => ({ name, confidence: 0.9 })),
	);
	return saveDraft(withResult(newDraft("label", title).scan, result), null);
}

function changeSummary(id, change) {
	const key = `summary:${id}`;
	records.set(
		key,
		JSON.stringify({ ...JSON.parse(records.get(key)), ...change }),
	);
}

async function openList() {
	await launch();
	await tap("Saved");
}

async function pick(...names) {
	for (const name of names)
		fireEvent.press(screen.getByRole("checkbox", { name }));
	await pass();
}

test("a summary with a bad date is rebuilt, and hides no other", async () => {
	changeSummary((await savedText("First", "One")).id, { createdAt: "soon" });
	await savedText("Second", "Two");
	await openList();
	expect(showing("First", "Second")).toHaveLength(2);
});

test("a damaged record can be removed on its own, after a question", async () => {
	const { id } = await savedScan();
	records.set(`scan:${id}`, "{").delete(`summary:${id}`);
	await savedText("Whole", "One");
	await openList();
	await tap("Remove", "Cancel");
	expect(await countScans()).toBe(2);
	await tap("Remove", "Remove");
	expect(showing(/damaged/, "Whole")).toEqual(["Whole"]);
	expect([await countScans(), storedImages()]).toEqual([1, []]);
});

test("the first release's index is rebuilt, however many batches it takes", async () => {
	const ids = [];
	for (let serial = 0; serial < 210; serial++) {
		const { id } = await savedText(`Scan ${serial}`, `Shop\nItem x${serial}y`);
		changeSummary(id, {
			version: 1,
			continuation: undefined,
			ownLabels: undefined,
		});
		records.set(`search:${id}`, `scan ${serial}\nshop item x${serial}y`);
		ids.push(id);
	}
	await openList();
	await type("Search", "x0y");
	expect(shows("Item x0y")).toBe(true);
	for (const id of ids)
		expect(JSON.parse(records.get(`summary:${id}`)).version).toBe(
			SUMMARY_VERSION,
		);
});

test("with a default title the content leads, under its month", async () => {
	jest.setSystemTime(new Date(2027, 0, 6, 15, 26));
	await scanFromGallery("Text");
	await pass(120_000);
	await tap("Save", "Save", "Back", "Saved");
	expect(
		showing("January 2027", "The quick brown fox", "Text · 6 Jan 2027, 15:28"),
	).toHaveLength(3);
	expect(shows(/^Text 6 Jan/)).toBe(false);
});

test.each([
	["Receipt 6 Jan 2027, 15:26", "One"],
	["Text 5 May 1999, 10:00", "One"],
	["Text 6 Jan 2027, 15:26", ""],
])("the title %j leads a row whose text is %j", async (title, text) => {
	jest.setSystemTime(new Date(2027, 0, 6, 15, 26));
	await savedText(title, text);
	await openList();
	expect(shows(title)).toBe(true);
});

test("a search marks the matching line, and opens the scan at it", async () => {
	const { id } = await savedText("Menu", "Starters\nTomato soup");
	await savedText("Market", "Tomato");
	await openList();
	await type("Search", "soup tomato");
	expect([showing("Menu", "Market"), marked()]).toEqual([
		["Menu"],
		["Tomato", "soup"],
	]);
	await tap("Menu");
	expect(screen.UNSAFE_getByType(SavedDetail).props.route.params).toEqual({
		id,
		query: "soup tomato",
	});
});

test("a code is found by the name that the screen gives its format, within the chosen kind", async () => {
	await savedScan("code", "Cereal");
	await savedText("Manual", "About EAN-13");
	await openList();
	await type("Search", "EAN-13");
	expect(showing("Cereal", "Manual")).toHaveLength(2);
	await tap("Codes");
	expect([showing("Cereal", "Manual"), marked()]).toEqual([
		["Cereal"],
		["EAN-13"],
	]);
});

test("suggestions come from other scans, for as long as one has the name", async () => {
	const park = await savedLabels("Park", "Dog", "Grass");
	const open = await savedLabels("Sofa", "Cat");
	const { result } = renderHook(() =>
		useLabelSuggestions("", ["grass"], open.id),
	);
	await pass();
	expect(result.current).toEqual(["Dog"]);
	await act(() => deleteScan(park.id));
	await pass();
	expect(result.current).toEqual([]);
});

test("label chips narrow to the scans that have them all, until another kind is chosen", async () => {
	await savedLabels("Park", "Dog", "Grass");
	await savedLabels("Sofa", "Dog", "Cat");
	await savedLabels("Lawn", "Grass");
	await openList();
	await tap("Label", "Dog, 2 scans");
	expect(showing("Park", "Sofa", "Lawn")).toEqual(["Park", "Sofa"]);
	await tap("Grass, 1 scan");
	expect(showing("Park", "Sofa", "Lawn")).toEqual(["Park"]);
	await tap("All");
	expect(showing("Park", "Sofa", "Lawn")).toHaveLength(3);
});

test.each([
	[
		() => savedScan(),
		"“Sample” and its image will be removed from this device.",
	],
	[
		() => savedText("Sample", "One"),
		"“Sample” will be removed from this device.",
	],
])(
	"a screen reader can delete a row, and the question is true of it",
	async (save, question) => {
		await save();
		await openList();
		fireEvent(action("Sample"), "accessibilityAction", {
			nativeEvent: { actionName: "delete" },
		});
		await pass();
		expect(shows(question)).toBe(true);
		await tap("Delete");
		expect(await countScans()).toBe(0);
	},
);

describe("with three pages saved", () => {
	let pages = [];
	beforeEach(async () => {
		pages = [
			await savedText("First", "One"),
			await savedText("Second", "Two"),
			await savedText("Third", "Three"),
		];
		await openList();
	});

	test("picked rows are copied and shared oldest first", async () => {
		await tap("Select");
		expect(action("Copy")).toBeDisabled();
		await pick("Third", "Second", "First", "Second");
		await tap("Copy", "Share");
		expect(setStringAsync).toHaveBeenCalledWith("One\n\nThree");
		expect(Share.open.mock.calls[0][0].message).toBe("One\n\nThree");
	});

	test("a long press starts picking, and Back ends it", async () => {
		fireEvent(action("Second"), "longPress");
		await pass();
		expect(screen.getByRole("checkbox", { name: "Second" })).toBeChecked();
		await tap("Back");
		expect(showing("1 selected", "Second")).toEqual(["Second"]);
	});

	test("Delete names the picked rows, those out of sight too", async () => {
		await tap("Select");
		await pick("First");
		await type("Search", "three");
		await pick("Third");
		await tap("Delete");
		expect(showing("Delete 2 scans?", "Third\nFirst")).toHaveLength(2);
		await tap("Delete", "Clear search");
		expect(showing("First", "Second", "Third")).toEqual(["Second"]);
	});

	test("nothing is copied when a picked scan turns out damaged", async () => {
		records.set(`scan:${pages[1].id}`, "{");
		await tap("Select");
		await pick("First", "Second");
		await tap("Copy");
		expect(setStringAsync).not.toHaveBeenCalled();
		expect(
			showing(/1 of these scans can't be opened/, "1 selected"),
		).toHaveLength(2);
	});
});
