import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScannerTiles } from "@/components/saved/ScannerTiles";
import { AppText } from "@/components/ui/AppText";
import { Pill, RoundAction } from "@/components/ui/buttons";
import { Frame } from "@/components/ui/Frame";
import {
	Bookmark,
	CircleCheck,
	Cog,
	Lightbulb,
	type LucideIcon,
} from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { palette, space, typeScale } from "@/constants/theme";
import { useSideways } from "@/hooks/useSideways";
import { system } from "@/services/system/system";
import { closeDraft } from "@/stores/draft";
import type { RouteProps } from "./routes";

function Footnote({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
	return (
		<View style={[layout.row, layout.centre, styles.footnote]}>
			<Icon size={14} color={palette.muted} style={styles.icon} />
			<AppText size="small" tone="muted">
				{text}
			</AppText>
		</View>
	);
}

function OfflineStatus() {
	const [ready, setReady] = useState(false);
	useEffect(() => system.onReadyOffline(() => setReady(true)), []);
	return (
		<View aria-live="polite" style={styles.status}>
			{ready && <Footnote icon={CircleCheck} text={t("home.offline")} />}
		</View>
	);
}

export function Home({ navigation }: RouteProps<"Home">) {
	const focused = useIsFocused();
	const sideways = useSideways();
	useEffect(() => {
		if (focused) closeDraft();
	}, [focused]);
	const saved = (
		<Pill
			fill="dark"
			icon={Bookmark}
			label={t("action.saved")}
			style={styles.saved}
			onPress={() => navigation.navigate("SavedList")}
		/>
	);
	return (
		<Frame>
			<View style={[layout.row, styles.header]}>
				<View style={layout.fill}>
					<AppText role="heading" size="title">
						{t("home.title")}
					</AppText>
					<AppText size="small" tone="muted">
						{t("home.subtitle")}
					</AppText>
				</View>
				{sideways && saved}
				<RoundAction
					icon={Cog}
					label={t("action.settings")}
					style={styles.settings}
					onPress={() => navigation.navigate("Settings")}
				/>
			</View>
			<ScannerTiles
				onChoose={(kind) => navigation.navigate("SourcePicker", { kind })}
			/>
			{!sideways && saved}
			<View style={styles.footnotes}>
				<Footnote icon={Lightbulb} text={t("home.tip")} />
				<OfflineStatus />
			</View>
		</Frame>
	);
}

const styles = StyleSheet.create({
	header: { paddingTop: space.s },
	settings: { backgroundColor: palette.surface },
	saved: { borderWidth: 1, borderColor: palette.surface },
	footnotes: { gap: 4, marginBottom: -space.m },
	footnote: { gap: 4 },
	icon: { flexShrink: 0 },
	// Its line is kept free, so that nothing moves under a finger when it appears.
	status: { minHeight: typeScale.small.lineHeight },
});
