import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { t } from "@/config/i18n";
import { space } from "@/constants/theme";
import type { ScanKind } from "@/domain/scan";
import { findScans } from "@/domain/summaries";
import { useSavedList } from "@/stores/savedList";
import { EmptyState } from "../ui/EmptyState";
import { Search } from "../ui/icons";
import { SavedRow } from "./SavedRow";

function NoMatch() {
	return (
		<View style={{ paddingHorizontal: space.l }}>
			<EmptyState
				icon={Search}
				title={t("list.noMatch")}
				body={t("list.noMatchHelp")}
			/>
		</View>
	);
}

export function FoundScans({
	kind,
	query,
	onOpen,
}: {
	kind: ScanKind | null;
	query: string;
	onOpen(id: string): void;
}) {
	const { summaries, searchTexts, searchable } = useSavedList();
	return (
		<FlashList
			data={findScans(summaries, searchTexts, { kind, query })}
			// Rows drawn ahead of the screen are redrawn at every key of a search.
			drawDistance={80}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => <SavedRow scan={item} onOpen={onOpen} />}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			ListEmptyComponent={searchable ? NoMatch : null}
		/>
	);
}
