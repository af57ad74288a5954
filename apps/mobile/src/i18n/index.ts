import { LOCALES, type Language } from "@ondeixo/contract";
import { memoize } from "es-toolkit/function";
import { getLocales } from "expo-localization";
import { use as extendI18next } from "i18next";
import { initReactI18next } from "react-i18next";
import { en, pt } from "./catalogues";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof pt };
  }
}

export const LANGUAGE_CHOICES: { value: Language; title: string }[] = [
  { value: "pt", title: "Português (Brasil)" },
  { value: "en", title: "English" },
];

const FORMATS: Record<string, (locale?: string) => { format(value: number): string }> = {
  number: (locale) => new Intl.NumberFormat(locale),
  date: (locale) =>
    new Intl.DateTimeFormat(locale, {
      day: "numeric",
      month: "short",
      year: "numeric",
      timeZone: "UTC",
    }),
};

const deviceLanguage = (): Language => (getLocales()[0].languageCode === "en" ? "en" : "pt");

export async function startTranslations(language = deviceLanguage()): Promise<void> {
  const i18n = extendI18next(initReactI18next);
  await i18n.init({
    lng: LOCALES[language],
    resources: { pt: { translation: pt }, en: { translation: en } },
    // React Native shows text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  // i18next's own formats build a new Intl object for every value, which shows in a list.
  for (const [name, create] of Object.entries(FORMATS)) {
    const formatterFor = memoize(create);
    i18n.services.formatter?.add(name, (value, locale) => formatterFor(locale).format(value));
  }
}
