import { ADVICE, type AdviceId } from "@ondeixo/guide";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/use-language";
import { adviceLook } from "../../lib/advice-look";
import { Button } from "../Button";
import { EmergencyButton } from "../emergency/EmergencyButton";
import { Screen } from "../Screen";
import { ArticleHeader } from "./ArticleHeader";
import { Markdown } from "./Markdown";

export function AdviceArticle({ id }: { id: AdviceId }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, summary, body, askAt, emergency } = ADVICE[id];

  return (
    <Screen
      title={t("guide.title")}
      action={emergency && <EmergencyButton id={emergency} />}
      footer={
        askAt && (
          <Button
            icon="map-pin"
            label={t("guide.seePointsToAsk")}
            onPress={() => router.navigate(`/categories/${askAt}`)}
          />
        )
      }
    >
      <ArticleHeader {...adviceLook(id)} title={title[language]} summary={summary[language]} />
      <Markdown source={body[language]} />
    </Screen>
  );
}
