import { useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { ScanView } from "@/components/scan/ScanView";
import { TitleDialog } from "@/components/scan/TitleDialog";
import { AppText } from "@/components/ui/AppText";
import { BarAction, Chip, Pill, RoundAction } from "@/components/ui/buttons";
import { Busy, EmptyState } from "@/components/ui/EmptyState";
import { Frame } from "@/components/ui/Frame";
import { CircleAlert, Pencil, RefreshCw, Trash } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { useAutosave } from "@/hooks/useAutosave";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useOnce } from "@/hooks/useOnce";
import { useRereading } from "@/hooks/useRereading";
import { useSavedScan } from "@/hooks/useSavedScan";
import { dateAndTime, failureMessage } from "@/i18n/messages";
import { onScanChange } from "@/services/saved/changes";
import { agreeToDelete, deleteAndTell } from "@/stores/deleting";
import type { ScanStore } from "@/stores/draft";
import { ask } from "@/stores/feedback";
import type { RouteProps } from "./routes";

type Ways = { onLeave(): void; onReload(id: string): void };

function Editing({ store, onLeave, onReload }: Ways & { store: ScanStore }) {
	const { scan, imageUri } = useStore(store);
	const { saver, state } = useAutosave(store);
	const rereading = useRereading(store, saver);
	const [naming, setNaming] = useState(false);
	const failure =
		state === "saved" || state === "waiting"
			? undefined
			: failureMessage(state);
	const liftGuard = useLeaveGuard(failure !== undefined, async () => {
		await saver.flush();
		return (
			saver.isIdle() ||
			ask({
				title: t("detail.leaveTitle"),
				body: failure,
				yes: t("detail.leave"),
				no: t("result.keepEditing"),
				destructive: true,
			})
		);
	});

	useEffect(
		() =>
			onScanChange(
				({ id, elsewhere }) =>
					elsewhere &&
					(id ?? saver.id()) === saver.id() &&
					saver.isIdle() &&
					onReload(saver.id()),
			),
		[saver, onReload],
	);

	const remove = useOnce(async () => {
		if (!(await agreeToDelete(scan.title))) return;
		// A waiting edit is written first, so that it is not lost if deleting fails.
		await saver.flush();
		if (!(await deleteAndTell(saver.id()))) return;
		await saver.cancel();
		liftGuard();
		onLeave();
	});

	function rename(title: string): void {
		store.setState((open) => ({ scan: { ...open.scan, title } }));
		setNaming(false);
		void saver.flush();
	}

	return (
		<>
			<ScanView
				store={store}
				title={scan.title}
				rereading={rereading}
				beforeSending={saver.flush}
				headerAction={
					<RoundAction
						icon={Pencil}
						label={t("action.rename")}
						disabled={rereading.busy}
						onPress={() => setNaming(true)}
					/>
				}
				status={
					failure ? (
						<View style={layout.stack}>
							<AppText tone="error">
								{t("result.notSaved", { cause: failure })}
							</AppText>
							<Chip label={t("action.retry")} onPress={saver.flush} />
						</View>
					) : (
						<AppText
							size="small"
							tone="muted"
							centred
						>{`${dateAndTime(scan.createdAt)} · ${t(state === "saved" ? "result.saved" : "result.saving")}`}</AppText>
					)
				}
				actions={
					<>
						{imageUri && (
							<BarAction
								icon={RefreshCw}
								label={t("action.rescan")}
								disabled={rereading.busy}
								onPress={rereading.rescan}
							/>
						)}
						<BarAction
							icon={Trash}
							label={t("action.delete")}
							disabled={rereading.busy}
							onPress={remove}
						/>
					</>
				}
			/>
			{naming && (
				<TitleDialog
					heading={t("result.renameTitle")}
					title={scan.title}
					onSubmit={rename}
					onDismiss={() => setNaming(false)}
				/>
			)}
		</>
	);
}

function Loading({ id, ...ways }: Ways & { id: string }) {
	const loaded = useSavedScan(id);
	if (typeof loaded === "object") return <Editing store={loaded} {...ways} />;
	return (
		<Frame title={t("action.saved")}>
			{loaded ? (
				<EmptyState icon={CircleAlert} title={t(`detail.${loaded}`)}>
					{loaded === "failed" && (
						<Pill label={t("action.retry")} onPress={() => ways.onReload(id)} />
					)}
				</EmptyState>
			) : (
				<Busy label={t("list.loading")} />
			)}
		</Frame>
	);
}

export function SavedDetail({ navigation, route }: RouteProps<"SavedDetail">) {
	const [{ id, loads }, setShown] = useState({ id: route.params.id, loads: 0 });
	return (
		<Loading
			key={loads}
			id={id}
			onLeave={navigation.goBack}
			onReload={(current) => setShown({ id: current, loads: loads + 1 })}
		/>
	);
}
