import { View } from "react-native";
import { t } from "@/config/i18n";
import { EDITOR_FONT } from "@/constants/editorFont";
import { space } from "@/constants/theme";
import { editCode, readCodeValue } from "@/domain/codes";
import { dialLink, webLink } from "@/domain/codeValues";
import { LENGTH_LIMITS } from "@/domain/scan";
import { firstMatch } from "@/domain/search";
import { logError } from "@/services/logger";
import { openLink } from "@/services/sharing/openLink";
import { ask, notify } from "@/stores/feedback";
import { CheckedField } from "../scan/CheckedField";
import type { EditorProps } from "../scan/editing";
import { AlertText, AppText } from "../ui/AppText";
import { Chip } from "../ui/buttons";
import { ExternalLink, Phone } from "../ui/icons";
import { layout } from "../ui/layout";

const LINK_ACTIONS = [
	{ name: "open", icon: ExternalLink, linkOf: webLink },
	{ name: "dial", icon: Phone, linkOf: dialLink },
] as const;

async function follow(
	action: "open" | "dial",
	value: string,
	link: string,
): Promise<void> {
	if (
		!(await ask({
			title: t(`code.${action}Title`),
			quote: value,
			yes: t(`code.${action}`),
		}))
	)
		return;
	await openLink(link).catch((error) => {
		logError("open a link", error);
		notify(t("code.noApp"));
	});
}

export function CodeEditor({ result, edit, query }: EditorProps<"code">) {
	if (result.codes.length === 0)
		return <AlertText tone="muted">{t("empty.code")}</AlertText>;
	const found =
		query && result.codes.find(({ rawValue }) => firstMatch(rawValue, query));
	return (
		<>
			{result.codes.map((code, position) => (
				<View
					key={code.id}
					style={[layout.stack, layout.hairline, { paddingBottom: space.m }]}
				>
					<View style={layout.wrap}>
						<AppText tone="muted">{position + 1}</AppText>
						<AppText size="strong">{t(`code.format.${code.format}`)}</AppText>
						<AppText tone="muted" style={{ flexGrow: 1 }}>
							{t(`code.type.${code.valueType}`)}
						</AppText>
						{LINK_ACTIONS.map(({ name, icon, linkOf }) => {
							const link = linkOf(code.rawValue);
							return (
								link && (
									<Chip
										key={name}
										icon={icon}
										label={t(`code.${name}`)}
										onPress={() => follow(name, code.rawValue, link)}
									/>
								)
							);
						})}
					</View>
					{code.binary && (
						<AppText size="small" tone="muted">
							{t("code.binary")}
						</AppText>
					)}
					{code.rawValue.length > LENGTH_LIMITS.code && (
						<AppText size="small" tone="muted">
							{t("code.long", {
								limit: LENGTH_LIMITS.code.toLocaleString("en"),
							})}
						</AppText>
					)}
					<CheckedField
						whole
						multiline
						autoCapitalize="none"
						autoCorrect={false}
						label={t("code.field", { number: position + 1 })}
						value={code.rawValue}
						query={code === found ? query : undefined}
						read={(typed) => readCodeValue(code, typed)}
						onValue={(value) => edit((old) => editCode(old, code.id, value))}
						style={[EDITOR_FONT, { maxHeight: 240 }]}
					/>
				</View>
			))}
			{result.mayHaveMore && <AppText tone="muted">{t("code.more")}</AppText>}
		</>
	);
}
