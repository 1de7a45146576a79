import type { ComponentType } from "react";
import type { Box } from "@/domain/geometry";
import type { Results, ScanKind } from "@/domain/scan";
import { CodeEditor } from "../code/CodeEditor";
import { FaceEditor } from "../face/FaceEditor";
import { LabelEditor } from "../label/LabelEditor";
import { TextWorkspace } from "../text/TextWorkspace";
import { type LucideIcon, QrCode, ScanFace, ScanText, Tags } from "../ui/icons";
import type { WorkspaceProps } from "./editing";
import { listWorkspace } from "./listWorkspace";

type KindView<Kind extends ScanKind> = {
	icon: LucideIcon;
	Workspace: ComponentType<WorkspaceProps<Kind>>;
	/** What is outlined and numbered on the photo. */
	boxes?(result: Results[Kind]): Box[];
	readsLive?: boolean;
};

const boxesOf = (items: { box: Box }[]) => items.map(({ box }) => box);

export const KIND_VIEWS: { [Kind in ScanKind]: KindView<Kind> } = {
	text: { icon: ScanText, Workspace: TextWorkspace, readsLive: true },
	// The labels are the content, so their photo is small.
	label: {
		icon: Tags,
		Workspace: listWorkspace(LabelEditor, {
			photoShare: 0.19,
			toolsBeside: true,
		}),
	},
	face: {
		icon: ScanFace,
		Workspace: listWorkspace(FaceEditor, { photoShare: 0.28 }),
		boxes: ({ faces }) => boxesOf(faces),
	},
	code: {
		icon: QrCode,
		Workspace: listWorkspace(CodeEditor, {
			photoShare: 0.24,
			toolsBeside: true,
		}),
		boxes: ({ codes }) => boxesOf(codes),
	},
};
