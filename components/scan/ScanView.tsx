import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import { palette, space } from "@/constants/theme";
import { KIND_RULES } from "@/domain/kinds";
import {
	hasEdits,
	type OpenScan,
	replaceResult,
	settle,
} from "@/domain/openScan";
import type { ScanKind } from "@/domain/scan";
import { useOnce } from "@/hooks/useOnce";
import type { Rereading } from "@/hooks/useRereading";
import { useSideways } from "@/hooks/useSideways";
import type { ScanStore } from "@/stores/draft";
import { ask, notify } from "@/stores/feedback";
import { useSettings } from "@/stores/settings";
import { copyText, shareScan } from "@/stores/sharing";
import { AlertText, AppText } from "../ui/AppText";
import { BarAction, Chip } from "../ui/buttons";
import { Busy } from "../ui/EmptyState";
import { Frame } from "../ui/Frame";
import { Copy, ImageOff, Share2, Undo2 } from "../ui/icons";
import { layout } from "../ui/layout";
import { Toggle } from "../ui/Toggle";
import { type EditorProps, editResult, ScanStoreContext } from "./editing";
import { KIND_VIEWS } from "./kindViews";
import { ScanPicture, SIDE_PICTURE_WIDTH } from "./ScanPicture";

type ScanViewProps = {
	store: ScanStore;
	title: string;
	rereading: Rereading;
	headerAction?: ReactNode;
	/** Shown above the image. */
	status?: ReactNode;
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

function Findings<Kind extends ScanKind>({
	store,
	open,
	rotate,
}: {
	store: ScanStore;
	open: OpenScan<Kind>;
	rotate?(): void;
}) {
	const { kind, result } = open.scan;
	const { Editor, Tools } = KIND_VIEWS[kind];
	const edit = useCallback<EditorProps<Kind>["edit"]>(
		(change) => editResult<Kind>(store, change),
		[store],
	);
	const kindName: ScanKind = kind;
	return (
		<ScanStoreContext value={store}>
			{Tools && <Tools result={result} edit={edit} rotate={rotate} />}
			{KIND_RULES[kind].isEmpty(result) &&
				!hasEdits({ ...open, unadded: "" }) && (
					<AlertText tone="muted">{t(`empty.${kindName}`)}</AlertText>
				)}
			<Editor key={open.generation} result={result} edit={edit} />
		</ScanStoreContext>
	);
}

/** Result and Saved Detail. */
export function ScanView({
	store,
	title,
	rereading,
	headerAction,
	status,
	actions,
	beforeSending,
}: ScanViewProps) {
	const open = useStore(store);
	const { scan, imageUri } = open;
	const [includeImage, setIncludeImage] = useState(
		useSettings.getState().shareIncludesImage,
	);
	const sideways = useSideways();
	const { shareText } = settle(open).scan;

	const send = useOnce((deliver: () => Promise<void>) => {
		beforeSending?.();
		return deliver();
	});

	async function revert(): Promise<void> {
		if (
			!(await ask({
				title: t("result.revertTitle"),
				body: t("result.revertBody"),
				yes: t("result.revertConfirm"),
				destructive: true,
			}))
		)
			return;
		store.setState(reverted(store.getState()));
		notify(t("result.reverted"));
	}

	return (
		<Frame
			title={title}
			action={headerAction}
			bar={
				<>
					<BarAction
						icon={Share2}
						label={t("action.share")}
						// iOS can't show Rescan's question over the share sheet.
						disabled={!shareText || rereading.busy}
						onPress={() =>
							send(() => shareScan(shareText, includeImage ? imageUri : null))
						}
					/>
					<BarAction
						icon={Copy}
						label={t("action.copy")}
						disabled={!shareText}
						onPress={() => send(() => copyText(shareText))}
					/>
					{actions}
				</>
			}
		>
			{status}
			<View style={[styles.parts, sideways && styles.sideBySide]}>
				{imageUri && (
					<View style={sideways && styles.beside}>
						<ScanPicture scan={scan} uri={imageUri} />
						{rereading.busy && <Busy label={t("processing.busy")} />}
					</View>
				)}
				{!imageUri && scan.imagePath && (
					<View style={[layout.card, layout.centre, sideways && styles.beside]}>
						<ImageOff size={24} color={palette.muted} />
						<AppText tone="muted">{t("result.imageMissing")}</AppText>
					</View>
				)}
				<View style={[styles.parts, sideways && layout.fill]}>
					<Findings
						store={store}
						open={open}
						rotate={imageUri ? rereading.rotate : undefined}
					/>
					{imageUri && (
						<Toggle
							label={t("result.includeImage")}
							value={includeImage}
							onChange={setIncludeImage}
						/>
					)}
					<Chip
						icon={Undo2}
						label={t("result.revert")}
						disabled={!hasEdits(open)}
						onPress={revert}
					/>
				</View>
			</View>
		</Frame>
	);
}

const styles = StyleSheet.create({
	parts: { gap: space.m },
	sideBySide: { flexDirection: "row", alignItems: "flex-start" },
	beside: { width: SIDE_PICTURE_WIDTH },
});
