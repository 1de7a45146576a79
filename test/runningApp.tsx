import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { AppState, TextInput } from "react-native";
import { Root } from "@/app/Root";
import { announceChange } from "@/services/saved/changes";
import { useFeedback } from "@/stores/feedback";
import { valuesIn } from "./fakes/mmkv";
import { recognizeAs } from "./standInRecognizer";

jest.mock("@/services/recognition/recognizer", () =>
	require("./standInRecognizer"),
);
jest.useFakeTimers();

const appStateListeners = new Set<(state: string) => void>();

AppState.addEventListener = (_, listener) => {
	appStateListeners.add(listener);
	return { remove: () => appStateListeners.delete(listener) };
};

TextInput.prototype.setSelection = jest.fn();

beforeEach(() => {
	recognizeAs();
	announceChange(null);
	useFeedback.setState({ notice: null, question: null });
});

/** Lets this much time pass, and everything that waits on it settle. */
export async function pass(ms = 20): Promise<void> {
	await act(() => jest.advanceTimersByTimeAsync(ms));
	await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function launch(): Promise<void> {
	render(<Root />);
	await pass();
}

export async function setAppState(state: string): Promise<void> {
	act(() => {
		for (const listener of [...appStateListeners]) listener(state);
	});
	await pass();
}

/** The last one of this name, which is a dialog's when a dialog is open. */
export const action = (name: string | RegExp) =>
	screen.getAllByRole("button", { name }).at(-1);
export const field = (label: string) => screen.getByLabelText(label);
export const shows = (text: string | RegExp) =>
	screen.queryAllByText(text).length > 0;
export const isHome = () => shows("Everything stays on this device.");

export async function tap(...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) {
		fireEvent.press(action(name));
		// The app waits for the system's picker to leave.
		await pass(/^(Gallery|.* another)/.test(String(name)) ? 600 : undefined);
	}
}

export async function doubleTap(name: string): Promise<void> {
	const target = action(name);
	act(() => {
		fireEvent.press(target);
		fireEvent.press(target);
	});
	await pass();
}

export async function type(label: string, text: string): Promise<void> {
	fireEvent.changeText(field(label), text);
	await pass();
}

/** As a screen reader does it, in steps of five. */
export async function raiseMinimumTo(percent: number): Promise<void> {
	for (let value = 50; value < percent; value += 5)
		fireEvent(field("Minimum confidence"), "accessibilityAction", {
			nativeEvent: { actionName: "increment" },
		});
	await pass();
}

export const copied = () => setStringAsync.mock.calls.at(-1)?.[0];

/** Saves a scan from the gallery, and gives a way to read its stored share text. */
export async function scanAndSave(scanner: string) {
	await scanFromGallery(scanner);
	await tap("Save", "Save");
	return () => storedScan().shareText;
}

export const storedScan = () =>
	JSON.parse(
		[...valuesIn("scans")].find(([key]) => key.startsWith("scan:"))[1],
	);

export async function scanFromGallery(scanner: string): Promise<void> {
	await launch();
	await tap(scanner, "Gallery");
}
