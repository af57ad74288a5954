import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useOnline } from "../hooks/use-online";
import { Button } from "./Button";
import { MessageCard } from "./MessageCard";

type RetryCardProps = { onRetry: () => unknown; title?: string; hint?: string };

export function RetryCard({ onRetry, title, hint }: RetryCardProps) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <MessageCard
      icon={online ? "circle-alert" : "cloud-off"}
      tone="warning"
      title={title ?? t(online ? "common.loadFailed" : "common.offline")}
      hint={hint ?? t(online ? "common.loadFailedHint" : "common.offlineHint")}
    >
      <Button icon="refresh-cw" label={t("common.retry")} onPress={() => onRetry()} />
    </MessageCard>
  );
}

export function DeadEndCard({ forbidden }: { forbidden?: boolean }) {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon={forbidden ? "ban" : "map-pin-off"}
      title={t(forbidden ? "errors.codes.forbidden" : "common.notFound")}
      hint={forbidden ? undefined : t("common.notFoundHint")}
    >
      <Button label={t("common.goHome")} onPress={() => router.dismissTo("/")} />
    </MessageCard>
  );
}
