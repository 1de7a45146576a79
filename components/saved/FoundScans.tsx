import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { format } from "date-fns/format";
import { type ReactNode, useLayoutEffect, useMemo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import { withAllLabels } from "@/domain/labelsInUse";
import {
	findScans,
	type ListItem,
	withMonthHeadings,
} from "@/domain/savedRows";
import type { ScanKind } from "@/domain/scan";
import { termsOf } from "@/domain/search";
import { useSavedList } from "@/stores/savedList";
import { AppText } from "../ui/AppText";
import { EmptyState } from "../ui/EmptyState";
import { Search } from "../ui/icons";
import { LabelFilter } from "./LabelFilter";
import { RecordProblems } from "./RecordProblems";
import { SavedRow } from "./SavedRow";

function NoMatch() {
	return (
		<View style={styles.inset}>
			<EmptyState
				icon={Search}
				title={t("list.noMatch")}
				body={t("list.noMatchHelp")}
			/>
		</View>
	);
}

function MonthHeading({ month }: { month: string }) {
	return (
		<AppText
			role="heading"
			aria-level={2}
			size="strong"
			tone="muted"
			style={[styles.inset, styles.month]}
		>
			{format(month, "MMMM yyyy")}
		</AppText>
	);
}

export function FoundScans({
	header,
	kind,
	labels,
	query,
	selectedIds,
	onLabels,
	onOpen,
	onToggle,
}: {
	header: ReactNode;
	kind: ScanKind | null;
	labels: string[];
	query: string;
	selectedIds: ReadonlySet<string> | null;
	onLabels(labels: string[]): void;
	onOpen(id: string, atMatch: boolean): void;
	onToggle(id: string): void;
}) {
	const { summaries, searchTexts, searchable } = useSavedList();
	const list = useRef<FlashListRef<ListItem>>(null);
	const terms = useMemo(() => termsOf(query), [query]);
	const filtered = useMemo(
		() =>
			withAllLabels(
				kind ? summaries.filter((scan) => scan.kind === kind) : summaries,
				labels,
			),
		[summaries, kind, labels],
	);
	const items = useMemo(
		() => withMonthHeadings(findScans(filtered, searchTexts, terms)),
		[filtered, searchTexts, terms],
	);
	// biome-ignore lint/correctness/useExhaustiveDependencies: a new search starts at the top, and a changed scan does not.
	useLayoutEffect(() => {
		list.current?.scrollToOffset({ offset: 0, animated: false });
	}, [kind, labels, query]);

	return (
		<FlashList
			ref={list}
			data={items}
			// Rows drawn ahead of the screen are redrawn at every key of a search.
			drawDistance={80}
			keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
			getItemType={(item) => typeof item}
			renderItem={({ item }) =>
				typeof item === "string" ? (
					<MonthHeading month={item} />
				) : (
					<SavedRow
						scan={item}
						terms={terms}
						searchText={query ? searchTexts.get(item.id) : undefined}
						checked={selectedIds?.has(item.id)}
						onOpen={onOpen}
						onToggle={onToggle}
					/>
				)
			}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			// In a browser, `keyboardDismissMode` would also act on the jump to the top, in mid-word.
			onScrollBeginDrag={Keyboard.dismiss}
			ListHeaderComponent={
				<View style={styles.inset}>
					{header}
					{kind === "label" && (
						<LabelFilter scans={filtered} chosen={labels} onChange={onLabels} />
					)}
					<RecordProblems />
				</View>
			}
			ListEmptyComponent={searchable ? NoMatch : null}
		/>
	);
}

const styles = StyleSheet.create({
	inset: { paddingHorizontal: space.l },
	month: { paddingTop: 12, paddingBottom: 4 },
});
