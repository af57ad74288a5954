import type { OpenState } from "@ondeixo/rules";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { wordNextTurn } from "../../lib/wording";
import { Badge } from "../Chip";
import { layout } from "../layout";
import { Text } from "../Text";

const TONES = { open: "success", closed: "danger", unknown: "neutral" } as const;

/** "Open · closes 17:00" in a line of text. */
export function OpenLine({ state }: { state: OpenState }) {
  const { t } = useTranslation();
  const turn = wordNextTurn(t, state);
  return (
    <Text tone="neutral" style={layout.shrink}>
      <Text strong={state.status !== "unknown"} tone={TONES[state.status]}>
        {t(`hours.status.${state.status}`)}
      </Text>
      {turn && ` · ${turn}`}
    </Text>
  );
}

export function OpenBadge({ state }: { state: OpenState }) {
  const { t } = useTranslation();
  const turn = wordNextTurn(t, state);
  return (
    <View testID="open-badge" style={layout.wrap}>
      <Badge tone={TONES[state.status]} label={t(`hours.status.${state.status}`)} />
      {turn && <Text tone="neutral">{turn}</Text>}
    </View>
  );
}
