import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import { accents, palette, RADIUS, space } from "@/constants/theme";
import {
	editFace,
	FACE_MEASURE_KEYS,
	FACE_MEASURES,
	isSmiling,
	readMeasure,
	UNKNOWN_VALUE,
	writeMeasure,
} from "@/domain/faces";
import { type FaceItem, LENGTH_LIMITS } from "@/domain/scan";
import { readWithin } from "@/domain/typedInput";
import { CheckedField } from "../scan/CheckedField";
import { type EditorProps, useScanStore } from "../scan/editing";
import { AlertText, AppText } from "../ui/AppText";
import { layout } from "../ui/layout";
import { Toggle } from "../ui/Toggle";

// The decimal pad has no minus, and Android has no numbers-and-punctuation keyboard.
const SIGNED_KEYBOARD =
	Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";

type FaceCardProps = Pick<EditorProps<"face">, "edit" | "query"> & {
	face: FaceItem;
	onFocus(): void;
};

function FaceCard({ face, edit, query, onFocus }: FaceCardProps) {
	const { id, index } = face;
	return (
		<View style={layout.card}>
			<View style={layout.row}>
				<AppText size="strong" style={layout.fill}>
					{t("face.title", { index })}
				</AppText>
				{isSmiling(face) && (
					<AppText size="small" style={styles.badge}>
						{t("face.smiling")}
					</AppText>
				)}
			</View>
			<View style={[layout.wrap, { alignItems: "flex-start" }]}>
				{FACE_MEASURE_KEYS.map((measure) => {
					const { unit, low } = FACE_MEASURES[measure];
					const name = t(`face.${measure}`);
					return (
						<CheckedField
							key={measure}
							whole
							id={`${id}:${measure}`}
							selectTextOnFocus
							label={t("face.field", { index, name })}
							caption={name}
							placeholder={UNKNOWN_VALUE}
							keyboardType={low < 0 ? SIGNED_KEYBOARD : "decimal-pad"}
							value={face[measure]}
							write={(value) =>
								value === null ? "" : writeMeasure(measure, value) + unit
							}
							read={(typed) => readMeasure(measure, typed)}
							onValue={(value) =>
								edit((result) => editFace(result, id, { [measure]: value }))
							}
							onFocus={onFocus}
							frameStyle={styles.measure}
						/>
					);
				})}
			</View>
			<CheckedField
				multiline
				id={`${id}:note`}
				label={t("face.field", { index, name: t("face.note") })}
				caption={t("face.note")}
				value={face.note}
				query={query}
				read={(typed) => readWithin(typed, LENGTH_LIMITS.note)}
				onValue={(note) => edit((result) => editFace(result, id, { note }))}
				onFocus={onFocus}
			/>
		</View>
	);
}

export function FaceEditor({
	result: { faces },
	edit,
	query,
}: EditorProps<"face">) {
	const [smilingOnly, setSmilingOnly] = useState(false);
	// A card stays while it is worked on or holds an error, even if a half-typed smile is under 50%.
	const [workedOn, setWorkedOn] = useState<string>();
	const refused = useStore(useScanStore(), (open) => open.refusedFields);
	if (faces.length === 0)
		return <AlertText tone="muted">{t("empty.face")}</AlertText>;
	const shown = faces.filter(
		(face) =>
			!smilingOnly ||
			isSmiling(face) ||
			face.id === workedOn ||
			refused.some(({ id }) => id.startsWith(`${face.id}:`)),
	);
	return (
		<>
			<Toggle
				label={t("face.smilingOnly")}
				value={smilingOnly}
				onChange={(value) => {
					setSmilingOnly(value);
					setWorkedOn(undefined);
				}}
			/>
			{shown.length === 0 && <AppText tone="muted">{t("face.nobody")}</AppText>}
			{shown.map((face) => (
				<FaceCard
					key={face.id}
					face={face}
					edit={edit}
					query={query}
					onFocus={() => setWorkedOn(face.id)}
				/>
			))}
		</>
	);
}

const styles = StyleSheet.create({
	badge: {
		color: palette.ground,
		backgroundColor: accents.face,
		borderRadius: RADIUS,
		overflow: "hidden",
		paddingHorizontal: space.s,
		paddingVertical: 2,
	},
	measure: { flexGrow: 1, flexBasis: 92 },
});
