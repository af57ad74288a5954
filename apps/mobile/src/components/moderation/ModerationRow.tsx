import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useQueueCounts } from "../../hooks/use-moderation";
import { Badge } from "../Chip";
import { Row } from "../Row";

export function ModerationRow() {
  const { t } = useTranslation();
  const { points = 0, reports = 0 } = useQueueCounts() ?? {};
  const waiting = points + reports;
  return (
    <Row
      icon="shield-check"
      title={t("moderation.title")}
      trailing={waiting > 0 ? <Badge tone="warning" label={String(waiting)} /> : undefined}
      onPress={() => router.navigate("/moderation")}
    />
  );
}
