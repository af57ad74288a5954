import type { OwnPoint } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { wordAddress } from "../../lib/wording";
import { Button } from "../Button";
import { Card } from "../Card";
import { Badge } from "../Chip";
import { layout } from "../layout";
import { Text } from "../Text";
import { PointEditButtons } from "./PointEditButtons";

const TONES = { pending: "warning", approved: "success", rejected: "danger" } as const;

export function OwnPointCard({ point }: { point: OwnPoint }) {
  const { t } = useTranslation();
  return (
    <Card testID="own-point">
      <View style={layout.spread}>
        <Text variant="titleMedium" style={layout.shrink}>
          {point.name}
        </Text>
        <Badge tone={TONES[point.status]} label={t(`contribute.status.${point.status}`)} />
      </View>
      <Text tone="neutral">{wordAddress(point)}</Text>
      {point.status === "pending" && <Text tone="warning">{t("contribute.waiting")}</Text>}
      {point.reject_reason && (
        <Text tone="danger">{t("contribute.reason", { reason: point.reject_reason })}</Text>
      )}
      {point.status === "approved" && (
        <Button
          mode="plain"
          icon="eye"
          label={t("contribute.view")}
          onPress={() => router.navigate(`/points/${point.id}`)}
        />
      )}
      <PointEditButtons point={point} />
    </Card>
  );
}
