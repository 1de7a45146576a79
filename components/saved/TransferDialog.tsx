import { usePreventRemove } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import {
	closeReport,
	type RunningTransfer,
	useTransfer,
} from "@/stores/transfer";
import type { ReportLine } from "@/stores/transferReports";
import { AlertText, AppText } from "../ui/AppText";
import { Pill } from "../ui/buttons";
import { CircleAlert, CircleCheck, Info } from "../ui/icons";
import { layout } from "../ui/layout";
import { Dialog } from "../ui/Panel";

const TONES = {
	done: { Icon: CircleCheck, color: accents.label },
	note: { Icon: Info, color: palette.muted },
	problem: { Icon: CircleAlert, color: palette.error },
};

function Line({ tone, text }: ReportLine) {
	const { Icon, color } = TONES[tone];
	return (
		<View style={styles.line}>
			<Icon size={24} color={color} />
			<AlertText tone={tone === "note" ? "muted" : "text"} style={layout.fill}>
				{text}
			</AlertText>
		</View>
	);
}

function ProgressBar({ title, progress }: RunningTransfer) {
	const percent = progress?.total
		? Math.floor((100 * progress.done) / progress.total)
		: 0;
	return (
		<View style={layout.stack}>
			<View
				accessible
				role="progressbar"
				aria-label={title}
				aria-valuemin={0}
				aria-valuemax={100}
				aria-valuenow={percent}
				style={styles.track}
			>
				<View style={[styles.filled, { width: `${percent}%` }]} />
			</View>
			<AppText tone="muted" style={styles.figures}>
				{progress ? t("transfer.progress", progress) : t("transfer.preparing")}
			</AppText>
		</View>
	);
}

/** The progress of an export or import, and then its report. */
export function TransferDialog() {
	const { running, report } = useTransfer();
	// Only Cancel stops the work, so that a stray tap doesn't throw minutes away.
	const dismiss = () => report && closeReport();
	const title = (running ?? report)?.title;
	usePreventRemove(title !== undefined, dismiss);
	if (title === undefined) return null;
	return (
		<Dialog title={title} onShow={running?.start} onDismiss={dismiss}>
			{running && <ProgressBar {...running} />}
			{report?.lines.map((line) => (
				<Line key={line.text} {...line} />
			))}
			<Pill
				fill="dark"
				label={t(running ? "action.cancel" : "transfer.close")}
				onPress={running?.cancel ?? closeReport}
			/>
		</Dialog>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", gap: 12 },
	track: {
		height: space.s,
		borderRadius: space.s / 2,
		overflow: "hidden",
		backgroundColor: palette.pressed,
	},
	filled: { height: "100%", backgroundColor: accents.text },
	figures: { fontVariant: ["tabular-nums"] },
});
