import { modelName, osName, osVersion } from "expo-device";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { expo } from "@/app.json";
import { AppText } from "@/components/ui/AppText";
import { Pill } from "@/components/ui/buttons";
import { Frame } from "@/components/ui/Frame";
import { CircleCheck, CircleX } from "@/components/ui/icons";
import { LineIcon } from "@/components/ui/LineIcon";
import { layout } from "@/components/ui/layout";
import { t } from "@/config/i18n";
import { accents, palette, space } from "@/constants/theme";
import { deviceCheck } from "@/i18n/en/deviceCheck";
import {
	CHECK_NAMES,
	type CheckOutcome,
	runCheck,
} from "@/services/deviceCheck/checks";
import { copyText } from "@/stores/sharing";

function verdictOf({ ms, cause }: CheckOutcome): string {
	return `${cause === undefined ? deviceCheck.pass : deviceCheck.fail} · ${deviceCheck.time(ms)}`;
}

function reportOf(outcomes: CheckOutcome[]): string {
	return [
		[`${t("appName")} ${expo.version}`, modelName, osName, osVersion],
		...outcomes.map((outcome) => [
			deviceCheck.checks[outcome.name],
			verdictOf(outcome),
			outcome.cause,
		]),
	]
		.map((parts) => parts.filter(Boolean).join(" · "))
		.join("\n");
}

function OutcomeRow({ outcome }: { outcome: CheckOutcome }) {
	const passed = outcome.cause === undefined;
	return (
		<View style={[layout.row, layout.hairline, styles.row]}>
			<LineIcon
				icon={passed ? CircleCheck : CircleX}
				size={24}
				color={passed ? accents.label : palette.error}
			/>
			<View style={layout.fill}>
				<AppText>{deviceCheck.checks[outcome.name]}</AppText>
				<AppText size="small" tone="muted">
					{verdictOf(outcome)}
				</AppText>
				{!passed && (
					<AppText size="small" tone="error">
						{outcome.cause}
					</AppText>
				)}
			</View>
		</View>
	);
}

export function DeviceCheck() {
	const [outcomes, setOutcomes] = useState<CheckOutcome[]>([]);
	const next = CHECK_NAMES.at(outcomes.length);
	const running = next !== undefined;
	const passed = outcomes.filter(({ cause }) => cause === undefined).length;

	useEffect(() => {
		if (!next) return;
		let wanted = true;
		void runCheck(next).then(
			(outcome) => wanted && setOutcomes((earlier) => [...earlier, outcome]),
		);
		return () => {
			wanted = false;
		};
	}, [next]);

	return (
		<Frame
			title={deviceCheck.title}
			bar={
				<>
					<Pill
						fill="quiet"
						label={deviceCheck.again}
						disabled={running}
						style={styles.action}
						onPress={() => setOutcomes([])}
					/>
					<Pill
						label={t("action.copy")}
						disabled={running}
						style={styles.action}
						onPress={() => copyText(reportOf(outcomes))}
					/>
				</>
			}
		>
			<AppText tone="muted">{deviceCheck.help}</AppText>
			<AppText size="strong" aria-live="polite">
				{running
					? deviceCheck.running
					: deviceCheck.summary(passed, outcomes.length)}
			</AppText>
			<View>
				{outcomes.map((outcome) => (
					<OutcomeRow key={outcome.name} outcome={outcome} />
				))}
			</View>
		</Frame>
	);
}

const styles = StyleSheet.create({
	row: { gap: space.m, paddingVertical: space.s },
	action: { flexGrow: 1 },
});
