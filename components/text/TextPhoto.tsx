import { type ComponentProps, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import type { Point } from "@/domain/geometry";
import { focusAtCaret, unreadFocus } from "@/domain/photo/camera";
import {
	nearestBox,
	type TiltedBox,
	tiltedBoxAround,
} from "@/domain/photo/tiltedBox";
import type { TextResult } from "@/domain/scan";
import { blockOutlines, textOfBlock } from "@/domain/text/blocks";
import type { Rescanner } from "@/hooks/useRescan";
import { notify } from "@/stores/feedback";
import { copyText } from "@/stores/sharing";
import { Outlines } from "../photo/Outlines";
import { PhotoPane } from "../photo/PhotoPane";
import { useScanStore } from "../scan/editing";
import { pointToRefusal } from "../scan/refusals";
import { FloatingAction } from "../ui/buttons";
import { Crop, RotateCw } from "../ui/icons";
import type { CaretStore } from "./useCaret";

const HIGHLIGHT_MS = 2500;

type TextPhotoProps = Pick<
	ComponentProps<typeof PhotoPane>,
	"image" | "onEnlarge" | "style"
> & {
	result: TextResult;
	caret: CaretStore;
	rescanner: Rescanner;
};

/** A text scan's photo, which follows the caret and copies a tapped block. */
export function TextPhoto({
	result,
	caret,
	rescanner,
	...pane
}: TextPhotoProps) {
	const store = useScanStore();
	const { offset, unreadLine } = useStore(caret);
	// Edits move no print, so these hold for as long as the result does.
	const [blocks] = useState(() => blockOutlines(result));
	const [unread] = useState(() =>
		result.unread.map(({ corners }) => tiltedBoxAround([corners])),
	);
	const [copied, setCopied] = useState<TiltedBox[]>();
	const atCaret =
		offset === undefined ? undefined : focusAtCaret(result, offset);
	const focus = unreadLine
		? unreadFocus(unreadLine.corners, unreadLine.typed)
		: atCaret;
	const corners = focus?.corners;
	const line = useMemo(
		() => (corners ? [tiltedBoxAround([corners])] : []),
		[corners],
	);

	useEffect(() => {
		if (!copied) return;
		const timer = setTimeout(() => setCopied(undefined), HIGHLIGHT_MS);
		return () => clearTimeout(timer);
	}, [copied]);

	function copyBlock(point: Point, reach: number): void {
		const block = nearestBox(blocks, point, reach);
		if (block === undefined) return;
		// While the text is refused, the editor shows something else than the ranges point to.
		if (pointToRefusal(store)) return;
		const text = textOfBlock(result, block);
		setCopied(text ? [blocks[block]] : undefined);
		if (text) void copyText(text, t("text.blockCopied"));
		else notify(t("text.blockGone"));
	}

	return (
		<PhotoPane
			{...pane}
			focus={focus}
			busy={rescanner.busy}
			onTap={copyBlock}
			controls={
				<>
					<FloatingAction
						icon={Crop}
						label={t("crop.title")}
						disabled={rescanner.busy}
						onPress={() => rescanner.start("crop")}
					/>
					<FloatingAction
						icon={RotateCw}
						label={t("rescan.rotate")}
						disabled={rescanner.busy}
						onPress={() => rescanner.start("rotate")}
					/>
				</>
			}
		>
			{(scale) => {
				const on = { image: pane.image, scale };
				return (
					<>
						<Outlines
							{...on}
							boxes={focus ? line : blocks}
							look={focus ? "line" : "block"}
						/>
						<Outlines {...on} boxes={unread} look="unread" />
						{copied && <Outlines {...on} boxes={copied} look="selected" />}
					</>
				);
			}}
		</PhotoPane>
	);
}
