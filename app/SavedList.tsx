import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useState } from "react";
import {
	type LayoutChangeEvent,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { COVERED_LIST_STYLE } from "@/components/saved/coveredList";
import { FoundScans } from "@/components/saved/FoundScans";
import { KindFilter } from "@/components/saved/KindFilter";
import { RecordProblems } from "@/components/saved/RecordProblems";
import { SearchField } from "@/components/saved/SearchField";
import { SelectionActions } from "@/components/saved/SelectionActions";
import { TransferDialog } from "@/components/saved/TransferDialog";
import { Pill, RoundAction } from "@/components/ui/buttons";
import { Busy, EmptyState } from "@/components/ui/EmptyState";
import { Frame } from "@/components/ui/Frame";
import { Bookmark, CircleAlert, ListChecks, X } from "@/components/ui/icons";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { space, TARGET } from "@/constants/theme";
import type { ScanKind } from "@/domain/scan";
import { useSelection } from "@/hooks/useSelection";
import {
	refreshSavedList,
	useSavedList,
	watchSavedList,
} from "@/stores/savedList";
import type { RouteProps } from "./routes";

const TWO_LINES = 2 * (TARGET + space.s);

function NoRows({ navigation }: RouteProps<"SavedList">) {
	const status = useSavedList((list) => list.status);
	return (
		<Frame title={t("action.saved")}>
			<RecordProblems />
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

/** Whether the pinned filters would take over a third of the window, as with large text. They are measured anew at each width. */
function useCramped() {
	const { width, height } = useWindowDimensions();
	const [crampedWidth, setCrampedWidth] = useState<number>();
	const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
		if (nativeEvent.layout.height > Math.max(TWO_LINES, height / 3))
			setCrampedWidth(width);
	};
	return { cramped: crampedWidth === width, onLayout };
}

function Rows({ navigation }: RouteProps<"SavedList">) {
	const selection = useSelection(useSavedList((list) => list.summaries));
	const [kind, setKind] = useState<ScanKind | null>(null);
	const [labels, setLabels] = useState<string[]>([]);
	const [query, setQuery] = useState("");
	const chooseKind = useCallback((chosen: ScanKind | null) => {
		setKind(chosen);
		setLabels([]);
	}, []);
	const open = useCallback(
		(id: string, atMatch: boolean) =>
			navigation.navigate("SavedDetail", atMatch ? { id, query } : { id }),
		[navigation, query],
	);
	const { cramped, onLayout } = useCramped();
	const kindFilter = <KindFilter kind={kind} onChange={chooseKind} />;
	const picking = selection.ids !== null;
	return (
		<Frame
			title={
				picking
					? t("selection.title", { count: selection.scans.length })
					: t("action.saved")
			}
			action={
				<RoundAction
					icon={picking ? X : ListChecks}
					label={t(picking ? "action.cancel" : "selection.start")}
					onPress={picking ? selection.end : selection.start}
				/>
			}
			bar={
				picking && (
					<SelectionActions scans={selection.scans} onDeleted={selection.end} />
				)
			}
			scrolls={false}
		>
			<View style={[layout.wrap, styles.filters]} onLayout={onLayout}>
				<SearchField query={query} onChange={setQuery} />
				{!cramped && kindFilter}
			</View>
			<FoundScans
				header={cramped && kindFilter}
				kind={kind}
				labels={labels}
				query={query}
				selectedIds={selection.ids}
				onLabels={setLabels}
				onOpen={open}
				onToggle={selection.toggle}
			/>
		</Frame>
	);
}

export function SavedList(route: RouteProps<"SavedList">) {
	const hasRows = useSavedList(
		({ status, summaries }) => status === "ready" && summaries.length > 0,
	);
	const covered = !useIsFocused();
	useFocusEffect(watchSavedList);
	return (
		<View style={[layout.fill, covered && COVERED_LIST_STYLE]}>
			{hasRows ? <Rows {...route} /> : <NoRows {...route} />}
			<TransferDialog />
		</View>
	);
}

const styles = StyleSheet.create({
	filters: { paddingHorizontal: space.l, paddingBottom: space.s },
});
