import { useState } from "react";
import { useStore } from "zustand";
import { BlockedByRefusal } from "@/components/scan/refusals";
import { ScanView } from "@/components/scan/ScanView";
import { TitleDialog } from "@/components/scan/TitleDialog";
import { BarAction, Pill } from "@/components/ui/buttons";
import { Trash } from "@/components/ui/icons";
import { t } from "@/config/i18n";
import { hasEdits, lacksContent, withPendingText } from "@/domain/openScan";
import { suggestTitle } from "@/domain/titleSuggestion";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useOnce } from "@/hooks/useOnce";
import { useRescan } from "@/hooks/useRescan";
import { storageCause } from "@/i18n/messages";
import { bestEffort } from "@/services/bestEffort";
import { logError } from "@/services/logger";
import { saveDraft } from "@/services/saved/repository";
import { system } from "@/services/system/system";
import { closeDraft, currentDraft, type ScanStore } from "@/stores/draft";
import { ask, notify } from "@/stores/feedback";
import { useSettings } from "@/stores/settings";
import type { RouteProps } from "./routes";

function Draft({
	store,
	navigation,
}: Pick<RouteProps<"Result">, "navigation"> & { store: ScanStore }) {
	const open = useStore(store);
	const keepImage = useSettings((settings) => settings.keepImage);
	const rescanner = useRescan(store);
	const [naming, setNaming] = useState(false);
	const [failure, setFailure] = useState<string>();
	const liftGuard = useLeaveGuard({ guarded: hasEdits(open) }, () =>
		ask({
			title: t("result.discardTitle"),
			body: t("result.discardBody"),
			yes: t("action.discard"),
			no: t("result.keepEditing"),
			destructive: true,
		}),
	);

	const save = useOnce(async (title: string, withImage: boolean) => {
		if (currentDraft() !== store) return;
		try {
			const { id } = await saveDraft(
				{ ...open.scan, title },
				withImage ? open.imageUri : null,
			);
			void bestEffort(system.keepStoredData);
			closeDraft();
			liftGuard();
			setNaming(false);
			navigation.replace("SavedDetail", { id, justSaved: true });
			notify(t("result.saved"));
		} catch (error) {
			logError("save a draft", error);
			setFailure(t("result.notSaved", { cause: storageCause(error) }));
		}
	});

	function askForTitle(): void {
		store.setState(withPendingText);
		setFailure(undefined);
		setNaming(true);
	}

	return (
		<>
			<ScanView
				store={store}
				title={t(`kind.${open.scan.kind}`)}
				rescanner={rescanner}
				actions={
					<>
						<BarAction
							icon={Trash}
							label={t("action.discard")}
							onPress={() => navigation.popTo("Home")}
						/>
						<BlockedByRefusal store={store} grow={2}>
							{(blocked) => (
								<Pill
									label={t("action.save")}
									disabled={
										blocked ||
										rescanner.busy ||
										lacksContent(withPendingText(open).scan)
									}
									onPress={askForTitle}
								/>
							)}
						</BlockedByRefusal>
					</>
				}
			/>
			{naming && (
				<TitleDialog
					heading={t("result.saveTitle")}
					title={open.scan.title}
					suggestion={suggestTitle(open.scan)}
					failure={failure}
					onSubmit={(title) => save(title, keepImage)}
					fallback={
						keepImage
							? {
									label: t("result.withoutImage"),
									onSubmit: (title) => save(title, false),
								}
							: undefined
					}
					onDismiss={() => setNaming(false)}
				/>
			)}
		</>
	);
}

export function Result({ navigation }: RouteProps<"Result">) {
	const [store] = useState(currentDraft);
	return store ? <Draft store={store} navigation={navigation} /> : null;
}
