import type { Point } from "@ondeixo/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOnline } from "../../hooks/use-online";
import { Button } from "../Button";
import { layout } from "../layout";
import { RemoveButton } from "../RemoveButton";

type PointEditButtonsProps = {
  point: Point;
  /** A report that saving the edit resolves. */ reportId?: string;
  onRemoved?: () => void;
};

export function PointEditButtons({
  point: { id, name },
  reportId,
  onRemoved,
}: PointEditButtonsProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const edit = () => router.push(`/points/${id}/edit${reportId ? `?report=${reportId}` : ""}`);
  return (
    <View style={layout.wrap}>
      <Button
        grow
        mode="tinted"
        icon="pencil"
        label={t("common.edit")}
        disabled={!online}
        onPress={edit}
      />
      <RemoveButton
        grow
        label={t("common.delete")}
        question={t("common.deleteQuestion", { name })}
        consequence={t("contribute.deleteConsequence")}
        path={`/points/${id}`}
        done={t("contribute.deleted")}
        onRemoved={onRemoved}
      />
    </View>
  );
}
