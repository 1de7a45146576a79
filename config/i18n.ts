import { createInstance } from "i18next";
import { en } from "@/i18n/en";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: typeof en };
	}
}

const i18n = createInstance();

// Strings are only ever drawn as text, so nothing needs escaping.
void i18n.init({
	lng: "en",
	resources: { en: { translation: en } },
	initAsync: false,
	interpolation: { escapeValue: false },
});

export const { t } = i18n;
