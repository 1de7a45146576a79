import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { FoundScans } from "@/components/saved/FoundScans";
import { KindFilter } from "@/components/saved/KindFilter";
import { AlertText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/buttons";
import { Busy, EmptyState } from "@/components/ui/EmptyState";
import { Field } from "@/components/ui/Field";
import { Frame } from "@/components/ui/Frame";
import { Bookmark, CircleAlert } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { RADIUS, space } from "@/constants/theme";
import type { ScanKind } from "@/domain/scan";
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
				<AlertText key={problem} size="small">
					{t(`list.${problem}`, { count })}
				</AlertText>
			)
		);
	});
}

export function SavedList({ navigation }: RouteProps<"SavedList">) {
	const { status, summaries } = useSavedList();
	const [kind, setKind] = useState<ScanKind | null>(null);
	const [query, setQuery] = useState("");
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
					<EmptyState icon={CircleAlert} title={t("list.failed")}>
						<Pill label={t("action.retry")} onPress={refreshSavedList} />
					</EmptyState>
				)}
				{status === "ready" && (
					<EmptyState
						icon={Bookmark}
						title={t("list.empty")}
						body={t("list.emptyHelp")}
					>
						<Pill
							label={t("list.start")}
							onPress={() => navigation.popTo("Home")}
						/>
					</EmptyState>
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
					value={query}
					onChangeText={setQuery}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					clearButtonMode="while-editing"
					style={{ borderRadius: RADIUS }}
				/>
			</View>
			<KindFilter kind={kind} onChange={setKind} />
			<FoundScans kind={kind} query={query} onOpen={open} />
		</Frame>
	);
}

const styles = StyleSheet.create({
	inset: { paddingHorizontal: space.l },
});
