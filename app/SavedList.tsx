import { useFocusEffect } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SavedRow } from "@/components/saved/SavedRow";
import { Chip, Pill } from "@/components/ui/buttons";
import { Field } from "@/components/ui/Field";
import { Frame } from "@/components/ui/Frame";
import { Bookmark, CircleAlert, Search } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { Busy, Placard } from "@/components/ui/Placard";
import { Alarm } from "@/components/ui/Words";
import { t } from "@/config/i18n";
import { RADIUS, space } from "@/constants/theme";
import { findScans } from "@/domain/records";
import { SCAN_KINDS, type ScanKind } from "@/domain/scan";
import {
	refreshSavedList,
	useSavedList,
	watchSavedList,
} from "@/stores/savedList";
import type { RouteProps } from "./routes";

function Problems() {
	const problems = [...useSavedList((list) => list.problems).values()];
	return (["damaged", "newer"] as const).map((problem) => {
		const count = problems.filter((each) => each === problem).length;
		return (
			count > 0 && (
				<Alarm key={problem} size="small">
					{t(`list.${problem}`, { count })}
				</Alarm>
			)
		);
	});
}

export function SavedList({ navigation }: RouteProps<"SavedList">) {
	const { status, summaries, searchTexts, searchable } = useSavedList();
	const [kind, setKind] = useState<ScanKind | null>(null);
	const [typed, setTyped] = useState("");
	const query = useDeferredValue(typed);
	const found = useMemo(
		() => findScans(summaries, searchTexts, { kind, query }),
		[summaries, searchTexts, kind, query],
	);
	const open = useCallback(
		(id: string) => navigation.navigate("SavedDetail", { id }),
		[navigation],
	);
	useFocusEffect(watchSavedList);

	if (status !== "ready" || summaries.length === 0) {
		return (
			<Frame title={t("action.saved")}>
				<Problems />
				{status === "loading" && <Busy label={t("list.loading")} />}
				{status === "failed" && (
					<Placard icon={CircleAlert} title={t("list.failed")}>
						<Pill label={t("action.retry")} onPress={refreshSavedList} />
					</Placard>
				)}
				{status === "ready" && (
					<Placard
						icon={Bookmark}
						title={t("list.empty")}
						body={t("list.emptyHelp")}
					>
						<Pill
							label={t("list.start")}
							onPress={() => navigation.popTo("Home")}
						/>
					</Placard>
				)}
			</Frame>
		);
	}

	return (
		<Frame title={t("action.saved")} scrolls={false}>
			<View style={[layout.stack, styles.inset]}>
				<Problems />
				<Field
					label={t("list.search")}
					placeholder={t("list.search")}
					value={typed}
					onChangeText={setTyped}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					clearButtonMode="while-editing"
					style={{ borderRadius: RADIUS }}
				/>
			</View>
			<View>
				<ScrollView
					horizontal
					showsHorizontalScrollIndicator={false}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={[styles.inset, styles.chips]}
				>
					<Chip
						label={t("list.all")}
						selected={kind === null}
						onPress={() => setKind(null)}
					/>
					{SCAN_KINDS.map((each) => (
						<Chip
							key={each}
							label={t(`kind.${each}`)}
							selected={kind === each}
							onPress={() => setKind(kind === each ? null : each)}
						/>
					))}
				</ScrollView>
			</View>
			<FlashList
				data={found}
				// Rows drawn ahead of the screen are redrawn at every key of a search.
				drawDistance={80}
				keyExtractor={({ id }) => id}
				renderItem={({ item }) => <SavedRow scan={item} onOpen={open} />}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				ListEmptyComponent={
					searchable ? (
						<View style={styles.inset}>
							<Placard
								icon={Search}
								title={t("list.noMatch")}
								body={t("list.noMatchHelp")}
							/>
						</View>
					) : null
				}
			/>
		</Frame>
	);
}

const styles = StyleSheet.create({
	inset: { paddingHorizontal: space.l },
	chips: { gap: space.s, paddingVertical: space.s },
});
