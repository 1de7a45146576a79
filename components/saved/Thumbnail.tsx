import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { palette } from "@/constants/theme";
import type { ScanSummary } from "@/domain/summaries";
import { temporaryImages } from "@/services/images/temporaryImages";
import { logError } from "@/services/logger";
import { imageFiles } from "@/services/saved/imageFiles";
import { thumbnailName } from "@/services/saved/scanImages";
import { KIND_VIEWS } from "../scan/kindViews";
import { SmallPhoto } from "../scan/Photo";
import { LineIcon } from "../ui/LineIcon";
import { layout } from "../ui/layout";

/** Undefined while it opens, and null if there is none. A changed scan may have a new image under the old name. */
function useThumbnailUri(scan: ScanSummary): string | null | undefined {
	const [opened, setOpened] = useState<{
		scan: ScanSummary;
		uri: string | null;
	}>();
	useEffect(() => {
		if (!scan.imagePath) return;
		let wanted = true;
		const opening = imageFiles
			.open(thumbnailName(scan.imagePath))
			.catch((error) => {
				logError("A thumbnail could not be opened", error);
				return null;
			});
		void opening.then((uri) => wanted && setOpened({ scan, uri }));
		return () => {
			wanted = false;
			setOpened(undefined);
			void opening.then((uri) => uri && temporaryImages.release(uri));
		};
	}, [scan]);
	if (!scan.imagePath) return null;
	// A recycled row still holds the last scan's.
	return opened?.scan === scan ? opened.uri : undefined;
}

export function Thumbnail({ scan }: { scan: ScanSummary }) {
	const uri = useThumbnailUri(scan);
	const { icon } = KIND_VIEWS[scan.kind];
	return (
		<View aria-hidden style={[layout.centre, styles.thumbnail]}>
			{uri && <SmallPhoto uri={uri} />}
			{uri === null && <LineIcon icon={icon} size={24} color={palette.muted} />}
		</View>
	);
}

const styles = StyleSheet.create({
	thumbnail: {
		width: 56,
		height: 56,
		borderRadius: 12,
		overflow: "hidden",
		backgroundColor: palette.surface,
	},
});
