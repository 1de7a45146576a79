import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { ScanAnother } from "@/components/scan/ScanAnother";
import { ScanView } from "@/components/scan/ScanView";
import { TitleDialog } from "@/components/scan/TitleDialog";
import { BarAction, Chip, Pill, RoundAction } from "@/components/ui/buttons";
import { Busy, EmptyState } from "@/components/ui/EmptyState";
import { Frame } from "@/components/ui/Frame";
import { CircleAlert, Pencil, RefreshCw, Trash } from "@/components/ui/icons";
import { t } from "@/config/i18n";
import { suggestTitle } from "@/domain/titleSuggestion";
import { useAutosave } from "@/hooks/useAutosave";
import { useOnce } from "@/hooks/useOnce";
import { useRescan } from "@/hooks/useRescan";
import { useSavedScan } from "@/hooks/useSavedScan";
import { dateAndTime } from "@/i18n/messages";
import { onScanChange } from "@/services/saved/changes";
import { confirmDelete, deleteAndTell } from "@/stores/deleting";
import type { ScanStore } from "@/stores/draft";
import { notify, useFeedback } from "@/stores/feedback";
import type { RouteProps, Routes } from "./routes";

type DetailProps = Pick<Routes["SavedDetail"], "query" | "justSaved"> & {
	onLeave(): void;
	onReload(id: string): void;
};

function Editing({
	store,
	query,
	justSaved,
	onLeave,
	onReload,
}: DetailProps & { store: ScanStore }) {
	const { scan, imageUri } = useStore(store);
	const { saver, waiting, failure, emptied, liftGuard } = useAutosave(store);
	const [naming, setNaming] = useState(false);

	function showStoredScan(): void {
		// An open question is about the scan as it was.
		useFeedback.getState().question?.answer(false);
		notify(t("detail.changedElsewhere"));
		onReload(saver.id());
	}

	const rescanner = useRescan(store, async (next, newImageUri) => {
		const replaced = await saver.replace(next, newImageUri);
		if (!replaced) showStoredScan();
		return replaced;
	});

	const onChangedElsewhere = useEffectEvent((id: string | null) => {
		const { refusedFields, pendingText } = store.getState();
		const holdsWork =
			naming ||
			rescanner.busy ||
			!saver.isIdle() ||
			refusedFields.length > 0 ||
			pendingText !== "";
		if ((id ?? saver.id()) === saver.id() && !holdsWork) showStoredScan();
	});
	useEffect(
		() =>
			onScanChange(({ id, elsewhere }) => elsewhere && onChangedElsewhere(id)),
		[],
	);

	const remove = useOnce(async () => {
		if (!(await confirmDelete([scan]))) return;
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
				rescanner={rescanner}
				beforeSending={saver.flush}
				headerAction={
					<RoundAction
						icon={Pencil}
						label={t("action.rename")}
						disabled={rescanner.busy}
						onPress={() => setNaming(true)}
					/>
				}
				query={query}
				status={`${dateAndTime(scan.createdAt)} · ${t(waiting ? "result.saving" : "result.saved")}`}
				problem={failure ?? (emptied ? t("detail.noLabels") : undefined)}
				statusAction={
					failure ? (
						<Chip label={t("action.retry")} onPress={saver.flush} />
					) : (
						justSaved && <ScanAnother scan={scan} />
					)
				}
				actions={
					<>
						{imageUri && (
							<BarAction
								icon={RefreshCw}
								label={t("action.rescan")}
								disabled={rescanner.busy}
								onPress={() => {
									void saver.flush();
									rescanner.start("rescan");
								}}
							/>
						)}
						<BarAction
							icon={Trash}
							label={t("action.delete")}
							disabled={rescanner.busy}
							onPress={remove}
						/>
					</>
				}
			/>
			{naming && (
				<TitleDialog
					heading={t("result.renameTitle")}
					title={scan.title}
					suggestion={suggestTitle(scan)}
					onSubmit={rename}
					onDismiss={() => setNaming(false)}
				/>
			)}
		</>
	);
}

function Loading({ id, ...props }: DetailProps & { id: string }) {
	const loaded = useSavedScan(id);
	if (typeof loaded === "object") return <Editing store={loaded} {...props} />;
	return (
		<Frame title={t("action.saved")}>
			{loaded ? (
				<EmptyState icon={CircleAlert} title={t(`detail.${loaded}`)}>
					{loaded === "failed" && (
						<Pill
							label={t("action.retry")}
							onPress={() => props.onReload(id)}
						/>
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
			{...route.params}
			id={id}
			onLeave={navigation.goBack}
			onReload={(current) => setShown({ id: current, loads: loads + 1 })}
		/>
	);
}
