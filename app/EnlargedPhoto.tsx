import { useFocusEffect } from "@react-navigation/native";
import { type ComponentProps, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { NumberedBoxes } from "@/components/photo/NumberedBoxes";
import { Outlines } from "@/components/photo/Outlines";
import { SelectedText } from "@/components/photo/SelectedText";
import { ZoomablePhoto } from "@/components/photo/ZoomablePhoto";
import { AppText } from "@/components/ui/AppText";
import { FloatingAction } from "@/components/ui/buttons";
import { useKeys } from "@/components/ui/desktopInput";
import { X } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { raiseTapShield } from "@/components/ui/tapGuard";
import { t } from "@/config/i18n";
import { accents, space } from "@/constants/theme";
import { clamp, type Quad } from "@/domain/geometry";
import type { Picture } from "@/domain/images";
import { tiltedBoxAround } from "@/domain/photo/tiltedBox";
import type { TextResult } from "@/domain/scan";
import { lineAtPoint, textOfLines } from "@/domain/text/blocks";
import { type LineSelection, selectLine } from "@/domain/text/lineSelection";
import { useMeasuredSize } from "@/hooks/useMeasuredSize";
import { useSideways } from "@/hooks/useSideways";
import type { RouteProps } from "./routes";

type ViewerProps = Omit<ComponentProps<typeof ZoomablePhoto>, "viewport"> & {
	onClose(): void;
};

function Viewer({ onClose, ...photo }: ViewerProps) {
	const [viewport, onLayout] = useMeasuredSize();
	return (
		<View testID="enlarged photo" onLayout={onLayout} style={layout.fill}>
			<View style={styles.close}>
				<FloatingAction
					icon={X}
					label={t("action.close")}
					actsOnce
					onPress={onClose}
				/>
			</View>
			{viewport && (
				<ZoomablePhoto key={viewport.width} {...photo} viewport={viewport} />
			)}
		</View>
	);
}

const outlinesOf = (lines: { corners: Quad }[]) =>
	lines.map(({ corners }) => tiltedBoxAround([corners]));

function TextViewer({
	result,
	image,
	onClose,
}: {
	result: TextResult;
	image: Picture;
	onClose(): void;
}) {
	const sideways = useSideways();
	const [selection, setSelection] = useState<LineSelection>();
	const lines = selection
		? result.lines.slice(selection[0], selection[1] + 1)
		: [];

	function step(by: number, extend: boolean): void {
		const last = selection
			? clamp(selection[1] + by, 0, result.lines.length - 1)
			: 0;
		setSelection([
			selection && extend ? Math.min(selection[0], last) : last,
			last,
		]);
	}
	useKeys({
		PageDown: () => step(1, false),
		PageUp: () => step(-1, false),
		"Shift+ArrowDown": () => step(1, true),
		"Shift+ArrowUp": () => step(-1, true),
	});

	return (
		<View style={[layout.fill, sideways && styles.sideBySide]}>
			<Viewer
				image={image}
				onClose={onClose}
				onTap={(point, reach) => {
					const line = lineAtPoint(result, point, reach);
					setSelection(
						line === undefined ? undefined : selectLine(selection, line),
					);
					return () => setSelection(selection);
				}}
			>
				{(scale) => (
					<>
						<Outlines
							image={image}
							scale={scale}
							look="unread"
							boxes={outlinesOf(result.unread)}
						/>
						<Outlines
							image={image}
							scale={scale}
							look="selected"
							boxes={outlinesOf(lines)}
						/>
					</>
				)}
			</Viewer>
			<SelectedText
				text={selection && textOfLines(result, lines)}
				beside={sideways}
				onClear={() => setSelection(undefined)}
			/>
		</View>
	);
}

export function EnlargedPhoto({
	navigation,
	route,
}: RouteProps<"EnlargedPhoto">) {
	const { scan, image, boxes } = route.params;
	useFocusEffect(raiseTapShield);
	useKeys({ Escape: navigation.goBack });
	return (
		<SafeAreaView role="main" style={layout.ground}>
			<AppText role="heading" style={styles.unseen}>
				{scan.title}
			</AppText>
			{scan.kind === "text" && scan.result.lines.length > 0 ? (
				<TextViewer
					result={scan.result}
					image={image}
					onClose={navigation.goBack}
				/>
			) : (
				<Viewer image={image} onClose={navigation.goBack}>
					{(scale) => (
						<NumberedBoxes
							boxes={boxes}
							image={image}
							scale={scale}
							color={accents[scan.kind]}
						/>
					)}
				</Viewer>
			)}
		</SafeAreaView>
	);
}

const styles = StyleSheet.create({
	close: { position: "absolute", top: space.s, left: space.s, zIndex: 1 },
	sideBySide: { flexDirection: "row" },
	// For screen readers alone.
	unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});
