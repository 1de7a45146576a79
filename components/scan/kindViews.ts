import type { ComponentType } from "react";
import type { Box, Point } from "@/domain/geometry";
import { nearestBox } from "@/domain/photo/tiltedBox";
import type { Results, ScanKind } from "@/domain/scan";
import { blockOutlines, textOfBlock } from "@/domain/text/blocks";
import { CodeEditor } from "../code/CodeEditor";
import { FaceEditor } from "../face/FaceEditor";
import { LabelEditor } from "../label/LabelEditor";
import { TextEditor, TextTools } from "../text/TextEditor";
import { type LucideIcon, QrCode, ScanFace, ScanText, Tags } from "../ui/icons";
import type { EditorProps } from "./editing";

type KindView<Kind extends ScanKind> = {
	icon: LucideIcon;
	Editor: ComponentType<EditorProps<Kind>>;
	/** Chips above the editor. `rotate` is absent when there is no image. */
	Tools?: ComponentType<EditorProps<Kind> & { rotate?(): void }>;
	boxes(result: Results[Kind]): Box[];
	numbered?: boolean;
	/** What a tap on the image copies. */
	textAt?(result: Results[Kind], tap: Point, reach: number): string | undefined;
	readsLive?: boolean;
};

const boxesOf = (items: { box: Box }[]) => items.map(({ box }) => box);

export const KIND_VIEWS: { [Kind in ScanKind]: KindView<Kind> } = {
	text: {
		icon: ScanText,
		Editor: TextEditor,
		Tools: TextTools,
		boxes: ({ blocks }) => boxesOf(blocks),
		textAt(result, tap, reach) {
			const block = nearestBox(blockOutlines(result), tap, reach);
			return block === undefined ? undefined : textOfBlock(result, block);
		},
		readsLive: true,
	},
	label: { icon: Tags, Editor: LabelEditor, boxes: () => [] },
	face: {
		icon: ScanFace,
		Editor: FaceEditor,
		boxes: ({ faces }) => boxesOf(faces),
		numbered: true,
	},
	code: {
		icon: QrCode,
		Editor: CodeEditor,
		boxes: ({ codes }) => boxesOf(codes),
		numbered: true,
	},
};
