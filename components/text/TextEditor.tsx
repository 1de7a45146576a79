import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { LENGTH_LIMITS } from "@/domain/scan";
import { editText, toggleJoin } from "@/domain/text/edits";
import { readWithin } from "@/domain/typedInput";
import { CheckedField } from "../scan/CheckedField";
import type { EditorProps } from "../scan/editing";
import { Chip } from "../ui/buttons";
import { Pilcrow, RotateCw } from "../ui/icons";
import { layout } from "../ui/layout";

// Past this length the field scrolls by itself: growing to fit would make each key slow.
const LONG_TEXT = 8000;

export function TextTools({
	result,
	edit,
	rotate,
}: EditorProps<"text"> & { rotate?(): void }) {
	return (
		<View style={layout.wrap}>
			<Chip
				icon={Pilcrow}
				label={t("text.join")}
				selected={result.joins !== null}
				onPress={() => edit(toggleJoin)}
			/>
			{rotate && (
				<Chip icon={RotateCw} label={t("reread.rotate")} onPress={rotate} />
			)}
		</View>
	);
}

export function TextEditor({
	result: { fullText },
	edit,
}: EditorProps<"text">) {
	const long = fullText.length > LONG_TEXT;
	return (
		<CheckedField
			label={t("text.field")}
			placeholder={t("text.placeholder")}
			multiline
			scrollEnabled={long}
			autoCorrect={false}
			spellCheck={false}
			value={fullText}
			read={(typed) => readWithin(typed, LENGTH_LIMITS.text, fullText)}
			onValue={(text) => edit((result) => editText(result, text))}
			style={long ? styles.long : styles.growing}
		/>
	);
}

const styles = StyleSheet.create({
	growing: { minHeight: 200 },
	long: { height: 360 },
});
