import { useState } from "react";
import { useStore } from "zustand";
import { ScanView } from "@/components/scan/ScanView";
import { TitleDialog } from "@/components/scan/TitleDialog";
import { BarAction, Pill } from "@/components/ui/buttons";
import { Trash } from "@/components/ui/icons";
import { t } from "@/config/i18n";
import { canSave, hasEdits, settle } from "@/domain/openScan";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useOnce } from "@/hooks/useOnce";
import { useRereading } from "@/hooks/useRereading";
import { refusalMessage, storageCause } from "@/i18n/messages";
import { bestEffort } from "@/services/bestEffort";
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
	const rereading = useRereading(store);
	const [naming, setNaming] = useState(false);
	const [failure, setFailure] = useState<string>();
	const liftGuard = useLeaveGuard(hasEdits(open), () =>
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
				{ ...settle(open).scan, title },
				withImage ? open.imageUri : null,
			);
			void bestEffort(system.keepStoredData);
			closeDraft();
			liftGuard();
			setNaming(false);
			navigation.replace("SavedDetail", { id });
			notify(t("result.saved"));
		} catch (error) {
			setFailure(t("result.notSaved", { cause: storageCause(error) }));
		}
	});

	function askForTitle(): void {
		// A name that is on the scan already is not lost by saving, but one that is too long would be.
		const { refusal } = settle(open);
		setFailure(undefined);
		if (refusal?.reason === "tooLong") notify(refusalMessage(refusal));
		else setNaming(true);
	}

	return (
		<>
			<ScanView
				store={store}
				title={t(`kind.${open.scan.kind}`)}
				rereading={rereading}
				actions={
					<>
						<BarAction
							icon={Trash}
							label={t("action.discard")}
							onPress={() => navigation.popTo("Home")}
						/>
						<Pill
							label={t("action.save")}
							disabled={!canSave(open) || rereading.busy}
							style={{ flexGrow: 2 }}
							onPress={askForTitle}
						/>
					</>
				}
			/>
			{naming && (
				<TitleDialog
					heading={t("result.saveTitle")}
					title={open.scan.title}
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
