import { View } from "react-native";
import { expo } from "@/app.json";
import { t } from "@/config/i18n";
import { AppText } from "../ui/AppText";
import { layout } from "../ui/layout";

export function About() {
	return (
		<View style={layout.card}>
			<AppText role="heading" size="strong">
				{t("about.title")}
			</AppText>
			<AppText>{`${t("appName")} · ${t("about.version", { version: expo.version })}`}</AppText>
			<AppText tone="muted">{t("about.stored")}</AppText>
			<AppText tone="muted">{t("about.mlKit")}</AppText>
			<AppText tone="muted">{t("about.limits")}</AppText>
		</View>
	);
}
