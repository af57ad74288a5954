import type { Provenance } from "@ondeixo/contract";
import { needsConfirming } from "@ondeixo/rules";
import { useTranslation } from "react-i18next";
import { openLink } from "../../lib/links";
import { dotted, wordDate } from "../../lib/wording";
import { Icon } from "../Icon";
import { layout } from "../layout";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

export function SourceLine({ point, now }: { point: Provenance; now: Date }) {
  const { t } = useTranslation();
  const { source_name, source_date, source_url } = point;
  const link = source_url?.match(/https?:\/\/\S+/)?.[0];
  const line = (
    <Text variant="bodySmall" tone="neutral" style={layout.shrink}>
      {dotted(
        t("point.source", { name: source_name ?? t("point.noSource") }),
        source_date ? wordDate(t, source_date) : t("point.undated"),
        needsConfirming(source_date, now) && t("point.confirmFirst"),
      )}
    </Text>
  );
  if (!link) return line;
  return (
    <Touchable role="link" onPress={() => openLink(link)} style={layout.row}>
      {line}
      <Icon name="external-link" size={16} />
    </Touchable>
  );
}
