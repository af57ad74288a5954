import { getLocales } from "expo-localization";
import { use as extendI18next } from "i18next";
import { initReactI18next } from "react-i18next";
import { en, pt } from "./catalogues";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof pt };
  }
}

export const LOCALES = { pt: "pt-BR", en: "en-GB" };
export type Language = keyof typeof LOCALES;

const deviceLanguage = (): Language => (getLocales()[0].languageCode === "en" ? "en" : "pt");

export function startTranslations(language = deviceLanguage()) {
  return extendI18next(initReactI18next).init({
    lng: LOCALES[language],
    resources: { pt: { translation: pt }, en: { translation: en } },
    // React Native shows text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
}
