import type { ComponentType } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { accents, space } from "@/constants/theme";
import type { ScanKind } from "@/domain/scan";
import { useSideways } from "@/hooks/useSideways";
import { NumberedBoxes } from "../photo/NumberedBoxes";
import { MissingPhoto, PhotoPane } from "../photo/PhotoPane";
import { Frame } from "../ui/Frame";
import { layout } from "../ui/layout";
import type { EditorProps, WorkspaceProps } from "./editing";

type ListLayout = {
	/** The photo's part of the window's height. */
	photoShare: number;
	/** The tools stand beside the photo, which leaves more height to the list. */
	toolsBeside?: boolean;
};

/** A photo that scrolls away above a list of findings. */
export function listWorkspace<Kind extends ScanKind>(
	Editor: ComponentType<EditorProps<Kind>>,
	{ photoShare, toolsBeside }: ListLayout,
): ComponentType<WorkspaceProps<Kind>> {
	return function ListWorkspace({
		scan,
		image,
		boxes,
		generation,
		edit,
		query,
		frame,
		status,
		tools,
		rescanner,
		onEnlarge,
	}) {
		const window = useWindowDimensions();
		const sideways = useSideways();
		const height = sideways ? 160 : Math.max(104, window.height * photoShare);
		const hasPhoto = Boolean(image || scan.imagePath);
		const inRow = toolsBeside && hasPhoto && !sideways;
		const photoStyle = [{ height }, inRow && layout.fill];
		return (
			<Frame {...frame} banner={status()}>
				<View style={[styles.parts, sideways && styles.sideBySide]}>
					<View
						style={[inRow ? layout.row : layout.stack, sideways && styles.side]}
					>
						{image && (
							<PhotoPane
								image={image}
								busy={rescanner.busy}
								onEnlarge={onEnlarge}
								style={photoStyle}
							>
								{(scale) => (
									<NumberedBoxes
										boxes={boxes}
										image={image}
										scale={scale}
										color={accents[scan.kind]}
									/>
								)}
							</PhotoPane>
						)}
						{!image && hasPhoto && <MissingPhoto style={photoStyle} />}
						<View style={inRow ? styles.toolColumn : styles.toolRow}>
							{tools}
						</View>
					</View>
					<View style={[styles.parts, sideways && layout.fill]}>
						<Editor
							key={generation}
							result={scan.result}
							edit={edit}
							query={query}
						/>
					</View>
				</View>
			</Frame>
		);
	};
}

const styles = StyleSheet.create({
	parts: { gap: space.s },
	sideBySide: { flexDirection: "row", alignItems: "flex-start", gap: space.m },
	side: { width: 200 },
	toolColumn: { gap: space.s, maxWidth: "35%" },
	toolRow: { flexDirection: "row" },
});
