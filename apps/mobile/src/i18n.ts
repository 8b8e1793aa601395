import "intl-pluralrules";
import { en } from "@palmrack/translations";
import i18next, { type ParseKeys } from "i18next";
import { initReactI18next } from "react-i18next";

declare module "i18next" {
	interface CustomTypeOptions {
		enableSelector: false;
		resources: { translation: typeof en };
	}
}

export type TranslationKey = ParseKeys;

void i18next.use(initReactI18next).init({
	lng: "en",
	resources: { en: { translation: en } },
	initAsync: false,
	// React Native renders text, not HTML, so values need no escaping.
	interpolation: { escapeValue: false },
});
