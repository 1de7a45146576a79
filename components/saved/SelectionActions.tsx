import { t } from "@/config/i18n";
import type { ScanSummary } from "@/domain/summaries";
import { useOnce } from "@/hooks/useOnce";
import { confirmDelete, deleteAndTell } from "@/stores/deleting";
import { copySeveral, shareSeveral } from "@/stores/severalScans";
import { exportAndTell } from "@/stores/transfer";
import { BarAction } from "../ui/buttons";
import { Copy, Share2, Trash, Upload } from "../ui/icons";
import { asListed } from "./asListed";

export function SelectionActions({
	scans,
	onDeleted,
}: {
	scans: ScanSummary[];
	onDeleted(): void;
}) {
	const ids = scans.map(({ id }) => id);
	const noText = scans.every(({ preview }) => preview === "");
	const remove = useOnce(async () => {
		if (
			(await confirmDelete(scans.map(asListed))) &&
			(await deleteAndTell(...ids))
		)
			onDeleted();
	});
	return (
		<>
			<BarAction
				icon={Share2}
				label={t("action.share")}
				disabled={noText}
				actsOnce
				onPress={() => shareSeveral(ids)}
			/>
			<BarAction
				icon={Copy}
				label={t("action.copy")}
				disabled={noText}
				onPress={() => copySeveral(ids)}
			/>
			<BarAction
				icon={Upload}
				label={t("transfer.export")}
				disabled={ids.length === 0}
				onPress={() => exportAndTell(ids)}
			/>
			<BarAction
				icon={Trash}
				label={t("action.delete")}
				disabled={ids.length === 0}
				onPress={remove}
			/>
		</>
	);
}
