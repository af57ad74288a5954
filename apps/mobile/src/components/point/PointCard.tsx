import type { Group } from "@ondeixo/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Listing } from "../../lib/listings";
import { dotted, wordAddress, wordTrip } from "../../lib/wording";
import { Card } from "../Card";
import { layout } from "../layout";
import { Text } from "../Text";
import { OpenLine } from "./OpenStatus";

type PointCardProps = { listing: Listing; group: Group; caption?: string; onOpen?: () => void };

/** In these groups a note is often a limit, such as "cooking oil only", so it shows before the trip. */
const GROUPS_WITH_NOTES: Group[] = ["hazardous", "donation"];

export const PointCard = memo(function PointCard({
  listing,
  group,
  caption,
  onOpen,
}: PointCardProps) {
  const { t } = useTranslation();
  const { point, state, special, meters, trip } = listing;
  const away = meters !== undefined && wordTrip(t, meters, trip);

  function open() {
    onOpen?.();
    router.navigate(`/points/${point.id}`);
  }

  return (
    <Card testID="point-card" onPress={open} style={layout.tight}>
      {caption && (
        <Text variant="labelMedium" tone="brand">
          {caption}
        </Text>
      )}
      <Text variant="titleMedium">{point.name}</Text>
      <Text tone="neutral">{wordAddress(point)}</Text>
      <View style={layout.spread}>
        <OpenLine state={state} />
        {away && <Text strong>{dotted(away.distance, away.time)}</Text>}
      </View>
      {special && (
        <Text variant="bodySmall" tone="warning">
          {t(`hours.${special}`)}
        </Text>
      )}
      {point.note && GROUPS_WITH_NOTES.includes(group) && (
        <Text variant="bodySmall" tone={group}>
          {point.note}
        </Text>
      )}
    </Card>
  );
});
