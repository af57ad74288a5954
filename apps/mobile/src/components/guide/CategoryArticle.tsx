import type { CategoryContent } from "@ondeixo/contract";
import { LIKELIEST_EMERGENCY } from "@ondeixo/guide";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useCategoryText } from "../../hooks/use-language";
import { iconOf } from "../../lib/icons";
import { Button } from "../Button";
import { EmergencyButton } from "../emergency/EmergencyButton";
import { MessageCard } from "../MessageCard";
import { Screen } from "../Screen";
import { ArticleHeader } from "./ArticleHeader";
import { Markdown } from "./Markdown";

export function CategoryArticle({ category }: { category: CategoryContent }) {
  const { t } = useTranslation();
  const { name, tip, guidance } = useCategoryText()(category);
  const seePoints = () => router.navigate(`/categories/${category.id}`);

  return (
    <Screen
      title={t("guide.title")}
      action={
        category.group === "hazardous" && <EmergencyButton id={LIKELIEST_EMERGENCY[category.id]} />
      }
      footer={<Button icon="map-pin" label={t("guide.seePoints")} onPress={seePoints} />}
    >
      <ArticleHeader icon={iconOf(category)} tone={category.group} title={name} summary={tip} />
      {guidance ? (
        <Markdown source={guidance} />
      ) : (
        <MessageCard icon="book-open-text" title={t("guide.none")} hint={t("guide.noneHint")} />
      )}
    </Screen>
  );
}
