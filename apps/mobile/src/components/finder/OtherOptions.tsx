import type { CategoryContent } from "@ondeixo/contract";
import { OTHER_OPTIONS } from "@ondeixo/guide";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/use-language";
import { Card } from "../Card";
import { Markdown } from "../guide/Markdown";
import { Heading } from "../Text";

export function OtherOptions({ category, far }: { category: CategoryContent; far?: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = OTHER_OPTIONS[category.id];
  if (!options) return null;
  const usual = category.group === "donation" ? "finder.stillUsable" : "finder.otherOptions";
  return (
    <Card testID="other-options">
      <Heading variant="titleMedium">{t(far ? "finder.nothingNear" : usual)}</Heading>
      <Markdown source={options[language]} />
    </Card>
  );
}
