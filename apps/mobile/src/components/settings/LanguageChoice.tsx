import { LOCALES, type Language } from "@ondeixo/contract";
import { useTranslation } from "react-i18next";
import { useServices } from "../../contexts/services-context";
import { useLanguage } from "../../hooks/use-language";
import { LANGUAGE_CHOICES } from "../../i18n";
import { RowsCard } from "../Card";
import { RadioRow } from "../Row";
import { Section } from "../Section";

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
        {LANGUAGE_CHOICES.map(({ value: language, title }) => (
          <RadioRow
            key={language}
            title={title}
            selected={language === current}
            onPress={() => choose(language)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
