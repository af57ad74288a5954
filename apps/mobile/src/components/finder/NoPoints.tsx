import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Finder } from "../../hooks/use-finder";
import { iconOf } from "../../lib/icons";
import { Button } from "../Button";
import { MessageCard } from "../MessageCard";
import { RetryCard } from "../RetryCard";
import { Skeleton } from "../Skeleton";

/** Why the finder has nothing to show, and the next step. */
export function NoPoints({ finder, skeletonCards }: { finder: Finder; skeletonCards?: number }) {
  const { t } = useTranslation();
  const { category, query, points, setOpenOnly } = finder;

  if (!query.data)
    return query.isError ? (
      <RetryCard onRetry={query.refetch} />
    ) : (
      <Skeleton cards={skeletonCards} />
    );
  if (points.length > 0) {
    return (
      <MessageCard icon="clock" title={t("finder.noneOpen")}>
        <Button mode="tinted" label={t("finder.showAll")} onPress={() => setOpenOnly(false)} />
      </MessageCard>
    );
  }
  return (
    <MessageCard
      icon={iconOf(category)}
      tone={category.group}
      title={t("finder.empty")}
      hint={t("finder.emptyHint")}
    >
      <Button
        label={t("finder.readGuide")}
        onPress={() => router.navigate(`/guide/${category.id}`)}
      />
    </MessageCard>
  );
}
