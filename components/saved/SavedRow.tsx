import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import { rowTextOf, type SearchText } from "@/domain/savedRows";
import type { Term } from "@/domain/search";
import type { ScanSummary } from "@/domain/summaries";
import { useOnce } from "@/hooks/useOnce";
import { dateAndTime } from "@/i18n/messages";
import { confirmDelete, deleteAndTell } from "@/stores/deleting";
import { AppText } from "../ui/AppText";
import { Tappable } from "../ui/buttons";
import { Check } from "../ui/icons";
import { LineIcon } from "../ui/LineIcon";
import { layout } from "../ui/layout";
import { pressOnSpace } from "../ui/pressOnSpace";
import { asListed } from "./asListed";
import { MarkedText } from "./MarkedText";
import { SwipeToDelete } from "./SwipeToDelete";
import { Thumbnail } from "./Thumbnail";

const SCREEN_READER_ACTIONS = [{ name: "delete", label: t("action.delete") }];

function CheckMark({ checked }: { checked: boolean }) {
	return (
		<View style={[layout.centre, styles.mark, checked && styles.checkedMark]}>
			{checked && <LineIcon icon={Check} size={16} color={palette.text} />}
		</View>
	);
}

export const SavedRow = memo(function SavedRow({
	scan,
	terms,
	searchText,
	checked,
	onOpen,
	onToggle,
}: {
	scan: ScanSummary;
	terms: Term[];
	searchText?: SearchText;
	/** Undefined unless rows are being picked. */
	checked?: boolean;
	onOpen(id: string, atMatch: boolean): void;
	onToggle(id: string): void;
}) {
	const dragged = useRef(false);
	const listed = asListed(scan);
	const row = rowTextOf(listed, terms, searchText);
	const footer = `${t(`kind.${scan.kind}`)} · ${dateAndTime(scan.createdAt)}`;
	const picking = checked !== undefined;
	const toggle = () => onToggle(scan.id);
	const remove = useOnce(async () => {
		if (await confirmDelete([listed])) await deleteAndTell(scan.id);
	});
	// A swipe with a mouse also presses the row.
	const unlessDragged = (act: () => void) => () => dragged.current || act();
	return (
		<SwipeToDelete
			enabled={!picking}
			onDrag={() => {
				dragged.current = true;
			}}
			onSwipe={remove}
		>
			<Tappable
				label={[row.heading, row.detail, footer].filter(Boolean).join(" ")}
				{...(picking && {
					role: "checkbox",
					"aria-checked": checked,
					...pressOnSpace(toggle),
				})}
				accessibilityActions={SCREEN_READER_ACTIONS}
				onAccessibilityAction={remove}
				// react-native-web otherwise reports the press 50 ms late, after a quick drag began.
				{...{ delayPressIn: 0 }}
				onPressIn={() => {
					dragged.current = false;
				}}
				onPress={unlessDragged(
					picking ? toggle : () => onOpen(scan.id, row.matchesContent),
				)}
				onLongPress={unlessDragged(toggle)}
				style={[layout.hairline, styles.row, checked && styles.checkedRow]}
			>
				<Thumbnail scan={scan} />
				<View style={layout.fill}>
					<AppText size="strong" numberOfLines={1}>
						<MarkedText text={row.heading} terms={row.terms} />
					</AppText>
					{row.detail !== "" && (
						<AppText tone="muted" numberOfLines={row.matchesContent ? 2 : 1}>
							<MarkedText text={row.detail} terms={row.terms} />
						</AppText>
					)}
					<View style={[layout.row, styles.footer]}>
						<View
							style={[styles.dot, { backgroundColor: accents[scan.kind] }]}
						/>
						<AppText size="small" tone="muted">
							{footer}
						</AppText>
					</View>
				</View>
				{picking && <CheckMark checked={checked} />}
			</Tappable>
		</SwipeToDelete>
	);
});

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingHorizontal: space.l,
		paddingVertical: 12,
	},
	checkedRow: { backgroundColor: palette.pressed },
	footer: { gap: 6 },
	// Not the kind's icon, whose SVG would be rebuilt in every row that a search key changes.
	dot: { width: 8, height: 8, borderRadius: 4 },
	mark: {
		width: 24,
		height: 24,
		borderRadius: 12,
		borderWidth: 2,
		borderColor: palette.outline,
	},
	checkedMark: {
		borderColor: palette.primary,
		backgroundColor: palette.primary,
	},
});
