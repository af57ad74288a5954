import type { Point } from "@ondeixo/contract";
import { formatPhone, localTime } from "@ondeixo/rules";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useNow } from "../../hooks/use-now";
import { useOrigin } from "../../hooks/use-origin";
import { useTrips } from "../../hooks/use-trips";
import { dial, openDirections } from "../../lib/links";
import { toListing } from "../../lib/listings";
import { wordAddress, wordTrip } from "../../lib/wording";
import { Button } from "../Button";
import { Card } from "../Card";
import { CategoryTags } from "../category/CategoryTags";
import { Fact } from "../Fact";
import { layout } from "../layout";
import { SmallMap } from "../map/SmallMap";
import { Section } from "../Section";
import { Heading } from "../Text";
import { OpenBadge } from "./OpenStatus";
import { SourceLine } from "./SourceLine";
import { WeekHours } from "./WeekHours";

export function PointDetails({ point }: { point: Point }) {
  const { t } = useTranslation();
  const now = useNow();
  const { origin } = useOrigin();
  const { state, special, meters } = toListing(point, origin, now);
  const trip = useTrips(origin, [point])[point.id];

  return (
    <>
      <SmallMap position={point} label={point.name} />
      <View style={layout.stack}>
        <Heading variant="headlineSmall">{point.name}</Heading>
        <OpenBadge state={state} />
      </View>
      <View style={layout.stack}>
        {special && <Fact icon="calendar-days" tone="warning" text={t(`hours.${special}`)} />}
        <Fact icon="map-pin" text={wordAddress(point)} />
        {isApproximate(point) && (
          <Fact icon="locate-off" tone="warning" text={t("point.approximate")} />
        )}
        {point.note && <Fact icon="info" tone="hazardous" text={point.note} />}
        {meters !== undefined && (
          <Fact
            icon="car"
            text={t(`point.${trip?.method ?? "straightLine"}`, wordTrip(t, meters, trip))}
          />
        )}
        <Fact
          icon="phone"
          tone={point.phone ? undefined : "neutral"}
          text={point.phone ? formatPhone(point.phone) : t("point.noPhone")}
        />
      </View>
      <MainActions point={point} />
      <Section title={t("point.accepts")}>
        <CategoryTags ids={point.category_ids} />
      </Section>
      <Section title={t("hours.title")}>
        {point.hours.length > 0 ? (
          <WeekHours hours={point.hours} today={localTime(now, point.state).weekday} />
        ) : (
          <Card>
            <Fact icon="clock" text={t("hours.unknownHint")} />
            <Button
              mode="tinted"
              label={t("hours.send")}
              onPress={() => router.navigate(`/points/${point.id}/report?kind=wrong_hours`)}
            />
          </Card>
        )}
      </Section>
      <SourceLine point={point} now={now} />
    </>
  );
}

const isApproximate = (point: Point) => point.coord_precision === "approximate";

function MainActions({ point }: { point: Point }) {
  const { t } = useTranslation();
  const { name, address, neighbourhood, city, state, phone } = point;
  const fullAddress = [name, address, neighbourhood, city, state].filter(Boolean).join(", ");
  return (
    <View style={layout.wrap}>
      <Button
        grow
        icon="navigation"
        label={t("point.directions")}
        onPress={() => openDirections(isApproximate(point) ? fullAddress : point)}
      />
      <Button
        grow
        mode="tinted"
        icon="phone"
        label={t("point.call")}
        disabled={!phone}
        onPress={() => phone && dial(phone)}
      />
    </View>
  );
}
