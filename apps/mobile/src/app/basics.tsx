import { GENERAL_ARTICLE } from "@ondeixo/guide";
import { useTranslation } from "react-i18next";
import { ArticleHeader } from "../components/guide/ArticleHeader";
import { Markdown } from "../components/guide/Markdown";
import { Screen } from "../components/Screen";
import { useLanguage } from "../hooks/use-language";

export default function GeneralArticleRoute() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, tip, body } = GENERAL_ARTICLE;
  return (
    <Screen title={t("guide.title")}>
      <ArticleHeader icon="recycle" tone="brand" title={title[language]} summary={tip[language]} />
      <Markdown source={body[language]} />
    </Screen>
  );
}
