import { useState } from "react";
import { View } from "react-native";
import { About } from "@/components/about/About";
import {
	SettingsAction,
	SettingsSection,
} from "@/components/saved/SettingsSection";
import { TransferDialog } from "@/components/saved/TransferDialog";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/buttons";
import { Frame } from "@/components/ui/Frame";
import { Download, Trash, Upload } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { Toggle } from "@/components/ui/Toggle";
import { t } from "@/config/i18n";
import { useOnce } from "@/hooks/useOnce";
import { dateAndTime, storageCause } from "@/i18n/messages";
import { logError } from "@/services/logger";
import { clearScans, countScans } from "@/services/saved/repository";
import { ask, notify } from "@/stores/feedback";
import { changeSettings, useSettings } from "@/stores/settings";
import { exportAndTell, importAndTell, useTransfer } from "@/stores/transfer";

function change(...[settings]: Parameters<typeof changeSettings>): void {
	try {
		changeSettings(settings);
	} catch (error) {
		logError("A setting was not stored", error);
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
		logError("Clear all did not finish", error);
		notify(t("settings.notCleared", { cause: storageCause(error) }));
	}
}

function SavingAndSharing() {
	const { keepImage, shareIncludesImage } = useSettings();
	return (
		<SettingsSection title={t("settings.savingAndSharing")}>
			<View>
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
				style={layout.stack}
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
		</SettingsSection>
	);
}

function YourScans() {
	const { lastExportAt } = useSettings();
	// A phone copies the picked file before it answers, which takes a while for a large one.
	const [importing, setImporting] = useState(false);
	const startImport = useOnce(async () => {
		setImporting(true);
		await importAndTell();
		setImporting(false);
	});
	const dialogShown = useTransfer(({ running }) => running !== null);
	const clear = useOnce(clearAll);
	return (
		<SettingsSection title={t("settings.yourScans")}>
			<SettingsAction
				icon={Upload}
				label={t("transfer.export")}
				help={
					lastExportAt
						? t("settings.lastExport", { date: dateAndTime(lastExportAt) })
						: t("settings.neverExported")
				}
				onPress={() => exportAndTell()}
			/>
			<SettingsAction
				icon={Download}
				label={t("transfer.import")}
				help={t("settings.importHelp")}
				busy={importing && !dialogShown}
				onPress={startImport}
			/>
			<SettingsAction
				icon={Trash}
				tone="error"
				label={t("settings.clear")}
				onPress={clear}
			/>
		</SettingsSection>
	);
}

export function Settings() {
	return (
		<Frame title={t("action.settings")}>
			<SavingAndSharing />
			<YourScans />
			<About />
			<TransferDialog />
		</Frame>
	);
}
