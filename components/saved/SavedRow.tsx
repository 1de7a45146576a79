import { memo, useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import type { ScanSummary } from "@/domain/summaries";
import { useOnce } from "@/hooks/useOnce";
import { dateAndTime } from "@/i18n/messages";
import { agreeToDelete, deleteAndTell } from "@/stores/deleting";
import { KIND_VIEWS } from "../scan/kindViews";
import { AppText } from "../ui/AppText";
import { RoundAction } from "../ui/buttons";
import { Trash } from "../ui/icons";
import { LineIcon } from "../ui/LineIcon";
import { layout } from "../ui/layout";
import { SwipeToDelete } from "./SwipeToDelete";
import { Thumbnail } from "./Thumbnail";

export const SavedRow = memo(function SavedRow({
	scan,
	onOpen,
}: {
	scan: ScanSummary;
	onOpen(id: string): void;
}) {
	const dragged = useRef(false);
	const remove = useOnce(async () => {
		if (await agreeToDelete(scan.title)) await deleteAndTell(scan.id);
	});
	return (
		<SwipeToDelete
			onDrag={() => {
				dragged.current = true;
			}}
			onSwipe={remove}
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
					<Thumbnail scan={scan} />
					<View style={layout.fill}>
						<AppText size="strong" numberOfLines={1}>
							{scan.title}
						</AppText>
						{scan.preview !== "" && (
							<AppText tone="muted" numberOfLines={1}>
								{scan.preview}
							</AppText>
						)}
						<View style={[layout.row, styles.footer]}>
							<LineIcon
								icon={KIND_VIEWS[scan.kind].icon}
								size={14}
								color={accents[scan.kind]}
							/>
							<AppText
								size="small"
								tone="muted"
							>{`${t(`kind.${scan.kind}`)} · ${dateAndTime(scan.createdAt)}`}</AppText>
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
		</SwipeToDelete>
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
	footer: { gap: 4 },
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 12,
	},
});
