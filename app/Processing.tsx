import { View } from "react-native";
import { Photo } from "@/components/scan/Photo";
import { Pill } from "@/components/ui/buttons";
import { Busy, EmptyState } from "@/components/ui/EmptyState";
import { Frame } from "@/components/ui/Frame";
import { CircleAlert } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import type { FailureReason } from "@/domain/failure";
import { useGallery } from "@/hooks/useGallery";
import { useRunningScan } from "@/hooks/useRunningScan";
import { failureMessage } from "@/i18n/messages";
import type { RouteProps } from "./routes";

function explanationOf(failure: FailureReason) {
	return failure === "pdfFile" || failure === "tiffFile"
		? {
				title: failureMessage("unreadableImage"),
				body: failureMessage(failure),
			}
		: { title: failureMessage(failure) };
}

export function Processing({
	navigation,
	route: { params: job },
}: RouteProps<"Processing">) {
	const { image, progress, failure, retry } = useRunningScan(job, () =>
		navigation.replace("Result"),
	);
	const pickAgain = useGallery(job.kind);
	return (
		<Frame title={t(`kind.${job.kind}`)}>
			{failure ? (
				<EmptyState icon={CircleAlert} {...explanationOf(failure)}>
					{failure === "scanFailed" || failure === "storageFull" ? (
						<Pill label={t("action.retry")} onPress={retry} />
					) : (
						<Pill label={t("processing.pickAgain")} onPress={pickAgain} />
					)}
				</EmptyState>
			) : (
				<View style={layout.fill}>
					{image && <Photo uri={image.uri} />}
					<Busy
						label={
							progress ? t("processing.piece", progress) : t("processing.busy")
						}
					/>
				</View>
			)}
		</Frame>
	);
}
