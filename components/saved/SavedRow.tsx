import { memo, useEffect, useRef, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Swipeable, {
	type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import type { ScanSummary } from "@/domain/records";
import { agreeToDelete, deleteAndTell } from "@/hooks/scanActions";
import { useOnce } from "@/hooks/useOnce";
import { dateAndTime } from "@/i18n/messages";
import { temporaryImages } from "@/services/images/temporaryImages";
import { imageFiles } from "@/services/saved/imageFiles";
import { thumbnailName } from "@/services/saved/scanImages";
import { KIND_VIEWS } from "../scan/kindViews";
import { Photo } from "../scan/Photo";
import { RoundAction } from "../ui/buttons";
import { Trash } from "../ui/icons";
import { layout } from "../ui/layout";
import { Words } from "../ui/Words";

function Thumbnail({ imagePath }: { imagePath: string }) {
	const [uri, setUri] = useState<string | null>(null);
	useEffect(() => {
		const opening = imageFiles.open(thumbnailName(imagePath)).catch(() => null);
		void opening.then(setUri);
		return () =>
			void opening.then((opened) => opened && temporaryImages.release(opened));
	}, [imagePath]);
	return uri && <Photo uri={uri} />;
}

function DeleteBacking() {
	return (
		<View style={[layout.centre, styles.backing]}>
			<Trash size={24} color={palette.text} />
		</View>
	);
}

export const SavedRow = memo(function SavedRow({
	scan,
	onOpen,
}: {
	scan: ScanSummary;
	onOpen(id: string): void;
}) {
	const swipeable = useRef<SwipeableMethods>(null);
	const dragged = useRef(false);
	const Icon = KIND_VIEWS[scan.kind].icon;
	const remove = useOnce(async () => {
		if (await agreeToDelete(scan.title)) await deleteAndTell(scan.id);
		swipeable.current?.close();
	});
	return (
		<Swipeable
			// The list recycles rows, and an open swipe must not pass to another scan.
			key={scan.id}
			ref={swipeable}
			overshootRight={false}
			renderRightActions={() => <DeleteBacking />}
			onSwipeableOpenStartDrag={() => {
				dragged.current = true;
			}}
			onSwipeableWillOpen={() => remove()}
		>
			<View style={[layout.hairline, styles.row]}>
				<Pressable
					role="button"
					// react-native-web otherwise reports the press 50 ms late, after a quick drag began.
					{...{ delayPressIn: 0 }}
					onPressIn={() => {
						dragged.current = false;
					}}
					// A swipe with a mouse also presses the row.
					onPress={() => !dragged.current && onOpen(scan.id)}
					style={({ pressed }) => [
						styles.summary,
						pressed && { opacity: 0.65 },
					]}
				>
					<View aria-hidden style={[layout.centre, styles.thumbnail]}>
						<Icon size={24} color={palette.muted} />
						{scan.imagePath && <Thumbnail imagePath={scan.imagePath} />}
					</View>
					<View style={layout.fill}>
						<Words size="strong" numberOfLines={1}>
							{scan.title}
						</Words>
						{scan.preview !== "" && (
							<Words tone="muted" numberOfLines={1}>
								{scan.preview}
							</Words>
						)}
						<View style={[layout.row, { gap: 4 }]}>
							<Icon size={14} color={accents[scan.kind]} />
							<Words
								size="small"
								tone="muted"
							>{`${t(`kind.${scan.kind}`)} · ${dateAndTime(scan.createdAt)}`}</Words>
						</View>
					</View>
				</Pressable>
				<RoundAction
					icon={Trash}
					color={palette.muted}
					label={t("list.deleteRow", { title: scan.title })}
					onPress={remove}
				/>
			</View>
		</Swipeable>
	);
});

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: space.l,
		paddingRight: space.s,
		backgroundColor: palette.ground,
	},
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 12,
	},
	thumbnail: {
		width: 56,
		height: 56,
		borderRadius: 12,
		overflow: "hidden",
		backgroundColor: palette.surface,
	},
	backing: { width: 88, backgroundColor: palette.destructive },
});
