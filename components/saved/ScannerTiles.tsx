import { StyleSheet, useWindowDimensions, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import { SCAN_KINDS, type ScanKind } from "@/domain/scan";
import { useSideways } from "@/hooks/useSideways";
import { KIND_VIEWS } from "../scan/kindViews";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/buttons";
import { ChevronRight } from "../ui/icons";
import { layout } from "../ui/layout";

import { ScannedPageDrawing } from "./ScannedPageDrawing";

const OTHER_KINDS = SCAN_KINDS.filter((kind) => kind !== "text");
/** From this height each of the other scanners has a row of its own, with its purpose. */
const TALL = 800;

type TileProps = { tall: boolean; onPress(): void };

function TextTile({ tall, onPress }: TileProps) {
	return (
		<Tappable
			label={t("kind.text")}
			style={[layout.card, layout.centre, styles.main]}
			onPress={onPress}
		>
			<ScannedPageDrawing size={tall ? 176 : 112} />
			<View>
				<AppText size="title" centred>
					{t("kind.text")}
				</AppText>
				<AppText centred>{t("purpose.text")}</AppText>
			</View>
		</Tappable>
	);
}

function OtherTile({ kind, tall, onPress }: TileProps & { kind: ScanKind }) {
	const Icon = KIND_VIEWS[kind].icon;
	return (
		<Tappable
			label={t(`kind.${kind}`)}
			style={[layout.card, tall ? styles.wide : [layout.centre, styles.square]]}
			onPress={onPress}
		>
			<Icon size={32} strokeWidth={1.75} color={accents[kind]} />
			<View style={tall ? layout.fill : styles.name}>
				<AppText size="strong">{t(`kind.${kind}`)}</AppText>
				{tall && (
					<AppText size="small" tone="muted">
						{t(`purpose.${kind}`)}
					</AppText>
				)}
			</View>
			{tall && <ChevronRight size={20} color={palette.muted} />}
		</Tappable>
	);
}

export function ScannerTiles({ onChoose }: { onChoose(kind: ScanKind): void }) {
	const sideways = useSideways();
	const tall = useWindowDimensions().height >= TALL;
	return (
		<View style={[styles.tiles, sideways && styles.sideways]}>
			<TextTile tall={tall} onPress={() => onChoose("text")} />
			<View
				style={[
					layout.stack,
					!tall && styles.abreast,
					sideways && styles.grown,
				]}
			>
				{OTHER_KINDS.map((kind) => (
					<OtherTile
						key={kind}
						kind={kind}
						tall={tall}
						onPress={() => onChoose(kind)}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	tiles: { flexGrow: 1, gap: space.s },
	sideways: { flexDirection: "row" },
	grown: { flexGrow: 1 },
	main: {
		flexGrow: 3,
		flexShrink: 1,
		gap: space.m,
		backgroundColor: palette.primary,
	},
	abreast: { flexDirection: "row", flexWrap: "wrap", alignContent: "stretch" },
	wide: { flexDirection: "row", alignItems: "center", gap: space.m },
	square: { flexGrow: 1, paddingHorizontal: space.s },
	name: { minWidth: 64, alignItems: "center" },
});
