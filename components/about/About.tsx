import { CommonActions, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { expo } from "@/app.json";
import { t } from "@/config/i18n";
import { AppText } from "../ui/AppText";
import { Pill } from "../ui/buttons";
import { layout } from "../ui/layout";

type DeviceCheckStrings = typeof import("@/i18n/en/deviceCheck");

export function About() {
	const navigation = useNavigation();
	const open = (screen: "Licences" | "DeviceCheck") =>
		navigation.dispatch(CommonActions.navigate(screen));
	return (
		<View style={layout.card}>
			<AppText role="heading" size="strong">
				{t("about.title")}
			</AppText>
			<AppText>{`${t("appName")} · ${t("about.version", { version: expo.version })}`}</AppText>
			<AppText tone="muted">{t("about.stored")}</AppText>
			<AppText tone="muted">{t("about.mlKit")}</AppText>
			<AppText tone="muted">{t("about.limits")}</AppText>
			<Pill
				fill="dark"
				label={t("about.licences")}
				onPress={() => open("Licences")}
			/>
			{__DEV__ && (
				<Pill
					fill="dark"
					label={
						(require("@/i18n/en/deviceCheck") as DeviceCheckStrings).deviceCheck
							.title
					}
					onPress={() => open("DeviceCheck")}
				/>
			)}
		</View>
	);
}
