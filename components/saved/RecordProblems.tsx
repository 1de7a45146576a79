import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import { deleteAndTell } from "@/stores/deleting";
import { ask } from "@/stores/feedback";
import { useSavedList } from "@/stores/savedList";
import { AlertText } from "../ui/AppText";
import { Pill } from "../ui/buttons";
import { layout } from "../ui/layout";

async function removeDamaged(ids: string[]): Promise<void> {
	const agreed = await ask({
		title: t("list.removeTitle", { count: ids.length }),
		body: t("list.removeBody", { count: ids.length }),
		yes: t("list.remove"),
		destructive: true,
	});
	if (agreed) await deleteAndTell(...ids);
}

/** The records that can't be listed. A newer one is whole, so only a damaged one may be removed. */
export function RecordProblems() {
	const problems = useSavedList((list) => list.problems);
	return (["damaged", "newer"] as const).map((problem) => {
		const ids = [...problems.keys()].filter(
			(id) => problems.get(id) === problem,
		);
		if (ids.length === 0) return null;
		return (
			<View key={problem} style={[layout.card, layout.wrap, styles.card]}>
				<AlertText size="small" style={styles.message}>
					{t(`list.${problem}`, { count: ids.length })}
				</AlertText>
				{problem === "damaged" && (
					<Pill
						fill="dark"
						label={t("list.remove")}
						style={styles.remove}
						onPress={() => removeDamaged(ids)}
					/>
				)}
			</View>
		);
	});
}

const styles = StyleSheet.create({
	card: { marginTop: space.s, paddingVertical: 12 },
	message: { flexGrow: 1, flexBasis: 130 },
	remove: { paddingHorizontal: space.m },
});
