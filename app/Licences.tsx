import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/buttons";
import { Frame } from "@/components/ui/Frame";
import { ChevronRight } from "@/components/ui/icons";
import { LineIcon } from "@/components/ui/LineIcon";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { LICENCES } from "@/constants/licences";
import { palette, space } from "@/constants/theme";
import type { RouteProps } from "./routes";

export function Licences({ navigation }: RouteProps<"Licences">) {
	return (
		<Frame title={t("about.licences")} scrolls={false}>
			<FlatList
				data={LICENCES}
				contentContainerStyle={styles.list}
				ListHeaderComponent={
					<AppText tone="muted">{t("about.licencesHelp")}</AppText>
				}
				renderItem={({ item: { id, name, licence } }) => (
					<Tappable
						label={`${name}, ${licence}`}
						style={[layout.row, layout.hairline, styles.row]}
						onPress={() => navigation.navigate("LicenceText", { id })}
					>
						<View style={layout.fill}>
							<AppText>{name}</AppText>
							<AppText size="small" tone="muted">
								{licence}
							</AppText>
						</View>
						<LineIcon icon={ChevronRight} size={20} color={palette.muted} />
					</Tappable>
				)}
			/>
		</Frame>
	);
}

const styles = StyleSheet.create({
	list: { paddingHorizontal: space.l, paddingVertical: space.s },
	row: { paddingVertical: space.s },
});
