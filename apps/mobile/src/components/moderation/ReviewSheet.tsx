import type { PendingPoint } from "@ondeixo/contract";
import { formatPhone } from "@ondeixo/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { wordAddress } from "../../lib/wording";
import { CategoryTags } from "../category/CategoryTags";
import { Fact } from "../Fact";
import { layout } from "../layout";
import { SmallMap } from "../map/SmallMap";
import { Notice } from "../Notice";
import { WeekHours } from "../point/WeekHours";
import { Sheet } from "../Sheet";
import { Verdict } from "./Verdict";

export function ReviewSheet({ point, onClose }: { point: PendingPoint; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={point.name}
      onClose={onClose}
      footer={<Verdict point={point} onClose={onClose} />}
    >
      <SmallMap position={point} label={point.name} />
      {point.duplicates.map((other) => (
        <Notice
          key={other.id}
          icon="triangle-alert"
          text={t("moderation.duplicateOf", { name: other.name, address: other.address })}
        />
      ))}
      <View style={layout.stack}>
        <Fact icon="map-pin" text={wordAddress(point)} />
        {point.phone && <Fact icon="phone" text={formatPhone(point.phone)} />}
        {point.note && <Fact icon="info" text={point.note} />}
        {point.hours.length === 0 && <Fact icon="clock" text={t("hours.status.unknown")} />}
        <Fact
          icon="user-round"
          text={t("moderation.sentBy", { name: point.owner_name ?? t("account.deletedUser") })}
        />
      </View>
      <CategoryTags ids={point.category_ids} />
      {point.hours.length > 0 && <WeekHours hours={point.hours} />}
    </Sheet>
  );
}
