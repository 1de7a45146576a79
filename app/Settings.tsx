import { View } from "react-native";
import { About } from "@/components/about/About";
import { AppText } from "@/components/ui/AppText";
import { Chip, Pill } from "@/components/ui/buttons";
import { Frame } from "@/components/ui/Frame";
import { Trash } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { Toggle } from "@/components/ui/Toggle";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import { useOnce } from "@/hooks/useOnce";
import { storageCause } from "@/i18n/messages";
import { clearScans, countScans } from "@/services/saved/repository";
import { ask, notify } from "@/stores/feedback";
import { changeSettings, useSettings } from "@/stores/settings";

function change(...[settings]: Parameters<typeof changeSettings>): void {
	try {
		changeSettings(settings);
	} catch (error) {
		notify(t("result.notSaved", { cause: storageCause(error) }));
	}
}

async function clearAll(): Promise<void> {
	try {
		const count = await countScans();
		const question = {
			title: t("settings.clearTitle", { count }),
			body: t("settings.clearBody"),
			yes: t("settings.clearConfirm"),
			destructive: true,
		};
		if (count > 0 && !(await ask(question))) return;
		await clearScans();
		notify(t(count > 0 ? "settings.cleared" : "list.empty"));
	} catch (error) {
		notify(t("settings.notCleared", { cause: storageCause(error) }));
	}
}

export function Settings() {
	const { keepImage, shareIncludesImage } = useSettings();
	const clear = useOnce(clearAll);
	const section = [layout.stack, layout.hairline, { paddingBottom: space.m }];
	return (
		<Frame title={t("action.settings")}>
			<View style={section}>
				<Toggle
					label={t("settings.keepImage")}
					value={keepImage}
					onChange={(value) => change({ keepImage: value })}
				/>
				<AppText size="small" tone="muted">
					{t("settings.keepImageHelp")}
				</AppText>
			</View>
			<View
				role="group"
				aria-label={t("settings.shareContent")}
				style={section}
			>
				<AppText>{t("settings.shareContent")}</AppText>
				<View style={layout.wrap}>
					<Chip
						label={t("settings.textOnly")}
						selected={!shareIncludesImage}
						onPress={() => change({ shareIncludesImage: false })}
					/>
					<Chip
						label={t("settings.textAndImage")}
						selected={shareIncludesImage}
						onPress={() => change({ shareIncludesImage: true })}
					/>
				</View>
			</View>
			<Pill
				fill="destructive"
				icon={Trash}
				label={t("settings.clear")}
				onPress={clear}
			/>
			<About />
		</Frame>
	);
}
