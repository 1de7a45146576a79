import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KIND_VIEWS } from "@/components/scan/kindViews";
import { AppText } from "@/components/ui/AppText";
import { Pill, RoundAction, Tappable } from "@/components/ui/buttons";
import { Frame } from "@/components/ui/Frame";
import { Bookmark, Cog, Lightbulb } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import { SCAN_KINDS } from "@/domain/scan";
import { useSideways } from "@/hooks/useSideways";
import { closeDraft } from "@/stores/draft";
import type { RouteProps } from "./routes";

export function Home({ navigation }: RouteProps<"Home">) {
	const focused = useIsFocused();
	const sideways = useSideways();
	const tileHeight = Math.min(200, useWindowDimensions().height * 0.24);
	useEffect(() => {
		if (focused) closeDraft();
	}, [focused]);
	return (
		<Frame>
			<View style={[layout.row, styles.header]}>
				<View style={layout.fill}>
					<AppText role="heading" size="title">
						{t("home.title")}
					</AppText>
					<AppText tone="muted">{t("home.subtitle")}</AppText>
				</View>
				<RoundAction
					icon={Cog}
					label={t("action.settings")}
					style={{ backgroundColor: palette.surface }}
					onPress={() => navigation.navigate("Settings")}
				/>
			</View>
			<View style={styles.tiles}>
				{SCAN_KINDS.map((kind) => {
					const Icon = KIND_VIEWS[kind].icon;
					return (
						<Tappable
							key={kind}
							label={t(`kind.${kind}`)}
							style={[
								layout.card,
								styles.tile,
								{ minHeight: tileHeight, flexBasis: sideways ? "20%" : "40%" },
							]}
							onPress={() => navigation.navigate("SourcePicker", { kind })}
						>
							<Icon size={36} strokeWidth={1.75} color={accents[kind]} />
							<View>
								<AppText size="strong">{t(`kind.${kind}`)}</AppText>
								{!sideways && (
									<AppText size="small" tone="muted">
										{t(`purpose.${kind}`)}
									</AppText>
								)}
							</View>
						</Tappable>
					);
				})}
			</View>
			<View style={[layout.row, layout.centre]}>
				<Lightbulb size={18} color={palette.muted} />
				<AppText size="small" tone="muted">
					{t("home.tip")}
				</AppText>
			</View>
			<Pill
				icon={Bookmark}
				label={t("action.saved")}
				onPress={() => navigation.navigate("SavedList")}
			/>
		</Frame>
	);
}

const styles = StyleSheet.create({
	header: { paddingTop: space.m },
	tiles: {
		flexGrow: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		gap: space.m,
	},
	tile: { flexGrow: 1, justifyContent: "space-between" },
});
