import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { palette, RADIUS, TARGET } from "@/constants/theme";
import { RoundAction } from "../ui/buttons";
import { Field } from "../ui/Field";
import { Search, X } from "../ui/icons";
import { LineIcon } from "../ui/LineIcon";
import { layout } from "../ui/layout";

export function SearchField({
	query,
	onChange,
}: {
	query: string;
	onChange(query: string): void;
}) {
	return (
		<View style={styles.frame}>
			<Field
				label={t("list.search")}
				placeholder={t("list.search")}
				value={query}
				onChangeText={onChange}
				autoCapitalize="none"
				autoCorrect={false}
				returnKeyType="search"
				style={styles.input}
			/>
			<View style={[layout.untouchable, styles.icon]}>
				<LineIcon icon={Search} size={20} color={palette.muted} />
			</View>
			{query !== "" && (
				<RoundAction
					icon={X}
					color={palette.muted}
					label={t("list.clearSearch")}
					style={styles.clear}
					onPress={() => onChange("")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flexGrow: 8, flexBasis: 180, justifyContent: "center" },
	input: { borderRadius: RADIUS, paddingHorizontal: TARGET - 4 },
	icon: { position: "absolute", left: 16 },
	clear: { position: "absolute", right: 0 },
});
