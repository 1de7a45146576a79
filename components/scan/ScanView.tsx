import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import { textScale } from "@/constants/textSize";
import { space } from "@/constants/theme";
import { KIND_RULES } from "@/domain/kinds";
import {
	hasEdits,
	lacksContent,
	type OpenScan,
	replaceResult,
} from "@/domain/openScan";
import type { ScanKind } from "@/domain/scan";
import type { Rescanner } from "@/hooks/useRescan";
import { describeLosses } from "@/i18n/losses";
import type { ScanStore } from "@/stores/draft";
import { ask, notify } from "@/stores/feedback";
import { useSettings } from "@/stores/settings";
import { copyText, shareScan } from "@/stores/sharing";
import { AppText } from "../ui/AppText";
import { BarAction } from "../ui/buttons";
import { Copy, ImagePlus, Share2, Undo2 } from "../ui/icons";
import { layout } from "../ui/layout";
import { Tool } from "../ui/Tool";
import {
	type EditorProps,
	editResult,
	ScanStoreContext,
	type WorkspaceProps,
} from "./editing";
import { KIND_VIEWS } from "./kindViews";
import { BlockedByRefusal } from "./refusals";

type ScanViewProps = {
	store: ScanStore;
	title: string;
	rescanner: Rescanner;
	query?: string;
	headerAction?: ReactNode;
	status?: string;
	/** Why the scan is not saved. */
	problem?: string;
	statusAction?: ReactNode;
	/** Follow Share and Copy in the bar. */
	actions: ReactNode;
	beforeSending?(): void;
};

function reverted<Kind extends ScanKind>(open: OpenScan<Kind>): OpenScan<Kind> {
	return replaceResult(
		open,
		KIND_RULES[open.scan.kind].revert(open.scan.result),
	);
}

async function revert(store: ScanStore): Promise<void> {
	const { scan } = reverted(store.getState());
	const losses = describeLosses(store.getState(), scan.result);
	if (lacksContent(scan)) losses.push(t("result.nothingLeft"));
	const agreed = await ask({
		title: t("result.revertTitle"),
		body: losses.join(" "),
		yes: t("result.revertConfirm"),
		destructive: true,
	});
	if (!agreed) return;
	store.setState(reverted);
	notify(t("result.reverted"));
}

function KindWorkspace<Kind extends ScanKind>({
	store,
	...props
}: Omit<WorkspaceProps<Kind>, "edit" | "boxes" | "onEnlarge"> & {
	store: ScanStore;
}) {
	const navigation = useNavigation();
	const { scan, image } = props;
	const { Workspace, boxes: boxesOf } = KIND_VIEWS[scan.kind];
	const boxes = boxesOf?.(scan.result) ?? [];
	const edit = useCallback<EditorProps<Kind>["edit"]>(
		(change) => editResult<Kind>(store, change),
		[store],
	);
	const enlarge = () =>
		navigation.isFocused() &&
		navigation.dispatch(
			StackActions.push("EnlargedPhoto", { scan, image, boxes }),
		);
	return (
		<ScanStoreContext value={store}>
			<Workspace {...props} edit={edit} boxes={boxes} onEnlarge={enlarge} />
		</ScanStoreContext>
	);
}

/** What Result and Saved Detail share for every kind: the status, the tools and the bar. */
export function ScanView({
	store,
	title,
	rescanner,
	query,
	headerAction,
	status,
	problem,
	statusAction,
	actions,
	beforeSending,
}: ScanViewProps) {
	const open = useStore(store);
	const {
		scan,
		imageUri,
		generation,
		refusedFields: [refused],
	} = open;
	const { imageWidth: width, imageHeight: height, shareText } = scan;
	const image = useMemo(
		() => (imageUri ? { uri: imageUri, width, height } : undefined),
		[imageUri, width, height],
	);
	const [includeImage, setIncludeImage] = useState(
		useSettings.getState().shareIncludesImage,
	);
	const cause = refused
		? t("result.refused", { field: refused.label })
		: problem;

	const action = (problem || !refused) && statusAction;
	const statusLine = (onlyProblems = false) =>
		(cause || (status && !onlyProblems)) && (
			<View style={[layout.wrap, styles.status]}>
				<AppText
					size="small"
					tone={cause ? "error" : "muted"}
					role={problem ? "alert" : undefined}
					centred={!action}
					style={{ flexGrow: 1, flexBasis: 100 * textScale() }}
				>
					{cause ? t("result.notSaved", { cause }) : status}
				</AppText>
				{(problem || !onlyProblems) && action}
			</View>
		);

	const tools = (
		<>
			{image && (
				<Tool
					icon={ImagePlus}
					label={t("result.includeImage")}
					caption={t("result.includeImageCaption")}
					checked={includeImage}
					onPress={() => {
						setIncludeImage(!includeImage);
						notify(
							t(includeImage ? "result.imageLeftOut" : "result.imageIncluded"),
						);
					}}
				/>
			)}
			<Tool
				icon={Undo2}
				label={t("result.revert")}
				caption={t("result.revertConfirm")}
				disabled={!hasEdits(open)}
				onPress={() => revert(store)}
			/>
		</>
	);

	const bar = (
		<>
			<BlockedByRefusal store={store}>
				{(blocked) => (
					<BarAction
						icon={Share2}
						label={t("action.share")}
						actsOnce
						// iOS can't show Rescan's question over the share sheet.
						disabled={blocked || !shareText || rescanner.busy}
						onPress={() => {
							beforeSending?.();
							// Nothing waits for it: on Android a share may never settle.
							void shareScan(shareText, includeImage ? imageUri : null);
						}}
					/>
				)}
			</BlockedByRefusal>
			<BlockedByRefusal store={store}>
				{(blocked) => (
					<BarAction
						icon={Copy}
						label={t("action.copy")}
						disabled={blocked || !shareText}
						onPress={() => {
							beforeSending?.();
							void copyText(shareText);
						}}
					/>
				)}
			</BlockedByRefusal>
			{actions}
		</>
	);

	return (
		<KindWorkspace
			store={store}
			scan={scan}
			image={image}
			generation={generation}
			query={generation === 0 ? query : undefined}
			frame={{ title, action: headerAction, bar }}
			status={statusLine}
			tools={tools}
			rescanner={rescanner}
		/>
	);
}

const styles = StyleSheet.create({
	status: {
		justifyContent: "center",
		paddingHorizontal: space.l,
		paddingBottom: 4,
	},
});
