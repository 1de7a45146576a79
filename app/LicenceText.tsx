import { ScrollView, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Frame } from "@/components/ui/Frame";
import { t } from "@/config/i18n";
import { LICENCES } from "@/constants/licences";
import { space } from "@/constants/theme";
import type { RouteProps } from "./routes";

export function LicenceText({ route }: RouteProps<"LicenceText">) {
	const { name, text } = LICENCES[route.params.id];
	// One view for each, since iOS draws nothing for a very tall text.
	const paragraphs = Object.entries(text.split("\n\n"));
	return (
		<Frame title={t("about.licence")} scrolls={false}>
			<ScrollView
				role="region"
				aria-label={name}
				tabIndex={0}
				contentContainerStyle={styles.content}
			>
				<AppText size="strong">{name}</AppText>
				{paragraphs.map(([position, paragraph]) => (
					<AppText key={position} tone="muted">
						{paragraph}
					</AppText>
				))}
			</ScrollView>
		</Frame>
	);
}

const styles = StyleSheet.create({
	content: { gap: space.m, padding: space.l, paddingTop: space.s },
});
