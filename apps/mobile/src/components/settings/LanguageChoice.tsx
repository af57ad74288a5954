import { LOCALES, type Language } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { useServices } from "../../contexts/services-context";
import { useLanguage } from "../../hooks/use-language";
import { RowsCard } from "../Card";
import { RadioRow } from "../Row";
import { Section } from "../Section";

const LANGUAGES: [Language, string][] = [
  ["pt", "Português (Brasil)"],
  ["en", "English"],
];

export function LanguageChoice() {
  const { t, i18n } = useTranslation();
  const { preferences } = useServices();
  const current = useLanguage();

  function choose(language: Language) {
    preferences.set({ language });
    void i18n.changeLanguage(LOCALES[language]);
  }

  return (
    <Section title={t("settings.language")}>
      <RowsCard role="radiogroup" aria-label={t("settings.language")}>
        {LANGUAGES.map(([language, name]) => (
          <RadioRow
            key={language}
            title={name}
            selected={language === current}
            onPress={() => choose(language)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
