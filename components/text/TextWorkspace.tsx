import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { EDITOR_FONT } from "@/constants/editorFont";
import { palette, space } from "@/constants/theme";
import { LENGTH_LIMITS } from "@/domain/scan";
import { placesToCheck } from "@/domain/text/checks";
import { toggleJoin } from "@/domain/text/edits";
import { readWithin } from "@/domain/typedInput";
import { useSideways } from "@/hooks/useSideways";
import { useKeyboardHeight, useVisibleHeight } from "@/hooks/useVisibleHeight";
import { notify } from "@/stores/feedback";
import { MissingPhoto } from "../photo/PhotoPane";
import { CheckedField } from "../scan/CheckedField";
import { useScanStore, type WorkspaceProps } from "../scan/editing";
import { pointToRefusal } from "../scan/refusals";
import { AlertText, AppText } from "../ui/AppText";
import { RoundAction } from "../ui/buttons";
import { Frame } from "../ui/Frame";
import { KeyboardOff, Pilcrow, SpellCheck } from "../ui/icons";
import { layout } from "../ui/layout";
import { Tool } from "../ui/Tool";
import { TextPhoto } from "./TextPhoto";
import { useCaret } from "./useCaret";
import { useTyping } from "./useTyping";

// As the keyboard takes height, the photo becomes a strip, the tools replace the title, and the bar goes.
const STRIP_BELOW = 548;
const NO_TITLE_BELOW = 380;
const NO_BAR_BELOW = 260;

function Workspace({
	scan,
	image,
	edit,
	query,
	frame,
	status,
	tools,
	rescanner,
	onEnlarge,
}: WorkspaceProps<"text">) {
	const { result } = scan;
	const store = useScanStore();
	const { input, caret, checkNext, selectionStart, fieldProps, onLeave } =
		useCaret({ result, edit, query });
	const editText = useTyping();
	const sideways = useSideways();
	const height = useVisibleHeight();
	const keyboard = useKeyboardHeight();
	const { bottom } = useSafeAreaInsets();
	const isStrip = !sideways && (keyboard > 0 || height < STRIP_BELOW);
	const isCramped = height < (sideways ? NO_BAR_BELOW : NO_TITLE_BELOW);
	const places = placesToCheck(result);
	const unread = places.filter(({ corners }) => corners).length;
	const foundNothing = result.originalText === "" && result.fullText === "";

	function join(): void {
		const joined = toggleJoin(result);
		if (joined.joins?.length === 0) notify(t("text.nothingToJoin"));
		else edit(() => joined);
	}

	// These work on the stored text, which the editor does not show while it is refused.
	const unlessRefused = (action: () => void) => () =>
		pointToRefusal(store) || action();

	const textTools = (
		<>
			<Tool
				icon={SpellCheck}
				label={t("text.check")}
				accessibilityHint={t("text.places", { count: places.length })}
				count={places.length}
				keepsFocus
				onPress={unlessRefused(checkNext)}
			/>
			<Tool
				icon={Pilcrow}
				label={t("text.join")}
				selected={result.joins !== null}
				onPress={unlessRefused(join)}
			/>
		</>
	);
	// An iPhone's keyboard has no key that puts it away.
	const hideKeyboard = keyboard > 0 && (
		<RoundAction
			icon={KeyboardOff}
			label={t("action.done")}
			onPress={Keyboard.dismiss}
		/>
	);
	const photoStyle = sideways
		? styles.photoBeside
		: [
				styles.photo,
				isStrip
					? { minHeight: 56, maxHeight: Math.max(64, 0.22 * height) }
					: styles.fullPhoto,
			];

	return (
		<Frame
			title={frame.title}
			action={hideKeyboard || frame.action}
			toolbar={
				isCramped ? (
					<View style={[styles.tools, layout.fill]}>
						{textTools}
						{hideKeyboard || tools}
					</View>
				) : undefined
			}
			bar={height >= NO_BAR_BELOW && frame.bar}
			scrolls={false}
		>
			{/* It scrolls only when very large type leaves no room. */}
			<ScrollView
				bounces={false}
				keyboardShouldPersistTaps="always"
				style={[layout.fill, { marginBottom: Math.max(0, keyboard - bottom) }]}
				contentContainerStyle={styles.grow}
			>
				{status(isStrip || isCramped)}
				<View style={[styles.body, sideways && styles.sideBySide]}>
					{image && (
						<TextPhoto
							image={image}
							result={result}
							caret={caret}
							rescanner={rescanner}
							onEnlarge={unlessRefused(onEnlarge)}
							style={photoStyle}
						/>
					)}
					{!image && scan.imagePath && <MissingPhoto />}
					<View style={[styles.editing, sideways && styles.editingBeside]}>
						{image &&
							!isStrip &&
							!sideways &&
							result.blocks.length > 0 &&
							unread === 0 && (
								<AppText size="small" tone="muted" centred>
									{t("text.tapHint")}
								</AppText>
							)}
						{unread > 0 && !isCramped && !foundNothing && (
							<AppText size="small" centred style={styles.unread}>
								{t("text.unread", { count: unread })}
							</AppText>
						)}
						{!isCramped && (
							<View style={styles.tools}>
								{textTools}
								{tools}
							</View>
						)}
						{foundNothing && !isCramped && (
							<AlertText tone="muted">{t("empty.text")}</AlertText>
						)}
						<CheckedField
							{...fieldProps}
							ref={input}
							label={t("text.field")}
							placeholder={t("text.placeholder")}
							multiline
							autoCorrect={false}
							spellCheck={false}
							autoCapitalize="none"
							// Android's landscape keyboard would otherwise replace the screen with its own editor.
							disableFullscreenUI
							value={result.fullText}
							query={query}
							read={(typed) =>
								readWithin(typed, LENGTH_LIMITS.text, result.fullText)
							}
							onValue={(text) =>
								edit((old) => editText(old, text, selectionStart()))
							}
							onDone={onLeave}
							frameStyle={styles.grow}
							style={styles.input}
						/>
					</View>
				</View>
			</ScrollView>
		</Frame>
	);
}

/** A text scan: the photo stays in view while the text scrolls. A new result starts afresh. */
export function TextWorkspace(props: WorkspaceProps<"text">) {
	return <Workspace key={props.generation} {...props} />;
}

const styles = StyleSheet.create({
	body: {
		flexGrow: 1,
		gap: 4,
		paddingHorizontal: space.m,
		paddingBottom: space.s,
	},
	sideBySide: { flexDirection: "row", gap: space.s },
	photo: { flexGrow: 1 },
	// High enough for its three controls.
	fullPhoto: { minHeight: 136 },
	photoBeside: { flex: 1 },
	editing: { flexGrow: 1, gap: 4 },
	editingBeside: { flex: 1 },
	tools: { flexDirection: "row", flexWrap: "wrap" },
	unread: { color: palette.caution },
	grow: { flexGrow: 1 },
	// A fixed height to grow from, so that the text's length never sizes the field.
	input: { ...EDITOR_FONT, height: 72, flexGrow: 1, paddingHorizontal: 12 },
});
